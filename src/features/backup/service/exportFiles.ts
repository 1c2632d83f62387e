import type { ProgressListener } from '../../../services/Archiver';
import type { Services } from '../../../services/Services';
import { getCurrentDate } from '../../../utils/dates';
import { resolvePhotoPath } from '../../wardrobe/service/photoDirectory';
import { scaleProgress } from '../utils/scaleProgress';
import { listExistingPhotoNames } from './listExistingPhotoNames';
import { writeExport } from './writeExport';

const ARCHIVED_EXPORT_NAME = 'cloverpace.json';
/** The part of a backup's progress bar that writing the JSON fills. */
const EXPORT_PROGRESS_FRACTION = 0.3;

/**
 * Runs `writeFile` on a path in the cache directory, and removes a partial file. A complete one
 * stays until the next launch, because Android's share target reads it after the share resolves.
 */
async function createCacheFile(
  { fileSystem }: Services,
  fileName: string,
  writeFile: (outputPath: string) => Promise<void>,
): Promise<string> {
  const outputPath = `${fileSystem.cacheDirectory}/${fileName}`;
  try {
    await writeFile(outputPath);
    return outputPath;
  } catch (error) {
    await fileSystem.removePath(outputPath);
    throw error;
  }
}

async function writeArchive(services: Services, outputPath: string, onProgress: ProgressListener) {
  const { archiver, database, fileSystem } = services;
  const exportPath = `${fileSystem.cacheDirectory}/${ARCHIVED_EXPORT_NAME}`;
  try {
    await writeExport(services, exportPath, scaleProgress(onProgress, 0, EXPORT_PROGRESS_FRACTION));
    const photoNames = await listExistingPhotoNames(database, fileSystem);
    await archiver.createArchive(
      [exportPath, ...photoNames.map(photoName => resolvePhotoPath(fileSystem, photoName))],
      outputPath,
      scaleProgress(onProgress, EXPORT_PROGRESS_FRACTION, 1),
    );
  } finally {
    await fileSystem.removePath(exportPath);
  }
}

/** Writes the JSON file of "Export all data", and resolves with its path. */
export function createExportFile(
  services: Services,
  onProgress: ProgressListener,
): Promise<string> {
  const fileName = `cloverpace-export-${getCurrentDate(services.clock)}.json`;
  return createCacheFile(services, fileName, path => writeExport(services, path, onProgress));
}

/** Writes the ZIP file of "Back up with photos", and resolves with its path. */
export function createBackupFile(
  services: Services,
  onProgress: ProgressListener,
): Promise<string> {
  const fileName = `cloverpace-backup-${getCurrentDate(services.clock)}.zip`;
  return createCacheFile(services, fileName, path => writeArchive(services, path, onProgress));
}
