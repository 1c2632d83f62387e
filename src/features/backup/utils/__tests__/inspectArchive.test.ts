import type { ArchiveEntry } from '../../../../services/Archiver';
import { inspectArchive } from '../inspectArchive';
import { InvalidFileError } from '../restoreErrors';

function createEntry(path: string, uncompressedBytes = 1): ArchiveEntry {
  return { path, uncompressedBytes, isDirectory: false };
}

function createPhotoEntries(entryCount: number): ArchiveEntry[] {
  return Array.from({ length: entryCount }, (_, index) => createEntry(`${index}.jpg`));
}

const EXPORT_ENTRY = createEntry('cloverpace.json');

it('accepts exactly 20,000 entries', () => {
  const { photoNames } = inspectArchive([EXPORT_ENTRY, ...createPhotoEntries(19_999)]);

  expect(photoNames).toHaveLength(19_999);
});

it('accepts a compressed JSON export under its own name', () => {
  const { exportName } = inspectArchive([createEntry('cloverpace-export-2027-01-21.json')]);

  expect(exportName).toBe('cloverpace-export-2027-01-21.json');
});

it.each([
  ['too-many-entries', [EXPORT_ENTRY, ...createPhotoEntries(20_000)]],
  ['archive-too-large', [EXPORT_ENTRY, createEntry('1.jpg', 4_000_000_000)]],
  ['json-too-large', [createEntry('cloverpace.json', 100_000_001)]],
  ['foreign', [createEntry('package.json'), createEntry('holiday/1.jpg')]],
  ['multiple-exports', [EXPORT_ENTRY, createEntry('cloverpace copy.json')]],
] as const)('rejects with the code %s', (expectedCode, entries) => {
  expect(() => inspectArchive(entries)).toThrow(new InvalidFileError(expectedCode));
});

it.each(['../1.jpg', 'a/../../notes.txt', '/1.jpg', 'C:1.jpg', '..\\1.jpg', 'photos/1.jpg'])(
  'rejects the entry path %s',
  path => {
    expect(() => inspectArchive([EXPORT_ENTRY, createEntry(path)])).toThrow(
      new InvalidFileError('path-in-name'),
    );
  },
);
