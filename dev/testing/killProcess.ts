import { resetUiStores } from '../../src/utils/uiStores';
import type { FakeServices } from '../fakes/createFakeServices';

/** Drops all that a killed process loses, without notifying the app. Storage and permissions stay. */
export function killProcess(services: FakeServices): void {
  // clearAllTimers also rewinds the fake clock.
  const currentTimeMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(currentTimeMs);

  services.appVisibility.listeners.removeAllListeners();
  services.appVisibility.setForeground(true);
  services.notifications.listeners.removeAllListeners();
  services.pedometer.listeners.removeAllListeners();
  services.locationSource.listener = null;
  services.workoutForegroundService.notificationContent = null;
  resetUiStores();
}
