import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../../hooks/useServices';

interface PhotoImageProps extends Pick<ImageProps, 'onError' | 'onLoad'> {
  path: string;
  /** Omit it where the parent already has an accessible name. */
  description?: string;
}

/** Fills its parent with the image file at `path`. */
export function PhotoImage({ path, description = '', ...imageProps }: PhotoImageProps) {
  const { fileSystem } = useServices();
  return (
    <Image
      {...imageProps}
      accessible={description !== ''}
      accessibilityLabel={description}
      // The default disk cache would keep a copy after the photo is deleted.
      cachePolicy="memory"
      recyclingKey={path}
      source={{ uri: fileSystem.getFileUri(path) }}
      style={StyleSheet.absoluteFill}
    />
  );
}
