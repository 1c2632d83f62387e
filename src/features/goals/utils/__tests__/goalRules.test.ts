import type { Goal } from '../../types';
import { findGoalOnDate } from '../goalRules';

const GOAL_HISTORY: Goal[] = [
  { kind: 'daily_steps', target: 8_000, isActive: true, effectiveFrom: '2027-01-10' },
  { kind: 'daily_steps', target: 12_000, isActive: true, effectiveFrom: '2027-01-21' },
  { kind: 'weekly_workouts', target: 5, isActive: false, effectiveFrom: '2027-01-01' },
];

test.each([
  ['daily_steps', 10_000],
  ['weekly_workouts', 3],
  ['weekly_active_min', 150],
] as const)('%s defaults to an active goal of %i', (kind, target) => {
  expect(findGoalOnDate([], kind, '2027-01-21')).toMatchObject({ target, isActive: true });
});

test.each([
  ['2027-01-09', 10_000],
  ['2027-01-10', 8_000],
  ['2027-01-20', 8_000],
  ['2027-01-21', 12_000],
])('the step goal in force on %s is %i', (date, expectedTarget) => {
  expect(findGoalOnDate(GOAL_HISTORY, 'daily_steps', date).target).toBe(expectedTarget);
});

test('an inactive goal keeps its target', () => {
  expect(findGoalOnDate(GOAL_HISTORY, 'weekly_workouts', '2027-01-21')).toMatchObject({
    target: 5,
    isActive: false,
  });
});
