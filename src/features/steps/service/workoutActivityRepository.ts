import type { SqlExecutor } from '../../../services/Database';
import type { DailyStepTotal } from '../../../services/HealthStore';
import type { DateRange } from '../../../types/calendar';
import type { WorkoutActivity } from '../types';

export function listWorkoutActivities(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<WorkoutActivity[]> {
  return executor.queryRows(
    `SELECT id, date, mode, activeSeconds FROM workouts
     WHERE date BETWEEN ? AND ? ORDER BY date, startedAt`,
    [startDate, endDate],
  );
}

/** Sums, for each date, the steps that the pedometer measured in saved workouts. */
export function listWorkoutStepTotals(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<DailyStepTotal[]> {
  return executor.queryRows(
    'SELECT date, sum(steps) AS steps FROM workoutSteps WHERE date BETWEEN ? AND ? GROUP BY date',
    [startDate, endDate],
  );
}
