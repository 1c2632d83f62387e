import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Region } from '../services/Region';
import type { DateRange, LocalDate, LocalMonth } from '../types/calendar';
import { countDaysBetween, toLocalMonth } from './dates';

/** Formats a date or month with a date-fns `pattern`. */
export function formatDate(dateOrMonth: LocalDate | LocalMonth, pattern: string): string {
  return format(parseISO(dateOrMonth), pattern);
}

/** Returns "January 2027". */
export function formatMonth(month: LocalMonth): string {
  return formatDate(month, 'MMMM yyyy');
}

/** Returns "21 January", with the year if it differs from that of `today`. */
export function formatDayAndMonth(date: LocalDate, today: LocalDate, pattern = 'd MMMM'): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? pattern : `${pattern} yyyy`);
}

/** Returns "Thursday 21 January", with the year if it differs from that of `today`. */
export function formatDateWithWeekday(date: LocalDate, today: LocalDate): string {
  return `${formatDate(date, 'EEEE')} ${formatDayAndMonth(date, today)}`;
}

/** Returns "Today", "Yesterday", a weekday within the last week, or else the day and month. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return ageDays > 1 && ageDays < 7 ? formatDate(date, 'EEEE') : formatDayAndMonth(date, today);
}

/** Returns "11–17 January" or "28 December–3 January". */
export function formatDateRange({ startDate, endDate }: DateRange, today: LocalDate): string {
  const startPattern = toLocalMonth(startDate) === toLocalMonth(endDate) ? 'd' : 'd MMMM';
  return `${formatDate(startDate, startPattern)}–${formatDayAndMonth(endDate, today)}`;
}

export function formatTimeOfDay(time: Date, region: Region): string {
  return format(time, region.uses24HourClock ? 'HH:mm' : 'h:mm a');
}
