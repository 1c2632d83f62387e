import '../../../../dev/testing/nativeModules/fileSystemModule';
import {
  emitStepTotals,
  pedometerModule,
} from '../../../../dev/testing/nativeModules/pedometerModule';
import { createPedometer } from '../createPedometer';

/** Adds a listener five minutes into a watch whose last event had a total of 100. */
async function joinRunningWatch() {
  const getCurrentTime = jest.fn(() => new Date(0));
  const pedometer = createPedometer({ getCurrentTime });
  pedometer.subscribeToSteps(jest.fn());
  emitStepTotals(100);

  getCurrentTime.mockReturnValue(new Date(300_000));
  const listener = jest.fn();
  pedometer.subscribeToSteps(listener);
  await new Promise(resolve => setImmediate(resolve));
  return listener;
}

it('does not report background steps to a listener that subscribed after them', async () => {
  pedometerModule.getStepCountAsync.mockResolvedValue({ steps: 600 });
  const listener = await joinRunningWatch();

  emitStepTotals(604);

  expect(pedometerModule.getStepCountAsync).toHaveBeenCalledWith(0, 300_000);
  expect(listener.mock.calls).toEqual([[4]]);
});

it('counts from the last event when the history cannot be read', async () => {
  pedometerModule.getStepCountAsync.mockRejectedValue(new Error('Pedometer query failed'));
  const listener = await joinRunningWatch();

  emitStepTotals(112);

  expect(listener.mock.calls).toEqual([[12]]);
});

it('returns 0 steps when endTime is before startTime', async () => {
  const pedometer = createPedometer({ getCurrentTime: () => new Date(0) });

  expect(await pedometer.getStepCount(new Date(2000), new Date(1000))).toBe(0);
});
