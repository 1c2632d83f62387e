import type { PickedFile } from '../../../services/FileSharing';
import type { Services } from '../../../services/Services';
import { hasInvalidBytes } from '../../../utils/hasInvalidBytes';
import type { CsvFile } from '../types';
import { CsvFileError, MAX_FILE_SIZE_BYTES } from '../utils/fileErrors';
import { parseCsvRows } from '../utils/parseCsvRows';

/** The signatures of ZIP, which .xlsx and .numbers files use, and of PDF. */
const BINARY_SIGNATURES = ['PK\u0003\u0004', '%PDF'];

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new CsvFileError('tooLarge');
}

function assertUtf8Text(text: string, sizeBytes: number): void {
  if (BINARY_SIGNATURES.some(signature => text.startsWith(signature))) {
    throw new CsvFileError('notCsv');
  }
  // UTF-16 without a BOM can be valid UTF-8, with a NUL beside each ASCII character.
  if (text.includes('\0') || hasInvalidBytes(text, sizeBytes)) throw new CsvFileError('notUtf8');
}

/** Leaves no copy of `file` in the cache. */
export async function readCsvFile({ fileSystem }: Services, file: PickedFile): Promise<CsvFile> {
  assertFileSize(file.sizeBytes ?? 0);
  const path = await file.copyToCache();
  try {
    const sizeBytes = await fileSystem.getFileSizeBytes(path);
    assertFileSize(sizeBytes);
    const text = await fileSystem.readText(path);
    assertUtf8Text(text, sizeBytes);
    return { name: file.name, rows: await parseCsvRows(text) };
  } finally {
    await fileSystem.removePath(path);
  }
}
