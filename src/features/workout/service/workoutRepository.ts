import { queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { DateRange, LocalDate } from '../../../types/calendar';
import type { WorkoutTotals } from '../types';

export function readWorkoutTotals(executor: SqlExecutor, range: DateRange): Promise<WorkoutTotals> {
  return queryRequiredRow(
    executor,
    `SELECT count(*) AS workoutCount, coalesce(sum(activeSeconds), 0) AS activeSeconds
     FROM workouts WHERE date BETWEEN ? AND ?`,
    [range.startDate, range.endDate],
  );
}

export async function readLatestWorkoutDate(executor: SqlExecutor): Promise<LocalDate | null> {
  const { date } = await queryRequiredRow<{ date: LocalDate | null }>(
    executor,
    'SELECT max(date) AS date FROM workouts',
  );
  return date;
}
