import { strToU8 } from 'fflate';
import { createFakeJpeg } from '../../../../../dev/fakes/FakeImageProcessor';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { healthAccessRequestedState } from '../../../steps/service/healthSyncState';
import {
  changeRow,
  createJsonFile,
  createSampleBackup,
  createServicesWithData,
  createZipFile,
  encodeJson,
  listFilesOutsidePhotoDirectory,
  OTHER_DATA,
  prepareFile,
  readUserData,
  restoreFile,
  SAMPLE_DATA,
  SAMPLE_EXPORT,
  VERSION_1_TEXT,
} from '../../__tests__/backupTestData';
import { lastBackupDateState, recordBackup } from '../backupHistory';

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('prepareRestore', () => {
  it('counts the records of the file and of the phone', async () => {
    const services = await createServicesWithData(OTHER_DATA);
    const sharedCounts = { dailySteps: 2, readings: 2, workouts: 1, clothingItems: 2 };

    expect(await prepareFile(services, createJsonFile())).toMatchObject({
      fileSummary: { ...sharedCounts, expenses: 2, photos: 0 },
      deviceSummary: { ...sharedCounts, expenses: 0, photos: 2 },
      missingPhotoCount: 1,
    });
  });

  it('changes no data for a valid file', async () => {
    const services = await createServicesWithData(OTHER_DATA);

    await prepareFile(services, createSampleBackup());

    expect(await readUserData(services)).toEqual(OTHER_DATA);
  });
});

describe('a JSON restore', () => {
  it.each([
    ['format version 1', VERSION_1_TEXT],
    ['a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(SAMPLE_EXPORT, reverseKeys)],
    ['its nulls left out', JSON.stringify(SAMPLE_EXPORT, (_key, value) => value ?? undefined)],
  ])('stores every row of a file with %s', async (_title, text) => {
    const services = await createServicesWithData(OTHER_DATA);

    await restoreFile(services, { name: 'export.json', bytes: strToU8(text) });

    expect((await readUserData(services)).tables).toEqual(SAMPLE_DATA.tables);
  });

  it('keeps only the stored photos that the restored items refer to', async () => {
    const services = await createServicesWithData(OTHER_DATA);

    await restoreFile(services, createJsonFile());

    expect((await readUserData(services)).photos).toEqual({ 'dress.jpg': createFakeJpeg(3) });
  });

  it('derives searchText from an edited note', async () => {
    const services = await createTestServices();

    await restoreFile(services, createJsonFile(changeRow('expenses', 0, { note: 'Dîner' })));

    expect((await readUserData(services)).tables.expenses[0]?.searchText).toBe('diner');
  });

  it('keeps the health connection', async () => {
    const services = await createTestServices();

    await restoreFile(services, createJsonFile());

    expect(await healthAccessRequestedState.readValue(services.database)).toBe(true);
  });
});

describe('a ZIP restore', () => {
  const metadata = Uint8Array.of(0, 5, 22, 7);
  const enclosedEntries = {
    'My backup/cloverpace.json': encodeJson(SAMPLE_EXPORT),
    'My backup/dress.jpg': createFakeJpeg(1),
    'My backup/sneakers.jpg': createFakeJpeg(2),
  };

  it.each([
    ['an unchanged backup', createSampleBackup()],
    ['a backup that lost its extension', { ...createSampleBackup(), name: 'Document' }],
    [
      'a backup compressed again by Windows',
      createZipFile({ ...enclosedEntries, 'My backup/Thumbs.db': metadata }),
    ],
    [
      'a backup compressed again by Finder',
      createZipFile({
        'My backup/': new Uint8Array(),
        ...enclosedEntries,
        'My backup/.DS_Store': metadata,
        '__MACOSX/My backup/._cloverpace.json': metadata,
        '__MACOSX/My backup/._dress.jpg': metadata,
      }),
    ],
  ])('replaces the rows and photos with those of %s', async (_title, file) => {
    const services = await createServicesWithData(OTHER_DATA);

    await restoreFile(services, file);

    expect(await readUserData(services)).toEqual(SAMPLE_DATA);
  });

  it('keeps a stored photo that the ZIP lacks', async () => {
    const services = await createServicesWithData(SAMPLE_DATA);

    await restoreFile(services, createZipFile({ 'cloverpace.json': encodeJson(SAMPLE_EXPORT) }));

    expect((await readUserData(services)).photos).toEqual(SAMPLE_DATA.photos);
  });

  it('leaves no copy of the file behind', async () => {
    const services = await createTestServices();

    await restoreFile(services, createSampleBackup());

    expect(listFilesOutsidePhotoDirectory(services)).toEqual([]);
  });

  it('counts as the last backup on a phone that has made none', async () => {
    const services = await createTestServices();

    await restoreFile(services, createSampleBackup());

    expect(await lastBackupDateState.readValue(services.database)).toBe('2027-01-18');
  });

  it("keeps the date of the phone's own last backup", async () => {
    const services = await createTestServices();
    await recordBackup(services);

    await restoreFile(services, createSampleBackup());

    expect(await lastBackupDateState.readValue(services.database)).toBe('2027-01-21');
  });
});
