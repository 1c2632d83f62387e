import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { pressButton, runDeviceEvent } from '../../../../dev/testing/userActions';
import { healthAccessRequestedState } from '../service/healthSyncState';
import { storeWorkout } from './stepFixtures';

test('counts workout steps while health access is off', async () => {
  const services = await createTestServices({ healthPermission: 'denied', stepCount: 8_432 });
  await storeWorkout(services, { steps: 2_140 });
  await launchApp(services);
  expect(screen.getByText('2,140')).toBeOnTheScreen();
  expect(screen.getByText('+4 today')).toBeOnTheScreen();
});

test('removes "Health access off" after access is granted in system settings', async () => {
  const { appVisibility, healthStore } = await renderApp({
    healthPermission: 'denied',
    stepCount: 8_432,
  });
  await runDeviceEvent(() => appVisibility.setForeground(false));
  healthStore.permissionStatus = 'granted';
  await runDeviceEvent(() => appVisibility.setForeground(true));
  expect(screen.queryByText('Health access off')).toBeNull();
  expect(screen.getByText('8,432')).toBeOnTheScreen();
});

describe('after health access was skipped', () => {
  async function launchUnconnectedApp() {
    const services = await createTestServices({ stepCount: 8_432 });
    services.healthStore.permissionStatus = 'undetermined';
    await healthAccessRequestedState.writeValue(services.database, false);
    await launchApp(services);
    return services;
  }

  test('"Connect health data" requests access and syncs', async () => {
    await launchUnconnectedApp();
    await pressButton('Connect health data');
    expect(screen.getByText('8,432')).toBeOnTheScreen();
    expect(screen.queryByText('Connect health data')).toBeNull();
  });

  test('a failed request shows a toast and keeps the button', async () => {
    const { healthStore } = await launchUnconnectedApp();
    jest.spyOn(healthStore, 'requestRead').mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
    await pressButton('Connect health data');
    expect(screen.getByText(/^Couldn't open .* Please try again\.$/)).toBeOnTheScreen();
    expect(screen.getByText('Connect health data')).toBeOnTheScreen();
  });
});

test('requests skipped motion access and then counts live', async () => {
  const services = await createTestServices({ stepCount: 8_432 });
  services.pedometer.permissionStatus = 'undetermined';
  await launchApp(services);
  await pressButton('Allow motion access');
  await runDeviceEvent(() => services.pedometer.emitSteps(8));
  expect(screen.getByText('8,440')).toBeOnTheScreen();
});

test('links refused motion access to system settings', async () => {
  const { systemSettings } = await renderApp({ motionPermission: 'denied', stepCount: 8_432 });
  const openAppSettings = jest.spyOn(systemSettings, 'openAppSettings');
  await pressButton('Open motion settings');
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('keeps the motion notice dismissed after a restart', async () => {
  const services = await renderApp({ motionPermission: 'denied', stepCount: 8_432 });
  await pressButton('Dismiss');
  await restartApp(services);
  expect(screen.queryByText('See your steps live')).toBeNull();
});
