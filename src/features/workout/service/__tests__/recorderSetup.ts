import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import {
  createTestServices,
  type TestOptions,
} from '../../../../../dev/testing/createTestServices';
import { killProcess } from '../../../../../dev/testing/killProcess';
import type { WorkoutMode } from '../../../../constants/workoutModes';
import type { WorkoutSession, WorkoutWithSplits } from '../../types';
import { createRecordedWorkout } from '../../utils/workoutRecords';
import { getWorkoutRecorder } from '../workoutRecorder';
import { listWorkouts } from '../workoutRepository';

type Recorder = ReturnType<typeof getWorkoutRecorder>;

export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Moves the clock without firing a timer. `seconds` can be negative. */
export function shiftClock(seconds: number): void {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

/** Starts a workout at 60 kg with a stride of 70 cm. */
export async function setUpWorkout(mode: WorkoutMode, options?: TestOptions) {
  const services = await createTestServices(options);
  services.workoutForegroundService.isSupported = true;
  const recorder = getWorkoutRecorder(services);
  recorder.startWorkout({ mode, weightKg: 60, strideCm: 70 });
  await flushPromises();
  return { services, recorder };
}

/** Kills the process, and returns the recorder of the next one. */
export async function restartRecorder(
  services: FakeServices,
  downtimeSeconds = 0,
): Promise<Recorder> {
  await flushPromises();
  killProcess(services);
  shiftClock(downtimeSeconds);
  const recorder = getWorkoutRecorder({ ...services });
  await recorder.restoreWorkout();
  await flushPromises();
  return recorder;
}

export function getSession(recorder: Recorder): WorkoutSession {
  const { session } = recorder.getState();
  if (!session) throw new Error('recorder must have an open session, received null');
  return session;
}

/** Finishes the workout and returns the figures of its summary. */
export async function finishRecording(recorder: Recorder): Promise<WorkoutWithSplits> {
  recorder.finishWorkout();
  await flushPromises();
  return createRecordedWorkout(getSession(recorder));
}

export function listSavedWorkouts({ database }: FakeServices) {
  return listWorkouts(database, { limit: 100, offset: 0 });
}

export function listDailyTotals({ database }: FakeServices) {
  return database.queryRows('SELECT date, steps, pointsAwarded FROM dailySteps ORDER BY date');
}
