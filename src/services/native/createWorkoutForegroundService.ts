import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createTaskQueue } from '../../utils/createTaskQueue';
import type { PermissionControl } from '../Permission';
import type {
  WorkoutForegroundService,
  WorkoutNotificationContent,
} from '../WorkoutForegroundService';
import { prepareNotification } from './prepareNotification';

/** The running service refuses a notification with any other ID. */
const NOTIFICATION_ID = 'workout-service';

/** Starts the service, or updates its notification if it is running. */
async function displayServiceNotification(
  content: WorkoutNotificationContent,
  foregroundServiceTypes: AndroidForegroundServiceType[],
): Promise<void> {
  const notification = await prepareNotification({
    ...content,
    id: NOTIFICATION_ID,
    topic: 'workout',
  });
  await notifee.displayNotification({
    ...notification,
    android: {
      ...notification.android,
      asForegroundService: true,
      foregroundServiceTypes,
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
    },
  });
}

export function createWorkoutForegroundService(
  motionPermission: PermissionControl,
  locationPermission: PermissionControl,
): WorkoutForegroundService {
  // An update that overtook a stop would start the service again.
  const enqueueTask = createTaskQueue();
  const headlessTaskResolvers: (() => void)[] = [];
  let runningTypes: AndroidForegroundServiceType[] | null = null;

  /** A type without its permission crashes the service, where JavaScript cannot catch the error. */
  async function listPermittedTypes(usesLocation: boolean) {
    const types: AndroidForegroundServiceType[] = [];
    if ((await motionPermission.getPermission()) === 'granted') {
      types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_HEALTH);
    }
    if (usesLocation && (await locationPermission.getPermission()) === 'granted') {
      types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
    }
    return types;
  }

  async function startService(content: WorkoutNotificationContent, usesLocation: boolean) {
    const types = Platform.OS === 'android' ? await listPermittedTypes(usesLocation) : [];
    if (types.length === 0) {
      return false;
    }
    runningTypes = types;
    try {
      await displayServiceNotification(content, types);
      return true;
    } catch (error) {
      await stopService();
      throw error;
    }
  }

  async function updateNotification(content: WorkoutNotificationContent) {
    if (runningTypes) {
      await displayServiceNotification(content, runningTypes);
    }
  }

  async function stopService() {
    if (runningTypes) {
      runningTypes = null;
      headlessTaskResolvers.splice(0).forEach(resolve => resolve());
      await notifee.stopForegroundService();
    }
  }

  /** Keeps JavaScript timers running until it resolves. Android can start it after `stopService`. */
  async function runHeadlessTask() {
    if (runningTypes) {
      await new Promise<void>(resolve => headlessTaskResolvers.push(resolve));
    }
  }

  notifee.registerForegroundService(runHeadlessTask);

  return {
    startService: (content, usesLocation) => enqueueTask(() => startService(content, usesLocation)),
    updateNotification: content => enqueueTask(() => updateNotification(content)),
    stopService: () => enqueueTask(stopService),
  };
}
