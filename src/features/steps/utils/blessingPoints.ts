import { sumNumbers } from '../../../utils/sumNumbers';
import type { BlessingReason } from '../types';

export const STEPS_PER_POINT = 1_000;
export const MAX_DAILY_STEP_POINTS = 20;
export const GOAL_MET_POINTS = 5;
export const WORKOUT_POINTS = 2;
export const MIN_REWARDED_WORKOUT_SECONDS = 600;

interface DailyActivity {
  steps: number;
  goalSteps: number;
  workouts: readonly { activeSeconds: number }[];
}

export function calculateStepPoints(steps: number): number {
  return Math.min(Math.floor(steps / STEPS_PER_POINT), MAX_DAILY_STEP_POINTS);
}

export function calculateWorkoutPoints(activeSeconds: number): number {
  return activeSeconds >= MIN_REWARDED_WORKOUT_SECONDS ? WORKOUT_POINTS : 0;
}

/** Returns one award per reason, including those of 0 points. */
export function calculateAwards({
  steps,
  goalSteps,
  workouts,
}: DailyActivity): { reason: BlessingReason; points: number }[] {
  const workoutPoints = workouts.map(workout => calculateWorkoutPoints(workout.activeSeconds));
  return [
    { reason: 'steps_tier', points: calculateStepPoints(steps) },
    { reason: 'goal_met', points: steps >= goalSteps ? GOAL_MET_POINTS : 0 },
    { reason: 'workout', points: sumNumbers(workoutPoints) },
  ];
}

/** Returns the steps until the next step point or the goal, or `null` if neither remains. */
export function countStepsToNextAward(steps: number, goalSteps: number): number | null {
  const stepPoints = calculateStepPoints(steps);
  const thresholds = [];
  if (stepPoints < MAX_DAILY_STEP_POINTS) thresholds.push((stepPoints + 1) * STEPS_PER_POINT);
  if (steps < goalSteps) thresholds.push(goalSteps);
  return thresholds.length > 0 ? Math.min(...thresholds) - steps : null;
}
