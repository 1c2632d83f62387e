import type { Pedometer } from '../../../services/Pedometer';
import type { Unsubscribe } from '../../../types/subscription';
import { logError } from '../../../utils/logError';
import { raiseSegmentSteps } from '../utils/sessionDistance';
import type { SessionStore } from './sessionStore';

/** Counts the live steps of the active segment. */
export function trackSteps(pedometer: Pedometer, store: SessionStore): Unsubscribe {
  let liveSteps = 0;

  function addSteps(stepIncrement: number): void {
    liveSteps += stepIncrement;
    store.updateSession(session => raiseSegmentSteps(session, liveSteps));
  }

  // The count shows 0 instead of "—" before the first step.
  addSteps(0);
  return pedometer.subscribeToSteps(addSteps);
}

/**
 * Reads the latest segment's steps from the system's history, because iOS sends no live events in
 * the background. Never rejects: the live count remains.
 */
export async function syncStepHistory(pedometer: Pedometer, store: SessionStore): Promise<void> {
  const { session } = store.getState();
  if (!session || session.steps === null) return;
  const { startedAtMs } = session.segment;
  try {
    const steps = await pedometer.getStepCount(
      new Date(startedAtMs),
      new Date(session.updatedAtMs),
    );
    const isSameSegment = store.getState().session?.segment.startedAtMs === startedAtMs;
    if (steps !== null && isSameSegment) {
      store.updateSession(currentSession => raiseSegmentSteps(currentSession, steps));
    }
  } catch (error) {
    logError('syncStepHistory', error);
  }
}
