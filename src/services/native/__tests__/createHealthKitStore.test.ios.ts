import { Linking } from 'react-native';
import {
  createHealthKitReply,
  healthKitModule,
} from '../../../../dev/testing/nativeModules/healthModules';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { createHealthKitStore } from '../createHealthKitStore';

const query = healthKitModule.getDailyStepCountSamples;

function createStore(currentTime = '2027-01-08T12:00:00Z') {
  return createHealthKitStore({ getCurrentTime: () => new Date(currentTime) });
}

function replyOnce(stepsByStartDate: Record<string, number>) {
  query.mockImplementationOnce(createHealthKitReply(stepsByStartDate));
}

function failOnce(code: string, message: string) {
  query.mockImplementationOnce((_options, callback) => callback({ code, message }));
}

it('requests read access to steps only', async () => {
  expect(await createStore().requestRead()).toBe('granted');
  expect(healthKitModule.initHealthKit.mock.lastCall?.[0]).toEqual({
    permissions: { read: ['StepCount'], write: [] },
  });
});

it('reports a device without HealthKit as unsupported and denied', async () => {
  healthKitModule.isAvailable.mockImplementation(callback => callback(null, false));
  const store = createStore();

  expect(await store.getAvailability()).toBe('unsupported');
  expect(await store.requestRead()).toBe('denied');
  expect(await store.getDailySteps(30)).toBe('denied');
});

it('queries hourly buckets from local midnight across a daylight-saving change', async () => {
  setTimeZone('America/New_York');

  await createStore('2027-03-20T16:00:00Z').getDailySteps(30);

  expect(query.mock.lastCall?.[0]).toEqual({
    startDate: '2027-02-19T05:00:00.000Z',
    endDate: '2027-03-20T16:00:00.000Z',
    period: 60,
    includeManuallyAdded: true,
    ascending: true,
  });
});

it("sums and rounds merged values by the store's own dates", async () => {
  replyOnce({
    '2027-01-07T23:00:00.000+0800': 500,
    '2027-01-08T00:00:00.000+0800': 8000.4,
    '2027-01-08T09:00:00.000+0800': 431.4,
  });

  expect(await createStore().getDailySteps(30)).toEqual([
    { date: '2027-01-07', steps: 500 },
    { date: '2027-01-08', steps: 8432 },
  ]);
});

it('queries again when the buckets do not start on the hour', async () => {
  replyOnce({ '2027-01-07T23:30:00.000+0530': 900 });
  replyOnce({ '2027-01-08T00:00:00.000+0530': 900 });

  expect(await createStore().getDailySteps(30)).toEqual([{ date: '2027-01-08', steps: 900 }]);
  expect(query.mock.lastCall?.[0]).toMatchObject({ startDate: '2026-12-09T23:30:00.000Z' });
});

it('returns "denied" for 30 days without steps', async () => {
  expect(await createStore().getDailySteps(30)).toBe('denied');
});

it('returns 0 for a day without steps when an earlier day has some', async () => {
  replyOnce({ '2027-01-02T09:00:00.000+0000': 500 });

  expect(await createStore().getToday()).toBe(0);
  expect(query.mock.lastCall?.[0]).toMatchObject({ startDate: '2026-12-10T00:00:00.000Z' });
});

it('returns "denied" before access was requested', async () => {
  failOnce('ECOM.APPLE.HEALTHKIT5', 'Authorization not determined');

  expect(await createStore().getToday()).toBe('denied');
});

it('retries once while the store is locked', async () => {
  failOnce('ECOM.APPLE.HEALTHKIT6', 'Protected health data is inaccessible');
  replyOnce({ '2027-01-08T09:00:00.000+0000': 8432 });

  expect(await createStore().getToday()).toBe(8432);
});

it('rejects when the store stays locked', async () => {
  failOnce('ECOM.APPLE.HEALTHKIT6', 'Protected health data is inaccessible');
  failOnce('ECOM.APPLE.HEALTHKIT6', 'Protected health data is inaccessible');

  await expect(createStore().getToday()).rejects.toThrow('Protected health data is inaccessible');
});

it('rejects any other error without a retry', async () => {
  failOnce('ECOM.APPLE.HEALTHKIT3', 'Invalid argument');

  await expect(createStore().getToday()).rejects.toThrow('Invalid argument');
  expect(query).toHaveBeenCalledTimes(1);
});

it('opens the Health app', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

  await createStore().openSettings();

  expect(Linking.openURL).toHaveBeenLastCalledWith('x-apple-health://');
});

it('opens Settings when the Health app was removed', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await createStore().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
