import { createTestServices } from '../../../../../dev/testing/createTestServices';
import type { SqlExecutor } from '../../../../services/Database';
import type { WorkoutWithSplits } from '../../types';
import { createWorkout } from '../../utils/__tests__/workoutFactories';
import {
  insertWorkouts,
  listWorkouts,
  readLatestWorkoutDate,
  readWorkout,
  readWorkoutMaximums,
  readWorkoutTotals,
} from '../workoutRepository';

const WEEK = { startDate: '2027-01-11', endDate: '2027-01-17' };

async function createDatabase(workouts: Partial<WorkoutWithSplits>[]) {
  const { database } = await createTestServices();
  await insertWorkouts(
    database,
    workouts.map((overrides, index) => createWorkout({ id: `workout-${index}`, ...overrides })),
  );
  return database;
}

it('reads a workout back with its splits and its note as typed', async () => {
  const workout = createWorkout({ note: `100% "très" 好 🏃'); --` });
  expect(await readWorkout(await createDatabase([workout]), workout.id)).toEqual(workout);
});

it('totals the workouts of a range, including both bounds', async () => {
  const dates = ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'];
  const database = await createDatabase(dates.map(date => ({ date, activeSeconds: 600 })));
  expect(await readWorkoutTotals(database, WEEK)).toEqual({ workoutCount: 2, activeSeconds: 1200 });
});

it('totals an empty range as zero', async () => {
  expect(await readWorkoutTotals(await createDatabase([]), WEEK)).toEqual({
    workoutCount: 0,
    activeSeconds: 0,
  });
});

it.each([
  { dates: [], expectedDate: null },
  { dates: ['2027-01-18', '2026-12-31'], expectedDate: '2027-01-18' },
])('reads $expectedDate as the latest of $dates', async ({ dates, expectedDate }) => {
  const database = await createDatabase(dates.map(date => ({ date })));
  expect(await readLatestWorkoutDate(database)).toBe(expectedDate);
});

it('reads the maximums of the other workouts in the same mode', async () => {
  const database = await createDatabase([
    { activeSeconds: 3000, distanceM: 6000 },
    { activeSeconds: 500, distanceM: 1750 },
    { activeSeconds: 9000, distanceM: 60_000, mode: 'cycling' },
    { activeSeconds: 5000, distanceM: 20_000, id: 'current' },
  ]);
  expect(await readWorkoutMaximums(database, { id: 'current', mode: 'running' })).toEqual({
    activeSeconds: 3000,
    distanceM: 6000,
    speedMps: 3.5,
  });
});

it('leaves a workout under 1 km out of the maximum speed', async () => {
  const database = await createDatabase([{ activeSeconds: 150, distanceM: 999 }]);
  expect(
    (await readWorkoutMaximums(database, { id: 'current', mode: 'running' })).speedMps,
  ).toBeNull();
});

it.each<[string, (executor: SqlExecutor) => Promise<unknown>]>([
  ['listWorkouts', executor => listWorkouts(executor, { limit: 5, offset: 0 })],
  ['readWorkoutTotals', executor => readWorkoutTotals(executor, WEEK)],
  ['readWorkoutMaximums', executor => readWorkoutMaximums(executor, createWorkout())],
])('%s neither scans nor sorts the table', async (_name, runQuery) => {
  const database = await createDatabase([]);
  const queryRows = jest.spyOn(database, 'queryRows');
  await runQuery(database);
  const [sql, parameters] = queryRows.mock.calls[0] ?? [];
  const plan = await database.queryRows<{ detail: string }>(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  expect(plan.map(step => step.detail).join('\n')).not.toMatch(/^SCAN workouts$|TEMP B-TREE/m);
});
