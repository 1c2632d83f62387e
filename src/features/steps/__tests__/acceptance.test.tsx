import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';

test('shows 8,432 steps from the health store and 8 blessing points', async () => {
  await renderApp({ stepCount: 8_432 });
  expect(
    screen.getByRole('progressbar', { name: 'Step goal', value: { now: 84 } }),
  ).toBeOnTheScreen();
  expect(screen.getByText('8,432')).toBeOnTheScreen();
  expect(screen.getByText('+8 today')).toBeOnTheScreen();
});

test('shows "Health access off" with a settings button when health permission is denied', async () => {
  const { healthStore } = await renderApp({ healthPermission: 'denied', stepCount: 8_432 });
  const openSettings = jest.spyOn(healthStore, 'openSettings');
  expect(screen.getByText('Health access off')).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
