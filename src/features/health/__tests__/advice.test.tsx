import { screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp, restartApp } from '../../../../dev/testing/renderApp';
import {
  advanceClock,
  openTab,
  pressButton,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';
import { storeWorkout } from '../../steps/__tests__/stepFixtures';
import { getSwitchValue, setSwitchValue } from './switchActions';

async function enablePrompts() {
  await pressButton('Settings');
  await setSwitchValue('Advice prompts', true);
}

test('the workout advice appears at midnight on the fifth day', async () => {
  const services = await createTestServices({ currentTime: '2027-01-20T23:59:58' });
  await storeWorkout(services, { date: '2027-01-16' });
  await launchApp(services);
  await openTab('Health');
  expect(screen.getByText('Nothing to change today')).toBeOnTheScreen();

  await advanceClock(4_000);

  expect(screen.getByText(/^Your last one was 5 days ago/)).toBeOnTheScreen();
});

test('the workout advice opens the Workout tab', async () => {
  await renderApp();
  await openTab('Health');

  await pressButton('Choose a workout');

  expect(screen.getByRole('tab', { name: 'Workout' })).toBeSelected();
});

test('one prompt arrives in an evening with two restarts', async () => {
  const services = await renderApp({ currentTime: '2027-01-21T17:30:00', stepCount: 8_432 });
  await enablePrompts();

  await restartApp(services, hoursToMilliseconds(1));
  await restartApp(services, hoursToMilliseconds(4));
  services.notifications.deliverDueNotifications();

  expect(services.notifications.displayed).toMatchObject([{ title: 'Time for a workout?' }]);
});

test("starting a workout cancels this evening's prompt", async () => {
  const { notifications } = await renderApp({ currentTime: '2027-01-21T17:50:00' });
  await enablePrompts();
  await pressButton('Back');
  await openTab('Workout');

  await pressButton(/^Start/);

  expect(notifications.scheduled).toMatchObject([{ id: 'advice-2027-01-26' }]);
});

test('switching prompts off cancels the scheduled ones', async () => {
  const { notifications } = await renderApp();
  await enablePrompts();
  expect(notifications.scheduled).toHaveLength(2);

  await setSwitchValue('Advice prompts', false);

  expect(notifications.scheduled).toEqual([]);
});

test('switching prompts on requests the notification permission', async () => {
  const { notifications } = await renderApp();
  notifications.permissionStatus = 'undetermined';

  await enablePrompts();

  expect(notifications.permissionStatus).toBe('granted');
  expect(getSwitchValue('Advice prompts')).toBe(true);
});

test('a refused permission is explained and leaves the switch off', async () => {
  await renderApp({ notificationPermission: 'denied' });

  await enablePrompts();
  expect(screen.getByText(/^Allow them in your phone's settings/)).toBeOnTheScreen();
  await pressButton('Not now');

  expect(getSwitchValue('Advice prompts')).toBe(false);
});

test('a failed write leaves the switch off and schedules no prompt', async () => {
  const { database, notifications } = await renderApp();
  database.failNextWrite();

  await enablePrompts();

  expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
  expect(getSwitchValue('Advice prompts')).toBe(false);
  expect(notifications.scheduled).toEqual([]);
});

test('a failed permission request shows a toast', async () => {
  const { notifications } = await renderApp();
  jest.spyOn(notifications, 'requestPermission').mockRejectedValue(new Error('busy'));

  await enablePrompts();

  expect(screen.getByText("That didn't work. Please try again.")).toBeOnTheScreen();
});

test('prompts start after the user grants the permission in system settings', async () => {
  const services = await renderApp({ notificationPermission: 'denied' });
  jest.spyOn(services.systemSettings, 'openAppSettings').mockImplementation(async () => {
    services.appVisibility.setForeground(false);
  });
  await enablePrompts();
  await pressButton('Open settings');

  services.notifications.permissionStatus = 'granted';
  await runDeviceEvent(() => services.appVisibility.setForeground(true));

  expect(services.notifications.scheduled).toHaveLength(2);
});
