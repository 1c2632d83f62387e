import { createTestServices } from '../../../../../dev/testing/createTestServices';
import type { Goal } from '../../types';
import { listGoalHistory, saveGoal } from '../goalRepository';

function createStepGoal(target: number, effectiveFrom: string): Goal {
  return { kind: 'daily_steps', target, isActive: true, effectiveFrom };
}

async function saveAndListGoals(...goals: Goal[]): Promise<Goal[]> {
  const services = await createTestServices();
  for (const goal of goals) await saveGoal(services.database, services, goal);
  return listGoalHistory(services.database);
}

test('a goal of a later date is added to the history', async () => {
  const goals = [createStepGoal(8_000, '2027-01-20'), createStepGoal(12_000, '2027-01-21')];

  expect(await saveAndListGoals(...goals)).toEqual(goals);
});

test('a second goal on one date replaces the first', async () => {
  const history = await saveAndListGoals(
    createStepGoal(8_000, '2027-01-21'),
    createStepGoal(12_000, '2027-01-21'),
  );

  expect(history).toEqual([createStepGoal(12_000, '2027-01-21')]);
});

test('a goal saved after the clock moved back replaces the goal of the later date', async () => {
  const history = await saveAndListGoals(
    createStepGoal(8_000, '2027-01-22'),
    createStepGoal(12_000, '2027-01-21'),
  );

  expect(history).toEqual([createStepGoal(12_000, '2027-01-21')]);
});

test('a goal leaves the other kinds unchanged', async () => {
  const goals: Goal[] = [
    createStepGoal(8_000, '2027-01-21'),
    { kind: 'weekly_workouts', target: 4, isActive: false, effectiveFrom: '2027-01-21' },
  ];

  expect(await saveAndListGoals(...goals)).toEqual(goals);
});
