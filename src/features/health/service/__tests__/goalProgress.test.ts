import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { listStepDays } from '../../../steps/service/stepDays';
import { storeSteps, storeWorkout } from '../../../steps/__tests__/stepFixtures';
import { changeGoal } from '../changeGoal';
import { listGoalProgress } from '../listGoalProgress';

test('weekly progress starts on Monday', async () => {
  const services = await createTestServices();
  await storeWorkout(services, { date: '2027-01-17', activeSeconds: 60 * 60 });
  await storeWorkout(services, { date: '2027-01-18', activeSeconds: 25 * 60 });

  const [, workouts, activeMinutes] = await listGoalProgress(services.database, '2027-01-21');

  expect([workouts?.currentValue, activeMinutes?.currentValue]).toEqual([1, 25]);
});

test('the recent step average covers the 28 finished days', async () => {
  const services = await createTestServices();
  await storeSteps(services, {
    '2026-12-23': 30_000,
    '2026-12-24': 6_000,
    '2027-01-20': 8_000,
    '2027-01-21': 100,
  });

  const [steps] = await listGoalProgress(services.database, '2027-01-21');

  expect(steps?.recentAverage).toBe(7_000);
});

test('the recent weekly averages cover the last 4 weeks', async () => {
  const services = await createTestServices();
  for (const date of ['2026-12-24', '2026-12-25', '2027-01-21']) {
    await storeWorkout(services, { date, activeSeconds: 40 * 60 });
  }

  const [, workouts, activeMinutes] = await listGoalProgress(services.database, '2027-01-21');

  expect([workouts?.recentAverage, activeMinutes?.recentAverage]).toEqual([0.5, 20]);
});

test("a higher step goal removes today's goal bonus and keeps yesterday's", async () => {
  const services = await createTestServices();
  await storeSteps(services, { '2027-01-20': 10_000, '2027-01-21': 10_000 });

  await changeGoal(services, { kind: 'daily_steps', target: 12_000, isActive: true });

  const range = { startDate: '2027-01-20', endDate: '2027-01-21' };
  const days = await listStepDays(services.database, range);
  expect(days.map(day => day.points)).toEqual([15, 10]);
});
