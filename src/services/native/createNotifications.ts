import notifee, {
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type { LocalNotification, Notifications } from '../Notifications';
import type { PermissionControl } from '../Permission';
import { generateId } from './generateId';
import { observeNotificationPresses } from './observeNotificationPresses';
import { prepareNotification } from './prepareNotification';
import { trackAndroidRefusal } from './trackAndroidRefusal';

const notificationPermission: PermissionControl = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
  },
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
  },
};

/** iOS rejects a notification from an app without permission. */
async function canPostNotifications(): Promise<boolean> {
  return (await notificationPermission.getPermission()) === 'granted';
}

async function prepareAlert(localNotification: LocalNotification): Promise<Notification> {
  const notification = await prepareNotification(localNotification);
  return { ...notification, data: { ...notification.data, deliveryId: generateId() } };
}

export function createNotifications(): Notifications {
  return {
    ...trackAndroidRefusal('notifications', notificationPermission),
    async displayNotification(notification) {
      if (await canPostNotifications()) {
        await notifee.displayNotification(await prepareAlert(notification));
      }
    },
    async scheduleNotification(notification, deliveryTime) {
      if (await canPostNotifications()) {
        await notifee.createTriggerNotification(await prepareAlert(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp: deliveryTime.getTime(),
        });
      }
    },
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses: observeNotificationPresses(),
  };
}
