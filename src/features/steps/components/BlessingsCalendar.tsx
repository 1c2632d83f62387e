import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { PeriodSwitcher } from '../../../components/PeriodSwitcher';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import type { LocalDate } from '../../../types/calendar';
import { formatDate, formatDateWithWeekday, formatMonth } from '../../../utils/dateFormats';
import {
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  shiftMonth,
  toLocalMonth,
} from '../../../utils/dates';
import { pluralizeNoun } from '../../../utils/text';
import type { StepDay } from '../types';
import { formatDayResult } from '../utils/stepFormats';
import { CalendarDayRing } from './CalendarDayRing';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
/** The screen's margin, and the card's border and padding, rounded up. */
const CARD_INSET = 22;
/** In a narrower window, only a calendar without side margins fits seven touch targets. */
const MIN_INSET_WINDOW_WIDTH = WEEKDAY_INITIALS.length * MIN_TOUCH_SIZE + 2 * CARD_INSET;

interface BlessingsCalendarProps {
  /** Every day of the month that contains `selectedDate`. */
  days: readonly StepDay[];
  selectedDate: LocalDate;
  /** Earlier months cannot be opened. */
  minDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function CalendarCaption({ text }: { text: string }) {
  return (
    <ThemedText
      aria-hidden
      variant="caption"
      color="secondaryText"
      align="center"
      maxFontSizeMultiplier={1.25}
    >
      {text}
    </ThemedText>
  );
}

export function BlessingsCalendar({
  days,
  selectedDate,
  minDate,
  onSelect,
}: BlessingsCalendarProps) {
  const { region } = useServices();
  const today = useCurrentDate();
  const { windowWidth } = useResponsiveLayout();
  const month = toLocalMonth(selectedDate);
  const { startDate, endDate } = getMonthRange(month);
  const leadingCellCount = countDaysBetween(getWeekRange(startDate).startDate, startDate);

  function selectAdjacentMonth(monthOffset: number) {
    const lastDate = getMonthRange(shiftMonth(month, monthOffset)).endDate;
    onSelect(lastDate < today ? lastDate : today);
  }

  return (
    <Card style={[styles.card, windowWidth < MIN_INSET_WINDOW_WIDTH && styles.fullWidthCard]}>
      <PeriodSwitcher
        periodName="month"
        hasPrevious={minDate < startDate}
        hasNext={endDate < today}
        onShift={selectAdjacentMonth}
      >
        <ThemedText role="heading" variant="headline" align="center" maxFontSizeMultiplier={1.5}>
          {formatMonth(month)}
        </ThemedText>
      </PeriodSwitcher>
      <Grid columnCount={WEEKDAY_INITIALS.length} gap={0}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} style={styles.weekday}>
            <CalendarCaption text={initial} />
          </View>
        ))}
        {Array.from({ length: leadingCellCount }, (_, index) => (
          <View key={index} />
        ))}
        {days.map(day =>
          day.date > today ? (
            <View key={day.date} style={styles.cell}>
              <CalendarCaption text={formatDate(day.date, 'd')} />
            </View>
          ) : (
            <Touchable
              key={day.date}
              role="radio"
              aria-checked={day.date === selectedDate}
              label={`${formatDateWithWeekday(day.date, today)}: ${formatDayResult(day, region)}, ${day.points} ${pluralizeNoun(day.points, 'blessing')}`}
              onPress={() => onSelect(day.date)}
              style={styles.cell}
            >
              <CalendarDayRing day={day} isSelected={day.date === selectedDate} />
            </Touchable>
          ),
        )}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingBottom: SPACING.sm },
  fullWidthCard: {
    marginHorizontal: -SPACING.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  weekday: { paddingBottom: SPACING.xs },
  cell: {
    height: MIN_TOUCH_SIZE + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
