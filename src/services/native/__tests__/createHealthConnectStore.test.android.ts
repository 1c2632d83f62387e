import { Linking } from 'react-native';
import {
  createHealthConnectReply,
  healthConnectModule,
} from '../../../../dev/testing/nativeModules/healthModules';
import { createNativeError } from '../../../../dev/testing/nativeModules/installNativeModule';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { createHealthConnectStore } from '../createHealthConnectStore';

const query = healthConnectModule.aggregateGroupByPeriod;

function createStore() {
  return createHealthConnectStore({ getCurrentTime: () => new Date('2027-01-08T12:00:00Z') });
}

function replyOnce(stepsByStartTime: Record<string, number>) {
  query.mockResolvedValueOnce(createHealthConnectReply(stepsByStartTime));
}

function expectLastQueryStart(startTime: string) {
  expect(query.mock.lastCall).toMatchObject([{ timeRangeFilter: { startTime } }]);
}

it.each([
  [1, 'unsupported'],
  [2, 'install-required'],
  [3, 'available'],
])('maps SDK status %i to "%s"', async (sdkStatus, expectedAvailability) => {
  healthConnectModule.getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await createStore().getAvailability()).toBe(expectedAvailability);
});

it('returns "denied" without creating a client when Health Connect is missing', async () => {
  healthConnectModule.getSdkStatus.mockResolvedValue(2);
  const store = createStore();

  expect([await store.requestRead(), await store.getToday()]).toEqual(['denied', 'denied']);
  expect(healthConnectModule.initialize).not.toHaveBeenCalled();
});

it('initializes the client once', async () => {
  const store = createStore();

  await store.requestRead();
  await store.getToday();

  expect(healthConnectModule.initialize).toHaveBeenCalledTimes(1);
});

it('requests read access to steps only', async () => {
  expect(await createStore().requestRead()).toBe('granted');
  expect(healthConnectModule.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'Steps' },
  ]);
});

it('returns "denied" when the request grants nothing', async () => {
  healthConnectModule.requestPermission.mockResolvedValue([]);

  expect(await createStore().requestRead()).toBe('denied');
});

it('returns "denied" without prompting after access is revoked', async () => {
  const store = createStore();
  await store.getDailySteps(30);
  healthConnectModule.getGrantedPermissions.mockResolvedValue([]);

  expect(await store.getDailySteps(30)).toBe('denied');
  expect(healthConnectModule.requestPermission).not.toHaveBeenCalled();
});

it('makes one query from local midnight to the end of today', async () => {
  setTimeZone('Asia/Shanghai');

  await createStore().getDailySteps(30);

  expect(query).toHaveBeenCalledTimes(1);
  expect(query).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: '2026-12-09T16:00:00.000Z',
      endTime: '2027-01-08T16:00:00.000Z',
    },
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
});

it('omits dates without steps', async () => {
  replyOnce({ '2027-01-05T00:00': 500, '2027-01-07T00:00': 0, '2027-01-08T00:00': 8432 });

  expect(await createStore().getDailySteps(30)).toEqual([
    { date: '2027-01-05', steps: 500 },
    { date: '2027-01-08', steps: 8432 },
  ]);
});

it('returns no dates, not "denied", for an empty store', async () => {
  expect(await createStore().getDailySteps(30)).toEqual([]);
});

it("returns today's total", async () => {
  replyOnce({ '2027-01-08T00:00': 8432 });

  expect(await createStore().getToday()).toBe(8432);
});

it("queries again from the store's midnight after a time zone change", async () => {
  replyOnce({ '2027-01-07T05:30': 9000 });
  replyOnce({ '2027-01-07T00:00': 7000 });

  expect(await createStore().getDailySteps(30)).toEqual([{ date: '2027-01-07', steps: 7000 }]);
  expectLastQueryStart('2026-12-09T18:30:00.000Z');
});

it('drops buckets that are still misaligned after the second query', async () => {
  replyOnce({ '2027-01-07T05:00': 9000 });
  replyOnce({ '2027-01-06T23:00': 7000 });

  expect(await createStore().getDailySteps(30)).toEqual([]);
});

it('reads 30 days when a longer history is refused', async () => {
  query.mockRejectedValueOnce(createNativeError('PERMISSION_ERROR', 'SecurityException'));
  replyOnce({ '2027-01-08T00:00': 8432 });

  expect(await createStore().getDailySteps(90)).toEqual([{ date: '2027-01-08', steps: 8432 }]);
  expectLastQueryStart('2026-12-10T00:00:00.000Z');
});

it.each([
  [30, 'PERMISSION_ERROR'],
  [90, 'SERVICE_UNAVAILABLE'],
])('rejects a read of %i days that fails with %s', async (dayCount, code) => {
  query.mockRejectedValueOnce(createNativeError(code, 'Read failed'));

  await expect(createStore().getDailySteps(dayCount)).rejects.toMatchObject({ code });
});

it('opens the settings of Health Connect', async () => {
  await createStore().openSettings();

  expect(healthConnectModule.openHealthConnectSettings).toHaveBeenCalledTimes(1);
});

it('opens the store page when Health Connect must be installed', async () => {
  healthConnectModule.getSdkStatus.mockResolvedValue(2);

  await createStore().openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  );
  expect(healthConnectModule.openHealthConnectSettings).not.toHaveBeenCalled();
});
