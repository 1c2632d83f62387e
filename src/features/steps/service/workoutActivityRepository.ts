import type { SqlExecutor } from '../../../services/Database';
import type { DateRange } from '../../../types/calendar';
import type { WorkoutActivity } from '../types';

export function listWorkoutActivities(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<WorkoutActivity[]> {
  return executor.queryRows(
    `SELECT id, date, mode, activeSeconds, coalesce(steps, 0) AS steps FROM workouts
     WHERE date BETWEEN ? AND ? ORDER BY date, startedAt`,
    [startDate, endDate],
  );
}
