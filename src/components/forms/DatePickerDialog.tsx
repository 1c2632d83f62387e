import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/spacing';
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
      <View style={styles.pickerBounds}>
        <DatePicker {...pickerProps} onChange={setDraftValue} />
      </View>
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button label="Done" onPress={() => confirmValue(draftValue)} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Leaves the iOS calendar its minimum width of 280 points in a window of 320.
  pickerBounds: { marginHorizontal: -SPACING.md },
});
