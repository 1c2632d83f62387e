import { screen } from '@testing-library/react-native';
import { restartApp } from '../../../../dev/testing/renderApp';
import { enterText, openTab, pressButton } from '../../../../dev/testing/userActions';
import { listSavedWorkouts } from '../service/__tests__/recorderSetup';
import { createWorkout } from '../utils/__tests__/workoutFactories';
import { recordWorkout, renderWorkoutTab, skipMinutes } from './workoutActions';

describe('the summary', () => {
  it('asks "Discard?" under 60 seconds, and Discard saves nothing', async () => {
    await renderWorkoutTab();
    await recordWorkout('Running', 59 / 60);
    expect(screen.getByText('Discard?')).toBeOnTheScreen();

    await pressButton('Discard');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('keeps the workout when Discard is not confirmed', async () => {
    await renderWorkoutTab();
    await recordWorkout('Running', 1);
    await pressButton('Discard');
    await pressButton('Keep');
    expect(screen.getByLabelText('Time: 01:00')).toBeOnTheScreen();
  });

  it('stays open when the discard fails', async () => {
    const { database } = await renderWorkoutTab();
    await recordWorkout('Running', 1);
    await pressButton('Discard');
    database.failNextCommit();
    await pressButton('Discard');

    expect(screen.getByText("Couldn't discard. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 01:00')).toBeOnTheScreen();
  });

  it('resumes after a mistaken Finish', async () => {
    await renderWorkoutTab();
    await recordWorkout('Running', 12);
    await pressButton('Resume');
    await skipMinutes(3);
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  it('survives leaving and a kill, with its note', async () => {
    const services = await renderWorkoutTab();
    await recordWorkout('Cycling', 45);
    await enterText('Note', 'Windy');
    await pressButton('Minimise');
    await restartApp(services);
    await openTab('Workout');
    await pressButton('Review and save');
    await pressButton('Save');
    expect(await listSavedWorkouts(services)).toMatchObject([
      { activeSeconds: 2700, note: 'Windy' },
    ]);
  });

  it('blocks Save while the note is too long', async () => {
    const services = await renderWorkoutTab();
    await recordWorkout('Walking', 20);
    await enterText('Note', 'a'.repeat(201));
    await pressButton('Save');
    expect(screen.getByText('Max 200 characters')).toBeOnTheScreen();
    expect(await listSavedWorkouts(services)).toEqual([]);
  });

  it('stays open with its note when the save fails', async () => {
    const services = await renderWorkoutTab();
    await recordWorkout('Walking', 20);
    await enterText('Note', 'Windy');
    services.database.failNextCommit();
    await pressButton('Save');

    expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Windy');
    expect(await listSavedWorkouts(services)).toEqual([]);
  });

  it('marks a personal best', async () => {
    await renderWorkoutTab([createWorkout({ activeSeconds: 1800 })]);
    await recordWorkout('Running', 31);
    expect(screen.getByText('Longest time yet')).toBeOnTheScreen();
  });
});
