import type { WorkoutMode } from '../../constants/workoutModes';
import type { PermissionStatus } from '../../services/Permission';
import type { LocalDate, Timestamp } from '../../types/calendar';

export interface Workout {
  id: string;
  mode: WorkoutMode;
  source: 'recorded' | 'manual';
  /** The local date of `startedAt`. */
  date: LocalDate;
  startedAt: Timestamp;
  endedAt: Timestamp;
  activeSeconds: number;
  /** The pedometer's count, or `null` if it did not run. Never a typed figure. */
  steps: number | null;
  distanceM: number | null;
  /** The part of `distanceM` that GPS measured, or `null` without GPS. */
  routeDistanceM: number | null;
  kcal: number;
  /** The body weight on that day, which a correction keeps. */
  weightKg: number;
  note: string;
}

export interface WorkoutWithSplits extends Workout {
  /** The active time of each completed kilometre. Empty for a mode without GPS. */
  splitSeconds: number[];
}

export interface WorkoutTotals {
  workoutCount: number;
  activeSeconds: number;
}

/** The maximum of each figure among saved workouts, or `null` if none has that figure. */
export interface WorkoutMaximums {
  activeSeconds: number | null;
  distanceM: number | null;
  speedMps: number | null;
}

export interface SessionOptions {
  mode: WorkoutMode;
  weightKg: number;
  strideCm: number;
}

/** A sequence of accepted fixes without a timeout between them. */
interface GpsSignal {
  firstFixActiveMs: number;
  /** The straight line that the first fix added for the gap before it. */
  bridgedDistanceM: number;
  lastFixActiveMs: number;
  /** These join `strideSteps` if the signal times out. */
  stepsSinceFix: number;
}

/** A workout from Start until it is saved or discarded. It is stored as JSON. */
export interface WorkoutSession extends SessionOptions {
  id: string;
  state: 'running' | 'paused' | 'finished';
  date: LocalDate;
  startedAtMs: number;
  /** The epoch time up to which `activeMs` has been accumulated. */
  updatedAtMs: number;
  activeMs: number;
  /** The latest active segment, which begins at Start or Resume. */
  segment: { startedAtMs: number; steps: number };
  /** `null` until the pedometer runs. */
  steps: number | null;
  /** The value that `steps` had reached by the end of each date. */
  cumulativeStepsByDate: Record<LocalDate, number>;
  /** The value of `activeMs` at the latest step measurement. */
  stepsActiveMs: number;
  /** The steps that GPS did not cover, which count as distance. */
  strideSteps: number;
  /** `null` until the first accepted fix. */
  routeDistanceM: number | null;
  /** `null` without a recent fix. */
  gpsSignal: GpsSignal | null;
  /** The value of `activeMs` at the latest distance measurement. */
  distanceActiveMs: number;
  splitSeconds: number[];
  /** The time that the app offers to add after a kill that may have followed a suspension. */
  missingMinutes: number | null;
  note: string;
}

export interface SensorStatus {
  /** `null` until the permission has been read. */
  motion: PermissionStatus | null;
  location: PermissionStatus | 'approximate' | null;
}

export interface RecorderState {
  session: WorkoutSession | null;
  sensorStatus: SensorStatus;
}
