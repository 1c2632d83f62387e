import { addSeconds } from 'date-fns/addSeconds';
import { z } from 'zod/v3';
import type { WorkoutMode } from '../../../constants/workoutModes';
import type { Clock } from '../../../services/Clock';
import type { Region } from '../../../services/Region';
import { splitDuration } from '../../../utils/durationFormats';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
} from '../../../utils/fieldSchemas';
import { formatDecimalInput } from '../../../utils/numberFormats';
import type { Workout } from '../types';
import { WORKOUT_MODES } from './workoutModes';
import type { WorkoutInput } from './workoutRecords';

const MAX_HOURS = 24;
const MAX_DISTANCE_KM = 999;

export const noteSchema = createTextSchema(200);

/** Only the total has a limit, so 90 minutes are as valid as 1 hour and 30 minutes. */
const durationPartSchema = createOptionalNumberSchema({
  minimum: 0,
  maximum: Infinity,
  maxDecimalCount: 0,
  rangeMessage: 'Enter a whole number',
}).transform(value => value ?? 0);

const durationSchema = z
  .object({ hours: durationPartSchema, minutes: durationPartSchema, seconds: durationPartSchema })
  .transform(({ hours, minutes, seconds }) => hours * 3600 + minutes * 60 + seconds);

const fieldsSchema = z.object({
  mode: z.enum(WORKOUT_MODES),
  /** `null` until the user chooses a start. The workout then ends at the current time. */
  startTime: z.date().nullable(),
  duration: durationSchema,
  distanceKm: createOptionalNumberSchema({
    minimum: 0,
    maximum: MAX_DISTANCE_KM,
    maxDecimalCount: 3,
    rangeMessage: `Enter up to ${MAX_DISTANCE_KM} km`,
  }),
  note: noteSchema,
});

export type WorkoutFormValues = z.input<typeof fieldsSchema>;

/** The unchanged start and duration of `savedWorkout` are always valid. */
export function createWorkoutFormSchema(clock: Clock, savedWorkout?: Workout) {
  const isSavedDuration = (seconds: number) => seconds === savedWorkout?.activeSeconds;
  const duration = durationSchema
    .refine(seconds => seconds > 0 || isSavedDuration(seconds), {
      path: ['minutes'],
      message: 'Enter how long it took',
    })
    .refine(seconds => seconds <= MAX_HOURS * 3600 || isSavedDuration(seconds), {
      path: ['minutes'],
      message: `Max ${MAX_HOURS} hours`,
    });

  return fieldsSchema.extend({ duration }).transform((fields, context): WorkoutInput => {
    const { mode, duration: activeSeconds, distanceKm, note } = fields;
    const currentTime = clock.getCurrentTime();
    const startTime = fields.startTime ?? addSeconds(currentTime, -activeSeconds);
    const isTimingUnchanged =
      isSavedDuration(activeSeconds) && startTime.toISOString() === savedWorkout?.startedAt;
    if (!isTimingUnchanged && addSeconds(startTime, activeSeconds) > currentTime) {
      const message = 'That would end in the future';
      context.addIssue({ code: 'custom', path: ['duration', 'minutes'], message });
    }
    const distanceM = distanceKm === null ? null : Math.round(distanceKm * 1000);
    return { mode, startTime, activeSeconds, distanceM, note };
  });
}

/** Returns the start of a workout of `duration` that ends at `endTime`. Invalid text counts as 0. */
export function inferStartTime(duration: WorkoutFormValues['duration'], endTime: Date): Date {
  const activeSeconds = durationSchema.safeParse(duration).data ?? 0;
  return addSeconds(endTime, -Math.min(activeSeconds, MAX_HOURS * 3600));
}

export function createEmptyFormValues(mode: WorkoutMode): WorkoutFormValues {
  const duration = { hours: '', minutes: '', seconds: '' };
  return { mode, startTime: null, duration, distanceKm: '', note: '' };
}

export function toFormValues(workout: Workout, region: Region): WorkoutFormValues {
  const { mode, distanceM, note } = workout;
  const { hours, minutes, seconds } = splitDuration(workout.activeSeconds);
  return {
    mode,
    startTime: new Date(workout.startedAt),
    duration: { hours: String(hours), minutes: String(minutes), seconds: String(seconds) },
    distanceKm: distanceM === null ? '' : formatDecimalInput(distanceM / 1000, region),
    note,
  };
}

export function createMissingTimeSchema(maxMinutes: number) {
  return z.object({
    minutes: createNumberSchema({
      minimum: 0,
      maximum: maxMinutes,
      maxDecimalCount: 0,
      rangeMessage: `Enter up to ${maxMinutes} min`,
    }),
  });
}
