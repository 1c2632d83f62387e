import { isExists } from 'date-fns/isExists';
import type { LocalDate } from '../../../types/calendar';
import type { DateOrder, UnsupportedDateFormat } from '../types';
import { toHalfWidth } from './toHalfWidth';

export const DATE_ORDERS: readonly DateOrder[] = ['yearFirst', 'dayFirst', 'monthFirst'];

const MAX_DATE_LENGTH = 60;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME_PATTERN = /(t|,? +(at )?)\d{1,2}:\d\d[\w :.+\u202F-]*$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const SEPARATED_PATTERN =
  /^(\d+|[a-z]{3,})(?:st|nd|rd|th)?[-/. 年]+(\d{1,2}|[a-z]{3,})(?:st|nd|rd|th)?[-/., 月]+(\d+)[.日]?$/;
const YEAR_PATTERN = /^(19|20)?\d\d$/;
/** A spreadsheet's count of days, here 1995 to 2064. Its fraction is the time of day. */
const SERIAL_PATTERN = /^(3[5-9]|[45]\d)\d{3}([.,]\d+)?$/;
/** A word between a day and a year, as in "4. März 2026" or "4 de marzo de 2026". */
const NAMED_MONTH_PATTERN =
  /\b\d{1,2}[-/. ]+(?:de )?([^-/.,\d\s]{3,})[-/., ]+(?:de )?(?:\d\d){1,2}\b/;

/** Returns 0 unless `name` is the start of an English month name in lower case. */
function findMonthNumber(name: string): number {
  return MONTH_NAMES.findIndex(monthName => monthName.startsWith(name)) + 1;
}

function createLocalDate(year: string, month: string, day: string): LocalDate | null {
  const fullYear = year.padStart(4, '20');
  const monthNumber = Number(month) || findMonthNumber(month);
  const isValid =
    YEAR_PATTERN.test(year) &&
    day.length <= 2 &&
    isExists(Number(fullYear), monthNumber - 1, Number(day));
  return isValid
    ? `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`
    : null;
}

/**
 * Reads the date in `cell` as written: a weekday, a time and a time zone are ignored. `dateOrder`
 * does not apply to a date that starts with a four-digit year or a month name.
 */
export function parseCsvDate(cell: string, dateOrder: DateOrder): LocalDate | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = toHalfWidth(cell)
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '');
  const match = SEPARATED_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (!match) return null;

  const [, first = '', second = '', third = ''] = match;
  if (/^[a-z]/.test(first)) return createLocalDate(third, first, second);
  if (first.length === 4) return createLocalDate(first, second, third);
  if (dateOrder === 'dayFirst') return createLocalDate(third, second, first);
  if (dateOrder === 'monthFirst') return createLocalDate(third, first, second);
  // "12-Dec-19" is a spreadsheet's short form of a day-first date.
  return /^[a-z]/.test(second) ? null : createLocalDate(first, second, third);
}

export function isDateCell(cell: string): boolean {
  return DATE_ORDERS.some(dateOrder => parseCsvDate(cell, dateOrder) !== null);
}

/** Recognizes the dates that `parseCsvDate` does not read, so that a message can name the cause. */
export function findUnsupportedDateFormat(cell: string): UnsupportedDateFormat | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  if (SERIAL_PATTERN.test(cell)) return 'serialDate';
  const [, monthName] = NAMED_MONTH_PATTERN.exec(cell.toLowerCase()) ?? [];
  return monthName && findMonthNumber(monthName) === 0 ? 'unknownMonthName' : null;
}
