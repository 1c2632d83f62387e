import { ChoiceList } from '../../../components/lists/ChoiceList';
import { Dialog } from '../../../components/overlays/Dialog';
import { ThemedText } from '../../../components/ThemedText';
import type { Frequency } from '../types';
import { FREQUENCY_OPTIONS } from '../utils/recurrence';

const OPTIONS = [{ value: null, label: 'Never' }, ...FREQUENCY_OPTIONS];

interface RepeatDialogProps {
  frequency: Frequency | null;
  onChange: (frequency: Frequency | null) => void;
  onClose: () => void;
}

export function RepeatDialog({ frequency, onChange, onClose }: RepeatDialogProps) {
  return (
    <Dialog title="Repeat" onClose={onClose}>
      <ThemedText color="secondaryText">We'll add this expense each time it's due.</ThemedText>
      <ChoiceList
        label="Frequency"
        choices={OPTIONS}
        selectedValue={frequency}
        onSelect={value => {
          onChange(value);
          onClose();
        }}
      />
    </Dialog>
  );
}
