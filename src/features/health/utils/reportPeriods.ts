import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange, LocalDate } from '../../../types/calendar';
import { shiftDate } from '../../../utils/dates';
import { getPeriodRange } from '../../steps/utils/historyPeriods';
import type { ReportPeriod } from '../types';

export const REPORT_PERIODS: readonly ReportPeriod[] = ['week', 'month'];

/** Lists the periods that ended before `today`, from the one that contains `firstDate`. */
export function listFinishedPeriods(
  period: ReportPeriod,
  firstDate: LocalDate,
  today: LocalDate,
): DateRange[] {
  const ranges: DateRange[] = [];
  let range = getPeriodRange(period, firstDate);
  while (range.endDate < today) {
    ranges.push(range);
    range = getPeriodRange(period, shiftDate(range.endDate, 1));
  }
  return ranges;
}

/** Counts the weeks and months of `listFinishedPeriods` in constant time. */
export function countFinishedPeriods(firstDate: LocalDate, today: LocalDate): number {
  if (firstDate > today) return 0;
  const weekCount = differenceInCalendarISOWeeks(parseISO(today), parseISO(firstDate));
  const monthCount = differenceInCalendarMonths(parseISO(today), parseISO(firstDate));
  return weekCount + monthCount;
}

/** Returns the first date after `today` that brings a report for any of `periods`. */
export function getNextReportDate(periods: readonly ReportPeriod[], today: LocalDate): LocalDate {
  return periods
    .map(period => shiftDate(getPeriodRange(period, today).endDate, 1))
    .reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}
