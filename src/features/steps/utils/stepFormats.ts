import type { Region } from '../../../services/Region';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';

/** Returns "1 step" or "8,432 steps". */
export function formatStepCount(steps: number, region: Region): string {
  return `${formatNumber(steps, region)} ${pluralizeNoun(steps, 'step')}`;
}
