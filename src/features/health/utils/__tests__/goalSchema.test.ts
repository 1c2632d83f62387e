import { US_REGION } from '../../../../../dev/testing/regions';
import type { GoalKind } from '../../../goals/types';
import { createGoalSchema } from '../goalSchema';

function parseTarget(kind: GoalKind, text: string) {
  return createGoalSchema(kind, US_REGION).shape.target.safeParse(text);
}

test.each<[GoalKind, string, number]>([
  ['daily_steps', '1000', 1_000],
  ['daily_steps', '50,000', 50_000],
  ['daily_steps', '7.500', 7_500],
  ['weekly_workouts', '1', 1],
  ['weekly_workouts', '21', 21],
  ['weekly_active_min', '10', 10],
  ['weekly_active_min', '2000', 2_000],
])('%s accepts "%s"', (kind, text, expectedTarget) => {
  expect(parseTarget(kind, text).data).toBe(expectedTarget);
});

test.each<[GoalKind, string, string]>([
  ['daily_steps', '', 'Enter a number from 1,000 to 50,000'],
  ['daily_steps', '999', 'Enter a number from 1,000 to 50,000'],
  ['daily_steps', '50001', 'Enter a number from 1,000 to 50,000'],
  ['weekly_workouts', '0', 'Enter a number from 1 to 21'],
  ['weekly_workouts', '22', 'Enter a number from 1 to 21'],
  ['weekly_workouts', '2.5', 'Enter a whole number'],
  ['weekly_active_min', '9', 'Enter a number from 10 to 2,000'],
  ['weekly_active_min', '2001', 'Enter a number from 10 to 2,000'],
])('%s rejects "%s"', (kind, text, expectedMessage) => {
  expect(parseTarget(kind, text).error?.issues).toMatchObject([{ message: expectedMessage }]);
});
