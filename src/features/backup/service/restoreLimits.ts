import type { Services } from '../../../services/Services';
import { MAX_ARCHIVE_BYTES, MAX_JSON_BYTES } from '../utils/exportFormat';
import { inspectArchive } from '../utils/inspectArchive';
import { InvalidFileError } from '../utils/restoreErrors';

export function hasArchiveExtension(fileName: string): boolean {
  return fileName.toLowerCase().endsWith('.zip');
}

export function assertSizeWithinLimit(sizeBytes: number, isArchive: boolean): void {
  if (isArchive && sizeBytes > MAX_ARCHIVE_BYTES) throw new InvalidFileError('archive-too-large');
  if (!isArchive && sizeBytes > MAX_JSON_BYTES) throw new InvalidFileError('json-too-large');
}

/** Applies a restore's limits to a new export or backup. Rejects if the file is unreadable. */
export async function isWithinRestoreLimits(
  { archiver, fileSystem }: Services,
  path: string,
): Promise<boolean> {
  const isArchive = hasArchiveExtension(path);
  try {
    assertSizeWithinLimit(await fileSystem.getFileSizeBytes(path), isArchive);
    if (isArchive) inspectArchive(await archiver.listEntries(path));
    return true;
  } catch (error) {
    if (error instanceof InvalidFileError) return false;
    throw error;
  }
}
