import { useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { DatePickerProps } from '../../services/DatePicker';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../overlays/Dialog';

export interface DatePickerDialogProps extends Omit<DatePickerProps, 'colorScheme' | 'onDismiss'> {
  label: string;
  onClose: () => void;
}

export function DatePickerDialog({
  label,
  value,
  onChange,
  onClose,
  ...bounds
}: DatePickerDialogProps) {
  const { DatePicker } = useServices();
  const { colorScheme } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  const pickerProps = { ...bounds, colorScheme, value: draftValue, onDismiss: onClose };

  function confirmValue(confirmedValue: Date) {
    onClose();
    onChange(confirmedValue);
  }

  if (Platform.OS === 'android') {
    return <DatePicker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Dialog title={`Choose ${label.toLowerCase()}`} onClose={onClose}>
      <DatePicker {...pickerProps} onChange={setDraftValue} />
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button label="Done" onPress={() => confirmValue(draftValue)} />
      </ButtonRow>
    </Dialog>
  );
}
