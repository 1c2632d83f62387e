import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { advanceClock, pressButton } from '../../../../dev/testing/userActions';
import { createJsonFile, readUserData, SAMPLE_EXPORT } from '../../backup/__tests__/backupTestData';

async function restoreAtFirstLaunch() {
  const services = await renderApp({ isFirstLaunch: true });
  services.fileSharing.fileToPick = createJsonFile();
  await pressButton('Restore from a file');
  await pressButton('Choose a file');
  await advanceClock(1_000);
  await pressButton('Restore');
  await advanceClock(1_000);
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

it('resumes at the permissions after a restart', async () => {
  const services = await restoreAtFirstLaunch();

  await restartApp(services);

  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

it('returns to the welcome page when nothing was restored', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('Restore from a file');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Welcome to Cloverpace' })).toBeOnTheScreen();
});
