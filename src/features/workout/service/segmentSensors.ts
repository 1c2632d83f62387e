import type { WorkoutMode } from '../../../constants/workoutModes';
import type { Services } from '../../../services/Services';
import type { Unsubscribe } from '../../../types/subscription';
import { logError } from '../../../utils/logError';
import { isGpsMode, isStepMode } from '../utils/workoutModes';
import { trackRoute } from './routeTracking';
import type { SessionStore } from './sessionStore';
import { trackSteps } from './stepTracking';
import { startWorkoutService, stopWorkoutService } from './workoutNotification';

/** Reads the permissions that the open session needs into the store. Never rejects. */
export async function refreshSensorStatus(
  { locationSource, pedometer }: Services,
  store: SessionStore,
): Promise<void> {
  const { session } = store.getState();
  if (!session) return;
  try {
    const motion = isStepMode(session.mode) ? await pedometer.getPermission() : null;
    const location = isGpsMode(session.mode) ? await locationSource.getPermission() : null;
    const currentState = store.getState();
    if (currentState.session?.id !== session.id) return;

    // The permission reads "granted" for approximate location too. Only a fix tells them apart.
    const isApproximate =
      location === 'granted' && currentState.sensorStatus.location === 'approximate';
    store.updateSensorStatus({ motion, location: isApproximate ? 'approximate' : location });
  } catch (error) {
    logError('refreshSensorStatus', error);
  }
}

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
    await refreshSensorStatus(services, store);
    const { session, sensorStatus } = store.getState();
    if (isStopped || !session) return;

    const { motion, location } = sensorStatus;
    if (motion === 'granted') stopStepTracking ??= trackSteps(pedometer, store);
    if (isGpsMode(mode) && (location === 'granted' || location === 'approximate')) {
      stopRouteTracking ??= trackRoute(locationSource, store, mode);
    }
    startWorkoutService(services, session);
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
