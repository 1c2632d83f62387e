import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { setTimeZone } from '../../../../../dev/testing/setTimeZone';
import { updateSettings } from '../../../preferences/service/settingsRepository';
import { createInput, createWorkout } from '../../utils/__tests__/workoutFactories';
import {
  addManualWorkout,
  correctWorkout,
  deleteWorkout,
  writeWorkout,
} from '../workoutOperations';
import { readWorkout } from '../workoutRepository';
import {
  finishRecording,
  getSession,
  listDailyTotals,
  listSavedWorkouts,
  restartRecorder,
  setUpWorkout,
  shiftClock,
} from './recorderSetup';

async function setUpFinishedWalk(currentTime?: string) {
  const { services, recorder } = await setUpWorkout('walking', { currentTime });
  shiftClock(1800);
  services.pedometer.emitSteps(3200);
  await finishRecording(recorder);
  return { services, recorder };
}

async function setUpSavedRun() {
  const services = await createTestServices();
  const workout = createWorkout();
  await writeWorkout(services.database, services, workout, [{ date: workout.date, steps: 4890 }]);
  return { services, workout };
}

describe('saveWorkout', () => {
  it('adds the steps, their points and the 2 workout points to the date', async () => {
    const { services, recorder } = await setUpFinishedWalk();
    await recorder.saveWorkout();
    expect(await listDailyTotals(services)).toEqual([
      { date: '2027-01-21', steps: 3200, pointsAwarded: 5 },
    ]);
  });

  it.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'keeps the start date across midnight in %s',
    async timeZone => {
      setTimeZone(timeZone);
      const { services, recorder } = await setUpFinishedWalk('2027-01-31T23:45:00');
      await recorder.saveWorkout();
      expect(await listSavedWorkouts(services)).toMatchObject([{ date: '2027-01-31' }]);
    },
  );

  it('writes one row for two concurrent calls', async () => {
    const { services, recorder } = await setUpFinishedWalk();
    await Promise.all([recorder.saveWorkout(), recorder.saveWorkout()]);
    expect(await listSavedWorkouts(services)).toHaveLength(1);
  });

  it('leaves only the snapshot when the commit fails', async () => {
    const { services, recorder } = await setUpFinishedWalk();
    services.database.failNextCommit();
    await expect(recorder.saveWorkout()).rejects.toThrow('disk I/O error');

    expect(await listSavedWorkouts(services)).toEqual([]);
    expect(await listDailyTotals(services)).toEqual([]);
    expect(getSession(await restartRecorder(services)).state).toBe('finished');
  });
});

describe('addManualWorkout', () => {
  it('earns the workout points, but no steps for its typed distance', async () => {
    const services = await createTestServices();
    await addManualWorkout(services, createInput({ distanceM: 10_000 }));
    expect(await listDailyTotals(services)).toEqual([
      { date: '2027-01-20', steps: 0, pointsAwarded: 2 },
    ]);
  });

  it('uses 70 kg until a weight is set', async () => {
    const services = await createTestServices();
    await addManualWorkout(services, createInput({ mode: 'running', activeSeconds: 1800 }));
    expect(await listSavedWorkouts(services)).toMatchObject([{ weightKg: 70, kcal: 343 }]);
  });
});

describe('correctWorkout', () => {
  it("recalculates kcal with the weight of the workout's day", async () => {
    const { services, workout } = await setUpSavedRun();
    await updateSettings(services.database, { weightKg: 90 });
    await correctWorkout(services, { workout, input: createInput({ activeSeconds: 900 }) });
    expect(await readWorkout(services.database, workout.id)).toMatchObject({ kcal: 147 });
  });

  it('removes the workout points below ten minutes', async () => {
    const { services, workout } = await setUpSavedRun();
    await correctWorkout(services, { workout, input: createInput({ activeSeconds: 599 }) });
    expect(await listDailyTotals(services)).toMatchObject([{ steps: 4890, pointsAwarded: 4 }]);
  });

  it('moves the workout points with the date of a manual workout', async () => {
    const services = await createTestServices();
    const workout = createWorkout({ source: 'manual', steps: null });
    await writeWorkout(services.database, services, workout);
    const input = createInput({ startTime: new Date('2027-01-18T07:00:00') });
    await correctWorkout(services, { workout, input });
    expect(await listDailyTotals(services)).toMatchObject([
      { date: '2027-01-18', pointsAwarded: 2 },
      { date: '2027-01-20', pointsAwarded: 0 },
    ]);
  });
});

describe('deleteWorkout', () => {
  it('removes the workout points and keeps the step count', async () => {
    const { services, workout } = await setUpSavedRun();
    await deleteWorkout(services, workout);
    expect(await listDailyTotals(services)).toMatchObject([{ steps: 4890, pointsAwarded: 4 }]);
  });

  it('removes the splits', async () => {
    const { services, workout } = await setUpSavedRun();
    await deleteWorkout(services, workout);
    expect(await services.database.queryRows('SELECT * FROM workoutSplits')).toEqual([]);
  });
});
