import {
  notifeeModule,
  runHeadlessTask,
} from '../../../../dev/testing/nativeModules/notifeeModule';
import type { PermissionStatus } from '../../Permission';
import { createWorkoutForegroundService } from '../createWorkoutForegroundService';

const HEADLESS_TASK_KEY = 'app.notifee.foreground-service-headless-task';
const HEALTH_TYPE = 256;
const LOCATION_TYPE = 8;
const CONTENT = { title: 'Running', body: '00:00 · 0.00 km' };

function createPermission(status: PermissionStatus) {
  return { getPermission: async () => status, requestPermission: async () => status };
}

function createService(
  motion: PermissionStatus = 'granted',
  location: PermissionStatus = 'granted',
) {
  return createWorkoutForegroundService(createPermission(motion), createPermission(location));
}

function getLastNotification() {
  return notifeeModule.displayNotification.mock.lastCall?.[0];
}

it('starts with an ongoing notification whose topic is "workout"', async () => {
  expect(await createService().startService(CONTENT, true)).toBe(true);
  expect(getLastNotification()).toMatchObject({
    id: 'workout-service',
    title: 'Running',
    data: { topic: 'workout' },
    android: { channelId: 'workout', asForegroundService: true, ongoing: true, autoCancel: false },
  });
});

it.each([
  ['granted', 'granted', true, [HEALTH_TYPE, LOCATION_TYPE]],
  ['granted', 'granted', false, [HEALTH_TYPE]],
  ['granted', 'denied', true, [HEALTH_TYPE]],
  ['denied', 'granted', true, [LOCATION_TYPE]],
] as const)(
  'for motion "%s", location "%s" and usesLocation %s declares the types %j',
  async (motion, location, usesLocation, expectedTypes) => {
    await createService(motion, location).startService(CONTENT, usesLocation);

    expect(getLastNotification()).toHaveProperty('android.foregroundServiceTypes', expectedTypes);
  },
);

it('starts no service without a permitted type', async () => {
  expect(await createService('denied', 'granted').startService(CONTENT, false)).toBe(false);
  expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
});

it('updates the notification with the same ID and types', async () => {
  const service = createService();
  await service.startService(CONTENT, false);

  await service.updateNotification({ title: 'Running', body: '05:00 · 1.00 km' });

  expect(getLastNotification()).toMatchObject({
    id: 'workout-service',
    body: '05:00 · 1.00 km',
    android: { foregroundServiceTypes: [HEALTH_TYPE], onlyAlertOnce: true },
  });
});

it('stays stopped when a start, a stop and an update overlap', async () => {
  const service = createService();

  await Promise.all([
    service.startService(CONTENT, true),
    service.stopService(),
    service.updateNotification(CONTENT),
  ]);

  expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
  expect(notifeeModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('sends no update after a failed start', async () => {
  const service = createService();
  notifeeModule.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));
  await expect(service.startService(CONTENT, true)).rejects.toThrow('Start not allowed');

  await service.updateNotification(CONTENT);

  expect(notifeeModule.displayNotification).toHaveBeenCalledTimes(1);
});

it('keeps the headless task running until the service stops', async () => {
  const service = createService();
  await service.startService(CONTENT, true);
  const onTaskFinished = jest.fn();
  const task = runHeadlessTask(HEADLESS_TASK_KEY, {}).then(onTaskFinished);
  await service.updateNotification(CONTENT);
  expect(onTaskFinished).not.toHaveBeenCalled();

  await service.stopService();
  await task;

  expect(onTaskFinished).toHaveBeenCalledTimes(1);
});

it('finishes a headless task that starts after the service stopped', async () => {
  const service = createService();
  await service.startService(CONTENT, true);
  await service.stopService();

  await expect(runHeadlessTask(HEADLESS_TASK_KEY, {})).resolves.toBeUndefined();
});
