import type { ExternalFile } from '../../../../../dev/fakes/FakeFileSharing';
import { createFakeJpeg } from '../../../../../dev/fakes/FakeImageProcessor';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import {
  createSampleBackup,
  createZipFile,
  encodeJson,
  ignoreProgress,
  listFilesOutsidePhotoDirectory,
  prepareFile,
  SAMPLE_EXPORT,
  VERSION_1_TEXT,
} from '../../__tests__/backupTestData';
import { prepareRestore } from '../prepareRestore';

const UTF8_BYTES = Buffer.from(VERSION_1_TEXT);
const TRUNCATED_ZIP_BYTES = createSampleBackup().bytes.slice(0, -40);

function replaceAccentWithLatin1(): Uint8Array {
  const accentIndex = UTF8_BYTES.indexOf('é');
  return Buffer.concat([
    UTF8_BYTES.subarray(0, accentIndex),
    Buffer.from('é', 'latin1'),
    UTF8_BYTES.subarray(accentIndex + 2),
  ]);
}

async function prepareOnEmptyPhone(file: ExternalFile) {
  return prepareFile(await createTestServices(), file);
}

it.each([
  ['no bytes', new Uint8Array(), 'empty'],
  ['a JPEG', createFakeJpeg(), 'foreign'],
  ['CSV', Buffer.from('date,amount\n2027-01-01,4.50'), 'foreign'],
  ["another app's JSON", encodeJson({ formatVersion: 1, tables: {} }), 'foreign'],
  ['JSON null', encodeJson(null), 'foreign'],
  ['truncated JSON', UTF8_BYTES.subarray(0, 900), 'malformed-json'],
  [
    'JSON truncated inside a character',
    UTF8_BYTES.subarray(0, UTF8_BYTES.indexOf('🍜') + 2),
    'malformed-json',
  ],
  ['an export below a comment', Buffer.from(`// January\n${VERSION_1_TEXT}`), 'malformed-json'],
  ['a truncated ZIP', TRUNCATED_ZIP_BYTES, 'malformed-archive'],
  ['format version 2', encodeJson({ app: 'Cloverpace', formatVersion: 2 }), 'newer-format'],
])('rejects a .json file that holds %s', async (_title, bytes, expectedCode) => {
  await expect(prepareOnEmptyPhone({ name: 'export.json', bytes })).rejects.toMatchObject({
    code: expectedCode,
  });
});

it.each([
  ['Latin-1', Buffer.from(VERSION_1_TEXT.replace(/[^\n -ÿ]/gu, '?'), 'latin1')],
  ['ASCII with question marks', Buffer.from(VERSION_1_TEXT.replace(/[^\n -~]/gu, '?'))],
  ['UTF-8 after opening it as Latin-1', Buffer.from(UTF8_BYTES.toString('latin1'))],
  ['UTF-8 with one Latin-1 byte', replaceAccentWithLatin1()],
  ['UTF-16LE', Buffer.from(`\uFEFF${VERSION_1_TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${VERSION_1_TEXT}`, 'utf16le').swap16()],
  ['UTF-16LE without a byte order mark', Buffer.from(VERSION_1_TEXT, 'utf16le')],
])('rejects an export saved as %s', async (_title, bytes) => {
  await expect(prepareOnEmptyPhone({ name: 'export.json', bytes })).rejects.toMatchObject({
    code: 'wrong-encoding',
  });
});

it.each([
  ['no bytes', new Uint8Array(), 'empty'],
  ['a truncated ZIP', TRUNCATED_ZIP_BYTES, 'malformed-archive'],
])('rejects a .zip file that holds %s', async (_title, bytes, expectedCode) => {
  await expect(prepareOnEmptyPhone({ name: 'backup.zip', bytes })).rejects.toMatchObject({
    code: expectedCode,
  });
});

it('rejects a ZIP whose extraction fails', async () => {
  const services = await createTestServices();
  jest.spyOn(services.archiver, 'extractArchive').mockRejectedValue(new Error('CRC mismatch'));

  await expect(prepareFile(services, createSampleBackup())).rejects.toMatchObject({
    code: 'malformed-archive',
  });
});

it('extracts nothing from a ZIP with a path in a photo name', async () => {
  const services = await createTestServices();
  const file = createZipFile({
    'cloverpace.json': encodeJson(SAMPLE_EXPORT),
    '../dress.jpg': createFakeJpeg(),
  });

  await expect(prepareFile(services, file)).rejects.toMatchObject({ code: 'path-in-name' });
  expect(listFilesOutsidePhotoDirectory(services)).toEqual([]);
});

it('rejects a ZIP whose contents exceed the free space', async () => {
  const services = await createTestServices();
  const file = createSampleBackup();
  services.fileSystem.freeSpaceBytes = file.bytes.length;

  await expect(prepareFile(services, file)).rejects.toMatchObject({ code: 'insufficient-space' });
});

it.each([
  ['export.json', 100_000_001, 'json-too-large'],
  ['BACKUP.ZIP', 4_000_000_001, 'archive-too-large'],
])('rejects %s of %d bytes without copying it', async (name, sizeBytes, expectedCode) => {
  const services = await createTestServices();
  const copyToCache = jest.fn();

  await expect(
    prepareRestore(services, { name, sizeBytes, copyToCache }, ignoreProgress),
  ).rejects.toMatchObject({ code: expectedCode });
  expect(copyToCache).not.toHaveBeenCalled();
});

it('rejects oversized JSON of unreported size without reading it', async () => {
  const services = await createTestServices();
  const { fileSystem } = services;
  jest.spyOn(fileSystem, 'getFileSizeBytes').mockResolvedValue(100_000_001);
  const readText = jest.spyOn(fileSystem, 'readText');
  const copyToCache = async () => fileSystem.writeTemporaryFile('export.json', UTF8_BYTES);

  await expect(
    prepareRestore(services, { name: 'export.json', sizeBytes: null, copyToCache }, ignoreProgress),
  ).rejects.toMatchObject({ code: 'json-too-large' });
  expect(readText).not.toHaveBeenCalled();
});
