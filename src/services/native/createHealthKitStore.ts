import { subMinutes } from 'date-fns/subMinutes';
import { Linking, NativeModules } from 'react-native';
import type { HealthInputOptions, HealthValue } from 'react-native-health';
import type { LocalDate } from '../../types/calendar';
import { toLocalDate } from '../../utils/dates';
import type { Clock } from '../Clock';
import type { DailyStepTotal, HealthStore } from '../HealthStore';
import { findTodaySteps, getMidnight } from './dailyStepTotals';
import { hasErrorCode } from './hasErrorCode';

/** HealthKit answers a refused read like an empty store. This many empty days count as refusal. */
const DENIAL_DAY_COUNT = 30;
const LOCKED_RETRY_DELAY_MS = 1000;
const LOCKED_ERROR_CODE = 'ECOM.APPLE.HEALTHKIT6';
const NOT_REQUESTED_ERROR_CODE = 'ECOM.APPLE.HEALTHKIT5';
const NO_DATA_ERROR_CODE = 'ECOM.APPLE.HEALTHKIT11';

type Callback<Result> = (error: { message: string; code?: string } | null, result: Result) => void;

interface HealthKitModule {
  isAvailable(callback: Callback<boolean>): void;
  initHealthKit(
    options: { permissions: { read: string[]; write: string[] } },
    callback: Callback<unknown>,
  ): void;
  getDailyStepCountSamples(options: HealthInputOptions, callback: Callback<HealthValue[]>): void;
}

/** The package's own export is a shallow copy of the native module, which loses every method. */
function callHealthKit<Result>(
  callMethod: (healthKit: HealthKitModule, callback: Callback<Result>) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    callMethod(NativeModules.AppleHealthKit as HealthKitModule, (error, result) => {
      if (error) {
        reject(Object.assign(new Error(error.message), { code: error.code }));
      } else {
        resolve(result);
      }
    });
  });
}

function isHealthKitSupported(): Promise<boolean> {
  return callHealthKit((healthKit, callback) => healthKit.isAvailable(callback));
}

/** Buckets of 24 hours would drift from midnight after a daylight-saving change. */
async function queryHourlyBuckets(startTime: Date, endTime: Date): Promise<HealthValue[]> {
  const options = {
    startDate: startTime.toISOString(),
    endDate: endTime.toISOString(),
    period: 60,
    includeManuallyAdded: true,
    ascending: true,
  };
  const runQuery = () =>
    callHealthKit<HealthValue[]>((healthKit, callback) =>
      healthKit.getDailyStepCountSamples(options, callback),
    );

  try {
    return await runQuery();
  } catch (error) {
    if (hasErrorCode(error, NOT_REQUESTED_ERROR_CODE) || hasErrorCode(error, NO_DATA_ERROR_CODE)) {
      return [];
    }
    if (!hasErrorCode(error, LOCKED_ERROR_CODE)) {
      throw error;
    }
    // The store stays encrypted for a moment after the phone is unlocked.
    await new Promise<void>(resolve => setTimeout(resolve, LOCKED_RETRY_DELAY_MS));
    return runQuery();
  }
}

/** After travel to a zone with a fractional offset, the first reply has buckets across midnight. */
async function queryAlignedBuckets(startTime: Date, endTime: Date): Promise<HealthValue[]> {
  const buckets = await queryHourlyBuckets(startTime, endTime);
  const offsetMinutes = Number(buckets[0]?.startDate.slice(14, 16) ?? 0);
  return offsetMinutes === 0
    ? buckets
    : queryHourlyBuckets(subMinutes(startTime, offsetMinutes), endTime);
}

/** `startDate` is in the phone's current zone, such as `2027-01-08T09:00:00.000+0800`. */
function sumBucketsByDate(buckets: HealthValue[]): DailyStepTotal[] {
  const stepsByDate = new Map<LocalDate, number>();
  for (const { startDate, value } of buckets) {
    const date = startDate.slice(0, 10);
    stepsByDate.set(date, (stepsByDate.get(date) ?? 0) + value);
  }
  return Array.from(stepsByDate, ([date, steps]) => ({ date, steps: Math.round(steps) }));
}

export function createHealthKitStore(clock: Clock): HealthStore {
  async function getDailySteps(dayCount: number): Promise<DailyStepTotal[] | 'denied'> {
    if (!(await isHealthKitSupported())) {
      return 'denied';
    }
    const queryStartTime = getMidnight(clock, 1 - Math.max(dayCount, DENIAL_DAY_COUNT));
    const firstDate = toLocalDate(getMidnight(clock, 1 - dayCount));
    const buckets = await queryAlignedBuckets(queryStartTime, clock.getCurrentTime());
    if (buckets.length === 0) {
      return 'denied';
    }
    return sumBucketsByDate(buckets).filter(({ date, steps }) => date >= firstDate && steps > 0);
  }

  return {
    getAvailability: async () => ((await isHealthKitSupported()) ? 'available' : 'unsupported'),
    async requestRead() {
      if (!(await isHealthKitSupported())) {
        return 'denied';
      }
      await callHealthKit((healthKit, callback) =>
        healthKit.initHealthKit({ permissions: { read: ['StepCount'], write: [] } }, callback),
      );
      return 'granted';
    },
    getToday: async () => findTodaySteps(clock, await getDailySteps(1)),
    getDailySteps,
    // The app's own page in Settings has no Health switch, but the Health app can be removed.
    openSettings: () => Linking.openURL('x-apple-health://').catch(() => Linking.openSettings()),
  };
}
