import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import {
  storeStepGoal,
  storeSteps,
  storeWorkout,
  TODAY,
  YESTERDAY,
} from '../../__tests__/stepFixtures';
import { listBlessingEntries } from '../blessingLedgerRepository';
import { findFirstActiveDate, readBlessingBalance } from '../dailyStepsRepository';
import { recalculateDailyTotals } from '../dailyTotals';
import { readStepDay } from '../stepDays';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
});

function readToday() {
  return readStepDay(services.database, TODAY);
}

function deleteWorkouts() {
  return services.database.runTransaction(async transaction => {
    await transaction.executeStatement('DELETE FROM workouts');
    await recalculateDailyTotals(transaction, services, TODAY);
  });
}

describe('applyStepTotals', () => {
  test.each([
    [9_000, 9_000],
    [8_000, 8_432],
    [-1, 8_432],
    [200_000, 200_000],
    [200_001, 8_432],
    [NaN, 8_432],
  ])('with 8,432 stored, a total of %d leaves %i', async (total, expectedSteps) => {
    await storeSteps(services, { [TODAY]: 8_432 });
    await storeSteps(services, { [TODAY]: total });
    expect((await readToday()).steps).toBe(expectedSteps);
  });

  test('awards points for earlier dates', async () => {
    await storeSteps(services, { '2026-12-31': 3_000, [YESTERDAY]: 10_610 });
    expect(await readBlessingBalance(services.database)).toBe(18);
  });

  test('stores no steps if their points cannot be written', async () => {
    services.database.failNextWrite(2);
    await expect(storeSteps(services, { [TODAY]: 8_432 })).rejects.toThrow('disk I/O error');
    expect(await readToday()).toMatchObject({ steps: 0, points: 0 });
  });
});

describe('recalculateDailyTotals', () => {
  test('uses the sum of the workouts when it exceeds the health total', async () => {
    await storeSteps(services, { [TODAY]: 2_500 });
    await storeWorkout(services, { steps: 2_000 });
    await storeWorkout(services, { steps: 1_200 });
    expect(
      await services.database.queryRows('SELECT steps, source, pointsAwarded FROM dailySteps'),
    ).toEqual([{ steps: 3_200, source: 'workout', pointsAwarded: 7 }]);
  });

  test('does not add workout steps to a higher health total', async () => {
    await storeSteps(services, { [TODAY]: 8_432 });
    await storeWorkout(services, { steps: 2_000 });
    expect(await readToday()).toMatchObject({ steps: 8_432, points: 10 });
  });

  test('awards points for a workout without steps', async () => {
    await storeWorkout(services, { activeSeconds: 600 });
    expect(await readToday()).toMatchObject({ steps: 0, points: 2 });
  });

  test("removes a deleted workout's points and keeps its steps", async () => {
    await storeWorkout(services, { steps: 2_140 });
    await deleteWorkouts();
    expect(await readToday()).toMatchObject({ steps: 2_140, points: 2 });
    expect(
      await listBlessingEntries(services.database, { startDate: TODAY, endDate: TODAY }),
    ).toEqual([{ date: TODAY, reason: 'steps_tier', points: 2 }]);
  });
});

test('findFirstActiveDate skips the date of a deleted workout without steps', async () => {
  await storeWorkout(services, { activeSeconds: 600 });
  await deleteWorkouts();
  expect(await findFirstActiveDate(services.database)).toBeNull();
});

describe('applyStepGoal', () => {
  test("keeps yesterday's goal points when today's goal is raised", async () => {
    await storeStepGoal(services, 8_000, YESTERDAY);
    await storeSteps(services, { [YESTERDAY]: 8_000 });
    await storeStepGoal(services, 12_000, TODAY);
    expect(await readStepDay(services.database, YESTERDAY)).toMatchObject({
      goalSteps: 8_000,
      points: 13,
    });
  });

  test("awards today's goal points when the goal is lowered to the count", async () => {
    await storeSteps(services, { [TODAY]: 8_432 });
    await storeStepGoal(services, 8_432, TODAY);
    expect(await readToday()).toMatchObject({ isGoalMet: true, points: 13 });
  });

  test("removes today's goal points when the goal is raised above the count", async () => {
    await storeSteps(services, { [TODAY]: 10_000 });
    await storeStepGoal(services, 10_001, TODAY);
    expect(await readToday()).toMatchObject({ isGoalMet: false, points: 10 });
  });
});
