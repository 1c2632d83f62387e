import { createTestServices } from '../../../../../dev/testing/createTestServices';
import type { ArchiveEntry } from '../../../../services/Archiver';
import { createSampleBackup } from '../../__tests__/backupTestData';
import { isWithinRestoreLimits } from '../restoreLimits';

function createEntries(jsonBytes: number, photoCount: number): ArchiveEntry[] {
  const photoEntries = Array.from({ length: photoCount }, (_, index) => ({
    path: `${index}.jpg`,
    uncompressedBytes: 1,
    isDirectory: false,
  }));
  return [
    { path: 'cloverpace.json', uncompressedBytes: jsonBytes, isDirectory: false },
    ...photoEntries,
  ];
}

it.each([
  ['export.json', 100_000_000, true],
  ['export.json', 100_000_001, false],
  ['backup.zip', 4_000_000_001, false],
])('for %s of %d bytes, returns %s', async (fileName, sizeBytes, expected) => {
  const services = await createTestServices();
  jest.spyOn(services.fileSystem, 'getFileSizeBytes').mockResolvedValue(sizeBytes);

  expect(await isWithinRestoreLimits(services, `/cache/${fileName}`)).toBe(expected);
});

it.each([
  [100_000_000, 19_999, true],
  [100_000_001, 0, false],
  [1_000, 20_000, false],
])(
  'for a small ZIP of %d JSON bytes and %d photos, returns %s',
  async (jsonBytes, photoCount, expected) => {
    const services = await createTestServices();
    services.fileSystem.writeBytes('/cache/backup.zip', createSampleBackup().bytes);
    jest
      .spyOn(services.archiver, 'listEntries')
      .mockResolvedValue(createEntries(jsonBytes, photoCount));

    expect(await isWithinRestoreLimits(services, '/cache/backup.zip')).toBe(expected);
  },
);

it('rejects for a truncated ZIP', async () => {
  const services = await createTestServices();
  services.fileSystem.writeBytes('/cache/backup.zip', createSampleBackup().bytes.slice(0, -40));

  await expect(isWithinRestoreLimits(services, '/cache/backup.zip')).rejects.toThrow('invalid zip');
});
