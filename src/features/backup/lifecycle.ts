import type { Services } from '../../services/Services';
import type { FeatureLifecycle, Runtime } from '../../types/runtime';
import { logError } from '../../utils/logError';
import { memoizeByInstance } from '../../utils/memoizeByInstance';
import { ensureReminderInterval } from './service/backupHistory';
import { finishReplacement } from './service/finishReplacement';
import { getStagingDirectory, pendingReplacementState } from './service/pendingReplacement';

/** A failure must not keep the user from their data. The next launch repeats the step. */
function logCleanupError(error: unknown): void {
  logError('backupLifecycle.startFeature', error);
}

const removeTemporaryFilesOnce = memoizeByInstance((runtime: Runtime) =>
  runtime.services.fileSystem.removeTemporaryFiles().catch(logCleanupError),
);

/** Finishes a committed restore or deletion, or else discards the photos of an uncommitted one. */
async function settleReplacement(services: Services): Promise<void> {
  const { database, fileSystem } = services;
  if (await pendingReplacementState.readValue(database)) await finishReplacement(services);
  else void fileSystem.removePath(getStagingDirectory(fileSystem)).catch(logCleanupError);
}

export const backupLifecycle = {
  startFeature(runtime) {
    void removeTemporaryFilesOnce(runtime);
    return settleReplacement(runtime.services).catch(logCleanupError);
  },
  refreshData: ({ services }) => ensureReminderInterval(services),
} satisfies FeatureLifecycle;
