import type { LocalDate } from '../../../types/calendar';
import type { Hemisphere } from '../../preferences/types';
import { SEASONS, type ClothingItem, type Season, type SeasonTag } from '../types';

export const TARGET_WARMTH: Record<Season, number> = { spring: 3, summer: 1, autumn: 3, winter: 4 };

const MIN_OUTER_LAYER_TARGET_WARMTH = 3;

/** Uses meteorological seasons: northern spring is March to May. */
export function getSeason(date: LocalDate, hemisphere: Hemisphere): Season {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const northernMonthIndex = hemisphere === 'northern' ? monthIndex : (monthIndex + 6) % 12;
  if (northernMonthIndex < 2 || northernMonthIndex === 11) return 'winter';
  if (northernMonthIndex < 5) return 'spring';
  return northernMonthIndex < 8 ? 'summer' : 'autumn';
}

/** Returns whether `item` may be part of a suggested outfit for `season`. */
export function isSuggestible(item: ClothingItem, season: Season): boolean {
  if (item.type === 'accessory') return false;
  if (item.type === 'outer' && TARGET_WARMTH[season] < MIN_OUTER_LAYER_TARGET_WARMTH) return false;
  return item.seasons.includes(season) || item.seasons.includes('all-season');
}

/** Returns the first season, from `currentSeason` on, whose outfits may contain `item`. */
export function findSuggestibleSeason(
  item: ClothingItem,
  currentSeason: Season,
): Season | undefined {
  const remainingSeasons = SEASONS.slice(SEASONS.indexOf(currentSeason));
  return [...remainingSeasons, ...SEASONS].find(season => isSuggestible(item, season));
}

/** Applies a press on `pressedTag`. "all-season" is selected whenever no single season is. */
export function toggleSeasonTag(tags: readonly SeasonTag[], pressedTag: SeasonTag): SeasonTag[] {
  if (pressedTag === 'all-season') return ['all-season'];
  const seasons = SEASONS.filter(season =>
    season === pressedTag ? !tags.includes(season) : tags.includes(season),
  );
  return seasons.length > 0 ? seasons : ['all-season'];
}
