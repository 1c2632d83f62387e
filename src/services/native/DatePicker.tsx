import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from '../../constants/colors';
import { logError } from '../../utils/logError';
import type { DatePickerProps } from '../DatePicker';

/** The library's component reopens the dialog whenever a callback changes, losing the selection. */
function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps) {
  const reportChange = useEffectEvent(onChange);
  const reportDismissal = useEffectEvent(onDismiss);
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate, maximumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, selectedValue) => reportChange(selectedValue),
      onDismiss: () => reportDismissal(),
      onError: error => {
        logError('DateTimePickerAndroid.open', error);
        reportDismissal();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(error =>
        logError('DateTimePickerAndroid.dismiss', error),
      );
    };
  }, [mode]);

  return null;
}

function InlineDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      accentColor={(colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS).action}
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
      style={styles.inlinePicker}
    />
  );
}

// The library sets the width that UIKit prefers, which can exceed that of the parent.
const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center', maxWidth: '100%' } });

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : InlineDatePicker;
