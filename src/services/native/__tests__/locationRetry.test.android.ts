import { DeviceEventEmitter } from 'react-native';
import '../../../../dev/testing/nativeModules/fileSystemModule';
import { locationModule } from '../../../../dev/testing/nativeModules/locationModules';
import { createLocationSource } from '../createLocationSource';

const locationSource = createLocationSource();

beforeEach(() => {
  jest.useFakeTimers();
  locationSource.start({ onFix: jest.fn(), onError: jest.fn() });
  DeviceEventEmitter.emit('geolocationError', { code: 2, message: 'No location provider' });
});

afterEach(() => locationSource.stop());

it('restarts a failed watch after 5 seconds, without the system dialog', () => {
  jest.advanceTimersByTime(5_000);

  expect(locationModule.startObserving).toHaveBeenLastCalledWith(
    expect.objectContaining({ showLocationDialog: false }),
  );
});

it('does not restart a failed watch after stop', () => {
  locationSource.stop();

  jest.advanceTimersByTime(5_000);

  expect(locationModule.startObserving).toHaveBeenCalledTimes(1);
});
