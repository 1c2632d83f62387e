import { z } from 'zod/v3';
import type { Region } from '../../../services/Region';
import { createGoalSchema } from '../../health/utils/goalSchema';
import { optionalWeightSchema } from '../../preferences/utils/settingsSchemas';

export function createProfileSchema(region: Region) {
  return z.object({
    goalSteps: createGoalSchema('daily_steps', region).shape.target,
    weightKg: optionalWeightSchema,
  });
}

export type Profile = z.output<ReturnType<typeof createProfileSchema>>;
