import { screen, within } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { pressButton, pressControl } from '../../../../dev/testing/userActions';
import { storeReading, storeSteps, storeWorkout, YESTERDAY } from './stepFixtures';

async function launchAppWithHistory() {
  const services = await createTestServices({ stepCount: 8_000 });
  await storeSteps(services, {
    '2026-12-31': 5_000,
    '2027-01-18': 12_000,
    '2027-01-19': 2_000,
    [YESTERDAY]: 10_000,
  });
  await storeReading(services, '2027-01-19T08:00:00', { tempC: 37.8 });
  await storeWorkout(services, { date: YESTERDAY, activeSeconds: 1_800 });
  await launchApp(services);
}

describe('Blessings', () => {
  beforeEach(async () => {
    await launchAppWithHistory();
    await pressButton('Blessings: 49');
  });

  test('shows the level and the points to the next', () => {
    expect(
      screen.getByRole('progressbar', { name: 'Level Seed', value: { now: 49 } }),
    ).toBeOnTheScreen();
    expect(screen.getByText('51 to Sprout')).toBeOnTheScreen();
  });

  test('shows what the selected day earned and why', async () => {
    await pressControl('radio', 'Wednesday 20 January: 10,000 steps, goal met, 17 blessings');
    expect(screen.getByText('17 earned')).toBeOnTheScreen();
    expect(screen.getByText('+10')).toBeOnTheScreen();
    expect(screen.getByText('Daily goal met')).toBeOnTheScreen();
    expect(screen.getByText('Running, 30 min')).toBeOnTheScreen();
  });

  test('marks a missed sick day', async () => {
    await pressControl('radio', /^Tuesday 19 January/);
    expect(screen.getByText('Sick day')).toBeOnTheScreen();
  });

  test('does not report a missed goal for a day without data', async () => {
    await pressControl('radio', /^Sunday 17 January/);
    expect(screen.getByText('No steps recorded')).toBeOnTheScreen();
    expect(screen.queryByText(/short of your goal/)).toBeNull();
  });

  test('pages between the first month with data and the current month', async () => {
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
    await pressButton('Previous month');
    expect(screen.getByRole('radio', { name: /^Thursday 31 December 2026: 5,000/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });
});

test('Blessings marks step points that reached the daily cap', async () => {
  await renderApp({ stepCount: 26_000 });
  await pressButton('Blessings: 25');
  expect(screen.getByText('Daily maximum')).toBeOnTheScreen();
});

test('Blessings says why a workout of 45 s earned nothing', async () => {
  const services = await createTestServices();
  await storeWorkout(services, { activeSeconds: 45 });
  await launchApp(services);
  await pressButton(/^Blessings/);
  expect(screen.getByText('Running, 45 s')).toBeOnTheScreen();
  expect(screen.getByText('Too short to earn points')).toBeOnTheScreen();
});

describe('Step history', () => {
  function getRow(title: string) {
    return within(screen.UNSAFE_getByProps({ title }));
  }

  beforeEach(async () => {
    await launchAppWithHistory();
    await pressButton(/^Step history/);
  });

  test('summarizes the current week over the days that have steps', () => {
    expect(screen.getByText('18–24 January')).toBeOnTheScreen();
    expect(getRow('Daily average').getByText('8,000')).toBeOnTheScreen();
    expect(getRow('Best day').getByText('Mon 18 Jan')).toBeOnTheScreen();
    expect(getRow('Longest streak').getByText('2 days')).toBeOnTheScreen();
  });

  test('says that a period has no steps', async () => {
    await pressButton('Previous week');
    expect(screen.getByText('No steps recorded in this week')).toBeOnTheScreen();
  });

  test('opens a month from its year', async () => {
    await pressControl('radio', 'Year');
    await pressButton('Previous year');
    await pressButton('December, 5,000 a day, 5,000, in total');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });
});

test('Step history without data leads to the Workout tab', async () => {
  await renderApp({ healthPermission: 'denied' });
  await pressButton(/^Step history/);
  expect(screen.getByText('No steps yet')).toBeOnTheScreen();
  await pressButton('Start a workout');
  expect(screen.getByRole('tab', { name: 'Workout' })).toBeSelected();
});
