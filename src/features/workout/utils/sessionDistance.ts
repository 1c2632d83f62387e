import { sumNumbers } from '../../../utils/sumNumbers';
import type { WorkoutSession } from '../types';

/** Fixes arrive each second. This much active time without an accepted one is a lost signal. */
export const GPS_TIMEOUT_MS = 15_000;

/** Returns whole metres, or `null` if neither GPS nor the pedometer has measured anything. */
export function getSessionDistanceM(session: WorkoutSession): number | null {
  const { routeDistanceM, steps, strideSteps, strideCm } = session;
  if (routeDistanceM === null && steps === null) return null;
  return Math.round((routeDistanceM ?? 0) + (strideSteps * strideCm) / 100);
}

/** Adds the distance of an accepted fix, which covers the steps since the previous one. */
export function addRouteDistance(session: WorkoutSession, distanceM: number): WorkoutSession {
  return applyDistanceChange(session, {
    routeDistanceM: (session.routeDistanceM ?? 0) + distanceM,
    gpsSignal: { fixActiveMs: session.activeMs, stepsSinceFix: 0 },
  });
}

/**
 * Raises the latest segment's step count to `segmentSteps`. Live events and the system's history
 * both report that total, so a step that both have seen counts once.
 */
export function raiseSegmentSteps(session: WorkoutSession, segmentSteps: number): WorkoutSession {
  const { gpsSignal, segment } = session;
  const addedSteps = Math.max(0, segmentSteps - segment.steps);
  const stepChanges = {
    steps: (session.steps ?? 0) + addedSteps,
    stepsActiveMs: session.activeMs,
    segment: { ...segment, steps: segment.steps + addedSteps },
  };
  if (gpsSignal) {
    const uncoveredFraction = calculateFractionAfterFix(session, gpsSignal.fixActiveMs);
    const stepsSinceFix = gpsSignal.stepsSinceFix + Math.round(addedSteps * uncoveredFraction);
    return { ...session, ...stepChanges, gpsSignal: { ...gpsSignal, stepsSinceFix } };
  }
  const strideSteps = session.strideSteps + addedSteps;
  return applyDistanceChange(session, { ...stepChanges, strideSteps });
}

/** Steps arrive in batches. Returns the part of the latest batch's interval that followed the fix. */
function calculateFractionAfterFix(session: WorkoutSession, fixActiveMs: number): number {
  const { activeMs, stepsActiveMs } = session;
  return fixActiveMs <= stepsActiveMs ? 1 : (activeMs - fixActiveMs) / (activeMs - stepsActiveMs);
}

/** Falls back to steps × stride, from the last accepted fix on, if that fix has timed out. */
export function expireGpsSignal(session: WorkoutSession): WorkoutSession {
  const { activeMs, gpsSignal } = session;
  if (!gpsSignal || activeMs - gpsSignal.fixActiveMs <= GPS_TIMEOUT_MS) return session;
  return applyDistanceChange(session, {
    gpsSignal: null,
    strideSteps: session.strideSteps + gpsSignal.stepsSinceFix,
  });
}

/** Appends a split for each kilometre that `changes` complete, at an interpolated time. */
function applyDistanceChange(
  session: WorkoutSession,
  changes: Partial<WorkoutSession>,
): WorkoutSession {
  const changedSession = { ...session, ...changes, distanceActiveMs: session.activeMs };
  const startM = getSessionDistanceM(session) ?? 0;
  const endM = getSessionDistanceM(changedSession) ?? 0;
  const intervalMs = session.activeMs - session.distanceActiveMs;

  let { splitSeconds } = session;
  for (let boundaryM = (splitSeconds.length + 1) * 1000; boundaryM <= endM; boundaryM += 1000) {
    const intervalFraction = (boundaryM - startM) / (endM - startM);
    const boundaryActiveMs = session.distanceActiveMs + Math.round(intervalFraction * intervalMs);
    const seconds = Math.floor(boundaryActiveMs / 1000) - sumNumbers(splitSeconds);
    splitSeconds = [...splitSeconds, Math.max(1, seconds)];
  }
  return { ...changedSession, splitSeconds };
}
