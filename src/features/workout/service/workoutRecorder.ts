import type { Services } from '../../../services/Services';
import type { Unsubscribe } from '../../../types/subscription';
import { memoizeByInstance } from '../../../utils/memoizeByInstance';
import { listSessionDailySteps } from '../utils/sessionDailySteps';
import { createRecordedWorkout } from '../utils/workoutRecords';
import { extendSession, finishSession, pauseSession, resumeSession } from '../utils/workoutSession';
import { startActiveSegment } from './activeSegment';
import { refreshSensorStatus } from './segmentSensors';
import { createSessionStore, type SessionUpdate } from './sessionStore';
import { syncStepHistory } from './stepTracking';
import { writeWorkout } from './workoutOperations';

function createWorkoutRecorder(services: Services) {
  const store = createSessionStore(services);
  let stopActiveSegment: Unsubscribe | null = null;

  // Sensors and timers run exactly while the session does, whichever command changed its state.
  store.subscribe(({ session }, { session: previous }) => {
    if (session?.state === previous?.state) return;
    stopActiveSegment?.();
    stopActiveSegment =
      session?.state === 'running' ? startActiveSegment(services, store, session.mode) : null;
  });

  /** Applies `update`, which sets the end of the latest segment, and then completes its steps. */
  function endSegment(update: SessionUpdate): void {
    store.updateSession(update);
    void syncStepHistory(services.pedometer, store);
  }

  async function addMissingMinutes(minutes: number): Promise<void> {
    await store.commitSessionUpdate(session => extendSession(session, minutes));
    void syncStepHistory(services.pedometer, store);
  }

  async function restoreWorkout(): Promise<void> {
    await store.loadSession();
    void syncStepHistory(services.pedometer, store);
  }

  /** Releases everything. `restoreWorkout` brings the workout back if its snapshot still exists. */
  function unloadWorkout(): Promise<void> {
    store.updateSession(pauseSession);
    return store.unloadSession();
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    startWorkout: store.openSession,
    pauseWorkout: () => endSegment(pauseSession),
    resumeWorkout: () => store.updateSession(resumeSession),
    finishWorkout: () => endSegment(finishSession),
    addMissingMinutes,
    setNote: (note: string) => store.updateSession(session => ({ ...session, note })),
    saveWorkout: () =>
      store.closeSession((transaction, session) =>
        writeWorkout(
          transaction,
          services,
          createRecordedWorkout(session),
          listSessionDailySteps(session),
        ),
      ),
    discardWorkout: () => store.closeSession(),
    refreshSensorStatus: () => refreshSensorStatus(services, store),
    restoreWorkout,
    unloadWorkout,
  };
}

/** Returns the process's one recorder, which keeps running while no screen is mounted. */
export const getWorkoutRecorder = memoizeByInstance(createWorkoutRecorder);
