import { subMinutes } from 'date-fns/subMinutes';
import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { Clock } from '../Clock';
import type { DailyStepTotal, HealthAvailability, HealthStore } from '../HealthStore';
import { findTodaySteps, getMidnight } from './dailyStepTotals';
import { hasErrorCode } from './hasErrorCode';

/** Access starts 30 days before the permission was first granted, so this many days always fit. */
const GUARANTEED_HISTORY_DAY_COUNT = 30;
const STORE_PAGE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function getAvailability(): Promise<HealthAvailability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'install-required';
    default:
      return 'unsupported';
  }
}

async function openSettings(): Promise<void> {
  switch (await getAvailability()) {
    case 'available':
      return openHealthConnectSettings();
    case 'install-required':
      return Linking.openURL(STORE_PAGE_URL);
    case 'unsupported':
      return Linking.openSettings();
  }
}

function canReadSteps(permissions: { accessType: string; recordType: string }[]): boolean {
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps',
  );
}

/** Each bucket's `startTime` is in the phone's current zone, such as `2027-01-08T00:00`. */
function queryDailyBuckets(startTime: Date, endTime: Date) {
  return aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: startTime.toISOString(),
      endTime: endTime.toISOString(),
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
}

function getMinutesAfterMidnight(localDateTime: string): number {
  return Number(localDateTime.slice(11, 13)) * 60 + Number(localDateTime.slice(14, 16));
}

async function queryDailyTotals(clock: Clock, dayCount: number): Promise<DailyStepTotal[]> {
  const startTime = getMidnight(clock, 1 - dayCount);
  // Some apps write one record for the whole day, which a range that ends now would cut short.
  const endTime = getMidnight(clock, 1);

  let buckets = await queryDailyBuckets(startTime, endTime);
  const offsetMinutes = buckets[0] ? getMinutesAfterMidnight(buckets[0].startTime) : 0;
  if (offsetMinutes !== 0) {
    buckets = await queryDailyBuckets(subMinutes(startTime, offsetMinutes), endTime);
  }

  // A bucket that does not start at midnight mixes the steps of two dates.
  return buckets
    .filter(bucket => getMinutesAfterMidnight(bucket.startTime) === 0)
    .map(bucket => ({ date: bucket.startTime.slice(0, 10), steps: bucket.result.COUNT_TOTAL }))
    .filter(({ steps }) => steps > 0);
}

export function createHealthConnectStore(clock: Clock): HealthStore {
  let isInitialized = false;

  /** Resolves with whether the client can be used. Health Connect can be removed at any time. */
  async function prepareClient(): Promise<boolean> {
    if ((await getAvailability()) !== 'available') {
      return false;
    }
    isInitialized ||= await initialize();
    return isInitialized;
  }

  async function getDailySteps(dayCount: number): Promise<DailyStepTotal[] | 'denied'> {
    if (!(await prepareClient()) || !canReadSteps(await getGrantedPermissions())) {
      return 'denied';
    }
    try {
      return await queryDailyTotals(clock, dayCount);
    } catch (error) {
      if (dayCount > GUARANTEED_HISTORY_DAY_COUNT && hasErrorCode(error, 'PERMISSION_ERROR')) {
        return queryDailyTotals(clock, GUARANTEED_HISTORY_DAY_COUNT);
      }
      throw error;
    }
  }

  return {
    getAvailability,
    async requestRead() {
      if (!(await prepareClient())) {
        return 'denied';
      }
      const permissions = await requestPermission([{ accessType: 'read', recordType: 'Steps' }]);
      return canReadSteps(permissions) ? 'granted' : 'denied';
    },
    getToday: async () => findTodaySteps(clock, await getDailySteps(1)),
    getDailySteps,
    openSettings,
  };
}
