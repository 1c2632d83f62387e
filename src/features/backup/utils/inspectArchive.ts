import type { ArchiveEntry } from '../../../services/Archiver';
import { sumNumbers } from '../../../utils/sumNumbers';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRY_COUNT, MAX_JSON_BYTES } from './exportFormat';
import { InvalidFileError } from './restoreErrors';

/** An absolute path, a drive letter, a backslash or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|\\|(^|\/)\.\.(\/|$)/i;
const EXPORT_NAME_PATTERN = /^cloverpace.*\.json$/i;
/** Excludes the `._` metadata files that Finder adds under __MACOSX. */
const PHOTO_NAME_PATTERN = /^(?!\._).+\.jpg$/;

interface ArchiveLayout {
  /** The path segments of the directory that holds the export and the photos. */
  directorySegments: string[];
  exportName: string;
  photoNames: string[];
  uncompressedBytes: number;
}

function splitEntryPath({ path, uncompressedBytes }: ArchiveEntry) {
  const nameIndex = path.lastIndexOf('/') + 1;
  return { directory: path.slice(0, nameIndex), name: path.slice(nameIndex), uncompressedBytes };
}

/**
 * Checks the limits and paths of a ZIP, and locates its export and photos. They may share an
 * enclosing directory, as they do after the user unpacks the ZIP and compresses it again.
 */
export function inspectArchive(entries: readonly ArchiveEntry[]): ArchiveLayout {
  if (entries.length > MAX_ARCHIVE_ENTRY_COUNT) throw new InvalidFileError('too-many-entries');
  const uncompressedBytes = sumNumbers(entries.map(entry => entry.uncompressedBytes));
  if (uncompressedBytes > MAX_ARCHIVE_BYTES) throw new InvalidFileError('archive-too-large');
  if (entries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new InvalidFileError('path-in-name');
  }

  const files = entries.filter(entry => !entry.isDirectory).map(splitEntryPath);
  const [exportFile, secondExportFile] = files.filter(({ name }) => EXPORT_NAME_PATTERN.test(name));
  if (!exportFile) throw new InvalidFileError('foreign');
  if (secondExportFile) throw new InvalidFileError('multiple-exports');
  if (exportFile.uncompressedBytes > MAX_JSON_BYTES) throw new InvalidFileError('json-too-large');

  const photos = files.filter(({ name }) => PHOTO_NAME_PATTERN.test(name));
  if (photos.some(({ directory }) => directory !== exportFile.directory)) {
    throw new InvalidFileError('path-in-name');
  }
  return {
    directorySegments: exportFile.directory.split('/').filter(name => !['', '.'].includes(name)),
    exportName: exportFile.name,
    photoNames: photos.map(({ name }) => name),
    uncompressedBytes,
  };
}
