import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';

interface AddItemActionsProps {
  hasQueuedPhotos: boolean;
  onSave: () => void;
  onSaveAndAddAnother: () => void;
  onSkip: () => void;
}

export function AddItemActions({
  hasQueuedPhotos,
  onSave,
  onSaveAndAddAnother,
  onSkip,
}: AddItemActionsProps) {
  // Two rows of buttons would leave a narrow phone no room for the form above its keyboard.
  const size = useResponsiveLayout().isNarrow ? 'small' : 'regular';
  return (
    <ButtonRow>
      {hasQueuedPhotos ? (
        <Button label="Skip photo" variant="neutral" size={size} onPress={onSkip} />
      ) : (
        <Button
          label="Save & add another"
          variant="tinted"
          size={size}
          onPress={onSaveAndAddAnother}
        />
      )}
      <Button label="Save" size={size} onPress={onSave} />
    </ButtonRow>
  );
}
