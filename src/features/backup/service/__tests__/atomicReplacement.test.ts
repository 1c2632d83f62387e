import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createFakeJpeg } from '../../../../../dev/fakes/FakeImageProcessor';
import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { insertRows } from '../../../../database/queries';
import type { Runtime } from '../../../../types/runtime';
import {
  createJsonFile,
  createSampleBackup,
  createServicesWithData,
  EMPTY_TABLES,
  ignoreProgress,
  listFilesOutsidePhotoDirectory,
  OTHER_DATA,
  prepareFile,
  readUserData,
  restoreFile,
  SAMPLE_DATA,
} from '../../__tests__/backupTestData';
import { backupLifecycle } from '../../lifecycle';
import { EXPORTED_TABLE_NAMES } from '../../utils/exportFormat';
import { deleteAllData, restoreData } from '../replaceUserData';
import { injectFault, type FaultKind } from './injectFault';

/** Prepares on the fault-free `services`, then replaces the data through the faulty `runtime`. */
type Replacement = (services: FakeServices, runtime: Runtime) => Promise<unknown>;

const REPLACEMENTS: [string, Replacement, object][] = [
  [
    'a ZIP restore',
    async (services, runtime) =>
      restoreData(runtime, await prepareFile(services, createSampleBackup()), ignoreProgress),
    SAMPLE_DATA,
  ],
  [
    'a JSON restore',
    async (services, runtime) =>
      restoreData(runtime, await prepareFile(services, createJsonFile()), ignoreProgress),
    { tables: SAMPLE_DATA.tables, photos: { 'dress.jpg': OTHER_DATA.photos['dress.jpg'] } },
  ],
  [
    'a deletion',
    (_services, runtime) => deleteAllData(runtime),
    { tables: EMPTY_TABLES, photos: {} },
  ],
];

function launchFeature(services: FakeServices): Promise<void> {
  return backupLifecycle.startFeature(createTestRuntime(services));
}

async function runWithFault(replacement: Replacement, kind: FaultKind, faultIndex: number) {
  const services = await createServicesWithData(OTHER_DATA);
  const { faultyServices, getStepCount } = injectFault(services, kind, faultIndex);
  const [{ status }] = await Promise.allSettled([
    replacement(services, createTestRuntime(faultyServices)),
  ]);
  return { services, isRejected: status === 'rejected', stepCount: getStepCount() };
}

describe.each(REPLACEMENTS)('%s', (_title, replacement, newData) => {
  it.each(['failure', 'kill'] as const)(
    'leaves all the old data or all the new after a %s at any step',
    async kind => {
      const { stepCount } = await runWithFault(replacement, kind, Infinity);
      expect(stepCount).toBeGreaterThan(EXPORTED_TABLE_NAMES.length);

      for (let faultIndex = 0; faultIndex < stepCount; faultIndex += 1) {
        const { services, isRejected } = await runWithFault(replacement, kind, faultIndex);
        await launchFeature(services);

        expect({
          faultIndex,
          data: await readUserData(services),
          otherFiles: listFilesOutsidePhotoDirectory(services),
        }).toEqual({ faultIndex, data: isRejected ? OTHER_DATA : newData, otherFiles: [] });
      }
    },
  );
});

it('restores the same plan after its commit has failed', async () => {
  const services = await createServicesWithData(OTHER_DATA);
  const runtime = createTestRuntime(services);
  const plan = await prepareFile(services, createSampleBackup());
  services.database.failNextCommit();
  await expect(restoreData(runtime, plan, ignoreProgress)).rejects.toThrow('disk I/O error');

  await restoreData(runtime, plan, ignoreProgress);

  expect(await readUserData(services)).toEqual(SAMPLE_DATA);
});

it('changes nothing if the system removed an extracted photo during the review', async () => {
  const services = await createServicesWithData(OTHER_DATA);
  const plan = await prepareFile(services, createSampleBackup());
  await services.fileSystem.removePath('/cache/extracted-backup/sneakers.jpg');

  await expect(restoreData(createTestRuntime(services), plan, ignoreProgress)).rejects.toThrow(
    'must hold 2 photos, found 1',
  );
  expect(await readUserData(services)).toEqual(OTHER_DATA);
});

it('keeps the staged photos of an unfinished restore when a JSON restore follows', async () => {
  const services = await createServicesWithData(OTHER_DATA);
  const plan = await prepareFile(services, createSampleBackup());
  jest.spyOn(services.fileSystem, 'createDirectory').mockRejectedValueOnce(new Error('EIO'));
  expect(await restoreData(createTestRuntime(services), plan, ignoreProgress)).toBe('unfinished');

  await restoreFile(services, createJsonFile());

  expect(await readUserData(services)).toEqual(SAMPLE_DATA);
});

it('keeps the photo of an item that was added after an unfinished deletion', async () => {
  const services = await createServicesWithData(SAMPLE_DATA);
  jest.spyOn(services.fileSystem, 'removePath').mockRejectedValueOnce(new Error('EIO'));
  expect(await deleteAllData(createTestRuntime(services))).toBe('unfinished');
  const newItem = { ...SAMPLE_DATA.tables.clothingItems[0], photoPath: 'new.jpg' };
  await insertRows(services.database, 'clothingItems', [newItem]);
  services.fileSystem.writeBytes('/data/photos/new.jpg', createFakeJpeg(9));

  await launchFeature(services);

  expect((await readUserData(services)).photos).toEqual({ 'new.jpg': createFakeJpeg(9) });
});
