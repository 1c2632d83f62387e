import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { launchApp, renderApp, restartApp } from '../../../dev/testing/renderApp';
import {
  advanceClock,
  openTab,
  pressButton,
  runDeviceEvent,
} from '../../../dev/testing/userActions';

describe('a database that fails to open', () => {
  it('opens with its data after Retry', async () => {
    const services = await createTestServices();
    await services.database.executeStatement('UPDATE settings SET strideCm = 82');
    jest
      .spyOn(services.database, 'openConnection')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await launchApp(services);
    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByRole('tab', { name: 'Steps' })).toBeSelected();
    expect(await services.database.queryRows('SELECT strideCm FROM settings')).toEqual([
      { strideCm: 82 },
    ]);
  });

  it('asks for an update when a later release wrote it', async () => {
    const services = await createTestServices();
    await services.database.executeStatement('PRAGMA user_version = 999');

    await launchApp(services);

    expect(screen.getByText(/update the app/)).toBeOnTheScreen();
  });
});

it('hides the splash screen after the first screen has its data', async () => {
  const services = await createTestServices();
  let hadDataWhenHidden = false;
  services.splashScreen.hideSplash = () => {
    hadDataWhenHidden = screen.queryByText('of 10,000 steps') !== null;
  };

  await launchApp(services);
  await advanceClock(100);

  expect(hadDataWhenHidden).toBe(true);
});

it('recovers from a render error after Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices();
  jest.spyOn(services.notifications, 'subscribeToPresses').mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });
  await launchApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Steps' })).toBeSelected();
});

it.each([
  ['budget', 'Ledger'],
  ['advice', 'Health'],
] as const)('opens the tab of a pressed %s notification', async (topic, expectedTabName) => {
  const { notifications } = await renderApp();
  await pressButton('Settings');

  await runDeviceEvent(() => notifications.pressNotification(topic));

  expect(screen.getByRole('tab', { name: expectedTabName })).toBeSelected();
});

it('opens the live workout from its notification', async () => {
  const services = await renderApp();
  await openTab('Workout');
  await pressButton('Start');
  await restartApp(services);

  await runDeviceEvent(() => services.notifications.pressNotification('workout'));

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});
