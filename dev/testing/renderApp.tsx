import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { App } from '../../src/app/App';
import { resetUiStores } from '../../src/utils/uiStores';
import type { FakeServices } from '../fakes/createFakeServices';
import { FixedSafeArea } from '../FixedSafeArea';
import { createTestServices, type TestOptions } from './createTestServices';
import { killProcess } from './killProcess';
import { createTestCameraView, TestDatePicker } from './testViews';
import { flushUpdates } from './userActions';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const WINDOW_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Starts the whole app as a new process on `services`, which the test may have filled with data. */
export async function launchApp(services: FakeServices): Promise<void> {
  Dimensions.set({ window: WINDOW_METRICS, screen: WINDOW_METRICS });
  resetUiStores();
  services.DatePicker = TestDatePicker;
  services.camera.View = createTestCameraView(services.fileSystem);
  services.pedometer.hasHistory = Platform.OS === 'ios';
  services.workoutForegroundService.isSupported = Platform.OS === 'android';

  render(
    <FixedSafeArea insets={INSETS}>
      <App services={{ ...services }} />
    </FixedSafeArea>,
  );
  await flushUpdates();
}

/** Starts the whole app on new fakes, by default after first launch and with no records. */
export async function renderApp(options?: TestOptions): Promise<FakeServices> {
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

/** Kills the app and starts it again after `downtimeMs`. */
export async function restartApp(services: FakeServices, downtimeMs = 0): Promise<void> {
  screen.unmount();
  killProcess(services);
  jest.setSystemTime(Date.now() + downtimeMs);
  await launchApp(services);
}
