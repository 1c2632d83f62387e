import { format } from 'date-fns/format';
import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import { updateSettings } from '../../../preferences/service/settingsRepository';
import { storeReading, storeSteps, storeWorkout } from '../../../steps/__tests__/stepFixtures';
import { stopHealthUpdates, updateHealthData } from '../derivedData';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices({ currentTime: '2027-01-21T09:41:00' });
  await updateSettings(services.database, { advicePromptsEnabled: true });
});

function listScheduledTimes(): string[] {
  return services.notifications.scheduled.map(({ deliveryTimeMs }) =>
    format(deliveryTimeMs, 'd MMM HH:mm'),
  );
}

function setClock(localTime: string): void {
  jest.setSystemTime(new Date(localTime));
  services.notifications.deliverDueNotifications();
}

test('a first workout is prompted this evening and the next', async () => {
  await updateHealthData(services);

  expect(listScheduledTimes()).toEqual(['21 Jan 18:00', '22 Jan 18:00']);
});

test('the no-workout prompt arrives without figures while the app stays closed', async () => {
  await storeWorkout(services, { date: '2027-01-20' });
  await updateHealthData(services);

  setClock('2027-01-25T18:00:00');

  expect(services.notifications.displayed).toEqual([
    {
      id: 'advice-2027-01-25',
      topic: 'advice',
      title: 'Time for a workout?',
      body: 'A short one is enough to get going.',
    },
  ]);
});

test('a workout postpones the prompt by 5 days', async () => {
  await updateHealthData(services);
  await storeWorkout(services, { date: '2027-01-21' });

  await updateHealthData(services);

  expect(listScheduledTimes()).toEqual(['26 Jan 18:00']);
});

test('a feverish reading cancels every prompt', async () => {
  await updateHealthData(services);
  await storeReading(services, '2027-01-21T09:41:00', { tempC: 37.8 });

  await updateHealthData(services);

  expect(listScheduledTimes()).toEqual([]);
});

test('disabling prompts cancels them', async () => {
  await updateHealthData(services);
  await updateSettings(services.database, { advicePromptsEnabled: false });

  await updateHealthData(services);

  expect(listScheduledTimes()).toEqual([]);
});

test('stopHealthUpdates cancels the prompts of an update in flight', async () => {
  await Promise.all([updateHealthData(services), stopHealthUpdates(services)]);

  expect(listScheduledTimes()).toEqual([]);
});

test('a date gets no second prompt when another rule starts to hold', async () => {
  await updateHealthData(services);
  setClock('2027-01-21T18:30:00');
  await storeSteps(services, { '2027-01-21': 9_000 });

  await updateHealthData(services);
  setClock('2027-01-21T23:59:00');

  expect(services.notifications.displayed).toMatchObject([{ title: 'Time for a workout?' }]);
});

test('prompts are scheduled once a refused permission is granted', async () => {
  services.notifications.permissionStatus = 'denied';
  await updateHealthData(services);
  services.notifications.permissionStatus = 'granted';

  await updateHealthData(services);

  expect(listScheduledTimes()).toEqual(['21 Jan 18:00', '22 Jan 18:00']);
});

test('prompts move to the evening of a new time zone', async () => {
  await updateHealthData(services);
  setTimeZone('Asia/Kathmandu');

  await updateHealthData(services);

  expect(listScheduledTimes()).toEqual(['21 Jan 18:00', '22 Jan 18:00']);
});

test.each(['getPermission', 'scheduleNotification', 'cancelNotification'] as const)(
  'an unchanged plan does not call %s',
  async methodName => {
    await updateHealthData(services);
    const method = jest.spyOn(services.notifications, methodName);
    setClock('2027-01-21T12:00:00');

    await updateHealthData(services);

    expect(method).not.toHaveBeenCalled();
  },
);

test('a rejected prompt does not block the later one', async () => {
  jest
    .spyOn(services.notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('busy'));

  await updateHealthData(services);

  expect(listScheduledTimes()).toEqual(['22 Jan 18:00']);
});

test('the next update schedules a rejected prompt again', async () => {
  jest
    .spyOn(services.notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('busy'));
  await updateHealthData(services);

  await updateHealthData(services);

  expect(listScheduledTimes()).toContain('21 Jan 18:00');
});

test('a failing notification system still reports the changed advice', async () => {
  jest.spyOn(services.notifications, 'getPermission').mockRejectedValue(new Error('busy'));

  expect(await updateHealthData(services)).toBe(true);
});
