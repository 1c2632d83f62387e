import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateAndTimeFields } from '../../../components/forms/DateAndTimeFields';
import { FieldError } from '../../../components/forms/FieldError';
import { SPACING } from '../../../constants/spacing';
import { useServices } from '../../../hooks/useServices';
import type { Timestamp } from '../../../types/calendar';
import type { ReadingFormControl } from '../hooks/useReadingForm';

interface ReadingTimeFieldProps {
  control: ReadingFormControl;
  /** Shown until the user picks a time. Defaults to the current time. */
  storedTimestamp?: Timestamp;
}

export function ReadingTimeField({ control, storedTimestamp }: ReadingTimeFieldProps) {
  const { clock } = useServices();
  const { field, fieldState } = useController({ control, name: 'selectedTime' });
  const time = field.value ?? new Date(storedTimestamp ?? clock.getCurrentTime());

  return (
    <View style={styles.field}>
      <DateAndTimeFields timeLabel="Time" value={time} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
