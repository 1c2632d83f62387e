import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';
import { listSavedWorkouts } from '../service/__tests__/recorderSetup';
import { deleteWorkoutRow, readWorkout } from '../service/workoutRepository';
import { createWorkout } from '../utils/__tests__/workoutFactories';
import { renderWorkoutTab } from './workoutActions';

async function renderDetail(workout = createWorkout()) {
  const services = await renderWorkoutTab([workout]);
  await pressButton(/^Running, Yesterday/);
  return services;
}

it('says that calories assume 70 kg until a weight is set', async () => {
  await renderApp();
  await openTab('Workout');
  expect(screen.getByText(/70 kg/)).toBeOnTheScreen();

  await pressButton('Set weight');
  await enterText('Body weight in kg', '60');
  await pressButton('Save');
  expect(screen.queryByText(/70 kg/)).toBeNull();
  expect(screen.getByText('588 kcal an hour')).toBeOnTheScreen();
});

describe('history', () => {
  it('groups workouts by month, with the totals of each', async () => {
    const dates = ['2027-01-20', '2027-01-02', '2026-12-31'];
    await renderWorkoutTab(dates.map(date => createWorkout({ id: date, date })));
    await pressButton('See all');
    expect(screen.getAllByText(/^\w+ \d{4}$|workouts? ·/).map(text => text.props.children)).toEqual(
      ['January 2027', '2 workouts · 60 min', 'December 2026', '1 workout · 30 min'],
    );
  });

  it("leaves the year to the month's title", async () => {
    await renderWorkoutTab([createWorkout({ date: '2026-12-31' })]);
    await pressButton('See all');
    expect(screen.getByText('31 December · 30 min')).toBeOnTheScreen();
  });

  it('shows its empty state after the last workout is deleted', async () => {
    await renderWorkoutTab([createWorkout()]);
    await pressButton('See all');
    await pressButton(/^Running, Yesterday/);
    await pressButton('Delete workout');
    await pressButton('Delete');
    expect(screen.getByText(/^Every workout you save shows up here/)).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const { database } = await renderWorkoutTab([createWorkout()]);
    database.readMode = 'failing';
    await pressButton('See all');
    database.readMode = 'normal';
    await pressButton('Retry');
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  it('shows the full stats, the route distance and the splits', async () => {
    await renderDetail(createWorkout({ note: 'Windy' }));
    for (const text of [
      'Wednesday 20 January, 07:05–07:36',
      '30:00',
      '5.12 km',
      '4,890',
      '294 kcal',
      '5.00 km',
      '5:51 /km',
      'Windy',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('Kilometre 5: 5:38, fastest')).toBeOnTheScreen();
  });

  it('shows the later splits of a long run on request', async () => {
    await renderDetail(createWorkout({ splitSeconds: new Array(10).fill(300) }));
    expect(screen.queryByLabelText('Kilometre 10: 5:00')).toBeNull();
    await pressButton('Show all 10 splits');
    expect(screen.getByLabelText('Kilometre 10: 5:00')).toBeOnTheScreen();
  });

  it('corrects the time and the distance', async () => {
    await renderDetail();
    await pressButton('Edit workout');
    await enterText('Minutes', '15');
    await enterText('Distance', '2,5');
    await pressButton('Save');
    expect(screen.getByLabelText('Distance: 2.50 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Calories: 147 kcal')).toBeOnTheScreen();
  });

  it('keeps the form and the saved workout when a correction fails', async () => {
    const { database } = await renderDetail();
    await pressButton('Edit workout');
    await enterText('Minutes', '15');
    database.failNextWrite(1);
    await pressButton('Save');

    expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('15');
    expect(await readWorkout(database, 'workout')).toEqual(createWorkout());
  });

  it('says "Workout not found" for a workout that was deleted after the list loaded', async () => {
    const { database } = await renderWorkoutTab([createWorkout()]);
    await deleteWorkoutRow(database, 'workout');
    await pressButton(/^Running, Yesterday/);
    expect(screen.getByText('Workout not found')).toBeOnTheScreen();
  });

  it('deletes the workout after a confirmation', async () => {
    await renderDetail();
    await pressButton('Delete workout');
    await pressButton('Delete');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  it('keeps the workout and shows a toast when the deletion fails', async () => {
    const { database } = await renderDetail();
    await pressButton('Delete workout');
    database.failNextCommit();
    await pressButton('Delete');

    expect(screen.getByText("Couldn't delete. Please try again.")).toBeOnTheScreen();
    expect(await readWorkout(database, 'workout')).toEqual(createWorkout());
  });
});

describe('adding a past workout', () => {
  async function renderForm() {
    const services = await renderWorkoutTab();
    await pressButton('Add past workout');
    await enterText('Minutes', '40');
    return services;
  }

  it('lists it on the chosen date', async () => {
    await renderForm();
    await pressControl('radio', 'Walking');
    await pickDateTime('Date', '2027-01-20T18:00:00');
    await enterText('Distance', '3.6');
    await pressButton('Save');
    expect(
      screen.getByLabelText('Walking, Yesterday · 40 min, 3.60 km, 140 kcal'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 workout · 40 min this week')).toBeOnTheScreen();
  });

  it('reports an end in the future until the start is moved', async () => {
    await renderForm();
    await pickDateTime('Start time', '2027-01-21T09:30:00');
    await pressButton('Save');
    expect(screen.getByText('That would end in the future')).toBeOnTheScreen();

    await pickDateTime('Start time', '2027-01-21T08:30:00');
    expect(screen.queryByText('That would end in the future')).toBeNull();
  });

  it('asks before a changed form closes', async () => {
    await renderForm();
    await pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the form when the save fails', async () => {
    const services = await renderForm();
    services.database.failNextCommit();
    await pressButton('Save');

    expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('40');
    expect(await listSavedWorkouts(services)).toEqual([]);
  });
});
