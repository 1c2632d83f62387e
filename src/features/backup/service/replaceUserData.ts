import { resetDeviceState } from '../../../database/deviceState';
import type { ProgressListener } from '../../../services/Archiver';
import type { SqlExecutor } from '../../../services/Database';
import type { FileSystem } from '../../../services/FileSystem';
import type { Services } from '../../../services/Services';
import type { Runtime } from '../../../types/runtime';
import { logError } from '../../../utils/logError';
import type { ReplacementResult, RestorePlan } from '../types';
import { scaleProgress } from '../utils/scaleProgress';
import { recordRestore } from './backupHistory';
import { finishReplacement } from './finishReplacement';
import { listExistingPhotoNames } from './listExistingPhotoNames';
import { getStagingDirectory, pendingReplacementState } from './pendingReplacement';
import { replaceTables } from './replaceTables';
import { deleteExportedRows, truncateWriteAheadLog } from './tableRepository';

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

/** Android deletes cached files when storage is low, which can happen during the user's review. */
async function assertStagedPhotoCount(
  transaction: SqlExecutor,
  fileSystem: FileSystem,
  expectedCount: number,
): Promise<void> {
  const stagingDirectory = getStagingDirectory(fileSystem);
  const { length } = await listExistingPhotoNames(transaction, fileSystem, stagingDirectory);
  if (length !== expectedCount) {
    throw new Error(`stagingDirectory must hold ${expectedCount} photos, found ${length}`);
  }
}

async function commitRestore(
  services: Services,
  plan: RestorePlan,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, fileSystem } = services;
  const { extractedPhotos, fileSummary, tables } = plan;
  const stagingDirectory = getStagingDirectory(fileSystem);
  // An unfinished restore can still have photos of the current items in the staging directory.
  await finishReplacement(services);
  await fileSystem.removePath(stagingDirectory);

  if (extractedPhotos) await fileSystem.movePath(extractedPhotos.directory, stagingDirectory);
  try {
    await database.runTransaction(async transaction => {
      await replaceTables(transaction, tables, scaleProgress(onProgress, 0, ROW_PROGRESS_FRACTION));
      await assertStagedPhotoCount(transaction, fileSystem, fileSummary.photos);
      await recordRestore(transaction, plan);
      await pendingReplacementState.writeValue(transaction, 'restore');
    });
  } catch (error) {
    // The same plan can then be tried again.
    if (extractedPhotos) await fileSystem.movePath(stagingDirectory, extractedPhotos.directory);
    await truncateWriteAheadLog(database);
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
