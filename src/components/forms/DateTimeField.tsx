import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { RADIUS, SPACING } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { formatRelativeDate, formatTimeOfDay } from '../../utils/dateFormats';
import { toLocalDate } from '../../utils/dates';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import { DatePickerDialog, type DatePickerDialogProps } from './DatePickerDialog';

/** Shows a date or a time of day, and opens the platform's picker when pressed. */
export function DateTimeField(pickerProps: Omit<DatePickerDialogProps, 'onClose'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { region } = useServices();
  const today = useCurrentDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const { label, mode, value } = pickerProps;
  const Icon = mode === 'date' ? Calendar : Clock;
  const valueText =
    mode === 'date'
      ? formatRelativeDate(toLocalDate(value), today)
      : formatTimeOfDay(value, region);

  return (
    <>
      <Touchable
        label={`${label}: ${valueText}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <Icon size={18} color={colors.text} />
        <ThemedText weight="medium" maxFontSizeMultiplier={1.6} style={styles.valueText}>
          {valueText}
        </ThemedText>
      </Touchable>
      {isPickerOpen && <DatePickerDialog {...pickerProps} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    backgroundColor: colors.fill,
  },
  valueText: { flexShrink: 1 },
}));
