import { screen } from '@testing-library/react-native';
import { restartApp } from '../../../../dev/testing/renderApp';
import { advanceClock, pressButton } from '../../../../dev/testing/userActions';
import { recordWorkout, renderWorkoutTab, startWorkout } from './workoutActions';

it('shows 294 kcal for a 30-minute run at 60 kg, and lists the saved run in history', async () => {
  await renderWorkoutTab();
  await recordWorkout('Running', 30);
  expect(screen.getByLabelText('Time: 30:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories: 294 kcal')).toBeOnTheScreen();

  await pressButton('Save');
  expect(
    screen.getByRole('button', { name: 'Running, Today · 30 min, 294 kcal' }),
  ).toBeOnTheScreen();
});

it('returns a run paused at 5 minutes after a force-quit at minute 5', async () => {
  const services = await renderWorkoutTab();
  await startWorkout('Running');
  await advanceClock(304_000);

  await restartApp(services, 3_600_000);
  await pressButton('Return to workout: Running, Paused');
  expect(screen.getByText('05:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
