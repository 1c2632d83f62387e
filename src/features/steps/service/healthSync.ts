import { createStore } from 'zustand';
import type { Runtime } from '../../../types/runtime';
import { logError } from '../../../utils/logError';
import { memoizeByInstance } from '../../../utils/memoizeByInstance';
import { hasHealthAccess } from '../utils/hasHealthAccess';
import { readHealthStore, saveHealthReadResult } from './healthImport';
import { healthAccessRequestedState, lastAccessStatusState } from './healthSyncState';
import { getLiveStepCounter } from './liveStepCounter';

const SYNC_TIMEOUT_MS = 3_000;

/** Copies the health store's daily totals into the database. Syncs may overlap. */
class HealthSync {
  /** `isStale`: the latest sync failed or is still pending after `SYNC_TIMEOUT_MS`. */
  readonly store = createStore(() => ({ isStale: false }));
  private latestSyncId = 0;
  /** A sync with a lower ID is discarded: its result is out of date. */
  private minValidSyncId = 0;

  constructor(private readonly runtime: Runtime) {}

  /** Resolves within `SYNC_TIMEOUT_MS` and never rejects. A later answer is still saved. */
  async syncSteps(): Promise<void> {
    // Health Connect rejects reads from the background.
    if (!this.runtime.services.appVisibility.isForeground()) return;
    this.latestSyncId += 1;
    const syncId = this.latestSyncId;

    await new Promise<void>(resolve => {
      const timeoutId = setTimeout(() => {
        this.setStale(syncId, true);
        resolve();
      }, SYNC_TIMEOUT_MS);
      void this.runSync(syncId).then(() => {
        clearTimeout(timeoutId);
        resolve();
      });
    });
  }

  /** Discards every sync that starts before the next `enableSyncs`, including those in flight. */
  disableSyncs(): void {
    this.minValidSyncId = Infinity;
  }

  enableSyncs(): void {
    this.minValidSyncId = this.latestSyncId + 1;
  }

  discardSyncsInFlight(): void {
    this.minValidSyncId = Math.max(this.minValidSyncId, this.latestSyncId + 1);
  }

  private async runSync(syncId: number): Promise<void> {
    const { services } = this.runtime;
    try {
      const result = await readHealthStore(services);
      const hasChanges = await services.database.runTransaction(async transaction => {
        if (syncId < this.minValidSyncId) return false;
        this.minValidSyncId = syncId;
        return saveHealthReadResult(transaction, services, result);
      });
      if (result.totals && syncId >= this.minValidSyncId) {
        getLiveStepCounter(this.runtime).handleSavedSync(result.readDate);
      }
      if (hasChanges) await this.runtime.notifyCommit();
      this.setStale(syncId, false);
    } catch (error) {
      logError('syncSteps', error);
      this.setStale(syncId, true);
    }
  }

  private setStale(syncId: number, isStale: boolean): void {
    if (syncId >= this.minValidSyncId) this.store.setState({ isStale });
  }
}

export const getHealthSync = memoizeByInstance((runtime: Runtime) => new HealthSync(runtime));

/** Shows the system prompt, then syncs. iOS reveals a refusal only through that sync. */
export async function connectHealthData(runtime: Runtime): Promise<'granted' | 'denied'> {
  const { database, healthStore } = runtime.services;
  // Without a health store there is no prompt, so the request stays open until one is installed.
  if ((await healthStore.getAvailability()) !== 'available') return 'denied';

  const healthSync = getHealthSync(runtime);
  const answer = await healthStore.requestRead();
  await database.runTransaction(async transaction => {
    await healthAccessRequestedState.writeValue(transaction, true);
    await lastAccessStatusState.writeValue(transaction, answer);
    // Closing Android's prompt starts a foreground sync, which would save `not-requested`.
    healthSync.discardSyncsInFlight();
  });
  await healthSync.syncSteps();
  await runtime.notifyCommit();
  return hasHealthAccess(await lastAccessStatusState.readValue(database)) ? 'granted' : 'denied';
}
