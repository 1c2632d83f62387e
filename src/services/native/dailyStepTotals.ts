import { parseISO } from 'date-fns/parseISO';
import { getCurrentDate, shiftDate } from '../../utils/dates';
import type { Clock } from '../Clock';
import type { DailyStepTotal } from '../HealthStore';

/**
 * Returns the midnight that starts the day `dayOffset` days from today. Hermes keeps its time zone
 * until the process restarts, so after travel this is not the health store's midnight.
 */
export function getMidnight(clock: Clock, dayOffset: number): Date {
  return parseISO(shiftDate(getCurrentDate(clock), dayOffset));
}

export function findTodaySteps(
  clock: Clock,
  totals: DailyStepTotal[] | 'denied',
): number | 'denied' {
  if (totals === 'denied') {
    return totals;
  }
  const currentDate = getCurrentDate(clock);
  return totals.find(({ date }) => date === currentDate)?.steps ?? 0;
}
