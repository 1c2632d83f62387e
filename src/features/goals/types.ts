import type { LocalDate } from '../../types/calendar';

export type GoalKind = 'daily_steps' | 'weekly_workouts' | 'weekly_active_min';

export interface Goal {
  kind: GoalKind;
  target: number;
  isActive: boolean;
  /** The first date that this goal judges. It applies until the next goal of the same kind. */
  effectiveFrom: LocalDate;
}
