import { z } from 'zod/v3';
import type { Clock } from '../../../services/Clock';
import type { Region } from '../../../services/Region';
import { clampNumber } from '../../../utils/clampNumber';
import { createOptionalNumberSchema, createTextSchema } from '../../../utils/fieldSchemas';
import { formatDecimalInput } from '../../../utils/numberFormats';
import type { Reading } from '../types';

const MIN_TEMPERATURE_C = 34;
const MAX_TEMPERATURE_C = 43;
const INITIAL_TEMPERATURE_C = 36.6;
const MAX_NOTE_LENGTH = 200;

const temperatureSchema = createOptionalNumberSchema({
  minimum: MIN_TEMPERATURE_C,
  maximum: MAX_TEMPERATURE_C,
  maxDecimalCount: 1,
  rangeMessage: `Enter ${MIN_TEMPERATURE_C} to ${MAX_TEMPERATURE_C} °C`,
});

export function createReadingSchema(clock: Clock) {
  return z
    .object({
      tempC: temperatureSchema,
      feeling: z.enum(['great', 'ok', 'tired', 'unwell']).nullable(),
      note: createTextSchema(MAX_NOTE_LENGTH),
      /** `null` until the user picks a time. */
      selectedTime: z
        .date()
        .refine(time => time <= clock.getCurrentTime(), "Choose a time that isn't in the future")
        .nullable(),
    })
    .refine(({ tempC, feeling }) => tempC !== null || feeling !== null, {
      path: ['tempC'],
      message: 'Add a temperature or a feeling',
    });
}

type ReadingSchema = ReturnType<typeof createReadingSchema>;
export type ReadingFormValues = z.input<ReadingSchema>;
export type ReadingInput = z.output<ReadingSchema>;

export function getReadingFormValues(
  reading: Reading | undefined,
  region: Region,
): ReadingFormValues {
  const { tempC = null, feeling = null, note = '' } = reading ?? {};
  return {
    tempC: tempC === null ? '' : formatDecimalInput(tempC, region, 1),
    feeling,
    note,
    selectedTime: null,
  };
}

/** Returns `null` if `text` is empty or invalid. */
export function parseTemperature(text: string): number | null {
  return temperatureSchema.safeParse(text).data ?? null;
}

/** Adds `offsetC` within the valid range. Empty or invalid `text` becomes the initial temperature. */
export function adjustTemperatureText(text: string, offsetC: number, region: Region): string {
  const tempC = parseTemperature(text);
  const adjustedTempC =
    tempC === null
      ? INITIAL_TEMPERATURE_C
      : clampNumber(tempC + offsetC, MIN_TEMPERATURE_C, MAX_TEMPERATURE_C);
  return formatDecimalInput(adjustedTempC, region, 1);
}
