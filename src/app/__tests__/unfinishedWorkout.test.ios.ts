import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  createJsonFile,
  ignoreProgress,
  prepareFile,
} from '../../features/backup/__tests__/backupTestData';
import { deleteAllData, restoreData } from '../../features/backup/service/replaceUserData';
import {
  listSavedWorkouts,
  restartRecorder,
} from '../../features/workout/service/__tests__/recorderSetup';
import { getWorkoutRecorder } from '../../features/workout/service/workoutRecorder';
import { createRuntime } from '../createRuntime';
import { FEATURE_LIFECYCLES } from '../featureLifecycles';

/** Starts every feature, and records a run for 125 s. */
async function setUpRunningWorkout() {
  const services = await createTestServices();
  const runtime = createRuntime(services, FEATURE_LIFECYCLES);
  await runtime.startApp();
  const recorder = getWorkoutRecorder(services);
  recorder.startWorkout({ mode: 'running', weightKg: 60, strideCm: 70 });
  await jest.advanceTimersByTimeAsync(125_000);
  return { services, runtime, recorder };
}

describe('a restore during a workout', () => {
  async function setUpRestoredData() {
    const { services, runtime, recorder } = await setUpRunningWorkout();
    await restoreData(runtime, await prepareFile(services, createJsonFile()), ignoreProgress);
    return { services, recorder };
  }

  it('keeps the workout, paused', async () => {
    const { recorder } = await setUpRestoredData();
    expect(recorder.getState().session).toMatchObject({ state: 'paused', activeMs: 125_000 });
  });

  it('lets the workout be saved beside the restored one', async () => {
    const { services, recorder } = await setUpRestoredData();
    await recorder.saveWorkout();
    expect(await listSavedWorkouts(services)).toMatchObject([
      { activeSeconds: 125 },
      { id: 'workout-1' },
    ]);
  });
});

describe('Delete all during a workout', () => {
  it('leaves no workout for the next launch', async () => {
    const { services, runtime } = await setUpRunningWorkout();
    await deleteAllData(runtime);
    await jest.advanceTimersByTimeAsync(20_000);
    expect((await restartRecorder(services)).getState().session).toBeNull();
  });

  it('keeps the workout, paused, when the commit fails', async () => {
    const { services, runtime, recorder } = await setUpRunningWorkout();
    services.database.failNextCommit();
    await expect(deleteAllData(runtime)).rejects.toThrow('disk I/O error');
    expect(recorder.getState().session).toMatchObject({ state: 'paused', activeMs: 125_000 });
  });
});
