import type { ProgressListener } from '../../../services/Archiver';
import type { Database } from '../../../services/Database';
import type { PickedFile } from '../../../services/FileSharing';
import type { Services } from '../../../services/Services';
import { listReferencedPhotoNames } from '../../wardrobe/service/photoDirectory';
import type { RecordCounts, RestorePlan, RowsByTable } from '../types';
import { scaleProgress } from '../utils/scaleProgress';
import { listExistingPhotoNames } from './listExistingPhotoNames';
import { readRestoreFile } from './readRestoreFile';
import { replaceTables } from './replaceTables';
import { countRecords, truncateWriteAheadLog } from './tableRepository';

/** The part of the progress bar that reading the file fills. */
const READ_PROGRESS_FRACTION = 0.4;

interface DryRunResult {
  recordCounts: RecordCounts;
  photoNames: string[];
}

/** Rejects a dry run's transaction, so that it rolls back, and carries its result. */
class DryRunRollback extends Error {
  constructor(readonly result: DryRunResult) {
    super('Dry run completed');
  }
}

/** Inserts `tables` and rolls back, so that SQLite checks every constraint but stores nothing. */
function runDryRestore(
  database: Database,
  tables: RowsByTable,
  onProgress: ProgressListener,
): Promise<DryRunResult> {
  return database
    .runTransaction(async transaction => {
      await replaceTables(transaction, tables, onProgress);
      throw new DryRunRollback({
        recordCounts: await countRecords(transaction),
        photoNames: await listReferencedPhotoNames(transaction),
      });
    })
    .catch((error: unknown) => {
      if (error instanceof DryRunRollback) return error.result;
      throw error;
    })
    .finally(() => truncateWriteAheadLog(database));
}

/** Validates all of `file` without changing any data. `describeRestoreError` explains a rejection. */
export async function prepareRestore(
  services: Services,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const { database, fileSystem } = services;
  const contents = await readRestoreFile(
    services,
    file,
    scaleProgress(onProgress, 0, READ_PROGRESS_FRACTION),
  );
  const { recordCounts, photoNames } = await runDryRestore(
    database,
    contents.tables,
    scaleProgress(onProgress, READ_PROGRESS_FRACTION, 1),
  );

  const extractedNames = new Set(contents.extractedPhotos?.fileNames);
  const storedNames = new Set(await listExistingPhotoNames(database, fileSystem));
  const namesNotInFile = photoNames.filter(photoName => !extractedNames.has(photoName));
  return {
    ...contents,
    fileName: file.name,
    fileSummary: { ...recordCounts, photos: photoNames.length - namesNotInFile.length },
    deviceSummary: { ...(await countRecords(database)), photos: storedNames.size },
    missingPhotoCount: namesNotInFile.filter(photoName => !storedNames.has(photoName)).length,
  };
}
