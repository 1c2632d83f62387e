import type { WorkoutMode } from '../../../constants/workoutModes';
import type { Services } from '../../../services/Services';
import { logError } from '../../../utils/logError';
import { isGpsMode, isStepMode } from '../utils/workoutModes';

/** Shows each system prompt that `mode` needs and the user has not answered. Never rejects. */
export async function requestWorkoutPermissions(
  { locationSource, notifications, pedometer }: Services,
  mode: WorkoutMode,
): Promise<void> {
  try {
    if (isStepMode(mode)) await pedometer.requestPermission();
    if (isGpsMode(mode)) await locationSource.requestPermission();
    await notifications.requestPermission();
  } catch (error) {
    logError('requestWorkoutPermissions', error);
  }
}
