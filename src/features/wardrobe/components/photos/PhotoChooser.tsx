import { useState } from 'react';
import { useServices } from '../../../../hooks/useServices';
import { usePhotoImport } from '../../hooks/usePhotoImport';
import { CameraOverlay } from '../camera/CameraOverlay';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface PhotoChooserProps {
  title: string;
  selectionLimit: number;
  startsWithCamera?: boolean;
  /** Receives at least one draft, and must unmount the chooser. */
  onChoose: (draftPaths: string[]) => void;
  onClose: () => void;
}

/** Gets resized draft photos from the camera or the library. It is open while mounted. */
export function PhotoChooser({
  title,
  selectionLimit,
  startsWithCamera = false,
  onChoose,
  onClose,
}: PhotoChooserProps) {
  const { photoPicker } = useServices();
  const { importPhotos, isImporting } = usePhotoImport();
  const [isCameraOpen, setIsCameraOpen] = useState(startsWithCamera);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);

  async function pickLibraryPhotos(): Promise<string[]> {
    const result = await photoPicker.pickPhotos(selectionLimit);
    setIsLibraryDenied(result === 'denied');
    return result === 'denied' ? [] : result;
  }

  async function openLibrary(): Promise<void> {
    setIsCameraOpen(false);
    const draftPaths = await importPhotos(pickLibraryPhotos);
    if (draftPaths.length > 0) onChoose(draftPaths);
  }

  if (isCameraOpen) {
    return <CameraOverlay onUsePhoto={onChoose} onOpenLibrary={openLibrary} onClose={onClose} />;
  }
  return (
    <PhotoSourceSheet
      title={title}
      selectionLimit={selectionLimit}
      isImporting={isImporting}
      isLibraryDenied={isLibraryDenied}
      onOpenCamera={() => setIsCameraOpen(true)}
      onOpenLibrary={openLibrary}
      onClose={onClose}
    />
  );
}
