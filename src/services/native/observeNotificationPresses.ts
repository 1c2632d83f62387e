import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { logError } from '../../utils/logError';
import type { Notifications, NotificationTopic } from '../Notifications';

interface PressData {
  topic?: NotificationTopic;
  /** Identifies one posting of a notification that can be pressed only once. */
  deliveryId?: string;
}

/**
 * Registers notifee's event handlers and returns the function that subscribes to presses.
 * A press that arrives without a listener, as on a cold start, goes to the next one.
 */
export function observeNotificationPresses(): Notifications['subscribeToPresses'] {
  const listeners = new Set<(topic: NotificationTopic) => void>();
  const reportedDeliveryIds = new Set<string>();
  const pendingTopics: NotificationTopic[] = [];

  function flushPendingTopics(): void {
    if (listeners.size > 0) {
      for (const topic of pendingTopics.splice(0)) {
        listeners.forEach(listener => listener(topic));
      }
    }
  }

  function reportPress(notification: Notification | undefined): void {
    const { topic, deliveryId }: PressData = notification?.data ?? {};
    if (!topic || (deliveryId && reportedDeliveryIds.has(deliveryId))) {
      return;
    }
    if (deliveryId) {
      reportedDeliveryIds.add(deliveryId);
    }
    pendingTopics.push(topic);
    flushPendingTopics();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  /** The press that launched the app arrives here, as an event, or both, in either order. */
  async function reportLaunchPress(): Promise<void> {
    const launchPress = await notifee.getInitialNotification();
    // Without pressAction it is an old press, which Android replays when it restores the activity.
    if (launchPress?.pressAction) {
      reportPress(launchPress.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  reportLaunchPress().catch(error => logError('reportLaunchPress', error));

  return listener => {
    listeners.add(listener);
    flushPendingTopics();
    return () => {
      listeners.delete(listener);
    };
  };
}
