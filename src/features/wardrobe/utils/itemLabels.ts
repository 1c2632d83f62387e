import type { LocalDate } from '../../../types/calendar';
import { countDaysBetween } from '../../../utils/dates';
import { capitalizeText, pluralizeNoun } from '../../../utils/text';
import type { Formality, ItemColor, ItemType, SeasonTag } from '../types';

const WARMTH_LABELS = ['Very light', 'Light', 'Mid-weight', 'Warm', 'Very warm'];

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** Pairs each stored value with its label, which is the same word capitalized. */
export function createOptions<Value extends Formality | ItemType | SeasonTag>(
  values: readonly Value[],
) {
  return values.map(value => ({ value, label: capitalizeText(value) }));
}

export function getWarmthLabel(warmth: number): string {
  const label = WARMTH_LABELS[warmth - 1];
  if (!label) throw new Error(`warmth must be an integer from 1 to 5, received ${warmth}`);
  return label;
}

/** Returns "4 · Warm". */
export function formatWarmth(warmth: number): string {
  return `${warmth} · ${getWarmthLabel(warmth)}`;
}

/** Returns "Green top". */
export function getDefaultItemName(color: ItemColor, type: ItemType): string {
  return `${capitalizeText(color)} ${type === 'outer' ? 'outerwear' : type}`;
}

function formatElapsedUnits(unitCount: number, unit: string): string {
  return `${unitCount} ${pluralizeNoun(unitCount, unit)} ago`;
}

/** Returns "today", "yesterday", "9 days ago", "3 months ago" or "1 year ago". */
export function formatWearAge(wornOn: LocalDate, today: LocalDate): string {
  const ageDays = countDaysBetween(wornOn, today);
  if (ageDays <= 0) return 'today';
  if (ageDays === 1) return 'yesterday';
  if (ageDays < 2 * DAYS_PER_MONTH) return formatElapsedUnits(ageDays, 'day');
  if (ageDays < DAYS_PER_YEAR)
    return formatElapsedUnits(Math.floor(ageDays / DAYS_PER_MONTH), 'month');
  return formatElapsedUnits(Math.floor(ageDays / DAYS_PER_YEAR), 'year');
}
