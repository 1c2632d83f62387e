import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { advanceClock, pressButton } from '../../../../dev/testing/userActions';
import {
  createJsonFile,
  EMPTY_TABLES,
  readUserData,
  SAMPLE_EXPORT,
} from '../../backup/__tests__/backupTestData';

const EMPTY_EXPORT = { ...SAMPLE_EXPORT, tables: EMPTY_TABLES };

async function restoreFromWelcomePage({ fileSharing }: FakeServices, json: unknown) {
  fileSharing.fileToPick = createJsonFile(json);
  await pressButton('Restore from a file');
  await pressButton('Choose a file');
  await advanceClock(1_000);
  await pressButton('Restore');
  await advanceClock(1_000);
}

async function restoreAtFirstLaunch(json: unknown = SAMPLE_EXPORT) {
  const services = await renderApp({ isFirstLaunch: true });
  await restoreFromWelcomePage(services, json);
  return services;
}

it('asks only for permissions, and keeps the restored weight and goals', async () => {
  const services = await restoreAtFirstLaunch();

  await pressButton('Connect health data');
  await pressButton('Allow motion access');

  const { tables } = await readUserData(services);
  expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
  expect(tables.goals).toEqual(SAMPLE_EXPORT.tables.goals);
  expect(tables.settings).toEqual(SAMPLE_EXPORT.tables.settings);
});

it('requests the notification permission for a restored budget', async () => {
  const { notifications } = await restoreAtFirstLaunch();

  expect(notifications.permissionStatus).toBe('granted');
});

it('resumes at the permissions after a restart', async () => {
  const services = await restoreAtFirstLaunch();

  await restartApp(services);

  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

it('continues with the permissions after restoring a file with no records', async () => {
  await restoreAtFirstLaunch(EMPTY_EXPORT);

  expect(screen.getByRole('heading', { name: 'Bring in your steps' })).toBeOnTheScreen();
});

it('continues with the permissions after going back to restore another file', async () => {
  const services = await restoreAtFirstLaunch(EMPTY_EXPORT);
  await pressButton('Back');

  await restoreFromWelcomePage(services, SAMPLE_EXPORT);

  expect(screen.getByRole('heading', { name: 'Bring in your steps' })).toBeOnTheScreen();
});

it('returns to the welcome page when nothing was restored', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('Restore from a file');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Welcome to Cloverpace' })).toBeOnTheScreen();
});
