import type { Unsubscribe } from '../types/subscription';
import type { PermissionControl } from './Permission';

/** Selects the Android channel, and the screen that a press opens. */
export type NotificationTopic = 'budget' | 'advice' | 'workout';

/** Visible on a locked phone: `title` and `body` must hold no amount, temperature or feeling. */
export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  topic: NotificationTopic;
  title: string;
  body: string;
}

/** Without permission, displaying and scheduling resolve but the user sees nothing. */
export interface Notifications extends PermissionControl {
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Rejects unless `deliveryTime` is in the future. */
  scheduleNotification(notification: LocalNotification, deliveryTime: Date): Promise<void>;
  /** Removes the notification, whether displayed or scheduled. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports each press once, including the press that launched the app. */
  subscribeToPresses(listener: (topic: NotificationTopic) => void): Unsubscribe;
}
