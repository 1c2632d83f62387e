import { DeviceEventEmitter } from 'react-native';
import '../../../../dev/testing/nativeModules/fileSystemModule';
import { locationModule } from '../../../../dev/testing/nativeModules/locationModules';
import { createLocationSource } from '../createLocationSource';

const locationSource = createLocationSource();

afterEach(() => locationSource.stop());

function startWatch() {
  const listener = { onFix: jest.fn(), onError: jest.fn() };
  locationSource.start(listener);
  return listener;
}

function emitPosition(speed = 2.5) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 51.5, longitude: -0.12, accuracy: 4, altitude: 11, heading: 90, speed },
    timestamp: 1_799_409_600_000.4,
  });
}

it('watches every second at the highest accuracy, without a distance filter', () => {
  startWatch();

  expect(locationModule.startObserving).toHaveBeenCalledWith({
    accuracy: { ios: 'best', android: 'high' },
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    forceRequestLocation: true,
    showsBackgroundLocationIndicator: true,
  });
});

it('converts a position to a fix with a whole timestamp', () => {
  const { onFix } = startWatch();

  emitPosition();

  expect(onFix.mock.calls).toEqual([
    [{ lat: 51.5, lon: -0.12, t: 1_799_409_600_000, accuracyM: 4, speedMps: 2.5 }],
  ]);
});

it('converts a negative speed to null', () => {
  const { onFix } = startWatch();

  emitPosition(-1);

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ speedMps: null }));
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('reports error code %i as "%s"', (code, expectedReason) => {
  const { onError } = startWatch();

  DeviceEventEmitter.emit('geolocationError', { code, message: 'Location failed' });

  expect(onError.mock.calls).toEqual([[expectedReason]]);
});

it('stops the first watch, whose ID is 0', () => {
  startWatch();

  locationSource.stop();

  expect(locationModule.stopObserving).toHaveBeenCalledTimes(1);
});

it('replaces the earlier watch', () => {
  const earlierListener = startWatch();
  const laterListener = startWatch();

  emitPosition();

  expect(earlierListener.onFix).not.toHaveBeenCalled();
  expect(laterListener.onFix).toHaveBeenCalledTimes(1);
});
