import type { ArchiveEntry, ProgressListener } from '../../../services/Archiver';
import type { PickedFile } from '../../../services/FileSharing';
import type { FileSystem } from '../../../services/FileSystem';
import type { Services } from '../../../services/Services';
import { logError } from '../../../utils/logError';
import type { ExportDocument, ExtractedPhotos } from '../types';
import { inspectArchive } from '../utils/inspectArchive';
import { parseExport } from '../utils/parseExport';
import { InvalidFileError } from '../utils/restoreErrors';
import { assertSizeWithinLimit, hasArchiveExtension } from './restoreLimits';

interface RestoreFileContents extends ExportDocument {
  extractedPhotos: ExtractedPhotos | null;
}

function getExtractionDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/extracted-backup`;
}

async function assertFreeSpace(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  if (requiredBytes > (await fileSystem.getFreeSpaceBytes())) {
    throw new InvalidFileError('insufficient-space');
  }
}

async function readExport(fileSystem: FileSystem, path: string): Promise<ExportDocument> {
  const sizeBytes = await fileSystem.getFileSizeBytes(path);
  assertSizeWithinLimit(sizeBytes, false);
  return parseExport(await fileSystem.readText(path), sizeBytes);
}

async function readArchive(
  { archiver, fileSystem }: Services,
  archivePath: string,
  entries: ArchiveEntry[],
  onProgress: ProgressListener,
): Promise<RestoreFileContents> {
  const { directorySegments, exportName, photoNames, uncompressedBytes } = inspectArchive(entries);
  await assertFreeSpace(fileSystem, uncompressedBytes);

  const extractionDirectory = getExtractionDirectory(fileSystem);
  try {
    await archiver.extractArchive(archivePath, extractionDirectory, onProgress);
  } catch (error) {
    logError('extractArchive', error);
    throw new InvalidFileError('malformed-archive');
  }

  const directory = [extractionDirectory, ...directorySegments].join('/');
  const document = await readExport(fileSystem, `${directory}/${exportName}`);
  return { ...document, extractedPhotos: { directory, fileNames: photoNames } };
}

/** Removes what `readRestoreFile` extracted from a ZIP. */
export function removeExtractedFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.removePath(getExtractionDirectory(fileSystem));
}

/** Reads an export or a backup. The contents tell them apart, because sharing can rename a file. */
export async function readRestoreFile(
  services: Services,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<RestoreFileContents> {
  const { archiver, fileSystem } = services;
  const hasArchiveName = hasArchiveExtension(file.name);
  await removeExtractedFiles(fileSystem);
  if (file.sizeBytes !== null) {
    assertSizeWithinLimit(file.sizeBytes, hasArchiveName);
    await assertFreeSpace(fileSystem, file.sizeBytes);
  }

  const path = await file.copyToCache();
  try {
    const sizeBytes = await fileSystem.getFileSizeBytes(path);
    if (sizeBytes === 0) throw new InvalidFileError('empty');
    assertSizeWithinLimit(sizeBytes, hasArchiveName);
    const entries = await archiver.listEntries(path).catch(() => null);
    if (entries) return await readArchive(services, path, entries, onProgress);
    if (hasArchiveName) throw new InvalidFileError('malformed-archive');
    return { ...(await readExport(fileSystem, path)), extractedPhotos: null };
  } finally {
    await fileSystem.removePath(path);
  }
}
