import { createTestRuntime } from '../../../../dev/testing/createTestRuntime';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { backupLifecycle } from '../lifecycle';
import { pendingReplacementState } from '../service/pendingReplacement';

it('removes the temporary files of an earlier process', async () => {
  const services = await createTestServices();
  await services.fileSystem.writeText('/cache/export.json', '{}');

  await backupLifecycle.startFeature(createTestRuntime(services));

  expect(await services.fileSystem.listDirectory('/cache')).toEqual([]);
});

it('keeps the temporary files of this process when it starts again', async () => {
  const services = await createTestServices();
  const runtime = createTestRuntime(services);
  await backupLifecycle.startFeature(runtime);
  await services.fileSystem.writeText('/cache/export.json', '{}');

  await backupLifecycle.startFeature(runtime);

  expect(await services.fileSystem.listDirectory('/cache')).toEqual(['export.json']);
});

it('does not wait for file removal on a normal launch', async () => {
  const services = await createTestServices();
  const pendingRemoval = new Promise<void>(() => {});
  jest.spyOn(services.fileSystem, 'removeTemporaryFiles').mockReturnValue(pendingRemoval);
  jest.spyOn(services.fileSystem, 'removePath').mockReturnValue(pendingRemoval);

  await expect(backupLifecycle.startFeature(createTestRuntime(services))).resolves.toBeUndefined();
});

it('starts, and keeps a deletion pending, if it cannot be finished', async () => {
  const services = await createTestServices();
  await pendingReplacementState.writeValue(services.database, 'delete');
  jest.spyOn(services.fileSystem, 'removePath').mockRejectedValue(new Error('EIO'));

  await backupLifecycle.startFeature(createTestRuntime(services));

  expect(await pendingReplacementState.readValue(services.database)).toBe('delete');
});
