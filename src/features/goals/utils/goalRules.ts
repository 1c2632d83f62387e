import type { LocalDate } from '../../../types/calendar';
import type { Goal, GoalKind } from '../types';

/** An `effectiveFrom` that precedes every stored date. */
export const EARLIEST_GOAL_DATE: LocalDate = '1970-01-01';

export const GOAL_RULES: Record<
  GoalKind,
  { defaultTarget: number; minimum: number; maximum: number }
> = {
  daily_steps: { defaultTarget: 10_000, minimum: 1_000, maximum: 50_000 },
  weekly_workouts: { defaultTarget: 3, minimum: 1, maximum: 21 },
  weekly_active_min: { defaultTarget: 150, minimum: 10, maximum: 2_000 },
};

/** Returns the goal in force on `date`. `goalHistory` is in ascending `effectiveFrom` order. */
export function findGoalOnDate(
  goalHistory: readonly Goal[],
  kind: GoalKind,
  date: LocalDate,
): Goal {
  const storedGoal = goalHistory
    .filter(goal => goal.kind === kind && goal.effectiveFrom <= date)
    .at(-1);
  return (
    storedGoal ?? {
      kind,
      target: GOAL_RULES[kind].defaultTarget,
      isActive: true,
      effectiveFrom: EARLIEST_GOAL_DATE,
    }
  );
}
