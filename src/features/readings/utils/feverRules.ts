import type { Reading } from '../types';

export const FEVER_THRESHOLD_C = 37.3;

export function isFeverish(tempC: number | null): boolean {
  return tempC !== null && tempC >= FEVER_THRESHOLD_C;
}

export function isSickReading({ tempC, feeling }: Pick<Reading, 'tempC' | 'feeling'>): boolean {
  return isFeverish(tempC) || feeling === 'unwell';
}
