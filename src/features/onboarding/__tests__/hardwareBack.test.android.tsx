import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressAndroidBack, pressButton } from '../../../../dev/testing/userActions';

it('returns to the previous page', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressButton('Get started');
  await pressButton('Skip for now');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Bring in your steps' })).toBeOnTheScreen();
});

it('exits the app from the first page', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await renderApp({ isFirstLaunch: true });

  await pressAndroidBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
