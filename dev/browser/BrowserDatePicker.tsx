import { format } from 'date-fns/format';
import type { ChangeEvent } from 'react';
import type { DatePickerProps } from '../../src/services/DatePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps) {
  const formatBound = (bound?: Date) =>
    bound && mode === 'date' ? format(bound, PATTERNS.date) : undefined;

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (!target.validity.valid) return;
    const parts = {
      date: format(value, PATTERNS.date),
      time: format(value, PATTERNS.time),
      [mode]: target.value,
    };
    onChange(new Date(`${parts.date}T${parts.time}`));
  }

  return (
    <input
      required
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      className="date-picker"
      defaultValue={format(value, PATTERNS[mode])}
      min={formatBound(minimumDate)}
      max={formatBound(maximumDate)}
      onChange={handleChange}
      style={{ colorScheme }}
    />
  );
}
