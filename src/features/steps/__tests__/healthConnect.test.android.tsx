import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';

test('offers to install a missing Health Connect', async () => {
  const services = await createTestServices();
  services.healthStore.availability = 'install-required';
  const openSettings = jest.spyOn(services.healthStore, 'openSettings');
  await launchApp(services);
  await pressButton('Get Health Connect');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('offers no settings button on a device that cannot run Health Connect', async () => {
  const services = await createTestServices();
  services.healthStore.availability = 'unsupported';
  await launchApp(services);
  expect(screen.getByText(/^Health Connect isn't available on this device/)).toBeOnTheScreen();
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('explains an empty Health Connect without reporting a denial', async () => {
  await renderApp({ stepCount: 0 });
  expect(screen.getByText('No steps in Health Connect yet')).toBeOnTheScreen();
  expect(screen.queryByText('Health access off')).toBeNull();
});
