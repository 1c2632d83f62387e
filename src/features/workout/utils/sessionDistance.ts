import { toLocalDate } from '../../../utils/dates';
import { sumNumbers } from '../../../utils/sumNumbers';
import type { WorkoutSession } from '../types';
import { recordStepsUntilDate } from './sessionDailySteps';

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
  const { activeMs } = session;
  const signal = session.gpsSignal ?? { firstFixActiveMs: activeMs, bridgedDistanceM: distanceM };
  return applyDistanceChange(session, {
    routeDistanceM: (session.routeDistanceM ?? 0) + distanceM,
    gpsSignal: { ...signal, lastFixActiveMs: activeMs, stepsSinceFix: 0 },
  });
}

/**
 * Raises the latest segment's step count to `segmentSteps`. Live events and the system's history
 * both report that total, so a step that both have seen counts once.
 */
export function raiseSegmentSteps(session: WorkoutSession, segmentSteps: number): WorkoutSession {
  const { segment } = session;
  const batchSteps = Math.max(0, segmentSteps - segment.steps);
  const raisedSession = {
    ...addStepDistance(session, batchSteps),
    steps: (session.steps ?? 0) + batchSteps,
    stepsActiveMs: session.activeMs,
    segment: { ...segment, steps: segment.steps + batchSteps },
  };
  return recordStepsUntilDate(
    raisedSession,
    toLocalDate(new Date(session.updatedAtMs)),
    segmentSteps,
  );
}

/**
 * Counts the part of `batchSteps` that GPS did not cover. A batch can span the start or the end of
 * the signal, so its steps are spread evenly over the time since the previous batch.
 */
function addStepDistance(session: WorkoutSession, batchSteps: number): WorkoutSession {
  const { activeMs, gpsSignal, stepsActiveMs, strideCm, strideSteps } = session;
  if (!gpsSignal) return applyDistanceChange(session, { strideSteps: strideSteps + batchSteps });

  function countStepsUntil(fixActiveMs: number): number {
    if (fixActiveMs <= stepsActiveMs) return 0;
    return Math.round((batchSteps * (fixActiveMs - stepsActiveMs)) / (activeMs - stepsActiveMs));
  }

  const { firstFixActiveMs, bridgedDistanceM, lastFixActiveMs } = gpsSignal;
  const stepsSinceFix = gpsSignal.stepsSinceFix + batchSteps - countStepsUntil(lastFixActiveMs);
  const changedSession = { ...session, gpsSignal: { ...gpsSignal, stepsSinceFix } };
  const bridgedSteps = Math.round((bridgedDistanceM * 100) / strideCm);
  const gapSteps = countStepsUntil(firstFixActiveMs) - bridgedSteps;
  if (gapSteps <= 0) return changedSession;
  return applyDistanceChange(
    { ...changedSession, distanceActiveMs: stepsActiveMs },
    { strideSteps: strideSteps + gapSteps },
  );
}

/** Falls back to steps × stride, from the last accepted fix on, if that fix has timed out. */
export function expireGpsSignal(session: WorkoutSession): WorkoutSession {
  const { activeMs, gpsSignal } = session;
  if (!gpsSignal || activeMs - gpsSignal.lastFixActiveMs <= GPS_TIMEOUT_MS) return session;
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
