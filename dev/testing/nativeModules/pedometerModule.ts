import { createMethodStub, installExpoModule } from './installNativeModule';

type StepListener = (event: { steps: number }) => void;

export const nativeStepListeners = new Set<StepListener>();

beforeEach(() => nativeStepListeners.clear());

export function createPermissionReply(status: 'undetermined' | 'granted' | 'denied') {
  return { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
}

// The package's entry point loads every sensor, and ships no mock for this one.
installExpoModule('ExpoLightSensor', {});

export const pedometerModule = installExpoModule('ExponentPedometer', {
  isAvailableAsync: createMethodStub(async () => true),
  getPermissionsAsync: createMethodStub(async () => createPermissionReply('undetermined')),
  requestPermissionsAsync: createMethodStub(async () => createPermissionReply('granted')),
  getStepCountAsync: createMethodStub(async () => ({ steps: 0 })),
  addListener(_eventName: string, listener: StepListener) {
    nativeStepListeners.add(listener);
    return { remove: () => nativeStepListeners.delete(listener) };
  },
});

/** Each total counts from the first subscription. */
export function emitStepTotals(...stepTotals: number[]): void {
  stepTotals.forEach(steps => nativeStepListeners.forEach(listener => listener({ steps })));
}
