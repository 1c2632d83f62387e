import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { pressButton, runDeviceEvent } from '../../../../dev/testing/userActions';
import { healthAccessRequestedState } from '../../steps/service/healthSyncState';

async function openPermissions() {
  await pressButton('Settings');
  await pressButton('Permissions');
}

it('shows the status of each permission', async () => {
  const services = await renderApp({ stepCount: 8432, notificationPermission: 'denied' });
  services.locationSource.permissionStatus = 'undetermined';
  services.camera.permissionStatus = 'unavailable';

  await openPermissions();

  const headings = screen.getAllByRole('heading', { name: /: / });
  expect(headings.map(heading => heading.props['aria-label'])).toEqual([
    'Health data: Allowed',
    'Motion: Allowed',
    'Location: Not set up',
    'Camera: Unavailable',
    'Notifications: Off',
  ]);
});

it('requests an undetermined permission', async () => {
  const { camera } = await renderApp();
  camera.permissionStatus = 'undetermined';
  await openPermissions();

  await pressButton('Allow: Camera');

  expect(screen.getByLabelText('Camera: Allowed')).toBeOnTheScreen();
});

it('opens system settings for a refused permission', async () => {
  const { systemSettings } = await renderApp({ locationPermission: 'denied' });
  const openAppSettings = jest.spyOn(systemSettings, 'openAppSettings');
  await openPermissions();

  await pressButton('Open settings: Location');

  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

it('shows a permission that was granted in system settings', async () => {
  const { appVisibility, locationSource } = await renderApp({ locationPermission: 'denied' });
  await openPermissions();

  await runDeviceEvent(() => appVisibility.setForeground(false));
  locationSource.permissionStatus = 'granted';
  await runDeviceEvent(() => appVisibility.setForeground(true));

  expect(screen.getByLabelText('Location: Allowed')).toBeOnTheScreen();
});

it('connects health data that was skipped at first launch', async () => {
  const services = await createTestServices({ stepCount: 8432 });
  await healthAccessRequestedState.writeValue(services.database, false);
  await launchApp(services);
  await openPermissions();

  await pressButton(/^Connect health data/);

  expect(screen.getByLabelText('Health data: Allowed')).toBeOnTheScreen();
});

it.each(['granted', 'denied'] as const)(
  "opens the health store's settings when access is %s",
  async healthPermission => {
    const { healthStore } = await renderApp({ stepCount: 8432, healthPermission });
    const openSettings = jest.spyOn(healthStore, 'openSettings');
    await openPermissions();

    await pressButton('Open settings: Health data');

    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

it('says that it is checking while a status is pending', async () => {
  const { camera } = await renderApp();
  jest.spyOn(camera, 'getPermission').mockReturnValue(new Promise(() => {}));

  await openPermissions();

  expect(screen.getByLabelText('Camera: Checking…')).toBeOnTheScreen();
});

it('reads a status again on Retry after a failed read', async () => {
  const { camera } = await renderApp();
  jest.spyOn(camera, 'getPermission').mockRejectedValueOnce(new Error('Status unavailable'));
  await openPermissions();

  await pressButton('Retry: Camera');

  expect(screen.getByLabelText('Camera: Allowed')).toBeOnTheScreen();
});
