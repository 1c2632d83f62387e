import type { Region } from '../../../services/Region';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import type { GoalKind } from '../../goals/types';
import { GOAL_RULES } from '../../goals/utils/goalRules';

export const RECENT_WEEK_COUNT = 4;

const GOAL_UNITS: Record<GoalKind, { noun: string; interval: 'day' | 'week' }> = {
  daily_steps: { noun: 'step', interval: 'day' },
  weekly_workouts: { noun: 'workout', interval: 'week' },
  weekly_active_min: { noun: 'active minute', interval: 'week' },
};

/** Returns "1,000 to 50,000". */
export function formatGoalBounds(kind: GoalKind, region: Region): string {
  const { minimum, maximum } = GOAL_RULES[kind];
  return `${formatNumber(minimum, region)} to ${formatNumber(maximum, region)}`;
}

/** Returns "steps a day", or "workout a week" for a `count` of 1. */
export function formatGoalUnit(kind: GoalKind, count = 0): string {
  const { noun, interval } = GOAL_UNITS[kind];
  return `${pluralizeNoun(count, noun)} a ${interval}`;
}

export function formatRecentAverage(kind: GoalKind, average: number, region: Region): string {
  if (average === 0) return 'No recent average yet. Pick a goal that feels easy, and build up.';

  const decimalCount = average < 10 && !Number.isInteger(average) ? 1 : 0;
  const figure = formatNumber(average, region, decimalCount);
  return `You averaged ${figure} ${formatGoalUnit(kind, average)} over the last ${RECENT_WEEK_COUNT} weeks.`;
}
