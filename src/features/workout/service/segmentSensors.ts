import type { WorkoutMode } from '../../../constants/workoutModes';
import type { Services } from '../../../services/Services';
import type { Unsubscribe } from '../../../types/subscription';
import { logError } from '../../../utils/logError';
import { isGpsMode, isStepMode } from '../utils/workoutModes';
import { trackRoute } from './routeTracking';
import type { SessionStore } from './sessionStore';
import { trackSteps } from './stepTracking';
import { startWorkoutService, stopWorkoutService } from './workoutNotification';

/** Runs the permitted sensors and the foreground service for one active segment. */
export function startSegmentSensors(
  services: Services,
  store: SessionStore,
  mode: WorkoutMode,
): Unsubscribe {
  const { appVisibility, locationSource, pedometer } = services;
  let isStopped = false;
  let stopStepTracking: Unsubscribe | null = null;
  let stopRouteTracking: Unsubscribe | null = null;

  async function startPermittedSensors(): Promise<void> {
    try {
      const motion = isStepMode(mode) ? await pedometer.getPermission() : null;
      const location = isGpsMode(mode) ? await locationSource.getPermission() : null;
      const { session, sensorStatus } = store.getState();
      if (isStopped || !session) return;

      // The permission reads "granted" for approximate location too. Only a fix tells them apart.
      const isApproximate = location === 'granted' && sensorStatus.location === 'approximate';
      store.updateSensorStatus({ motion, location: isApproximate ? 'approximate' : location });
      if (motion === 'granted') stopStepTracking ??= trackSteps(pedometer, store);
      if (location === 'granted' && isGpsMode(mode)) {
        stopRouteTracking ??= trackRoute(locationSource, store, mode);
      }
      startWorkoutService(services, session);
    } catch (error) {
      logError('startPermittedSensors', error);
    }
  }

  void startPermittedSensors();
  // The user may return from granting a permission in the system settings.
  const unsubscribeFromVisibility = appVisibility.subscribe(isForeground => {
    if (isForeground) void startPermittedSensors();
  });

  return () => {
    isStopped = true;
    unsubscribeFromVisibility();
    stopStepTracking?.();
    stopRouteTracking?.();
    stopWorkoutService(services);
  };
}
