import type { PickedFile } from '../../../services/FileSharing';
import type { Services } from '../../../services/Services';
import type { CsvFile } from '../types';
import { CsvFileError, MAX_FILE_SIZE_BYTES } from '../utils/fileErrors';
import { parseCsvRows } from '../utils/parseCsvRows';

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new CsvFileError('tooLarge');
}

/** Leaves no copy of `file` in the cache. */
export async function readCsvFile({ fileSystem }: Services, file: PickedFile): Promise<CsvFile> {
  assertFileSize(file.sizeBytes ?? 0);
  const path = await file.copyToCache();
  try {
    assertFileSize(await fileSystem.getFileSizeBytes(path));
    return { name: file.name, rows: await parseCsvRows(await fileSystem.readText(path)) };
  } finally {
    await fileSystem.removePath(path);
  }
}
