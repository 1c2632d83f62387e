import { PhotoChooser } from './PhotoChooser';

interface ReplacementPhotoChooserProps {
  onChoose: (draftPath: string) => void;
  /** Also follows `onChoose`. */
  onClose: () => void;
}

export function ReplacementPhotoChooser({ onChoose, onClose }: ReplacementPhotoChooserProps) {
  function handleChoose([draftPath]: string[]): void {
    if (draftPath) onChoose(draftPath);
    onClose();
  }

  return (
    <PhotoChooser
      title="Replace photo"
      selectionLimit={1}
      onChoose={handleChoose}
      onClose={onClose}
    />
  );
}
