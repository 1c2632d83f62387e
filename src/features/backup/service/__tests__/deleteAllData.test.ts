import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { defineDeviceState, defineInstallationState } from '../../../../database/deviceState';
import {
  createServicesWithData,
  ignoreProgress,
  readUserData,
  SAMPLE_DATA,
} from '../../__tests__/backupTestData';
import { createExportFile } from '../exportFiles';
import { deleteAllData } from '../replaceUserData';

it('empties every exported table', async () => {
  const services = await createServicesWithData(SAMPLE_DATA);

  await deleteAllData(createTestRuntime(services));

  expect(Object.values((await readUserData(services)).tables).flat()).toEqual([]);
});

it('removes the photo directory', async () => {
  const services = await createServicesWithData(SAMPLE_DATA);

  await deleteAllData(createTestRuntime(services));

  expect(await services.fileSystem.listDirectory('/data')).toEqual([]);
});

it('removes exported files', async () => {
  const services = await createServicesWithData(SAMPLE_DATA);
  await createExportFile(services, ignoreProgress);

  await deleteAllData(createTestRuntime(services));

  expect(await services.fileSystem.listDirectory('/cache')).toEqual([]);
});

it('clears the image caches', async () => {
  const services = await createServicesWithData(SAMPLE_DATA);
  const clearImageCaches = jest.spyOn(services.imageProcessor, 'clearImageCaches');

  await deleteAllData(createTestRuntime(services));

  expect(clearImageCaches).toHaveBeenCalledTimes(1);
});

it('cancels pending notifications', async () => {
  const services = await createServicesWithData(SAMPLE_DATA);
  await services.notifications.scheduleNotification(
    { id: 'prompt', topic: 'advice', title: 'Time to move', body: 'Try a short workout.' },
    new Date('2027-01-25T18:00:00'),
  );

  await deleteAllData(createTestRuntime(services));

  expect(services.notifications.scheduled).toEqual([]);
});

it('leaves no deleted text in the database file', async () => {
  const services = await createServicesWithData(SAMPLE_DATA);
  const hasNoteText = () =>
    Buffer.from(services.database.connection.export()).includes('Slept well');
  expect(hasNoteText()).toBe(true);

  await deleteAllData(createTestRuntime(services));

  expect(hasNoteText()).toBe(false);
});

it.each([
  ['resets device state', defineDeviceState('example', 'default'), 'default'],
  ['keeps installation state', defineInstallationState('example', 'default'), 'stored'],
])('%s', async (_title, state, expectedValue) => {
  const services = await createServicesWithData(SAMPLE_DATA);
  await state.writeValue(services.database, 'stored');

  await deleteAllData(createTestRuntime(services));

  expect(await state.readValue(services.database)).toBe(expectedValue);
});
