import type { ImageLoadEventData } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../../../constants/spacing';
import { useServices } from '../../../../hooks/useServices';
import { resolvePhotoPath } from '../../service/photoDirectory';
import { reportMissingPhoto, useIsPhotoMissing } from '../../store/missingPhotoStore';
import type { ClothingItem } from '../../types';
import { CAMERA_ASPECT_RATIO, PhotoFrame } from '../photos/PhotoFrame';
import { PhotoImage } from '../photos/PhotoImage';
import { MissingPhotoCard } from './MissingPhotoCard';

/** Shows the whole photo in a frame of its own shape. Each photo needs its own `key`. */
export function ItemHeroPhoto({ item }: { item: ClothingItem }) {
  const { fileSystem } = useServices();
  const [loadedAspectRatio, setLoadedAspectRatio] = useState<number>();
  const isMissing = useIsPhotoMissing(item.photoPath);
  if (isMissing) return <MissingPhotoCard item={item} />;

  function handleLoad({ source }: ImageLoadEventData): void {
    // A resized frame loads the image again, and Android then reports a slightly different size.
    setLoadedAspectRatio(firstRatio => firstRatio ?? source.width / source.height);
  }

  const aspectRatio = loadedAspectRatio ?? CAMERA_ASPECT_RATIO;
  // A photo that is taller than the camera's gets a narrower frame of the same height.
  const widthPercent = 100 * Math.min(1, aspectRatio / CAMERA_ASPECT_RATIO);
  return (
    <PhotoFrame style={[styles.frame, { aspectRatio, width: `${widthPercent}%` }]}>
      <PhotoImage
        path={resolvePhotoPath(fileSystem, item.photoPath)}
        description={`Photo of ${item.name}`}
        onLoad={handleLoad}
        onError={() => reportMissingPhoto(item.photoPath)}
      />
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center', borderRadius: RADIUS.card } });
