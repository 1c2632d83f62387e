import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange, LocalDate } from '../../../types/calendar';
import { formatDate } from '../../../utils/dateFormats';
import { countDaysBetween, toLocalDate } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import type { Frequency, RecurringExpense, Schedule } from '../types';

export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

export const FREQUENCY_OPTIONS = FREQUENCIES.map(value => ({
  value,
  label: FREQUENCY_LABELS[value],
}));

const PERIODS = {
  weekly: { addPeriods: addWeeks, maxDayCount: 7, pattern: "'Every' EEEE" },
  monthly: { addPeriods: addMonths, maxDayCount: 31, pattern: "'Every month on the' do" },
  yearly: { addPeriods: addYears, maxDayCount: 366, pattern: "'Every year on' d MMMM" },
};

/**
 * Returns the schedule whose next due date is the first one after `lastPostedDate`. Counting from
 * `anchorDate`, not from the previous due date, returns to the 31st after a shorter month.
 */
export function createSchedule(
  frequency: Frequency,
  anchorDate: LocalDate,
  lastPostedDate = anchorDate,
): Schedule {
  const { addPeriods, maxDayCount } = PERIODS[frequency];
  const getDueDate = (periodCount: number) =>
    toLocalDate(addPeriods(parseISO(anchorDate), periodCount));

  const elapsedDayCount = countDaysBetween(anchorDate, lastPostedDate);
  let periodCount = Math.max(1, Math.floor(elapsedDayCount / maxDayCount));
  while (getDueDate(periodCount) <= lastPostedDate) periodCount += 1;
  return { frequency, anchorDate, nextDueDate: getDueDate(periodCount) };
}

export interface ScheduleChanges {
  frequency: Frequency;
  /** `null` keeps the stored date, which may have advanced since the form opened. */
  nextDueDate: LocalDate | null;
}

/** A new date or frequency makes the next due date the anchor. Otherwise the anchor is kept. */
export function changeSchedule(schedule: Schedule, changes: ScheduleChanges): Schedule {
  const { frequency } = changes;
  const nextDueDate = changes.nextDueDate ?? schedule.nextDueDate;
  const isChanged = nextDueDate !== schedule.nextDueDate || frequency !== schedule.frequency;
  return { frequency, nextDueDate, anchorDate: isChanged ? nextDueDate : schedule.anchorDate };
}

/** Returns the due dates that have not been posted, up to and including `endDate`. */
export function listDueDates(
  { frequency, anchorDate, nextDueDate }: Schedule,
  endDate: LocalDate,
): LocalDate[] {
  const dueDates: LocalDate[] = [];
  let dueDate = nextDueDate;
  while (dueDate <= endDate) {
    dueDates.push(dueDate);
    dueDate = createSchedule(frequency, anchorDate, dueDate).nextDueDate;
  }
  return dueDates;
}

/** Returns the amount that `recurringExpenses` will still post within `range`. */
export function sumUpcomingCents(
  recurringExpenses: readonly RecurringExpense[],
  range: DateRange,
): number {
  return sumNumbers(
    recurringExpenses.map(recurringExpense => {
      const dueDates = listDueDates(recurringExpense, range.endDate);
      return recurringExpense.amountCents * dueDates.filter(date => date >= range.startDate).length;
    }),
  );
}

/** Returns "Every Thursday", "Every month on the 21st" or "Every year on 21 January". */
export function describeRecurrence(frequency: Frequency, anchorDate: LocalDate): string {
  return formatDate(anchorDate, PERIODS[frequency].pattern);
}
