import { toLocalDate } from '../../../utils/dates';
import type { SessionOptions, WorkoutSession } from '../types';
import { expireGpsSignal } from './sessionDistance';

/** The longest workout that plausibly ran on after the system suspended the app. */
const MAX_MISSING_MINUTES = 180;

export interface SessionSnapshot {
  session: WorkoutSession;
  /** The system could stop JavaScript after this snapshot while the workout went on. */
  isSuspensionExpected: boolean;
}

export function createSession(id: string, options: SessionOptions, timeMs: number): WorkoutSession {
  return {
    ...options,
    id,
    state: 'running',
    date: toLocalDate(new Date(timeMs)),
    startedAtMs: timeMs,
    updatedAtMs: timeMs,
    activeMs: 0,
    segment: { startedAtMs: timeMs, steps: 0 },
    steps: null,
    cumulativeStepsByDate: {},
    stepsActiveMs: 0,
    strideSteps: 0,
    routeDistanceM: null,
    gpsSignal: null,
    distanceActiveMs: 0,
    splitSeconds: [],
    missingMinutes: null,
    note: '',
  };
}

export function getActiveSeconds(session: WorkoutSession): number {
  return Math.floor(session.activeMs / 1000);
}

/** Accumulates active time up to `timeMs`. A clock that was set back adds none and removes none. */
export function advanceSession(session: WorkoutSession, timeMs: number): WorkoutSession {
  if (session.state !== 'running') return session;
  const activeMs = session.activeMs + Math.max(0, timeMs - session.updatedAtMs);
  return expireGpsSignal({ ...session, activeMs, updatedAtMs: timeMs });
}

export function pauseSession(session: WorkoutSession): WorkoutSession {
  return session.state === 'running' ? { ...session, state: 'paused' } : session;
}

export function finishSession(session: WorkoutSession): WorkoutSession {
  return { ...session, state: 'finished' };
}

/** Starts a new segment of a paused or finished session. */
export function resumeSession(session: WorkoutSession, timeMs: number): WorkoutSession {
  if (session.state === 'running') return session;
  return {
    ...session,
    state: 'running',
    updatedAtMs: timeMs,
    segment: { startedAtMs: timeMs, steps: 0 },
    gpsSignal: null,
    missingMinutes: null,
  };
}

/** Returns the session after a kill. One that was running is paused at its snapshot. */
export function restoreSession(
  { session, isSuspensionExpected }: SessionSnapshot,
  timeMs: number,
): WorkoutSession {
  if (session.state !== 'running') return session;
  const downtimeMinutes = Math.floor((timeMs - session.updatedAtMs) / 60_000);
  const mayHaveContinued = isSuspensionExpected && downtimeMinutes >= 1;
  return {
    ...session,
    state: 'paused',
    missingMinutes: mayHaveContinued ? Math.min(downtimeMinutes, MAX_MISSING_MINUTES) : null,
  };
}

/** Answers the offer of missing time by extending the latest segment. 0 `minutes` declines it. */
export function extendSession(session: WorkoutSession, minutes: number): WorkoutSession {
  const addedMs = Math.min(minutes, session.missingMinutes ?? 0) * 60_000;
  return {
    ...session,
    activeMs: session.activeMs + addedMs,
    updatedAtMs: session.updatedAtMs + addedMs,
    missingMinutes: null,
  };
}
