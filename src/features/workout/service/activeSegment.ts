import type { WorkoutMode } from '../../../constants/workoutModes';
import type { Services } from '../../../services/Services';
import type { Unsubscribe } from '../../../types/subscription';
import { startSegmentSensors } from './segmentSensors';
import { hasCrossedSnapshotInterval, type SessionStore } from './sessionStore';
import { syncStepHistory } from './stepTracking';
import { updateWorkoutNotification } from './workoutNotification';

/** Starts everything that runs between Start or Resume and the next Pause or Finish. */
export function startActiveSegment(
  services: Services,
  store: SessionStore,
  mode: WorkoutMode,
): Unsubscribe {
  const cleanups = [
    startSegmentSensors(services, store, mode),
    startTimer(store),
    observeProgress(services, store),
    observeVisibility(services, store),
  ];
  return () => cleanups.forEach(cleanUp => cleanUp());
}

/** Ticks on each whole second of active time, so that the display skips none. */
function startTimer(store: SessionStore): Unsubscribe {
  let timeoutId = scheduleTick();

  function scheduleTick(): ReturnType<typeof setTimeout> {
    const activeMs = store.getState().session?.activeMs ?? 0;
    return setTimeout(handleTick, 1000 - (activeMs % 1000));
  }

  function handleTick(): void {
    store.updateSession();
    timeoutId = scheduleTick();
  }

  return () => clearTimeout(timeoutId);
}

/** Follows the store instead of a timer, because timers can stall while sensor events arrive. */
function observeProgress(services: Services, store: SessionStore): Unsubscribe {
  return store.subscribe(({ session }, { session: previous }) => {
    if (!session || !previous) return;
    if (session.splitSeconds.length > previous.splitSeconds.length) services.haptics.playSuccess();
    if (hasCrossedSnapshotInterval(previous, session)) {
      updateWorkoutNotification(services, session);
      void syncStepHistory(services.pedometer, store);
    }
  });
}

function observeVisibility({ appVisibility }: Services, store: SessionStore): Unsubscribe {
  return appVisibility.subscribe(() => {
    store.updateSession();
    void store.writeSnapshot();
  });
}
