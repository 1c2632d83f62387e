import { Platform } from 'react-native';
import '../../../../dev/testing/nativeModules/fileSystemModule';
import { notifeeModule } from '../../../../dev/testing/nativeModules/notifeeModule';
import type { LocalNotification } from '../../Notifications';
import { createNotifications } from '../createNotifications';

const BUDGET_ALERT: LocalNotification = {
  id: 'budget-alert',
  topic: 'budget',
  title: 'Budget alert',
  body: 'You are close to your budget.',
};

it('returns "undetermined" before a request, which Android reports as denied', async () => {
  const authorizationStatus = Platform.OS === 'ios' ? -1 : 0;
  notifeeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await createNotifications().getPermission()).toBe('undetermined');
});

it.each([
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps the answer %i to "%s"', async (authorizationStatus, expectedStatus) => {
  notifeeModule.requestPermission.mockResolvedValue({ authorizationStatus });
  notifeeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  const notifications = createNotifications();

  expect(await notifications.requestPermission()).toBe(expectedStatus);
  expect(await notifications.getPermission()).toBe(expectedStatus);
});

it('displays a notification that opens the app', async () => {
  await createNotifications().displayNotification(BUDGET_ALERT);

  expect(notifeeModule.displayNotification.mock.lastCall?.[0]).toMatchObject({
    id: 'budget-alert',
    title: 'Budget alert',
    body: 'You are close to your budget.',
    data: { topic: 'budget' },
    [Platform.OS]: Platform.select<object>({
      ios: { sound: 'default' },
      android: {
        channelId: 'budget',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default', launchActivity: 'default' },
      },
    }),
  });
});

it('creates the channel of the topic on Android', async () => {
  await createNotifications().displayNotification({ ...BUDGET_ALERT, topic: 'advice' });

  expect(notifeeModule.createChannel.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [[{ id: 'advice', name: 'Health advice' }]] : [],
  );
});

it('posts nothing and resolves without permission', async () => {
  notifeeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });
  const notifications = createNotifications();

  await notifications.displayNotification(BUDGET_ALERT);
  await notifications.scheduleNotification(BUDGET_ALERT, new Date('2100-01-01T00:00:00Z'));

  expect(notifeeModule.displayNotification).not.toHaveBeenCalled();
  expect(notifeeModule.createTriggerNotification).not.toHaveBeenCalled();
});

it('schedules one delivery without an exact alarm', async () => {
  await createNotifications().scheduleNotification(BUDGET_ALERT, new Date('2100-01-01T00:00:00Z'));

  expect(notifeeModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'budget-alert' }),
    { type: 0, timestamp: 4_102_444_800_000, repeatFrequency: -1 },
  );
});

it('rejects a deliveryTime in the past', async () => {
  const result = createNotifications().scheduleNotification(BUDGET_ALERT, new Date(1000));

  await expect(result).rejects.toThrow('must be in the future');
});

it('cancels a notification, whether displayed or scheduled', async () => {
  await createNotifications().cancelNotification('budget-alert');

  expect([
    ...notifeeModule.cancelNotification.mock.calls,
    ...notifeeModule.cancelAllNotificationsWithIds.mock.calls,
  ]).toEqual([Platform.OS === 'ios' ? ['budget-alert'] : [['budget-alert'], 0, undefined]]);
});

it('cancels all notifications', async () => {
  await createNotifications().cancelAllNotifications();

  expect(notifeeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});
