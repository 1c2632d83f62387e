import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import type { Runtime } from '../../../../types/runtime';
import { delayNextHealthReply, storeSteps, TODAY } from '../../__tests__/stepFixtures';
import { stepsLifecycle } from '../../lifecycle';
import { connectHealthData, getHealthSync } from '../healthSync';
import { healthAccessRequestedState, readHealthAccessStatus } from '../healthSyncState';
import { readStepDay } from '../stepDays';

let services: FakeServices;
let runtime: Runtime;

beforeEach(async () => {
  services = await createTestServices({ stepCount: 8_432 });
  runtime = createTestRuntime(services);
});

function syncSteps() {
  return getHealthSync(runtime).syncSteps();
}

async function readStoredSteps(date = TODAY) {
  return (await readStepDay(services.database, date)).steps;
}

describe('the range of a sync', () => {
  test('is 30 days at first', async () => {
    services.healthStore.stepsByDate = { '2026-12-22': 5_000, '2026-12-23': 6_000 };
    await syncSteps();
    expect(await services.database.queryRows('SELECT date FROM dailySteps')).toEqual([
      { date: '2026-12-23' },
    ]);
  });

  test.each([
    ['2026-06-01', 30],
    ['2027-02-19', 30],
    ['2027-02-20', 31],
    ['2027-04-21', 91],
    ['2029-01-21', 365],
  ])('on %s is %i days after a sync on 2027-01-21', async (date, expectedDayCount) => {
    await syncSteps();
    jest.setSystemTime(new Date(`${date}T09:00:00`));
    const getDailySteps = jest.spyOn(services.healthStore, 'getDailySteps');
    await syncSteps();
    expect(getDailySteps.mock.calls).toEqual([[expectedDayCount]]);
  });

  test('reaches back to the end of restored data', async () => {
    await storeSteps(services, { '2026-10-01': 5_000 });
    services.healthStore.stepsByDate['2026-10-02'] = 6_000;
    await syncSteps();
    expect(await readStoredSteps('2026-10-02')).toBe(6_000);
  });

  test("reaches back to the end of restored data after today's live steps were saved", async () => {
    await storeSteps(services, { '2026-10-01': 5_000, [TODAY]: 12 });
    services.healthStore.stepsByDate['2026-10-02'] = 6_000;
    await syncSteps();
    expect(await readStoredSteps('2026-10-02')).toBe(6_000);
  });
});

describe('syncSteps', () => {
  test('writes and reloads nothing when the totals are unchanged', async () => {
    await syncSteps();
    const onCommit = jest.spyOn(services.database, 'onCommit');
    const notifyCommit = jest.spyOn(runtime, 'notifyCommit').mockClear();
    await syncSteps();
    expect(onCommit).not.toHaveBeenCalled();
    expect(notifyCommit).not.toHaveBeenCalled();
  });

  test('reads nothing before the user has asked to connect', async () => {
    await healthAccessRequestedState.writeValue(services.database, false);
    await syncSteps();
    expect(await readStoredSteps()).toBe(0);
  });

  test('does not treat a failed read as a denial', async () => {
    await syncSteps();
    services.healthStore.waitBeforeReply = () => Promise.reject(new Error('IO_EXCEPTION'));
    await syncSteps();
    expect(await readHealthAccessStatus(services.database)).toBe('granted');
  });

  test('saves the totals on the next sync after a failed commit', async () => {
    services.database.failNextCommit();
    await syncSteps();
    expect(await readStoredSteps()).toBe(0);
    await syncSteps();
    expect(await readStoredSteps()).toBe(8_432);
  });

  test('does not read from the background', async () => {
    services.appVisibility.setForeground(false);
    await syncSteps();
    expect(await readStoredSteps()).toBe(0);
  });

  test('resolves after 3 s if the health store never replies', async () => {
    delayNextHealthReply(services);
    const onResolved = jest.fn();
    void syncSteps().then(onResolved);
    await jest.advanceTimersByTimeAsync(3_000);
    expect(onResolved).toHaveBeenCalled();
  });

  test('does not let a late reply overwrite the status of a later sync', async () => {
    services.healthStore.setTodaySteps(0);
    const releaseEmptyReply = delayNextHealthReply(services);
    const firstSync = syncSteps();
    await jest.advanceTimersByTimeAsync(0);
    services.healthStore.setTodaySteps(100);
    await syncSteps();
    releaseEmptyReply();
    await firstSync;
    expect(await readHealthAccessStatus(services.database)).toBe('granted');
  });

  test('discards a reply that was in flight while the data was replaced', async () => {
    const releaseReply = delayNextHealthReply(services);
    const sync = syncSteps();
    await stepsLifecycle.stopFeature(runtime);
    await stepsLifecycle.startFeature(runtime);
    releaseReply();
    await sync;
    expect(await readStoredSteps()).toBe(0);
  });
});

describe('connectHealthData', () => {
  beforeEach(async () => {
    services.healthStore.permissionStatus = 'undetermined';
    await healthAccessRequestedState.writeValue(services.database, false);
  });

  test('syncs before it resolves with "granted"', async () => {
    expect(await connectHealthData(runtime)).toBe('granted');
    expect(await readStoredSteps()).toBe(8_432);
  });

  test('resolves with "denied" after a refusal', async () => {
    services.healthStore.permissionAnswer = 'denied';
    expect(await connectHealthData(runtime)).toBe('denied');
  });

  test('resolves with "denied" when only the read reveals the refusal', async () => {
    services.healthStore.permissionStatus = 'denied';
    jest.spyOn(services.healthStore, 'requestRead').mockResolvedValue('granted');
    expect(await connectHealthData(runtime)).toBe('denied');
  });

  test('keeps the grant when a sync from before it finishes and its own sync fails', async () => {
    const { healthStore } = services;
    healthStore.waitBeforeReply = () => Promise.reject(new Error('IO_EXCEPTION'));
    jest.spyOn(healthStore, 'requestRead').mockImplementation(async () => {
      void syncSteps();
      return 'granted';
    });
    expect(await connectHealthData(runtime)).toBe('granted');
  });

  test('leaves access unrequested until Health Connect is installed', async () => {
    services.healthStore.availability = 'install-required';
    await connectHealthData(runtime);
    services.healthStore.availability = 'available';
    await syncSteps();
    expect(await readHealthAccessStatus(services.database)).toBe('not-requested');
  });
});
