import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { GERMAN_REGION } from '../../../../dev/testing/regions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import {
  advanceClock,
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';

function listStoredReadings({ database }: FakeServices) {
  return database.queryRows('SELECT * FROM readings');
}

async function addTemperature(text: string) {
  await pressButton('Add reading');
  await enterText('Temperature', text);
  await pressButton('Save');
}

it('saves 37.8 °C with an amber feverish label', async () => {
  await renderApp();

  await addTemperature('37.8');

  expect(screen.getByText('37.8 °C')).toHaveStyle({ color: '#975400' });
  expect(screen.getByText('Feverish · Today, 09:41')).toBeOnTheScreen();
});

it('announces a feverish temperature to screen readers', async () => {
  await renderApp();
  await pressButton('Add reading');

  await enterText('Temperature', '37.3');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Feverish');
});

it('shows a temperature with a decimal comma after a restart', async () => {
  const services = await renderApp({ region: GERMAN_REGION });
  await addTemperature('36,9');

  await restartApp(services);

  expect(screen.getByText('36,9 °C')).toBeOnTheScreen();
});

it('keeps the latest temperature on Steps after a reading with only a feeling', async () => {
  await renderApp();
  await addTemperature('36.4');
  await addTemperature('37.8');

  await pressButton('Add reading');
  await pressControl('radio', 'Tired');
  await pressButton('Save');

  expect(screen.getByText('Feeling tired')).toBeOnTheScreen();
  expect(screen.getByText('37.8 °C')).toBeOnTheScreen();
  expect(screen.queryByText('36.4 °C')).toBeNull();
});

it('stores no temperature for a feeling and a note', async () => {
  const services = await renderApp();

  await pressButton('Add reading');
  await pressControl('radio', 'Tired');
  await enterText('Note', 'Late night');
  await pressButton('Save');

  expect(await listStoredReadings(services)).toMatchObject([
    { tempC: null, feeling: 'tired', note: 'Late night' },
  ]);
});

it('blocks a temperature above 43 °C', async () => {
  const services = await renderApp();

  await addTemperature('43.1');

  expect(screen.getByText('Enter 34 to 43 °C')).toBeOnTheScreen();
  expect(await listStoredReadings(services)).toEqual([]);
});

it('shows the error of an empty reading until a feeling is selected', async () => {
  await renderApp();
  await addTemperature('');
  expect(screen.getByText('Add a temperature or a feeling')).toBeOnTheScreen();

  await pressControl('radio', 'OK');

  expect(screen.queryByText('Add a temperature or a feeling')).toBeNull();
});

it('clears the selected feeling on a second press', async () => {
  await renderApp();
  await pressButton('Add reading');

  await pressControl('radio', 'OK');
  await pressControl('radio', 'OK');

  expect(screen.getByRole('radio', { name: 'OK' })).not.toBeChecked();
});

it('increases an empty temperature to 36.6 and then by 0.1', async () => {
  await renderApp();
  await pressButton('Add reading');

  await pressButton('Increase by 0.1 °C');
  await pressButton('Increase by 0.1 °C');

  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('36.7');
});

it('stores an earlier date and time', async () => {
  const services = await renderApp();
  await pressButton('Add reading');
  await pressControl('radio', 'OK');

  await pickDateTime('Date', '2027-01-20T09:41');
  await pickDateTime('Time', '2027-01-20T22:15');
  await pressButton('Save');

  expect(await listStoredReadings(services)).toMatchObject([
    { date: '2027-01-20', takenAt: '2027-01-20T22:15:00.000Z' },
  ]);
});

it('uses the new date when the sheet stays open past midnight', async () => {
  const services = await renderApp({ currentTime: '2027-01-21T23:58:00' });
  await pressButton('Add reading');
  await pressControl('radio', 'OK');

  await advanceClock(4 * 60_000);
  expect(screen.getByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
  await pressButton('Save');

  expect(await listStoredReadings(services)).toMatchObject([{ date: '2027-01-22' }]);
});

it('writes one row for two quick presses of Save', async () => {
  const services = await renderApp();
  await pressButton('Add reading');
  await pressControl('radio', 'OK');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await runDeviceEvent(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await listStoredReadings(services)).toHaveLength(1);
});

it('keeps the form and shows a toast when the write fails', async () => {
  const services = await renderApp();
  services.database.failNextCommit();

  await addTemperature('37.8');

  expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('37.8');
  expect(await listStoredReadings(services)).toEqual([]);
});

it('asks before closing a changed form', async () => {
  await renderApp();
  await pressButton('Add reading');
  await enterText('Note', 'Headache');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
