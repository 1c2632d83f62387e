import type { Services } from '../../src/services/Services';
import type { Runtime } from '../../src/types/runtime';

/** Creates a runtime that runs no lifecycle, for testing one feature without React. */
export function createTestRuntime(services: Services): Runtime {
  return {
    services,
    notifyCommit: jest.fn(() => Promise.resolve()),
    refreshData: jest.fn(() => Promise.resolve()),
    replaceData: operation => operation(),
  };
}
