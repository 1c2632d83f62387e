import { QueryClient } from '@tanstack/react-query';
import { hideToast } from '../components/toast/showToast';
import { openDatabase } from '../database/openDatabase';
import type { Services } from '../services/Services';
import type { FeatureLifecycle, Runtime } from '../types/runtime';
import { logError } from '../utils/logError';
import { resetUiStores } from '../utils/uiStores';

export interface AppRuntime extends Runtime {
  readonly queryClient: QueryClient;
  /** Opens the database and starts every feature, once. A call after a rejection tries again. */
  startApp(): Promise<void>;
}

export function createRuntime(
  services: Services,
  lifecycles: readonly FeatureLifecycle[],
): AppRuntime {
  // Data is local: it becomes stale only through a commit, and needs no network connection.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const runtime: AppRuntime = {
    services,
    queryClient,
    startApp,
    notifyCommit,
    refreshData,
    replaceData,
  };
  let startup: Promise<void> | null = null;
  let areFeaturesStarted = false;

  /** One feature's failure must not keep the later features from running. */
  async function runLifecycleStep(stepName: 'refreshData' | 'updateDerivedData') {
    for (const lifecycle of lifecycles) {
      if (!areFeaturesStarted) return;
      try {
        await lifecycle[stepName]?.(runtime);
      } catch (error) {
        logError(stepName, error);
      }
    }
  }

  async function startFeatures() {
    for (const lifecycle of lifecycles) {
      await lifecycle.startFeature?.(runtime);
    }
    areFeaturesStarted = true;
    void refreshData();
  }

  async function stopFeatures() {
    areFeaturesStarted = false;
    for (const lifecycle of lifecycles) {
      await lifecycle.stopFeature?.(runtime);
    }
  }

  async function startApp() {
    try {
      startup ??= openDatabase(services.database).then(startFeatures);
      await startup;
    } catch (error) {
      startup = null;
      throw error;
    }
  }

  function refreshData() {
    return runLifecycleStep('refreshData');
  }

  async function notifyCommit() {
    await runLifecycleStep('updateDerivedData');
    // Invalidation does not restart a query's first fetch, which may have read the old data.
    await queryClient.cancelQueries();
    await queryClient.invalidateQueries();
  }

  async function replaceData(operation: () => Promise<void>) {
    // An Undo button in a toast would write old data back.
    hideToast();
    try {
      await stopFeatures();
      await operation();
    } finally {
      resetUiStores();
      queryClient.removeQueries({ type: 'inactive' });
      // The screens must show the new data even if a feature fails to start.
      await startFeatures().finally(notifyCommit);
    }
  }

  return runtime;
}
