import { sumNumbers } from '../../../../utils/sumNumbers';
import type { ClothingItem, ItemType, SuggestionRequest } from '../../types';
import { countColorClashes } from '../colorHarmony';

// The rules are restated here, so that the search under test is not its own reference.
const EXPECTED_TARGET_WARMTH = { spring: 3, summer: 1, autumn: 3, winter: 4 };
const FORMALITY_LEVELS = { casual: 0, smart: 1, formal: 2 };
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
export function scoreItems(items: ClothingItem[], { season, today, history }: SuggestionRequest) {
  const weightedItems = [...items, ...filterByTypes(items, 'dress')];
  const getWornMs = (item: ClothingItem) => Date.parse(item.lastWornAt ?? '1970-01-01');
  const getShownCount = (item: ClothingItem) => history.shownCountsByItemId.get(item.id) ?? 0;
  const yesterdayMs = Date.parse(today) - DAY_MS;
  return [
    filterByTypes(items, 'top', 'dress').filter(item => getWornMs(item) >= yesterdayMs).length,
    sumNumbers(weightedItems.map(item => Math.abs(item.warmth - EXPECTED_TARGET_WARMTH[season]))),
    sumNumbers(filterByTypes(items, 'shoes', 'outer').map(getShownCount)),
    sumNumbers(weightedItems.map(getWornMs)),
    countColorClashes(items),
    sumNumbers(items.map(getShownCount)),
  ];
}

function compareScores(first: number[], second: number[]): number {
  return first.map((value, index) => value - (second[index] ?? 0)).find(Boolean) ?? 0;
}

export function findBestScore(outfits: ClothingItem[][], request: SuggestionRequest) {
  return outfits.map(outfit => scoreItems(outfit, request)).sort(compareScores)[0];
}
