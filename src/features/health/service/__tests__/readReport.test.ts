import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import {
  storeReading,
  storeStepGoal,
  storeSteps,
  storeWorkout,
} from '../../../steps/__tests__/stepFixtures';
import { generateReports } from '../generateReports';
import { readReport } from '../readReport';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
});

/** Reads the report of 11 to 17 January 2027. */
async function readWeekReport() {
  await generateReports(services.database, services);
  return readReport(services.database, 'week', '2027-01-11');
}

test('the average and the hit rate are over the days that have step data', async () => {
  await storeSteps(services, { '2027-01-11': 12_000, '2027-01-17': 5_001 });
  await storeWorkout(services, { date: '2027-01-13' });

  expect(await readWeekReport()).toMatchObject({
    avgSteps: 8_501,
    stepMetrics: { totalSteps: 17_001, stepDayCount: 2, goalDayCount: 1, goalHitRate: 0.5 },
  });
});

test('each day is judged by the goal in force on that day', async () => {
  await storeStepGoal(services, 8_000, '2027-01-12');
  await storeSteps(services, { '2027-01-11': 9_000, '2027-01-12': 9_000 });

  expect((await readWeekReport())?.stepMetrics?.goalDayCount).toBe(1);
});

test('workouts count from Monday to Sunday', async () => {
  for (const date of ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18']) {
    await storeWorkout(services, { date, activeSeconds: 25 * 60 });
  }

  expect(await readWeekReport()).toMatchObject({ totalWorkouts: 2, activeMin: 50 });
});

test('blessingPoints sums the step, goal and workout points', async () => {
  await storeSteps(services, { '2027-01-11': 12_000, '2027-01-12': 3_000 });
  await storeWorkout(services, { date: '2027-01-13' });

  expect((await readWeekReport())?.blessingPoints).toBe(22);
});

test.each([
  [8_800, 10],
  [8_010, 0],
  [6_000, -25],
])('an average of %i after one of 8,000 is a change of %i%%', async (steps, expectedPercent) => {
  await storeSteps(services, { '2027-01-10': 8_000, '2027-01-11': steps });

  expect((await readWeekReport())?.changePercent).toBe(expectedPercent);
});

test('there is no change after a week without step data', async () => {
  await storeSteps(services, { '2027-01-01': 8_000, '2027-01-11': 9_000 });

  expect((await readWeekReport())?.changePercent).toBeNull();
});

test('a month is compared with the month before', async () => {
  await storeSteps(services, { '2026-11-01': 4_000, '2026-12-31': 6_000 });
  await generateReports(services.database, services);

  expect((await readReport(services.database, 'month', '2026-12-01'))?.changePercent).toBe(50);
});

test('a period without data resolves with null', async () => {
  await storeSteps(services, { '2027-01-10': 8_000, '2027-01-18': 8_000 });

  expect(await readWeekReport()).toBeNull();
});

test('steps that arrive late update the report', async () => {
  await storeSteps(services, { '2027-01-17': 4_000 });
  await readWeekReport();

  await storeSteps(services, { '2027-01-17': 6_000 });

  expect((await readWeekReport())?.avgSteps).toBe(6_000);
});

test('a deleted reading leaves the temperature range', async () => {
  await storeReading(services, '2027-01-11T00:00:00', { tempC: 36.4 });
  await storeReading(services, '2027-01-17T23:59:00', { tempC: 39.6 });
  expect(await readWeekReport()).toMatchObject({ tempMin: 36.4, tempMax: 39.6 });

  await services.database.executeStatement('DELETE FROM readings WHERE tempC = 39.6');

  expect(await readWeekReport()).toMatchObject({ tempMin: 36.4, tempMax: 36.4 });
});
