export interface WorkoutNotificationContent {
  title: string;
  body: string;
}

/** Keeps sensors and JavaScript running on a locked Android phone. It does nothing on iOS. */
export interface WorkoutForegroundService {
  /**
   * Must be called in the foreground. Resolves with whether a service started: none does on iOS,
   * or with neither motion permission nor (for `usesLocation`) location permission.
   */
  startService(content: WorkoutNotificationContent, usesLocation: boolean): Promise<boolean>;
  /** Does nothing unless the service is running. */
  updateNotification(content: WorkoutNotificationContent): Promise<void>;
  stopService(): Promise<void>;
}
