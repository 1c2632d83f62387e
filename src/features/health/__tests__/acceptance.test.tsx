import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { enterText, openTab, pressButton } from '../../../../dev/testing/userActions';

test('a reading of 37.8 °C saves as feverish, and the next advice has no workout prompt', async () => {
  await renderApp({ stepCount: 8_432 });
  await openTab('Health');
  expect(screen.getByText('Try your first workout')).toBeOnTheScreen();
  expect(screen.getByText('A 15-minute walk gets you there')).toBeOnTheScreen();

  await openTab('Steps');
  await pressButton('Add reading');
  await enterText('Temperature', '37.8');
  await pressButton('Save');
  expect(screen.getByText(/Feverish/)).toBeOnTheScreen();
  await openTab('Health');

  expect(screen.getByText(/^You logged 37.8\s°C today/)).toBeOnTheScreen();
  expect(screen.queryByText('Try your first workout')).not.toBeOnTheScreen();
  expect(screen.queryByText('A 15-minute walk gets you there')).not.toBeOnTheScreen();
});
