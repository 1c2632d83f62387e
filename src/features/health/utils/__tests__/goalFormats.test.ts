import { US_REGION } from '../../../../../dev/testing/regions';
import type { GoalKind } from '../../../goals/types';
import { formatRecentAverage } from '../goalFormats';

test.each<[GoalKind, number, string]>([
  ['daily_steps', 8_431.6, '8,432 steps a day'],
  ['weekly_workouts', 1, '1 workout a week'],
  ['weekly_workouts', 2.5, '2.5 workouts a week'],
  ['weekly_active_min', 97.25, '97 active minutes a week'],
  ['weekly_active_min', 0, 'No recent average yet'],
])('a %s average of %s reads "%s"', (kind, average, expectedText) => {
  expect(formatRecentAverage(kind, average, US_REGION)).toContain(expectedText);
});
