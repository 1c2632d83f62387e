import { screen } from '@testing-library/react-native';
import { launchApp, restartApp } from '../../../../dev/testing/renderApp';
import { advanceClock, openTab, pressButton } from '../../../../dev/testing/userActions';
import { createServicesWithData, readUserData, SAMPLE_DATA } from './backupTestData';

async function launchWithData() {
  const services = await createServicesWithData(SAMPLE_DATA, { stepCount: 8432 });
  await launchApp(services);
  return services;
}

async function openSecondConfirmation() {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Continue');
}

async function deleteAllAndReturn() {
  await openSecondConfirmation();
  await pressButton('Delete');
  await pressButton('Back');
}

it('shows the empty state of every tab and leaves no photos after Delete all', async () => {
  const { fileSystem } = await launchWithData();
  for (const tabName of ['Ledger', 'Wardrobe', 'Workout', 'Health', 'Steps'])
    await openTab(tabName);

  await deleteAllAndReturn();

  expect(screen.getByRole('progressbar', { name: 'Step goal' })).toHaveAccessibilityValue({
    now: 0,
  });
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  await openTab('Ledger');
  expect(screen.getByText('No expenses this month')).toBeOnTheScreen();
  await openTab('Wardrobe');
  expect(screen.getByText('Add clothes to get suggestions')).toBeOnTheScreen();
  await openTab('Workout');
  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  await openTab('Health');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect([...fileSystem.files.keys()]).toEqual([]);
});

it('returns to the default categories and settings', async () => {
  const services = await launchWithData();

  await deleteAllAndReturn();

  const { tables } = await readUserData(services);
  expect(tables.categories).toHaveLength(8);
  expect(tables.settings).toMatchObject([{ weightKg: null, strideCm: 70, currency: '$' }]);
});

it('leaves health sync off until the user connects it again', async () => {
  const services = await launchWithData();
  await deleteAllAndReturn();

  await restartApp(services);
  expect(screen.getByRole('progressbar', { name: 'Step goal' })).toHaveAccessibilityValue({
    now: 0,
  });

  await pressButton('Connect health data');
  expect(screen.getByText('8,432')).toBeOnTheScreen();
});

it('returns the Ledger to the current month', async () => {
  await launchWithData();
  await openTab('Ledger');
  await pressButton('Previous month');

  await deleteAllAndReturn();

  expect(screen.getByRole('button', { name: 'January 2027' })).toBeOnTheScreen();
});

it('ends a running workout', async () => {
  const services = await launchWithData();
  await openTab('Workout');
  await pressButton('Start');
  await advanceClock(15_000);
  await pressButton('Minimise');

  await deleteAllAndReturn();
  await advanceClock(15_000);

  expect(services.locationSource.listener).toBeNull();
  await restartApp(services);
  await openTab('Workout');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('deletes nothing when the second confirmation is cancelled', async () => {
  const services = await launchWithData();
  const expectedData = await readUserData(services);

  await openSecondConfirmation();
  await pressButton('Cancel');

  expect(await readUserData(services)).toEqual(expectedData);
});

it('deletes nothing and shows a toast when the commit fails', async () => {
  const services = await launchWithData();
  const expectedData = await readUserData(services);
  await openSecondConfirmation();

  services.database.failNextCommit();
  await pressButton('Delete');

  expect(screen.getByText("Couldn't delete your data. Please try again.")).toBeOnTheScreen();
  expect(await readUserData(services)).toEqual(expectedData);
});

it('asks for a restart when the rows are deleted but the photos cannot be', async () => {
  const { fileSystem } = await launchWithData();
  await openSecondConfirmation();

  jest.spyOn(fileSystem, 'removePath').mockRejectedValue(new Error('EIO'));
  await pressButton('Delete');

  expect(screen.getByText('Close and reopen Cloverpace to finish deleting.')).toBeOnTheScreen();
});

it('shows no progress bar while it deletes', async () => {
  const { fileSystem } = await launchWithData();
  await openSecondConfirmation();

  jest.spyOn(fileSystem, 'removeTemporaryFiles').mockReturnValue(new Promise(() => {}));
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Deleting your data' })).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});
