import type { SensorStatus, Workout, WorkoutSession } from '../types';
import { GPS_TIMEOUT_MS } from './sessionDistance';
import { isGpsMode, isStepMode } from './workoutModes';

export type GpsState = 'searching' | 'active' | 'lost' | 'approximate' | 'denied' | 'unavailable';

export interface SensorMessage {
  text: string;
  /** Only the system settings can reverse a refusal. Resume requests an undetermined permission. */
  linksToSettings: boolean;
}

const CYCLING_STEPS_TEXT = "Steps aren't counted while cycling.";

const GPS_PROBLEM_TEXTS: Partial<Record<GpsState, string>> = {
  lost: 'No GPS signal right now',
  approximate: 'Precise location is off',
  denied: 'Location access is off',
  unavailable: "This phone's location is switched off",
};

/** Returns `null` while the session does not need GPS. */
export function getGpsState(session: WorkoutSession, { location }: SensorStatus): GpsState | null {
  if (!isGpsMode(session.mode)) return null;
  if (location === 'denied' || location === 'undetermined') return 'denied';
  if (location === 'unavailable') return 'unavailable';
  if (session.state !== 'running') return null;
  if (session.gpsSignal) return 'active';
  // A receiver's first fixes can be coarse even with precise location on.
  if (session.updatedAtMs - session.segment.startedAtMs <= GPS_TIMEOUT_MS) return 'searching';
  return location === 'approximate' ? 'approximate' : 'lost';
}

export function getLocationMessage(
  session: WorkoutSession,
  sensorStatus: SensorStatus,
): SensorMessage | null {
  const gpsState = getGpsState(session, sensorStatus);
  const problemText = gpsState && GPS_PROBLEM_TEXTS[gpsState];
  if (!problemText) return null;
  const fallbackText =
    sensorStatus.motion === 'granted'
      ? 'distance comes from your steps'
      : "distance isn't measured";
  return {
    text: `${problemText}, so ${fallbackText}.`,
    linksToSettings: sensorStatus.location === 'denied' || gpsState === 'approximate',
  };
}

export function getMotionMessage(
  session: WorkoutSession,
  { motion }: SensorStatus,
): SensorMessage | null {
  if (!isStepMode(session.mode)) return { text: CYCLING_STEPS_TEXT, linksToSettings: false };
  if (motion === null || motion === 'granted') return null;
  const problemText =
    motion === 'unavailable' ? 'This phone has no step counter' : 'Motion access is off';
  return { text: `${problemText}, so steps aren't counted.`, linksToSettings: motion === 'denied' };
}

/** Returns why `workout` has no step count, or `null` if it has one. */
export function explainMissingSteps({ steps, source, mode }: Workout): string | null {
  if (steps !== null) return null;
  if (source === 'manual') return 'Added by hand, so no steps were counted.';
  if (!isStepMode(mode)) return CYCLING_STEPS_TEXT;
  return 'No steps were counted: motion access was off, or the phone has no step counter.';
}
