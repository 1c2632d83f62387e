import type { WorkoutMode } from '../types';
import type { GpsMode } from './distanceFilter';

export const WORKOUT_MODES = ['aerobic', 'running', 'cycling', 'walking'] as const;
export const DEFAULT_MODE: WorkoutMode = 'running';

/** `noun` completes phrases such as "Nice run". */
export const MODE_NAMES: Record<WorkoutMode, { title: string; noun: string }> = {
  aerobic: { title: 'Aerobic', noun: 'workout' },
  running: { title: 'Running', noun: 'run' },
  cycling: { title: 'Cycling', noun: 'ride' },
  walking: { title: 'Walking', noun: 'walk' },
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
