import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import type { LocalMonth } from '../../../types/calendar';
import { shiftMonth } from '../../../utils/dates';
import { readSpendingTrend, TREND_MONTH_COUNT } from '../service/readSpendingTrend';

/** Reads the twelve months that contain `month`, counting back in whole years from `currentMonth`. */
export function useSpendingTrend(month: LocalMonth, currentMonth: LocalMonth) {
  const ageMonths = differenceInCalendarMonths(parseISO(currentMonth), parseISO(month));
  const endMonth = shiftMonth(month, ageMonths % TREND_MONTH_COUNT);
  return useDatabaseQuery(
    ['spendingTrend', endMonth, currentMonth],
    database => readSpendingTrend(database, endMonth, currentMonth),
    { keepsPreviousData: true },
  );
}
