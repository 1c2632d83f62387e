import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runDeviceEvent,
  selectChartValue,
} from '../../../../dev/testing/userActions';
import { insertRows } from '../../../database/queries';
import { listLatestReadings } from '../service/readingRepository';
import type { Reading } from '../types';
import { createReading } from './createReading';

const FEVER_READING = createReading('2027-01-20T19:30', {
  tempC: 38.2,
  feeling: 'unwell',
  note: 'Headache',
});
const FEVER_ROW_NAME = '38.2 °C, Feverish, Feeling unwell, Yesterday, 19:30, Headache';

async function openHistory(readings: Reading[]) {
  const services = await createTestServices();
  await insertRows(services.database, 'readings', readings);
  await launchApp(services);
  await pressButton('Readings history');
  return services;
}

function performDeleteAction(rowName: string) {
  const row = screen.getByRole('button', { name: rowName });
  return runDeviceEvent(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

it('lists a reading that is added from the empty state', async () => {
  await openHistory([]);
  expect(screen.getByRole('heading', { name: 'No readings yet' })).toBeOnTheScreen();

  await pressButton('Add reading');
  await pressControl('radio', 'Great');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Feeling great, Today, 09:41' })).toBeOnTheScreen();
});

it('groups readings under one heading per month', async () => {
  await openHistory(
    ['2027-01-02T08:00', '2027-01-01T00:00', '2026-12-31T23:59'].map(time => createReading(time)),
  );

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

it('focuses the temperature of an opened reading', async () => {
  await openHistory([FEVER_READING]);

  await pressButton(FEVER_ROW_NAME);

  expect(screen.getByLabelText('Temperature')).toHaveProp('autoFocus', true);
});

it('shows an edited temperature in the list', async () => {
  await openHistory([FEVER_READING]);

  await pressButton(FEVER_ROW_NAME);
  await enterText('Temperature', '37.2');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: '37.2 °C, Feeling unwell, Yesterday, 19:30, Headache' }),
  ).toBeOnTheScreen();
});

it('deletes a reading through its accessibility action', async () => {
  const { database } = await openHistory([FEVER_READING]);

  await performDeleteAction(FEVER_ROW_NAME);

  expect(screen.getByText('Reading deleted')).toBeOnTheScreen();
  expect(await listLatestReadings(database)).toEqual([]);
});

it('restores a reading that was deleted in its sheet with Undo', async () => {
  const { database } = await openHistory([FEVER_READING]);
  await pressButton(FEVER_ROW_NAME);
  await pressButton('Delete reading');
  expect(screen.getByRole('heading', { name: 'No readings yet' })).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: FEVER_ROW_NAME })).toBeOnTheScreen();
  expect(await listLatestReadings(database)).toEqual([FEVER_READING]);
});

it('restores a reading with "Try again" after a failed Undo', async () => {
  const { database } = await openHistory([FEVER_READING]);
  await performDeleteAction(FEVER_ROW_NAME);
  database.failNextCommit();
  await pressButton('Undo');

  await pressButton('Try again');

  expect(await listLatestReadings(database)).toEqual([FEVER_READING]);
});

it('keeps the row and shows a toast when the deletion fails', async () => {
  const { database } = await openHistory([FEVER_READING]);
  database.failNextCommit();

  await performDeleteAction(FEVER_ROW_NAME);

  expect(screen.getByText("Couldn't delete. Please try again.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: FEVER_ROW_NAME })).toBeOnTheScreen();
});

it('shows the previous reading on Steps after the latest is deleted', async () => {
  await openHistory([createReading('2027-01-19T08:00', { tempC: 36.4 }), FEVER_READING]);

  await performDeleteAction(FEVER_ROW_NAME);
  await pressButton('Back');

  expect(screen.getByText('36.4 °C')).toBeOnTheScreen();
});

it('summarizes the temperatures of the selected period', async () => {
  await openHistory([createReading('2027-01-05T08:00', { tempC: 36.4 }), FEVER_READING]);
  expect(screen.getByLabelText('Temperature, last 7 days: 38.2 °C')).toBeOnTheScreen();

  await pressControl('radio', '30 days');

  expect(screen.getByLabelText('Temperature, last 30 days: 36.4–38.2 °C')).toBeOnTheScreen();
});

it('says how to fill the chart of a period without a temperature', async () => {
  await openHistory([createReading('2027-01-20T08:00', { tempC: null, feeling: 'ok' })]);

  expect(screen.getByText('Tap + to add a temperature.')).toBeOnTheScreen();
});

it('shows the value of a selected chart point', async () => {
  await openHistory([FEVER_READING]);

  await selectChartValue('Yesterday, 19:30: 38.2 °C');

  expect(screen.getByText('Yesterday, 19:30: 38.2 °C')).toBeOnTheScreen();
});

it('loads the history on Retry after a failed read', async () => {
  const { database } = await renderApp();
  database.readMode = 'failing';
  await pressButton('Readings history');
  database.readMode = 'normal';

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'No readings yet' })).toBeOnTheScreen();
});
