import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Clock } from '../services/Clock';
import type { DateRange, LocalDate, LocalMonth, Timestamp } from '../types/calendar';

export function toLocalDate(time: Date): LocalDate {
  return formatISO(time, { representation: 'date' });
}

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getCurrentDate(clock: Clock): LocalDate {
  return toLocalDate(clock.getCurrentTime());
}

export function getCurrentTimestamp(clock: Clock): Timestamp {
  return clock.getCurrentTime().toISOString();
}

export function shiftDate(date: LocalDate, dayOffset: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayOffset));
}

export function shiftMonth(month: LocalMonth, monthOffset: number): LocalMonth {
  return toLocalMonth(toLocalDate(addMonths(parseISO(month), monthOffset)));
}

/** Returns 0 for equal dates, and a negative count if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayOffset) => shiftDate(startDate, dayOffset));
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const startDate = toLocalDate(startOfISOWeek(parseISO(date)));
  return { startDate, endDate: shiftDate(startDate, 6) };
}

export function getMonthRange(month: LocalMonth): DateRange {
  return { startDate: `${month}-01`, endDate: toLocalDate(endOfMonth(parseISO(month))) };
}
