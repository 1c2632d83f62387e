import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import { listDates } from '../../../../utils/dates';
import {
  storeReading,
  storeStepGoal,
  storeSteps,
  TODAY,
  YESTERDAY,
} from '../../__tests__/stepFixtures';
import { listStepDays, readCurrentStreak } from '../stepDays';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
});

function storeGoalDays(startDate: string, endDate: string) {
  const dates = listDates({ startDate, endDate });
  return storeSteps(services, Object.fromEntries(dates.map(date => [date, 10_000])));
}

test('listStepDays returns every date of the range with the goal in force', async () => {
  await storeSteps(services, { [YESTERDAY]: 10_610 });
  await storeStepGoal(services, 12_000, TODAY);
  expect(await listStepDays(services.database, { startDate: YESTERDAY, endDate: TODAY })).toEqual([
    { date: YESTERDAY, steps: 10_610, goalSteps: 10_000, isGoalMet: true, points: 15 },
    { date: TODAY, steps: 0, goalSteps: 12_000, isGoalMet: false, points: 0 },
  ]);
});

describe('readCurrentStreak', () => {
  test('is 0 without data', async () => {
    expect(await readCurrentStreak(services.database, TODAY)).toBe(0);
  });

  test('is not broken by an unfinished today', async () => {
    await storeGoalDays('2027-01-18', YESTERDAY);
    expect(await readCurrentStreak(services.database, TODAY)).toBe(3);
  });

  test('includes today once its goal is met', async () => {
    await storeGoalDays('2027-01-18', TODAY);
    expect(await readCurrentStreak(services.database, TODAY)).toBe(4);
  });

  test('ends at a day that missed the goal by one step', async () => {
    await storeSteps(services, { '2027-01-19': 10_000, [YESTERDAY]: 9_999 });
    expect(await readCurrentStreak(services.database, TODAY)).toBe(0);
  });

  test('skips a missed sick day', async () => {
    await storeSteps(services, { '2027-01-18': 10_000, '2027-01-19': 300, [YESTERDAY]: 10_000 });
    await storeReading(services, '2027-01-19T08:00:00', { tempC: 37.8 });
    expect(await readCurrentStreak(services.database, TODAY)).toBe(2);
  });

  test('counts a sick day that met the goal', async () => {
    await storeSteps(services, { [YESTERDAY]: 10_000 });
    await storeReading(services, `${YESTERDAY}T08:00:00`, { tempC: 37.8 });
    expect(await readCurrentStreak(services.database, TODAY)).toBe(1);
  });

  test.each(['America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'])(
    'counts more than a year in %s',
    async timeZone => {
      setTimeZone(timeZone);
      await storeGoalDays('2026-01-01', TODAY);
      expect(await readCurrentStreak(services.database, TODAY)).toBe(386);
    },
  );
});
