import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../../../dev/testing/userActions';
import { listGoalHistory } from '../../goals/service/goalRepository';
import { storeSteps, storeWorkout } from '../../steps/__tests__/stepFixtures';
import { setSwitchValue } from './switchActions';

async function openHealth() {
  const services = await createTestServices({ stepCount: 8_432 });
  await storeSteps(services, { '2027-01-19': 7_000, '2027-01-20': 8_000 });
  await storeWorkout(services, { date: '2027-01-18', activeSeconds: 45 * 60 });
  await storeWorkout(services, { date: '2027-01-20', activeSeconds: 30 * 60 });
  await launchApp(services);
  await openTab('Health');
  return services;
}

test('the three cards show the progress towards the default goals', async () => {
  await openHealth();

  expect(screen.getByLabelText('Steps today: 8,432 of 10,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Workouts this week: 2 of 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Active minutes: 75 of 150')).toBeOnTheScreen();
});

test('a goal card is one stop for a screen reader', async () => {
  await openHealth();

  expect(screen.getAllByLabelText(/^Steps today/)).toHaveLength(1);
});

test('Health explains the missing steps while health access is off', async () => {
  await renderApp({ healthPermission: 'denied' });
  await openTab('Health');

  expect(screen.getByText('Health access off')).toBeOnTheScreen();
});

test('the editor states the bounds and the recent average', async () => {
  await openHealth();

  await pressButton(/^Steps today/);

  expect(screen.getByText('1,000 to 50,000 steps a day')).toBeOnTheScreen();
  expect(screen.getByText(/^You averaged 7,500 steps a day/)).toBeOnTheScreen();
});

test('a saved preset updates the card and the advice', async () => {
  await openHealth();
  expect(screen.getByText("You're 1,568 steps from today's goal.")).toBeOnTheScreen();

  await pressButton(/^Steps today/);
  await pressControl('radio', '8,000');
  await pressButton('Save');

  expect(screen.getByLabelText('Steps today: 8,432 of 8,000, goal met')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to change today')).toBeOnTheScreen();
});

test('a target outside the bounds blocks Save', async () => {
  const { database } = await openHealth();

  await pressButton(/^Steps today/);
  await enterText('Steps per day', '500');
  await pressButton('Save');

  expect(screen.getByText('Enter a number from 1,000 to 50,000')).toBeOnTheScreen();
  expect(await listGoalHistory(database)).toEqual([]);
});

test('a weekly goal keeps its typed target while it is switched off', async () => {
  await openHealth();
  await pressButton(/^Active minutes/);
  await enterText('Active minutes per week', '200');
  await setSwitchValue('Track this goal', false);
  await pressButton('Save');

  await pressButton('Active minutes: 75, goal off');
  await setSwitchValue('Track this goal', true);
  await pressButton('Save');

  expect(screen.getByLabelText('Active minutes: 75 of 200')).toBeOnTheScreen();
});

test('an invalid target does not block switching a goal off', async () => {
  await openHealth();

  await pressButton(/^Workouts this week/);
  await enterText('Workouts per week', '0');
  await setSwitchValue('Track this goal', false);
  await pressButton('Save');

  expect(screen.getByLabelText('Workouts this week: 2, goal off')).toBeOnTheScreen();
});

test('a failed write keeps the form and stores no goal', async () => {
  const { database } = await openHealth();
  await pressButton(/^Steps today/);
  await enterText('Steps per day', '7000');

  database.failNextCommit();
  await pressButton('Save');

  expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps per day')).toHaveDisplayValue('7000');
  expect(await listGoalHistory(database)).toEqual([]);
});

test('closing a changed editor asks first', async () => {
  await openHealth();
  await pressButton(/^Steps today/);
  await pressControl('radio', '12,000');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
