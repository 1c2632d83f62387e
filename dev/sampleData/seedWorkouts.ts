import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import type { WorkoutMode } from '../../src/constants/workoutModes';
import { updateSettings } from '../../src/features/preferences/service/settingsRepository';
import { insertWorkouts } from '../../src/features/workout/service/workoutRepository';
import type { WorkoutWithSplits } from '../../src/features/workout/types';
import { isGpsMode } from '../../src/features/workout/utils/workoutModes';
import { createManualWorkout } from '../../src/features/workout/utils/workoutRecords';
import { getCurrentDate, shiftDate } from '../../src/utils/dates';
import { sumNumbers } from '../../src/utils/sumNumbers';
import type { FakeServices } from '../fakes/createFakeServices';
import { createRandomSource } from './createRandomSource';
import type { SampleProfile } from './sampleProfiles';

const MODE_ROTATION: WorkoutMode[] = ['running', 'cycling', 'walking', 'aerobic', 'running'];

/** The extreme distances take almost 24 hours. */
const MODE_PROFILES = {
  aerobic: { distanceM: 1_400, extremeDistanceM: 88_000, paceSeconds: 950, stepsPerKm: 1_430 },
  running: { distanceM: 5_200, extremeDistanceM: 188_000, paceSeconds: 352, stepsPerKm: 955 },
  cycling: { distanceM: 16_000, extremeDistanceM: 488_000, paceSeconds: 175, stepsPerKm: null },
  walking: { distanceM: 4_000, extremeDistanceM: 118_000, paceSeconds: 720, stepsPerKm: 1_430 },
};

const NOTES = ['', '', '', 'Cold start, felt strong by the end', 'Easy one after a long day'];
const LONGEST_NOTE = 'Windy all the way out, wonderful all the way home. '.repeat(4).slice(0, 200);

export async function seedWorkouts(services: FakeServices, profile: SampleProfile): Promise<void> {
  const { dayCount, workoutCount, usesExtremeValues } = profile;
  const random = createRandomSource(3);
  const today = getCurrentDate(services.clock);
  const weightKg = usesExtremeValues ? 300 : 60;

  function randomizeValue(value: number, maxChangePercent: number): number {
    return Math.round(value * (1 + random.getInteger(-maxChangePercent, maxChangePercent) / 100));
  }

  /** Index 0 is the newest workout, from yesterday. */
  function createWorkout(index: number): WorkoutWithSplits {
    const mode = MODE_ROTATION[index % MODE_ROTATION.length] ?? 'running';
    const { paceSeconds, stepsPerKm, ...distances } = MODE_PROFILES[mode];
    const date = shiftDate(today, -1 - Math.floor((index * (dayCount - 1)) / workoutCount));
    const distanceM = usesExtremeValues
      ? distances.extremeDistanceM
      : randomizeValue(distances.distanceM, 25);
    const splitSeconds = Array.from({ length: distanceM / 1000 }, () =>
      randomizeValue(paceSeconds, 8),
    );
    const input = {
      mode,
      startTime: addMinutes(parseISO(date), random.getInteger(6 * 60, 9 * 60)),
      activeSeconds:
        sumNumbers(splitSeconds) + Math.round(((distanceM % 1000) * paceSeconds) / 1000),
      distanceM,
      note: usesExtremeValues ? LONGEST_NOTE : random.pickElement(NOTES),
    };
    return {
      ...createManualWorkout(services.generateId(), input, weightKg),
      source: 'recorded',
      steps: stepsPerKm && Math.round((distanceM * stepsPerKm) / 1000),
      ...(isGpsMode(mode) && { routeDistanceM: distanceM, splitSeconds }),
    };
  }

  const workouts = Array.from({ length: workoutCount }, (_, index) => createWorkout(index));
  await services.database.runTransaction(async transaction => {
    await updateSettings(transaction, { weightKg });
    await insertWorkouts(transaction, workouts);
  });
}
