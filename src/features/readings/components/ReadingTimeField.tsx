import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldError } from '../../../components/forms/FieldError';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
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
  const today = useCurrentDate();
  const { field, fieldState } = useController({ control, name: 'selectedTime' });
  const time = field.value ?? new Date(storedTimestamp ?? clock.getCurrentTime());

  return (
    <View style={styles.field}>
      <ButtonRow>
        <DateTimeField
          label="Date"
          mode="date"
          value={time}
          maximumDate={endOfDay(parseISO(today))}
          onChange={field.onChange}
        />
        <DateTimeField label="Time" mode="time" value={time} onChange={field.onChange} />
      </ButtonRow>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
