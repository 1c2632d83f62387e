import type { LocationFix, LocationSource } from '../../../services/LocationSource';
import type { Unsubscribe } from '../../../types/subscription';
import type { WorkoutSession } from '../types';
import { createDistanceFilter, type GpsMode } from '../utils/distanceFilter';
import { addRouteDistance } from '../utils/sessionDistance';
import type { SessionStore } from './sessionStore';

/** Both platforms report an error of kilometres when the user allows only approximate location. */
const APPROXIMATE_ACCURACY_M = 1000;

/** Measures the GPS distance of the active segment. Coordinates stay inside its filter. */
export function trackRoute(
  locationSource: LocationSource,
  store: SessionStore,
  mode: GpsMode,
): Unsubscribe {
  let filter = createDistanceFilter(mode);
  let previousStrideSteps = 0;
  let earliestFixTimeMs = Infinity;

  function addFix(session: WorkoutSession, fix: LocationFix): WorkoutSession {
    // A watch can begin with a cached fix from the pause. The bound follows a clock that is set back.
    earliestFixTimeMs = Math.min(
      earliestFixTimeMs,
      session.segment.startedAtMs,
      session.updatedAtMs,
    );
    if (fix.t < earliestFixTimeMs) return session;

    // Steps have measured the gap since the filter's last fix, so the filter must not bridge it.
    if (!session.gpsSignal && session.strideSteps !== previousStrideSteps) {
      filter = createDistanceFilter(mode);
    }
    previousStrideSteps = session.strideSteps;
    const distanceM = filter.addFix(fix);
    return distanceM === null ? session : addRouteDistance(session, distanceM);
  }

  locationSource.start({
    onFix(fix) {
      const location = fix.accuracyM >= APPROXIMATE_ACCURACY_M ? 'approximate' : 'granted';
      store.updateSensorStatus({ location });
      store.updateSession(session => addFix(session, fix));
    },
    onError(reason) {
      // The signal's timeout covers a temporary "unavailable".
      if (reason === 'denied') store.updateSensorStatus({ location: 'denied' });
    },
  });
  return () => locationSource.stop();
}
