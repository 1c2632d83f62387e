import type { DateRange, LocalDate } from '../../../types/calendar';
import { formatDate, formatDateRange, formatMonth } from '../../../utils/dateFormats';
import { getMonthRange, getWeekRange, shiftDate, toLocalMonth } from '../../../utils/dates';

export type HistoryUnit = 'week' | 'month' | 'year';

export interface HistoryPeriod extends DateRange {
  unit: HistoryUnit;
}

/** Returns the calendar week, month or year that contains `date`. */
export function getPeriodRange(unit: HistoryUnit, date: LocalDate): DateRange {
  if (unit === 'week') return getWeekRange(date);
  if (unit === 'month') return getMonthRange(toLocalMonth(date));
  const year = formatDate(date, 'yyyy');
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

export function getHistoryPeriod(unit: HistoryUnit, date: LocalDate): HistoryPeriod {
  return { unit, ...getPeriodRange(unit, date) };
}

export function shiftHistoryPeriod(period: HistoryPeriod, periodOffset: -1 | 1): HistoryPeriod {
  const boundaryDate = periodOffset < 0 ? period.startDate : period.endDate;
  return getHistoryPeriod(period.unit, shiftDate(boundaryDate, periodOffset));
}

/** Returns "18–24 January", "January 2027" or "2027". */
export function formatHistoryPeriod(period: HistoryPeriod, today: LocalDate): string {
  // The no-break space makes "28 December–3 January" wrap at its dash, not after the 3.
  if (period.unit === 'week') return formatDateRange(period, today).replace(/(–\d+) /, '$1\u00A0');
  if (period.unit === 'month') return formatMonth(toLocalMonth(period.startDate));
  return formatDate(period.startDate, 'yyyy');
}
