import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type AuthorizationResult,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { LocationFix, LocationListener, LocationSource } from '../LocationSource';
import type { PermissionControl, PermissionStatus } from '../Permission';
import { trackAndroidRefusal } from './trackAndroidRefusal';

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

const WATCH_RETRY_DELAY_MS = 5_000;

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { ios: 'best', android: 'high' },
  // With any minimum distance, standing still would look like a lost signal.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // Keeps watching if the user declines Android's offer to improve location accuracy.
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

const STATUS_BY_AUTHORIZATION: Record<AuthorizationResult, PermissionStatus> = {
  granted: 'granted',
  denied: 'denied',
  disabled: 'unavailable',
  restricted: 'unavailable',
};

/** Added by the library's patch: as published, it cannot read the status without prompting. */
interface PatchedLocationModule {
  isAuthorizationDetermined(): Promise<boolean>;
}

const iosPermission: PermissionControl = {
  async getPermission() {
    const locationModule = NativeModules.RNFusedLocation as PatchedLocationModule;
    const isDetermined = await locationModule.isAuthorizationDetermined();
    return isDetermined ? iosPermission.requestPermission() : 'undetermined';
  },
  requestPermission: async () =>
    STATUS_BY_AUTHORIZATION[await Geolocation.requestAuthorization('whenInUse')],
};

/** Both "Precise" and "Approximate" grant the coarse permission; `accuracyM` tells them apart. */
const androidPermission: PermissionControl = {
  getPermission: async () =>
    (await PermissionsAndroid.check(COARSE_LOCATION)) ? 'granted' : 'denied',
  async requestPermission() {
    // A second request would ask a user who chose "Approximate" to change it.
    if (await PermissionsAndroid.check(COARSE_LOCATION)) {
      return 'granted';
    }
    const results = await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
    return results[COARSE_LOCATION] === 'granted' ? 'granted' : 'denied';
  },
};

function toLocationFix({ coords, timestamp }: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    t: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
  };
}

export function createLocationSource(): LocationSource {
  let watchId: number | null = null;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function stopWatch(): void {
    clearTimeout(retryTimeoutId);
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  function startWatch(listener: LocationListener, options: GeoWatchOptions): void {
    stopWatch();
    watchId = Geolocation.watchPosition(
      position => listener.onFix(toLocationFix(position)),
      ({ code }) => {
        const isDenied = code === PositionError.PERMISSION_DENIED;
        if (!isDenied && Platform.OS === 'android') scheduleRetry(listener);
        listener.onError(isDenied ? 'denied' : 'unavailable');
      },
      options,
    );
  }

  /** Android requests no updates while location is off, so turning it on would deliver no fix. */
  function scheduleRetry(listener: LocationListener): void {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(
      () => startWatch(listener, { ...WATCH_OPTIONS, showLocationDialog: false }),
      WATCH_RETRY_DELAY_MS,
    );
  }

  return {
    ...(Platform.OS === 'ios' ? iosPermission : trackAndroidRefusal('location', androidPermission)),
    start: listener => startWatch(listener, WATCH_OPTIONS),
    stop: stopWatch,
  };
}
