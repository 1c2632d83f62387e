import type { SqlExecutor } from '../../../services/Database';
import type { DailyStepTotal } from '../../../services/HealthStore';
import type { Services } from '../../../services/Services';
import { readSettings } from '../../preferences/service/settingsRepository';
import { FALLBACK_WEIGHT_KG } from '../../preferences/utils/defaultSettings';
import { recalculateDailyTotals } from '../../steps/service/dailyTotals';
import type { Workout, WorkoutWithSplits } from '../types';
import { applyCorrection, createManualWorkout, type WorkoutInput } from '../utils/workoutRecords';
import {
  deleteWorkoutRow,
  insertWorkouts,
  insertWorkoutSteps,
  listWorkoutSteps,
} from './workoutRepository';

/** Inserts `workout` with its `measuredSteps`, and updates the steps and points of their dates. */
export async function writeWorkout(
  transaction: SqlExecutor,
  services: Services,
  workout: WorkoutWithSplits,
  measuredSteps: readonly DailyStepTotal[] = [],
): Promise<void> {
  await insertWorkouts(transaction, [workout]);
  await insertWorkoutSteps(transaction, workout.id, measuredSteps);
  for (const date of new Set([workout.date, ...measuredSteps.map(total => total.date)])) {
    await recalculateDailyTotals(transaction, services, date);
  }
}

export function addManualWorkout(services: Services, input: WorkoutInput): Promise<void> {
  return services.database.runTransaction(async transaction => {
    const weightKg = (await readSettings(transaction)).weightKg ?? FALLBACK_WEIGHT_KG;
    const workout = createManualWorkout(services.generateId(), input, weightKg);
    await writeWorkout(transaction, services, workout);
  });
}

export function correctWorkout(
  services: Services,
  { workout, input }: { workout: WorkoutWithSplits; input: WorkoutInput },
): Promise<void> {
  const correctedWorkout = applyCorrection(workout, input);
  return services.database.runTransaction(async transaction => {
    const measuredSteps = await listWorkoutSteps(transaction, workout.id);
    await deleteWorkoutRow(transaction, workout.id);
    await writeWorkout(transaction, services, correctedWorkout, measuredSteps);
    if (correctedWorkout.date !== workout.date) {
      await recalculateDailyTotals(transaction, services, workout.date);
    }
  });
}

export function deleteWorkout(services: Services, { id, date }: Workout): Promise<void> {
  return services.database.runTransaction(async transaction => {
    await deleteWorkoutRow(transaction, id);
    await recalculateDailyTotals(transaction, services, date);
  });
}
