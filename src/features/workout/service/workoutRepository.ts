import { insertRows, queryOptionalRow, queryRequiredRow } from '../../../database/queries';
import type { SqlExecutor } from '../../../services/Database';
import type { DailyStepTotal } from '../../../services/HealthStore';
import type { DateRange, LocalDate } from '../../../types/calendar';
import type { PageBounds } from '../../../types/paging';
import type { Workout, WorkoutMaximums, WorkoutTotals, WorkoutWithSplits } from '../types';
import { MIN_SPEED_RECORD_DISTANCE_M } from '../utils/personalBests';

export async function insertWorkouts(
  executor: SqlExecutor,
  workouts: readonly WorkoutWithSplits[],
): Promise<void> {
  const workoutRows = workouts.map(({ splitSeconds, ...row }) => row);
  const splitRows = workouts.flatMap(({ id, splitSeconds }) =>
    splitSeconds.map((activeSeconds, index) => ({
      workoutId: id,
      kilometre: index + 1,
      activeSeconds,
    })),
  );
  await insertRows(executor, 'workouts', workoutRows);
  await insertRows(executor, 'workoutSplits', splitRows);
}

export function insertWorkoutSteps(
  executor: SqlExecutor,
  workoutId: string,
  totals: readonly DailyStepTotal[],
): Promise<void> {
  const rows = totals.map(total => ({ workoutId, ...total }));
  return insertRows(executor, 'workoutSteps', rows);
}

export function listWorkoutSteps(
  executor: SqlExecutor,
  workoutId: string,
): Promise<DailyStepTotal[]> {
  return executor.queryRows('SELECT date, steps FROM workoutSteps WHERE workoutId = ?', [
    workoutId,
  ]);
}

/** The foreign keys delete the workout's splits and daily steps too. */
export function deleteWorkoutRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM workouts WHERE id = ?', [id]);
}

export async function readWorkout(
  executor: SqlExecutor,
  id: string,
): Promise<WorkoutWithSplits | null> {
  const workout = await queryOptionalRow<Workout>(executor, 'SELECT * FROM workouts WHERE id = ?', [
    id,
  ]);
  if (!workout) return null;
  const splits = await executor.queryRows<{ activeSeconds: number }>(
    'SELECT activeSeconds FROM workoutSplits WHERE workoutId = ? ORDER BY kilometre',
    [id],
  );
  return { ...workout, splitSeconds: splits.map(split => split.activeSeconds) };
}

/** Lists the newest workout first. */
export function listWorkouts(
  executor: SqlExecutor,
  { limit, offset }: PageBounds,
): Promise<Workout[]> {
  return executor.queryRows(
    'SELECT * FROM workouts ORDER BY date DESC, startedAt DESC LIMIT ? OFFSET ?',
    [limit, offset],
  );
}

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

/** Reads the maximums among the other workouts of `mode`, with one index lookup for each. */
export function readWorkoutMaximums(
  executor: SqlExecutor,
  { id, mode }: Pick<Workout, 'id' | 'mode'>,
): Promise<WorkoutMaximums> {
  return queryRequiredRow(
    executor,
    `SELECT
       (SELECT max(activeSeconds) FROM workouts WHERE mode = ? AND id <> ?) AS activeSeconds,
       (SELECT max(distanceM) FROM workouts WHERE mode = ? AND id <> ?) AS distanceM,
       (SELECT 1.0 * distanceM / activeSeconds FROM workouts INDEXED BY workoutsBySpeed
        WHERE mode = ? AND id <> ? AND distanceM >= ${MIN_SPEED_RECORD_DISTANCE_M}
        ORDER BY 1 DESC LIMIT 1) AS speedMps`,
    [mode, id, mode, id, mode, id],
  );
}
