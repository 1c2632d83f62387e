import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import {
  createTestServices,
  type TestOptions,
} from '../../../../../dev/testing/createTestServices';
import type { Runtime } from '../../../../types/runtime';
import { delayNextHealthReply, TODAY } from '../../__tests__/stepFixtures';
import { stepsLifecycle } from '../../lifecycle';
import { readStepDay } from '../stepDays';

const SAVE_DELAY_MS = 3_000;

let services: FakeServices;
let runtime: Runtime;

/** Starts the feature with 8,432 steps synced. */
async function startCounting(options?: TestOptions) {
  services = await createTestServices({ stepCount: 8_432, ...options });
  runtime = {
    ...createTestRuntime(services),
    notifyCommit: () => stepsLifecycle.updateDerivedData(runtime),
  };
  await stepsLifecycle.startFeature(runtime);
  await stepsLifecycle.refreshData(runtime);
}

async function emitStepsAndWaitForSave(stepCount: number) {
  services.pedometer.emitSteps(stepCount);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
}

async function syncHealthTotal(stepCount: number) {
  services.healthStore.setTodaySteps(stepCount);
  await stepsLifecycle.refreshData(runtime);
}

async function readStoredSteps(date = TODAY) {
  return (await readStepDay(services.database, date)).steps;
}

test('saves the steps of 3 s in one commit', async () => {
  await startCounting();
  const onCommit = jest.spyOn(services.database, 'onCommit');
  services.pedometer.emitSteps(2);
  services.pedometer.emitSteps(2);
  await emitStepsAndWaitForSave(2);
  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(await readStoredSteps()).toBe(8_438);
});

test('saves a step that earns a point without the delay', async () => {
  await startCounting();
  services.pedometer.emitSteps(568);
  expect(await readStepDay(services.database, TODAY)).toMatchObject({ steps: 9_000, points: 9 });
});

test('does not count live steps again when the health store reports them', async () => {
  await startCounting();
  await emitStepsAndWaitForSave(100);
  await syncHealthTotal(8_532);
  expect(await readStoredSteps()).toBe(8_532);
});

test('does not count unsaved live steps again when the health store reports them', async () => {
  await startCounting();
  services.pedometer.emitSteps(100);
  await syncHealthTotal(8_532);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  expect(await readStoredSteps()).toBe(8_532);
});

test('does not add steps that the health store reported before the pedometer did', async () => {
  await startCounting();
  await syncHealthTotal(8_532);
  await emitStepsAndWaitForSave(100);
  expect(await readStoredSteps()).toBe(8_532);
});

test('splits steps at midnight, including unsaved ones', async () => {
  await startCounting({ currentTime: '2027-01-21T23:59:59' });
  services.pedometer.emitSteps(8);
  await jest.advanceTimersByTimeAsync(1_000);
  await emitStepsAndWaitForSave(5);
  expect(await readStoredSteps('2027-01-21')).toBe(8_440);
  expect(await readStoredSteps('2027-01-22')).toBe(5);
});

test('saves and releases the pedometer when the app enters the background', async () => {
  await startCounting();
  services.pedometer.emitSteps(8);
  services.appVisibility.setForeground(false);
  expect(await readStoredSteps()).toBe(8_440);
  expect(services.pedometer.listeners.listenerCount).toBe(0);
});

test('takes a new baseline on foreground', async () => {
  await startCounting();
  services.appVisibility.setForeground(false);
  services.pedometer.emitSteps(500);
  services.appVisibility.setForeground(true);
  await syncHealthTotal(8_932);
  await emitStepsAndWaitForSave(10);
  expect(await readStoredSteps()).toBe(8_942);
});

test("takes the baseline from a foreground's first sync, even after its timeout", async () => {
  await startCounting();
  services.appVisibility.setForeground(false);
  services.appVisibility.setForeground(true);
  const releaseReply = delayNextHealthReply(services);
  void syncHealthTotal(8_932);
  await jest.advanceTimersByTimeAsync(10_000);
  releaseReply();
  await jest.advanceTimersByTimeAsync(0);
  await emitStepsAndWaitForSave(10);
  expect(await readStoredSteps()).toBe(8_942);
});

test("counts from the stored count when a foreground's sync fails", async () => {
  await startCounting();
  services.appVisibility.setForeground(false);
  services.appVisibility.setForeground(true);
  services.healthStore.waitBeforeReply = () => Promise.reject(new Error('IO_EXCEPTION'));
  await stepsLifecycle.refreshData(runtime);
  await emitStepsAndWaitForSave(10);
  expect(await readStoredSteps()).toBe(8_442);
});

test('takes a new baseline on a new date', async () => {
  await startCounting();
  jest.setSystemTime(new Date('2027-01-22T00:01:00'));
  await syncHealthTotal(40);
  await emitStepsAndWaitForSave(10);
  expect(await readStoredSteps('2027-01-22')).toBe(50);
});

test('subscribes once during overlapping refreshes', async () => {
  await startCounting({ motionPermission: 'denied' });
  services.pedometer.permissionStatus = 'granted';
  await Promise.all([stepsLifecycle.refreshData(runtime), stepsLifecycle.refreshData(runtime)]);
  expect(services.pedometer.listeners.listenerCount).toBe(1);
});

test.each(['healthPermission', 'motionPermission'])(
  'does not subscribe with %s denied',
  async optionName => {
    await startCounting({ [optionName]: 'denied' });
    expect(services.pedometer.listeners.listenerCount).toBe(0);
  },
);

test('includes the steps of a failed save in the next one', async () => {
  await startCounting();
  services.database.failNextCommit();
  await emitStepsAndWaitForSave(100);
  await emitStepsAndWaitForSave(10);
  expect(await readStoredSteps()).toBe(8_542);
});

test('does not write the old count back after the data was replaced', async () => {
  await startCounting();
  services.pedometer.emitSteps(100);
  await stepsLifecycle.stopFeature(runtime);
  await services.database.executeStatement('UPDATE dailySteps SET steps = 500');
  await stepsLifecycle.startFeature(runtime);
  await syncHealthTotal(500);
  await emitStepsAndWaitForSave(10);
  expect(await readStoredSteps()).toBe(510);
});
