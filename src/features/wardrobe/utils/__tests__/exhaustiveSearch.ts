import { sumNumbers } from '../../../../utils/sumNumbers';
import type { ClothingItem, ItemType, SuggestionRequest } from '../../types';
import { countColorClashes } from '../colorHarmony';

// The rules are restated here, so that the search under test is not its own reference.
const EXPECTED_TARGET_WARMTH = { spring: 3, summer: 1, autumn: 3, winter: 4 };
const FORMALITY_LEVELS = { casual: 0, smart: 1, formal: 2 };
const SLOT_TYPES: ItemType[][] = [['outer'], ['top', 'dress'], ['bottom', 'dress'], ['shoes']];
const DAY_MS = 86_400_000;

export function filterByTypes(items: readonly ClothingItem[], ...types: ItemType[]) {
  return items.filter(item => types.includes(item.type));
}

export function getOutfitKey(items: readonly ClothingItem[]): string {
  return items.map(item => item.id).join();
}

function isValidOutfit(outfit: ClothingItem[], { season, pinnedItemIds }: SuggestionRequest) {
  const levels = outfit.map(item => FORMALITY_LEVELS[item.formality]);
  return (
    outfit.every(item => item.seasons.includes(season) || item.seasons.includes('all-season')) &&
    Math.max(...levels) - Math.min(...levels) <= 1 &&
    (EXPECTED_TARGET_WARMTH[season] >= 3 || filterByTypes(outfit, 'outer').length === 0) &&
    pinnedItemIds.every(id => outfit.some(item => item.id === id))
  );
}

/** Lists every outfit that obeys the hard rules and the pins, whether or not it has been shown. */
export function listValidOutfits(request: SuggestionRequest): ClothingItem[][] {
  const { items } = request;
  const pairs = filterByTypes(items, 'top').flatMap(top =>
    filterByTypes(items, 'bottom').map(bottom => [top, bottom]),
  );
  return [...pairs, ...filterByTypes(items, 'dress').map(dress => [dress])]
    .flatMap(base => filterByTypes(items, 'shoes').map(shoes => [...base, shoes]))
    .flatMap(outfit => [outfit, ...filterByTypes(items, 'outer').map(outer => [outer, ...outfit])])
    .filter(outfit => isValidOutfit(outfit, request));
}

/** Returns the ranking criteria in order of priority. Lower is better. */
export function scoreOutfit(outfit: ClothingItem[], { season, today }: SuggestionRequest) {
  const targetWarmth = EXPECTED_TARGET_WARMTH[season];
  const [outer, upper, lower, shoes] = SLOT_TYPES.map(types => filterByTypes(outfit, ...types)[0]);
  const slots = targetWarmth >= 3 ? [outer, upper, lower, shoes] : [upper, lower, shoes];
  const getAgeDays = (item?: ClothingItem) =>
    item?.lastWornAt ? (Date.parse(today) - Date.parse(item.lastWornAt)) / DAY_MS : Infinity;
  const wornAgesDays = slots.map(getAgeDays).filter(Number.isFinite);
  return [
    getAgeDays(upper) <= 1 ? 1 : 0,
    sumNumbers(slots.map(item => Math.abs((item?.warmth ?? 0) - targetWarmth))),
    wornAgesDays.length,
    -sumNumbers(wornAgesDays),
    countColorClashes(outfit),
  ];
}

function compareScores(first: number[], second: number[]): number {
  return first.map((value, index) => value - (second[index] ?? 0)).find(Boolean) ?? 0;
}

export function findBestScore(outfits: ClothingItem[][], request: SuggestionRequest) {
  return outfits.map(outfit => scoreOutfit(outfit, request)).sort(compareScores)[0];
}
