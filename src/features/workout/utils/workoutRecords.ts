import { addSeconds } from 'date-fns/addSeconds';
import type { WorkoutMode } from '../../../constants/workoutModes';
import { toLocalDate } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import type { WorkoutSession, WorkoutWithSplits } from '../types';
import { getSessionDistanceM } from './sessionDistance';
import { calculateKcal, isGpsMode } from './workoutModes';
import { getActiveSeconds } from './workoutSession';

/** The figures that the user can type. */
export interface WorkoutInput {
  mode: WorkoutMode;
  startTime: Date;
  activeSeconds: number;
  distanceM: number | null;
  note: string;
}

export function createRecordedWorkout(session: WorkoutSession): WorkoutWithSplits {
  const { id, mode, date, steps, weightKg, routeDistanceM } = session;
  const activeSeconds = getActiveSeconds(session);
  // updatedAtMs is too early if the clock was set back.
  const endedAtMs = Math.max(session.updatedAtMs, session.startedAtMs + session.activeMs);
  return {
    id,
    mode,
    source: 'recorded',
    date,
    startedAt: new Date(session.startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    activeSeconds,
    steps,
    distanceM: getSessionDistanceM(session),
    routeDistanceM: routeDistanceM === null ? null : Math.round(routeDistanceM),
    kcal: calculateKcal(mode, weightKg, activeSeconds),
    weightKg,
    note: session.note.trim(),
    splitSeconds: isGpsMode(mode) ? session.splitSeconds : [],
  };
}

export function createManualWorkout(
  id: string,
  { startTime, ...figures }: WorkoutInput,
  weightKg: number,
): WorkoutWithSplits {
  return {
    ...figures,
    id,
    source: 'manual',
    date: toLocalDate(startTime),
    startedAt: startTime.toISOString(),
    endedAt: addSeconds(startTime, figures.activeSeconds).toISOString(),
    steps: null,
    routeDistanceM: null,
    kcal: calculateKcal(figures.mode, weightKg, figures.activeSeconds),
    weightKg,
    splitSeconds: [],
  };
}

/** Keeps the measured steps, the weight, the paused time and the splits that still fit. */
export function applyCorrection(
  workout: WorkoutWithSplits,
  { startTime, ...figures }: WorkoutInput,
): WorkoutWithSplits {
  const { mode, activeSeconds, distanceM } = figures;
  const { routeDistanceM } = workout;
  const startShiftMs = startTime.getTime() - Date.parse(workout.startedAt);
  const endShiftMs = startShiftMs + (activeSeconds - workout.activeSeconds) * 1000;
  return {
    ...workout,
    ...figures,
    // An unchanged start keeps its date, because the time zone may have changed since.
    date: startShiftMs === 0 ? workout.date : toLocalDate(startTime),
    startedAt: startTime.toISOString(),
    endedAt: new Date(Date.parse(workout.endedAt) + endShiftMs).toISOString(),
    routeDistanceM:
      routeDistanceM === null || distanceM === null ? null : Math.min(routeDistanceM, distanceM),
    kcal: calculateKcal(mode, workout.weightKg, activeSeconds),
    splitSeconds: truncateSplits(workout.splitSeconds, activeSeconds, distanceM ?? 0),
  };
}

function truncateSplits(splitSeconds: number[], activeSeconds: number, distanceM: number) {
  const keptSplits = splitSeconds.slice(0, Math.floor(distanceM / 1000));
  while (sumNumbers(keptSplits) > activeSeconds) keptSplits.pop();
  return keptSplits;
}
