import type { WorkoutMode } from '../../constants/workoutModes';
import type { LocalDate } from '../../types/calendar';

export interface StepDay {
  date: LocalDate;
  /** 0 means that the date has no step data, although a workout may have earned it points. */
  steps: number;
  /** The daily goal in force on `date`. */
  goalSteps: number;
  isGoalMet: boolean;
  points: number;
}

/** `health` includes the live count, which continues from the health store's total. */
export type StepCountSource = 'health' | 'workout';

export type BlessingReason = 'steps_tier' | 'goal_met' | 'workout';

/** `no-steps`: access is granted, but no app has written steps to Health Connect. */
export type HealthAccessStatus =
  'not-requested' | 'granted' | 'no-steps' | 'denied' | 'install-required' | 'unsupported';

/** The part of a saved workout that steps and points depend on. */
export interface WorkoutActivity {
  id: string;
  date: LocalDate;
  mode: WorkoutMode;
  activeSeconds: number;
}
