import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import {
  advanceClock,
  openTab,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';
import { storeReading, storeSteps, storeWorkout } from '../../steps/__tests__/stepFixtures';

async function openHealthWithSteps(stepsByDate: Record<string, number>) {
  const services = await createTestServices();
  services.healthStore.stepsByDate = stepsByDate;
  await launchApp(services);
  await openTab('Health');
}

test('before the first report, Health says when it arrives', async () => {
  await openHealthWithSteps({ '2027-01-21': 8_432 });

  expect(screen.getByText('Your first one arrives on Monday 25 January.')).toBeOnTheScreen();
});

test('without data, Health promises no date for the first report', async () => {
  await openHealthWithSteps({});

  expect(screen.getByText(/^They start after your first steps/)).toBeOnTheScreen();
});

test('a weekly report shows the metrics of its week', async () => {
  const services = await createTestServices();
  await storeSteps(services, { '2027-01-05': 8_000, '2027-01-11': 5_120, '2027-01-16': 12_480 });
  await storeWorkout(services, { date: '2027-01-12', activeSeconds: 44 * 60 });
  await storeReading(services, '2027-01-12T08:00:00', { tempC: 36.4 });
  await storeReading(services, '2027-01-14T08:00:00', { tempC: 36.9 });
  await launchApp(services);
  await openTab('Health');

  await pressButton('11–17 January, 8,800 steps a day · 1 workout');

  expect(screen.getByText('17,600 in total')).toBeOnTheScreen();
  expect(screen.getByText('Up 10% on the week before')).toBeOnTheScreen();
  expect(screen.getByText('Goal met on 1 of 2 days')).toBeOnTheScreen();
  expect(screen.getByText('Best day: Saturday, 12,480 steps')).toBeOnTheScreen();
  expect(screen.getByLabelText('Active time: 44 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Temperature: 36.4–36.9 °C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Blessings: 24')).toBeOnTheScreen();
});

test('a week without data shows "Not enough data"', async () => {
  await openHealthWithSteps({ '2027-01-05': 8_000 });

  await pressButton('11–17 January, Not enough data');

  expect(screen.getByRole('heading', { name: 'Not enough data' })).toBeOnTheScreen();
});

test('a week without data leads to the other reports', async () => {
  await openHealthWithSteps({ '2027-01-05': 8_000 });
  await pressButton('11–17 January, Not enough data');

  await pressButton('See other reports');

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('the Monthly filter hides the weekly reports', async () => {
  await openHealthWithSteps({ '2026-12-30': 7_910 });
  await pressButton('See all reports');

  await pressControl('radio', 'Monthly');

  expect(screen.getByLabelText('December 2026, 7,910 steps a day')).toBeOnTheScreen();
  expect(screen.queryByText('11–17 January')).not.toBeOnTheScreen();
});

test('before the first monthly report, the list says when it arrives', async () => {
  await openHealthWithSteps({ '2027-01-12': 8_000 });
  await pressButton('See all reports');

  await pressControl('radio', 'Monthly');

  expect(screen.getByText('Your first one arrives on Monday 1 February.')).toBeOnTheScreen();
});

test('a filter without reports offers to show them all', async () => {
  await openHealthWithSteps({ '2027-01-12': 8_000 });
  await pressButton('See all reports');
  await pressControl('radio', 'Monthly');

  await pressButton('Show all reports');

  expect(screen.getByLabelText('11–17 January, 8,000 steps a day')).toBeOnTheScreen();
});

test('an app left open on Sunday night shows the new report after midnight', async () => {
  await renderApp({ currentTime: '2027-01-24T23:59:58', stepCount: 8_432 });
  await openTab('Health');

  await advanceClock(4_000);

  expect(screen.getByLabelText('18–24 January, 8,432 steps a day')).toBeOnTheScreen();
});
