import type { Region } from '../../../services/Region';
import type { Services } from '../../../services/Services';
import type { WorkoutNotificationContent } from '../../../services/WorkoutForegroundService';
import { formatShortDuration } from '../../../utils/durationFormats';
import { logError } from '../../../utils/logError';
import type { WorkoutSession } from '../types';
import { getSessionDistanceM } from '../utils/sessionDistance';
import { formatDistance, joinFigure } from '../utils/workoutFormats';
import { isGpsMode, MODE_NOUNS } from '../utils/workoutModes';
import { getActiveSeconds } from '../utils/workoutSession';

function createContent(session: WorkoutSession, region: Region): WorkoutNotificationContent {
  const distanceM = getSessionDistanceM(session);
  const figures = [formatShortDuration(getActiveSeconds(session))];
  if (distanceM !== null) figures.push(joinFigure(formatDistance(distanceM, region)));
  return { title: `Recording your ${MODE_NOUNS[session.mode]}`, body: figures.join(' · ') };
}

export function startWorkoutService(services: Services, session: WorkoutSession): void {
  services.workoutForegroundService
    .startService(createContent(session, services.region), isGpsMode(session.mode))
    .catch(error => logError('startWorkoutService', error));
}

export function updateWorkoutNotification(services: Services, session: WorkoutSession): void {
  services.workoutForegroundService
    .updateNotification(createContent(session, services.region))
    .catch(error => logError('updateWorkoutNotification', error));
}

export function stopWorkoutService(services: Services): void {
  services.workoutForegroundService
    .stopService()
    .catch(error => logError('stopWorkoutService', error));
}
