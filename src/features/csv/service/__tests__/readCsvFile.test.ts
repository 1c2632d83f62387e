import { Buffer } from 'node:buffer';
import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { readCsvFile } from '../readCsvFile';

const OVERSIZED_BYTE_COUNT = 20 * 1024 * 1024 + 1;

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
});

function createPickedFile(bytes: Uint8Array, sizeBytes: number | null = null) {
  const copyToCache = jest.fn(async () =>
    services.fileSystem.writeTemporaryFile('bank.csv', bytes),
  );
  return { name: 'bank.csv', sizeBytes, copyToCache };
}

test('rejects a reported size above 20 MB without copying the file', async () => {
  const file = createPickedFile(new Uint8Array(), OVERSIZED_BYTE_COUNT);

  await expect(readCsvFile(services, file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.copyToCache).not.toHaveBeenCalled();
});

test('rejects a file above 20 MB whose size was not reported', async () => {
  const file = createPickedFile(new Uint8Array(OVERSIZED_BYTE_COUNT));

  await expect(readCsvFile(services, file)).rejects.toMatchObject({ code: 'tooLarge' });
});

test.each([
  ['Latin-1', 'notUtf8', Buffer.from('2027-01-05,4.20,Café', 'latin1')],
  ['UTF-16 without a BOM', 'notUtf8', Buffer.from('2027-01-05,4.20', 'utf16le')],
  ['a workbook', 'notCsv', Buffer.from('PK\u0003\u0004\u00FF', 'latin1')],
])('rejects %s with code %s', async (_, code, bytes) => {
  await expect(readCsvFile(services, createPickedFile(bytes))).rejects.toMatchObject({ code });
});

test.each([
  ['a valid', '2027-01-05,4.20'],
  ['a rejected', 'Shopping list'],
])('removes the cached copy of %s file', async (_, text) => {
  const file = createPickedFile(new TextEncoder().encode(text));

  await Promise.allSettled([readCsvFile(services, file)]);

  expect(await services.fileSystem.listDirectory('/cache')).toEqual([]);
});
