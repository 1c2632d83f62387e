import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import type { Pedometer } from '../../../services/Pedometer';
import type { Unsubscribe } from '../../../types/subscription';
import { toLocalDate } from '../../../utils/dates';
import { logError } from '../../../utils/logError';
import { recordStepsUntilDate } from '../utils/sessionDailySteps';
import { raiseSegmentSteps } from '../utils/sessionDistance';
import type { SessionStore } from './sessionStore';

/** iOS keeps this many days of steps. */
const HISTORY_DAY_COUNT = 7;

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

/** Lists the end of each date that finished between the two times, and then `endTimeMs`. */
function listHistoryEndTimes(startTimeMs: number, endTimeMs: number): Date[] {
  const dayEndTimes = Array.from({ length: HISTORY_DAY_COUNT }, (_, dayOffset) =>
    endOfDay(addDays(startTimeMs, dayOffset)),
  );
  return [...dayEndTimes.filter(time => time.getTime() < endTimeMs), new Date(endTimeMs)];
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
    for (const endTime of listHistoryEndTimes(startedAtMs, session.updatedAtMs)) {
      const steps = await pedometer.getStepCount(new Date(startedAtMs), endTime);
      const isSameSegment = store.getState().session?.segment.startedAtMs === startedAtMs;
      if (steps === null || !isSameSegment) return;
      store.updateSession(currentSession =>
        recordStepsUntilDate(raiseSegmentSteps(currentSession, steps), toLocalDate(endTime), steps),
      );
    }
  } catch (error) {
    logError('syncStepHistory', error);
  }
}
