import { Platform } from 'react-native';
import '../../../../dev/testing/nativeModules/fileSystemModule';
import {
  createPermissionReply,
  emitStepTotals,
  nativeStepListeners,
  pedometerModule,
} from '../../../../dev/testing/nativeModules/pedometerModule';
import type { Pedometer } from '../../Pedometer';
import { createPedometer } from '../createPedometer';

let pedometer: Pedometer;

beforeEach(() => {
  pedometer = createPedometer({ getCurrentTime: () => new Date(0) });
});

async function recordIncrements() {
  const increments: number[] = [];
  const unsubscribe = pedometer.subscribeToSteps(increment => increments.push(increment));
  await new Promise(resolve => setImmediate(resolve));
  return { increments, unsubscribe };
}

describe('permission', () => {
  it('is "undetermined" before a request', async () => {
    expect(await pedometer.getPermission()).toBe('undetermined');
  });

  it.each(['granted', 'denied'] as const)('is "%s" after that answer', async status => {
    pedometerModule.requestPermissionsAsync.mockResolvedValue(createPermissionReply(status));
    pedometerModule.getPermissionsAsync.mockResolvedValue(createPermissionReply(status));

    expect(await pedometer.requestPermission()).toBe(status);
    expect(await pedometer.getPermission()).toBe(status);
  });

  it('is "unavailable", without a prompt, on a phone with no step sensor', async () => {
    pedometerModule.isAvailableAsync.mockResolvedValue(false);

    expect(await pedometer.getPermission()).toBe('unavailable');
    expect(await pedometer.requestPermission()).toBe('unavailable');
    expect(pedometerModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('subscribeToSteps', () => {
  it("converts totals to increments, without Android's initial 1", async () => {
    const { increments } = await recordIncrements();

    emitStepTotals(1, 11, 15);

    expect(increments).toEqual(Platform.select({ ios: [1, 10, 4], android: [10, 4] }));
  });

  it('counts no step twice when the total repeats or drops', async () => {
    const { increments } = await recordIncrements();

    emitStepTotals(20, 20, 18, 23);

    expect(increments.slice(1)).toEqual([3]);
  });

  it('reports to a later listener only the steps since it subscribed', async () => {
    await recordIncrements();
    emitStepTotals(100);
    const { increments } = await recordIncrements();

    emitStepTotals(112);

    expect(increments).toEqual([12]);
  });

  it('holds one native subscription until the last listener unsubscribes', async () => {
    const first = await recordIncrements();
    const second = await recordIncrements();
    expect(nativeStepListeners.size).toBe(1);

    first.unsubscribe();
    expect(nativeStepListeners.size).toBe(1);

    second.unsubscribe();
    expect(nativeStepListeners.size).toBe(0);
  });

  it('counts from the start again after the native subscription ended', async () => {
    const first = await recordIncrements();
    emitStepTotals(100);
    first.unsubscribe();
    const { increments } = await recordIncrements();

    emitStepTotals(1, 6);

    expect(increments.at(-1)).toBe(5);
  });
});

it('reads the step history on iOS only', async () => {
  pedometerModule.getStepCountAsync.mockResolvedValue({ steps: 640 });

  expect(await pedometer.getStepCount(new Date(0), new Date(300_000))).toBe(
    Platform.OS === 'ios' ? 640 : null,
  );
});
