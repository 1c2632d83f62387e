import { shiftDate } from '../../../utils/dates';
import type { ClothingItem, Season, SuggestionRequest } from '../types';
import { countColorClashes } from './colorHarmony';
import { TARGET_WARMTH } from './seasons';

/** One or more items with their ranking criteria, in order of priority. Lower values are better. */
export interface Combination {
  items: ClothingItem[];
  /** Counts the tops and dresses that were worn today or yesterday. */
  recentWearCount: number;
  warmthDistance: number;
  /** The sum of `lastWornAt` as epoch milliseconds. An item that was never worn adds 0. */
  lastWornTotalMs: number;
  colorClashCount: number;
  /** Counts earlier suggestions of `items`, so that otherwise equal items alternate. */
  shownCount: number;
}

/** Returns a negative number if `first` ranks before `second`. */
export function compareCombinations(first: Combination, second: Combination): number {
  return (
    first.recentWearCount - second.recentWearCount ||
    first.warmthDistance - second.warmthDistance ||
    first.lastWornTotalMs - second.lastWornTotalMs ||
    first.colorClashCount - second.colorClashCount ||
    first.shownCount - second.shownCount
  );
}

/** Returns a combination for each one of `items`, best first. */
export function rankItems(
  items: readonly ClothingItem[],
  { season, today, history }: SuggestionRequest,
): Combination[] {
  const yesterday = shiftDate(today, -1);
  const combinations = items.map((item): Combination => {
    const { id, type, warmth, lastWornAt } = item;
    // A dress is compared with a top and a bottom together.
    const weight = type === 'dress' ? 2 : 1;
    const isRecentlyWorn = lastWornAt !== null && lastWornAt >= yesterday;
    return {
      items: [item],
      recentWearCount: isRecentlyWorn && (type === 'top' || type === 'dress') ? 1 : 0,
      warmthDistance: weight * Math.abs(warmth - TARGET_WARMTH[season]),
      lastWornTotalMs: lastWornAt === null ? 0 : weight * Date.parse(lastWornAt),
      colorClashCount: 0,
      shownCount: history.shownCountsByItemId.get(id) ?? 0,
    };
  });
  return combinations.sort(compareCombinations);
}

/** The absence of an outer layer has warmth 0, so it ranks after every outer layer. */
export function rankAbsentOuterLayer(season: Season): Combination {
  return {
    items: [],
    recentWearCount: 0,
    warmthDistance: TARGET_WARMTH[season],
    lastWornTotalMs: 0,
    colorClashCount: 0,
    shownCount: 0,
  };
}

export function mergeCombinations(first: Combination, second: Combination): Combination {
  const items = first.items.concat(second.items);
  return {
    items,
    recentWearCount: first.recentWearCount + second.recentWearCount,
    warmthDistance: first.warmthDistance + second.warmthDistance,
    lastWornTotalMs: first.lastWornTotalMs + second.lastWornTotalMs,
    colorClashCount: countColorClashes(items),
    shownCount: first.shownCount + second.shownCount,
  };
}
