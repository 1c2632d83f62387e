import ImageOff from 'lucide-react-native/icons/image-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../../../../hooks/useServices';
import { resolvePhotoPath } from '../../service/photoDirectory';
import { reportMissingPhoto, useIsPhotoMissing } from '../../store/missingPhotoStore';
import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';
import { PhotoPlaceholder } from './PhotoPlaceholder';

interface ItemPhotoProps {
  photoName: string;
  placeholderLabel?: string;
  style: StyleProp<ViewStyle>;
}

/** A stored photo cropped to its frame, or a placeholder if the file cannot be loaded. */
export function ItemPhoto({ photoName, placeholderLabel, style }: ItemPhotoProps) {
  const { fileSystem } = useServices();
  const isMissing = useIsPhotoMissing(photoName);
  return (
    <PhotoFrame style={style}>
      {isMissing ? (
        <PhotoPlaceholder icon={ImageOff} label={placeholderLabel} />
      ) : (
        <PhotoImage
          path={resolvePhotoPath(fileSystem, photoName)}
          onError={() => reportMissingPhoto(photoName)}
        />
      )}
    </PhotoFrame>
  );
}
