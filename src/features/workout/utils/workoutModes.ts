import type { WorkoutMode } from '../../../constants/workoutModes';
import type { GpsMode } from './distanceFilter';

export const WORKOUT_MODES = ['aerobic', 'running', 'cycling', 'walking'] as const;
export const DEFAULT_MODE: WorkoutMode = 'running';

/** Completes phrases such as "Nice run". */
export const MODE_NOUNS: Record<WorkoutMode, string> = {
  aerobic: 'workout',
  running: 'run',
  cycling: 'ride',
  walking: 'walk',
};

const MET_BY_MODE: Record<WorkoutMode, number> = {
  aerobic: 7,
  running: 9.8,
  cycling: 7.5,
  walking: 3.5,
};

export function calculateKcal(mode: WorkoutMode, weightKg: number, activeSeconds: number): number {
  return Math.round((MET_BY_MODE[mode] * weightKg * activeSeconds) / 3600);
}

export function isGpsMode(mode: WorkoutMode): mode is GpsMode {
  return mode === 'running' || mode === 'cycling';
}

export function isStepMode(mode: WorkoutMode): boolean {
  return mode !== 'cycling';
}
