import type { LocalDate } from '../../../types/calendar';
import type { StepDay } from '../types';

/**
 * Splits consecutive `days` at each day that breaks a streak, and returns each part's number of
 * days that met the goal, oldest first. A missed `today` or sick date neither counts nor breaks.
 */
export function listStreakLengths(
  days: readonly StepDay[],
  sickDates: readonly LocalDate[],
  today: LocalDate,
): number[] {
  const exemptDates = new Set([...sickDates, today]);
  const endedLengths: number[] = [];
  let currentLength = 0;
  for (const day of days) {
    if (day.isGoalMet) {
      currentLength += 1;
    } else if (!exemptDates.has(day.date)) {
      endedLengths.push(currentLength);
      currentLength = 0;
    }
  }
  return [...endedLengths, currentLength];
}
