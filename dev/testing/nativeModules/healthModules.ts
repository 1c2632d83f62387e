import { createMethodStub, installNativeModule } from './installNativeModule';

type Callback = (error: { message: string; code?: string } | null, result?: unknown) => void;

const READ_STEPS = { accessType: 'read', recordType: 'Steps' };

export const healthKitModule = {
  isAvailable: createMethodStub((callback: Callback) => callback(null, true)),
  initHealthKit: createMethodStub((_options: object, callback: Callback) => callback(null, true)),
  getDailyStepCountSamples: createMethodStub((_options: object, callback: Callback) =>
    callback(null, []),
  ),
};

// As on a phone, the methods are inherited, so a shallow copy of the module has none.
installNativeModule('AppleHealthKit', Object.create(healthKitModule));

export const healthConnectModule = installNativeModule('HealthConnect', {
  getSdkStatus: createMethodStub(async () => 3),
  initialize: createMethodStub(async () => true),
  getGrantedPermissions: createMethodStub(async () => [READ_STEPS]),
  requestPermission: createMethodStub(async () => [READ_STEPS]),
  aggregateGroupByPeriod: createMethodStub(async (): Promise<object[]> => []),
  openHealthConnectSettings: createMethodStub(() => undefined),
});

/** Keys are bucket starts such as `2027-01-08T09:00:00.000+0000`. */
export function createHealthKitReply(stepsByStartDate: Record<string, number>) {
  const buckets = Object.entries(stepsByStartDate).map(([startDate, value]) => ({
    startDate,
    value,
    metadata: [
      { sourceName: 'iPhone', quantity: value },
      { sourceName: 'Apple Watch', quantity: value },
    ],
  }));
  return (_options: object, callback: Callback) => callback(null, buckets);
}

/** Keys are bucket starts such as `2027-01-08T00:00`. */
export function createHealthConnectReply(stepsByStartTime: Record<string, number>) {
  return Object.entries(stepsByStartTime).map(([startTime, steps]) => ({
    startTime,
    result: { COUNT_TOTAL: steps, dataOrigins: ['android'] },
  }));
}
