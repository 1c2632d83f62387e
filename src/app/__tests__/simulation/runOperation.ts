import { logError } from '../../../utils/logError';
import { flushPromises } from './appProcess';
import type { Operation, Simulation } from './types';

const FAILURE_PROBABILITY = 0.25;
const INJECTED_ERROR_MESSAGE = 'disk I/O error';

/** The failure does not occur if the operation ends before the chosen write. */
function injectRandomFailure({ random, services: { database } }: Simulation): void {
  const injectFailure = random.pickElement([
    () => database.failNextCommit(),
    () => database.failNextWrite(),
    () => database.failNextWrite(random.getInteger(1, 5)),
    () => database.failNextWrite(random.getInteger(6, 40)),
  ]);
  injectFailure();
}

/** Returns and clears the output of `logError`. */
function takeLoggedErrors(): string[] {
  const consoleInfo = jest.mocked(console.info);
  const messages = consoleInfo.mock.calls.map(parameters => parameters.join(' '));
  consoleInfo.mockClear();
  return messages;
}

/** Runs `operation` as `useDatabaseMutation` does. Resolves with `false` if it rejects. */
async function runMutation(simulation: Simulation, operation: Operation): Promise<boolean> {
  try {
    await operation.runInApp();
    if (!operation.notifiesOwnCommit) await simulation.runtime.notifyCommit();
    return true;
  } catch (error) {
    logError('runInApp', error);
    return false;
  } finally {
    await flushPromises();
  }
}

/** Runs `operation` in the app and the model. The only permitted error is an injected one. */
export async function runOperation(
  simulation: Simulation,
  operation: Operation,
): Promise<'succeeded' | 'failed'> {
  if (simulation.random.getFraction() < FAILURE_PROBABILITY) injectRandomFailure(simulation);
  const isResolved = await runMutation(simulation, operation);
  simulation.services.database.clearFailures();

  const errors = takeLoggedErrors();
  expect(errors.filter(error => !error.includes(INJECTED_ERROR_MESSAGE))).toEqual([]);
  if (!isResolved) return 'failed';

  operation.updateModel();
  if (errors.length === 0) return 'succeeded';

  await operation.recoverFromFailure?.();
  await flushPromises();
  expect(takeLoggedErrors()).toEqual([]);
  return 'failed';
}
