import { resetDeviceState } from '../../../database/deviceState';
import type { ProgressListener } from '../../../services/Archiver';
import type { Services } from '../../../services/Services';
import type { Runtime } from '../../../types/runtime';
import { toLocalDate } from '../../../utils/dates';
import { logError } from '../../../utils/logError';
import type { ReplacementResult, RestorePlan } from '../types';
import { scaleProgress } from '../utils/scaleProgress';
import { recordRestoredBackup } from './backupHistory';
import { finishReplacement } from './finishReplacement';
import { getStagingDirectory, pendingReplacementState } from './pendingReplacement';
import { replaceTables } from './replaceTables';
import { deleteExportedRows } from './tableRepository';

/** The part of a restore's progress bar that inserting the rows fills. The photos follow. */
const ROW_PROGRESS_FRACTION = 0.8;

/** Rejects only if `commitRows` did not commit, so a rejection means that the data is unchanged. */
async function replaceUserData(
  runtime: Runtime,
  commitRows: () => Promise<void>,
): Promise<ReplacementResult> {
  let isCommitted = false;
  try {
    await runtime.replaceData(async () => {
      await commitRows();
      isCommitted = true;
      await finishReplacement(runtime.services);
    });
    return 'finished';
  } catch (error) {
    if (!isCommitted) throw error;
    logError('replaceUserData', error);
    return 'unfinished';
  }
}

async function commitRestore(
  services: Services,
  { exportedAt, extractedPhotos, tables }: RestorePlan,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, fileSystem } = services;
  const stagingDirectory = getStagingDirectory(fileSystem);
  // An unfinished restore can still have photos of the current items in the staging directory.
  await finishReplacement(services);
  await fileSystem.removePath(stagingDirectory);

  if (extractedPhotos) await fileSystem.movePath(extractedPhotos.directory, stagingDirectory);
  try {
    await database.runTransaction(async transaction => {
      await replaceTables(transaction, tables, scaleProgress(onProgress, 0, ROW_PROGRESS_FRACTION));
      if (extractedPhotos)
        await recordRestoredBackup(transaction, toLocalDate(new Date(exportedAt)));
      await pendingReplacementState.writeValue(transaction, 'restore');
    });
  } catch (error) {
    // The same plan can then be tried again.
    if (extractedPhotos) await fileSystem.movePath(stagingDirectory, extractedPhotos.directory);
    throw error;
  }
}

async function commitDeletion({ database, fileSystem, notifications }: Services): Promise<void> {
  await notifications.cancelAllNotifications();
  await fileSystem.removeTemporaryFiles();
  await database.runTransaction(async transaction => {
    await deleteExportedRows(transaction);
    await resetDeviceState(transaction);
    await pendingReplacementState.writeValue(transaction, 'delete');
  });
}

/** Replaces all rows and photos with those of `plan`, or rejects and changes none. */
export function restoreData(
  runtime: Runtime,
  plan: RestorePlan,
  onProgress: ProgressListener,
): Promise<ReplacementResult> {
  return replaceUserData(runtime, () => commitRestore(runtime.services, plan, onProgress));
}

/** Deletes all rows and photos, or rejects and deletes none. */
export function deleteAllData(runtime: Runtime): Promise<ReplacementResult> {
  return replaceUserData(runtime, () => commitDeletion(runtime.services));
}
