import { screen } from '@testing-library/react-native';
import type { ExternalFile } from '../../../../dev/fakes/FakeFileSharing';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { openTab, pressButton } from '../../../../dev/testing/userActions';
import {
  changeRow,
  createJsonFile,
  createSampleBackup,
  createServicesWithData,
  listFilesOutsidePhotoDirectory,
  OTHER_DATA,
  readUserData,
} from './backupTestData';

async function chooseFileInSettings(file: ExternalFile | null) {
  const services = await createServicesWithData(OTHER_DATA, { stepCount: 8432 });
  await launchApp(services);
  await pressButton('Settings');
  services.fileSharing.fileToPick = file;
  await pressButton('Restore from a file');
  await pressButton('Choose a file');
  return services;
}

async function confirmRestore() {
  await pressButton('Restore');
  await pressButton('Replace');
}

it('shows what the file holds beside what it will replace', async () => {
  await chooseFileInSettings(createSampleBackup());

  expect(screen.getByText('18 Jan 2027, 19:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expenses: 0 on this phone, 2 in the file')).toBeOnTheScreen();
});

it('warns that budgets and settings are replaced too', async () => {
  await chooseFileInSettings(createSampleBackup());

  expect(screen.getByText(/^Restoring replaces everything/)).toBeOnTheScreen();
});

it('says which items of a JSON file will have a photo', async () => {
  await chooseFileInSettings(createJsonFile());

  expect(screen.getByText(/^1 item will keep the photo/)).toBeOnTheScreen();
  expect(screen.getByText(/^1 item will have no photo/)).toBeOnTheScreen();
});

it('returns to Settings, and the tabs show the restored data', async () => {
  await chooseFileInSettings(createSampleBackup());

  await confirmRestore();

  expect(screen.getByRole('button', { name: 'Back up with photos, Monday' })).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Ledger');
  expect(screen.getByText('Café "100%" 拉面 🍜')).toBeOnTheScreen();
});

it('syncs the steps that the file lacks', async () => {
  await chooseFileInSettings(createSampleBackup());

  await confirmRestore();
  await pressButton('Back');

  expect(screen.getByText('8,432')).toBeOnTheScreen();
});

it('asks before it replaces the settings of a phone without records', async () => {
  const { fileSharing } = await renderApp({ healthPermission: 'denied' });
  fileSharing.fileToPick = createSampleBackup();
  await pressButton('Settings');
  await pressButton('Restore from a file');
  await pressButton('Choose a file');

  await pressButton('Restore');

  expect(screen.getByRole('heading', { name: 'Replace your data?' })).toBeOnTheScreen();
});

it('changes nothing and leaves no files when the user cancels and goes back', async () => {
  const services = await chooseFileInSettings(createSampleBackup());

  await pressButton('Restore');
  await pressButton('Cancel');
  await pressButton('Back');

  expect((await readUserData(services)).photos).toEqual(OTHER_DATA.photos);
  expect(listFilesOutsidePhotoDirectory(services)).toEqual([]);
});

it('keeps the review open and the data unchanged when the commit fails', async () => {
  const services = await chooseFileInSettings(createSampleBackup());
  const expectedData = await readUserData(services);

  services.database.failNextCommit();
  await confirmRestore();

  expect(screen.getByText("Couldn't restore. Nothing was changed.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(await readUserData(services)).toEqual(expectedData);
});

it('asks for a restart when the rows are restored but the photos cannot be moved', async () => {
  const { fileSystem } = await chooseFileInSettings(createSampleBackup());

  jest.spyOn(fileSystem, 'createDirectory').mockRejectedValue(new Error('EIO'));
  await confirmRestore();

  expect(screen.getByText('Close and reopen Cloverpace to finish restoring.')).toBeOnTheScreen();
});

it('names the cause of a rejected file', async () => {
  await chooseFileInSettings(createJsonFile(changeRow('expenses', 0, { categoryId: 'unknown' })));

  expect(
    screen.getByText("Expense 1 refers to something that isn't in the file."),
  ).toBeOnTheScreen();
});

it('stays on its first step when the picker is cancelled', async () => {
  await chooseFileInSettings(null);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});
