import type { SqlExecutor } from '../../../services/Database';
import type { DateRange, LocalDate } from '../../../types/calendar';
import { getTrailingRange, listDates } from '../../../utils/dates';
import { listGoalHistory } from '../../goals/service/goalRepository';
import { findGoalOnDate } from '../../goals/utils/goalRules';
import { listSickDates } from '../../readings/service/readingRepository';
import type { StepDay } from '../types';
import { listStreakLengths } from '../utils/streaks';
import { readDailyStepsByDate } from './dailyStepsRepository';

const INITIAL_STREAK_DAY_COUNT = 16;

/** Resolves with a lookup function for the dates of `range`. */
async function loadStepDays(executor: SqlExecutor, range: DateRange) {
  const goalHistory = await listGoalHistory(executor);
  const rowsByDate = await readDailyStepsByDate(executor, range);
  return (date: LocalDate): StepDay => {
    const { steps = 0, pointsAwarded = 0 } = rowsByDate.get(date) ?? {};
    const goalSteps = findGoalOnDate(goalHistory, 'daily_steps', date).target;
    return { date, steps, goalSteps, isGoalMet: steps >= goalSteps, points: pointsAwarded };
  };
}

/** Returns one entry per date of `range`, oldest first. A date without data has 0 steps. */
export async function listStepDays(executor: SqlExecutor, range: DateRange): Promise<StepDay[]> {
  const getStepDay = await loadStepDays(executor, range);
  return listDates(range).map(getStepDay);
}

export async function readStepDay(executor: SqlExecutor, date: LocalDate): Promise<StepDay> {
  const getStepDay = await loadStepDays(executor, { startDate: date, endDate: date });
  return getStepDay(date);
}

/** Doubles the range until it contains the streak's start, so older history is never read. */
export async function readCurrentStreak(executor: SqlExecutor, today: LocalDate): Promise<number> {
  for (let dayCount = INITIAL_STREAK_DAY_COUNT; ; dayCount *= 2) {
    const range = getTrailingRange(today, dayCount);
    const days = await listStepDays(executor, range);
    const streakLengths = listStreakLengths(days, await listSickDates(executor, range), today);
    if (streakLengths.length > 1) return streakLengths.at(-1) ?? 0;
  }
}
