import type { Region } from '../../../services/Region';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import type { StepDay } from '../types';

const CM_PER_KM = 100_000;

/** Returns "1 step" or "8,432 steps". */
export function formatStepCount(steps: number, region: Region): string {
  return `${formatNumber(steps, region)} ${pluralizeNoun(steps, 'step')}`;
}

/** Returns the kilometres that `steps` cover, with one decimal and no unit. */
export function formatDistanceKm(steps: number, strideCm: number, region: Region): string {
  return formatNumber((steps * strideCm) / CM_PER_KM, region, 1);
}

/** Returns "8,432 steps" or "10,610 steps, goal met". */
export function formatDayResult({ steps, isGoalMet }: StepDay, region: Region): string {
  return formatStepCount(steps, region) + (isGoalMet ? ', goal met' : '');
}
