import type {
  WorkoutForegroundService,
  WorkoutNotificationContent,
} from '../../src/services/WorkoutForegroundService';

export class FakeWorkoutForegroundService implements WorkoutForegroundService {
  /** `true` as on Android, or `false` as on iOS. */
  isSupported = false;
  /** `null` while the service is stopped. */
  notificationContent: WorkoutNotificationContent | null = null;

  async startService(content: WorkoutNotificationContent) {
    if (this.isSupported) this.notificationContent = content;
    return this.isSupported;
  }

  async updateNotification(content: WorkoutNotificationContent) {
    if (this.notificationContent) this.notificationContent = content;
  }

  async stopService() {
    this.notificationContent = null;
  }
}
