import { AppRegistry } from 'react-native';
import { createMethodStub, installNativeModule } from './installNativeModule';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

export const notifeeModule = installNativeModule('NotifeeApiModule', {
  ANDROID_API_LEVEL: 36,
  getNotificationSettings: createMethodStub(async () => ({ authorizationStatus: 1 })),
  requestPermission: createMethodStub(async () => ({ authorizationStatus: 1 })),
  getInitialNotification: createMethodStub(async (): Promise<object | null> => null),
  createChannel: createMethodStub(async () => null),
  displayNotification: createMethodStub<[notification: object], Promise<null>>(async () => null),
  createTriggerNotification: createMethodStub(async () => null),
  cancelNotification: createMethodStub(async () => null),
  cancelAllNotifications: createMethodStub(async () => null),
  cancelAllNotificationsWithIds: createMethodStub(async () => null),
  stopForegroundService: createMethodStub(async () => null),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

/** Runs a registered task as Android does, and resolves when the task finishes. */
export function runHeadlessTask(taskKey: string, taskData: object): Promise<void> {
  const [, provideTask] = registerHeadlessTask.mock.calls.find(([key]) => key === taskKey) ?? [];
  if (!provideTask) {
    throw new Error(`No headless task is registered for taskKey ${taskKey}`);
  }
  return provideTask()(taskData);
}
