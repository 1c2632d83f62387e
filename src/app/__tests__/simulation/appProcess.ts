import { setImmediate as waitForMacrotask } from 'node:timers/promises';
import { killProcess } from '../../../../dev/testing/killProcess';
import { logError } from '../../../utils/logError';
import { createRuntime } from '../../createRuntime';
import { FEATURE_LIFECYCLES } from '../../featureLifecycles';
import type { Simulation } from './types';

/** Runs the work that the app started without awaiting it. */
export async function flushPromises(): Promise<void> {
  await waitForMacrotask();
}

/** Starts a new process on the same storage. After a failed startup, the user presses Retry. */
export async function restartProcess(simulation: Simulation): Promise<void> {
  killProcess(simulation.services);
  // The features keep their in-memory state per services object.
  simulation.services = { ...simulation.services };
  simulation.runtime = createRuntime(simulation.services, FEATURE_LIFECYCLES);
  simulation.undoOperation = null;
  try {
    await simulation.runtime.startApp();
  } catch (error) {
    logError('startApp', error);
    await simulation.runtime.startApp();
  }
}
