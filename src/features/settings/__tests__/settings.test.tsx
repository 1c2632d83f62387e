import { screen } from '@testing-library/react-native';
import { GERMAN_REGION } from '../../../../dev/testing/regions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { enterText, pressButton, pressControl } from '../../../../dev/testing/userActions';
import { version } from '../../../../package.json';
import { readSettings } from '../../preferences/service/settingsRepository';

async function saveSetting(rowTitle: string, fieldLabel: string, text: string) {
  await pressButton('Settings');
  await pressButton(new RegExp(`^${rowTitle}, `));
  await enterText(fieldLabel, text);
  await pressButton('Save');
}

it("shows a saved weight with the region's decimal separator", async () => {
  await renderApp({ region: GERMAN_REGION });

  await saveSetting('Body weight', 'Body weight in kg', '62.5');

  expect(screen.getByRole('button', { name: 'Body weight, 62,5 kg' })).toBeOnTheScreen();
});

it('blocks a weight above 300 kg', async () => {
  await renderApp();

  await saveSetting('Body weight', 'Body weight in kg', '600');

  expect(screen.getByText('Enter 20 to 300 kg')).toBeOnTheScreen();
});

it('uses a saved stride for the distance on Steps', async () => {
  await renderApp({ stepCount: 5000 });

  await saveSetting('Stride length', 'Stride length in cm', '90');
  await pressButton('Back');

  expect(screen.getByText('4.5 km')).toBeOnTheScreen();
});

it('saves a typed currency symbol', async () => {
  await renderApp();

  await saveSetting('Currency symbol', 'Symbol', 'Kč');

  expect(screen.getByRole('button', { name: 'Currency symbol, Kč' })).toBeOnTheScreen();
});

it('previews an amount with a suggested currency symbol', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Currency symbol, $');

  await pressControl('radio', '£');

  expect(screen.getByText(/look like £1,284\.50/)).toBeOnTheScreen();
});

it.each([
  ['Body weight', 'Body weight in kg', '60'],
  ['Stride length', 'Stride length in cm', '80'],
  ['Currency symbol', 'Symbol', '€'],
])('keeps the %s form and shows a toast when the write fails', async (rowTitle, label, text) => {
  const { database } = await renderApp();
  database.failNextWrite();

  await saveSetting(rowTitle, label, text);

  expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  expect(await readSettings(database)).toMatchObject({
    weightKg: null,
    strideCm: 70,
    currency: '$',
  });
});

it('saves the hemisphere', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Seasons, Northern');

  await pressControl('radio', 'Southern');

  expect(screen.getByRole('button', { name: 'Seasons, Southern' })).toBeOnTheScreen();
});

it('keeps the Seasons sheet and shows a toast when the write fails', async () => {
  const { database } = await renderApp();
  await pressButton('Settings');
  await pressButton('Seasons, Northern');
  database.failNextWrite();

  await pressControl('radio', 'Southern');

  expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Northern' })).toBeChecked();
});

it('keeps the theme and shows a toast when the write fails', async () => {
  const { database } = await renderApp();
  await pressButton('Settings');
  database.failNextWrite();

  await pressControl('radio', 'Dark');

  expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});

it('applies the dark theme at once and after a restart', async () => {
  const services = await renderApp();
  await pressButton('Settings');

  await pressControl('radio', 'Dark');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F5F7FF' });
  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Steps' })).toHaveStyle({ color: '#F5F7FF' });
});

it('shows the version, the privacy statement and the credits on About', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('About');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('Your data stays on this phone')).toBeOnTheScreen();
  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
