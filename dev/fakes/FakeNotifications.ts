import type { Clock } from '../../src/services/Clock';
import type {
  LocalNotification,
  Notifications,
  NotificationTopic,
} from '../../src/services/Notifications';
import { FakePermission } from './FakePermission';
import { ListenerSet } from './ListenerSet';

export class FakeNotifications extends FakePermission implements Notifications {
  readonly listeners = new ListenerSet<NotificationTopic>();
  /** One entry per post. A repeated `id` adds an entry, because the user is alerted again. */
  displayed: LocalNotification[] = [];
  scheduled: (LocalNotification & { deliveryTimeMs: number })[] = [];
  private launchTopic: NotificationTopic | null = null;

  constructor(private readonly clock: Clock) {
    super();
  }

  async displayNotification(notification: LocalNotification) {
    if (this.permissionStatus === 'granted') this.displayed.push(notification);
  }

  async scheduleNotification(notification: LocalNotification, deliveryTime: Date) {
    if (this.permissionStatus !== 'granted') return;
    if (deliveryTime <= this.clock.getCurrentTime()) {
      throw new Error(`deliveryTime must be in the future, received ${deliveryTime.toISOString()}`);
    }
    this.deliverDueNotifications();
    this.scheduled = this.scheduled.filter(({ id }) => id !== notification.id);
    this.scheduled.push({ ...notification, deliveryTimeMs: deliveryTime.getTime() });
  }

  async cancelNotification(id: string) {
    this.displayed = this.displayed.filter(notification => notification.id !== id);
    this.scheduled = this.scheduled.filter(notification => notification.id !== id);
  }

  async cancelAllNotifications() {
    this.displayed = [];
    this.scheduled = [];
  }

  subscribeToPresses(listener: (topic: NotificationTopic) => void) {
    const { launchTopic } = this;
    this.launchTopic = null;
    if (launchTopic) void Promise.resolve(launchTopic).then(listener);
    return this.listeners.addListener(listener);
  }

  /** Displays each scheduled notification whose time has passed, as the system would. */
  deliverDueNotifications(): void {
    const currentTimeMs = this.clock.getCurrentTime().getTime();
    for (const { deliveryTimeMs, ...notification } of this.scheduled) {
      if (deliveryTimeMs <= currentTimeMs) void this.displayNotification(notification);
    }
    this.scheduled = this.scheduled.filter(({ deliveryTimeMs }) => deliveryTimeMs > currentTimeMs);
  }

  /** With no subscriber, the press is kept as the one that launches the app. */
  pressNotification(topic: NotificationTopic): void {
    if (this.listeners.listenerCount === 0) this.launchTopic = topic;
    this.listeners.emitEvent(topic);
  }
}
