import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp } from '../../../../dev/testing/renderApp';
import {
  advanceClock,
  openTab,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';
import { updateSettings } from '../../preferences/service/settingsRepository';
import { insertWorkouts } from '../service/workoutRepository';
import type { WorkoutWithSplits } from '../types';

/** Opens the Workout tab of a user who weighs 60 kg and has saved `workouts`. */
export async function renderWorkoutTab(workouts: WorkoutWithSplits[] = []) {
  const services = await createTestServices();
  await updateSettings(services.database, { weightKg: 60 });
  await insertWorkouts(services.database, workouts);
  await launchApp(services);
  await openTab('Workout');
  return services;
}

export async function startWorkout(modeName: string): Promise<void> {
  await pressControl('radio', modeName);
  await pressButton('Start');
}

/** Lets `minutes` pass, and fires timers only in the last second. */
export async function skipMinutes(minutes: number): Promise<void> {
  jest.setSystemTime(Date.now() + minutes * 60_000 - 1000);
  await advanceClock(1000);
}

export async function recordWorkout(modeName: string, minutes: number): Promise<void> {
  await startWorkout(modeName);
  await skipMinutes(minutes);
  await pressButton('Finish');
}
