/** On Android the picker is a system dialog that opens on mount. Elsewhere it is an inline view. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  colorScheme: 'light' | 'dark';
  /** Receives `value` with its date or time of day replaced, according to `mode`. */
  onChange: (value: Date) => void;
  /** The Android dialog was cancelled. */
  onDismiss: () => void;
}
