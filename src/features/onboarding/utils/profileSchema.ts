import { z } from 'zod/v3';
import type { Region } from '../../../services/Region';
import { createNumberSchema } from '../../../utils/fieldSchemas';
import { formatNumber } from '../../../utils/numberFormats';
import { GOAL_RULES } from '../../goals/utils/goalRules';
import { optionalWeightSchema } from '../../preferences/utils/settingsSchemas';

export function createProfileSchema(region: Region) {
  const { minimum, maximum } = GOAL_RULES.daily_steps;
  return z.object({
    goalSteps: createNumberSchema({
      minimum,
      maximum,
      maxDecimalCount: 0,
      rangeMessage: `Enter ${formatNumber(minimum, region)} to ${formatNumber(maximum, region)} steps`,
    }),
    weightKg: optionalWeightSchema,
  });
}

export type Profile = z.output<ReturnType<typeof createProfileSchema>>;
