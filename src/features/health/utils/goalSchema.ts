import { z } from 'zod/v3';
import type { Region } from '../../../services/Region';
import { createNumberSchema } from '../../../utils/fieldSchemas';
import type { GoalKind } from '../../goals/types';
import { GOAL_RULES } from '../../goals/utils/goalRules';
import { formatGoalBounds } from './goalFormats';

export function createGoalSchema(kind: GoalKind, region: Region) {
  const { minimum, maximum } = GOAL_RULES[kind];
  const rangeMessage = `Enter a number from ${formatGoalBounds(kind, region)}`;
  return z.object({
    target: createNumberSchema({ minimum, maximum, maxDecimalCount: 0, rangeMessage }),
    isActive: z.boolean(),
  });
}
