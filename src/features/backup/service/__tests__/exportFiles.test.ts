import { unzipSync } from 'fflate';
import { createFakeJpeg } from '../../../../../dev/fakes/FakeImageProcessor';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import {
  createServicesWithData,
  ignoreProgress,
  listFilesOutsidePhotoDirectory,
  SAMPLE_DATA,
} from '../../__tests__/backupTestData';
import { createBackupFile, createExportFile } from '../exportFiles';

describe('createExportFile', () => {
  it('writes the header and every exported row, and no device state', async () => {
    const services = await createServicesWithData(SAMPLE_DATA);

    const path = await createExportFile(services, ignoreProgress);

    expect(JSON.parse(await services.fileSystem.readText(path))).toEqual({
      app: 'Cloverpace',
      formatVersion: 1,
      encodingCheck: '🍀',
      exportedAt: '2027-01-21T09:41:00.000Z',
      tables: SAMPLE_DATA.tables,
    });
  });

  it('names the file after the local date', async () => {
    setTimeZone('Pacific/Auckland');
    const services = await createServicesWithData(SAMPLE_DATA, {
      currentTime: '2027-01-21T00:30:00',
    });

    expect(await createExportFile(services, ignoreProgress)).toBe(
      '/cache/cloverpace-export-2027-01-21.json',
    );
  });

  it('replaces an earlier export of the same date', async () => {
    const services = await createServicesWithData(SAMPLE_DATA);
    const path = await createExportFile(services, ignoreProgress);
    const expectedText = await services.fileSystem.readText(path);

    await createExportFile(services, ignoreProgress);

    expect(await services.fileSystem.readText(path)).toBe(expectedText);
  });

  it('leaves out a write that starts during the export', async () => {
    const services = await createServicesWithData(SAMPLE_DATA);

    const path = await createExportFile(services, () => {
      void services.database.executeStatement("UPDATE expenses SET note = 'Concurrent'");
    });

    expect(await services.fileSystem.readText(path)).not.toContain('Concurrent');
  });

  it('removes the partial file when the disk is full', async () => {
    const services = await createServicesWithData(SAMPLE_DATA);
    services.fileSystem.freeSpaceBytes = 1_000;

    await expect(createExportFile(services, ignoreProgress)).rejects.toThrow('ENOSPC');
    expect(listFilesOutsidePhotoDirectory(services)).toEqual([]);
  });
});

describe('createBackupFile', () => {
  it('leaves out missing photos and photos that no item refers to', async () => {
    const photos = { 'dress.jpg': createFakeJpeg(1), 'orphan.jpg': createFakeJpeg(2) };
    const services = await createServicesWithData({ ...SAMPLE_DATA, photos });

    const path = await createBackupFile(services, ignoreProgress);

    expect(Object.keys(unzipSync(services.fileSystem.readBytes(path)))).toEqual([
      'cloverpace.json',
      'dress.jpg',
    ]);
  });

  it('leaves only the ZIP in the cache directory', async () => {
    const services = await createServicesWithData(SAMPLE_DATA);

    await createBackupFile(services, ignoreProgress);

    expect(listFilesOutsidePhotoDirectory(services)).toEqual([
      '/cache/cloverpace-backup-2027-01-21.zip',
    ]);
  });

  it('reports progress that rises to 1', async () => {
    const services = await createServicesWithData(SAMPLE_DATA);
    const fractions: number[] = [];

    await createBackupFile(services, fraction => fractions.push(fraction));

    expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });
});
