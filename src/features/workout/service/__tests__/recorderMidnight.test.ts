import { correctWorkout } from '../workoutOperations';
import {
  finishRecording,
  flushPromises,
  listDailyTotals,
  setUpWorkout,
  shiftClock,
} from './recorderSetup';

const EXPECTED_TOTALS = [
  { date: '2027-01-20', steps: 1000, pointsAwarded: 3 },
  { date: '2027-01-21', steps: 2000, pointsAwarded: 2 },
];

function startLateWalk() {
  return setUpWorkout('walking', { currentTime: '2027-01-20T23:45:00' });
}

describe('the steps of a workout across midnight', () => {
  it('count on the date of each live event', async () => {
    const { services, recorder } = await startLateWalk();
    services.pedometer.hasHistory = false;
    shiftClock(600);
    services.pedometer.emitSteps(1000);
    shiftClock(1200);
    services.pedometer.emitSteps(2000);

    await finishRecording(recorder);
    await recorder.saveWorkout();

    expect(await listDailyTotals(services)).toEqual(EXPECTED_TOTALS);
  });

  it('are divided by the history when one late event reports them all', async () => {
    const { services, recorder } = await startLateWalk();
    shiftClock(600);
    services.pedometer.recordSteps(1000);
    shiftClock(1200);
    services.pedometer.recordSteps(2000);
    services.pedometer.listeners.emitEvent(3000);

    await finishRecording(recorder);
    await recorder.saveWorkout();

    expect(await listDailyTotals(services)).toEqual(EXPECTED_TOTALS);
  });

  it('count on the date of each segment when the pause spans midnight', async () => {
    const { services, recorder } = await startLateWalk();
    shiftClock(600);
    services.pedometer.emitSteps(1000);
    recorder.pauseWorkout();
    shiftClock(1200);
    recorder.resumeWorkout();
    await flushPromises();
    shiftClock(1200);
    services.pedometer.emitSteps(2000);

    await finishRecording(recorder);
    await recorder.saveWorkout();

    expect(await listDailyTotals(services)).toEqual(EXPECTED_TOTALS);
  });
});

it('keeps measured steps on their date when a correction moves the workout', async () => {
  const { services, recorder } = await setUpWorkout('walking');
  shiftClock(600);
  services.pedometer.emitSteps(1000);
  const workout = await finishRecording(recorder);
  await recorder.saveWorkout();

  const input = {
    mode: workout.mode,
    startTime: new Date('2027-01-19T08:00'),
    activeSeconds: 600,
    distanceM: 700,
    note: '',
  };
  await correctWorkout(services, { workout, input });

  expect(await listDailyTotals(services)).toEqual([
    { date: '2027-01-19', steps: 0, pointsAwarded: 2 },
    { date: '2027-01-21', steps: 1000, pointsAwarded: 1 },
  ]);
});
