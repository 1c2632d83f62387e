import { daysInWeek } from 'date-fns/constants';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { SqlExecutor } from '../../../services/Database';
import type { LocalDate } from '../../../types/calendar';
import { getTrailingRange, getWeekRange } from '../../../utils/dates';
import { listGoalHistory } from '../../goals/service/goalRepository';
import { findGoalOnDate } from '../../goals/utils/goalRules';
import { listStepDays } from '../../steps/service/stepDays';
import { summarizeStepDays } from '../../steps/utils/summarizeStepDays';
import { readWorkoutTotals } from '../../workout/service/workoutRepository';
import type { GoalProgress } from '../types';
import { RECENT_WEEK_COUNT } from '../utils/goalFormats';

const RECENT_DAY_COUNT = RECENT_WEEK_COUNT * daysInWeek;

export async function listGoalProgress(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<GoalProgress[]> {
  const goalHistory = await listGoalHistory(executor);
  const stepDays = await listStepDays(executor, getTrailingRange(today, RECENT_DAY_COUNT + 1));
  const weekTotals = await readWorkoutTotals(executor, getWeekRange(today));
  const recentTotals = await readWorkoutTotals(executor, getTrailingRange(today, RECENT_DAY_COUNT));

  return [
    {
      goal: findGoalOnDate(goalHistory, 'daily_steps', today),
      currentValue: stepDays.at(-1)?.steps ?? 0,
      // Today is unfinished and would lower the average.
      recentAverage: summarizeStepDays(stepDays.slice(0, -1)).averageSteps,
    },
    {
      goal: findGoalOnDate(goalHistory, 'weekly_workouts', today),
      currentValue: weekTotals.workoutCount,
      recentAverage: recentTotals.workoutCount / RECENT_WEEK_COUNT,
    },
    {
      goal: findGoalOnDate(goalHistory, 'weekly_active_min', today),
      currentValue: secondsToMinutes(weekTotals.activeSeconds),
      recentAverage: secondsToMinutes(recentTotals.activeSeconds) / RECENT_WEEK_COUNT,
    },
  ];
}
