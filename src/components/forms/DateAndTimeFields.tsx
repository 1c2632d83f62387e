import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { ButtonRow } from '../ButtonRow';
import { DateTimeField } from './DateTimeField';

interface DateAndTimeFieldsProps {
  /** The accessible name of the time field. */
  timeLabel: string;
  value: Date;
  onChange: (value: Date) => void;
}

/** Edits the date, up to today, and the time of day of one `value`. */
export function DateAndTimeFields({ timeLabel, ...fieldProps }: DateAndTimeFieldsProps) {
  const maximumDate = endOfDay(parseISO(useCurrentDate()));
  return (
    <ButtonRow>
      <DateTimeField {...fieldProps} label="Date" mode="date" maximumDate={maximumDate} />
      <DateTimeField {...fieldProps} label={timeLabel} mode="time" />
    </ButtonRow>
  );
}
