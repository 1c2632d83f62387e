import {
  FORMALITIES,
  type ClothingItem,
  type Formality,
  type ItemType,
  type SuggestionRequest,
} from '../types';
import { listNonNeutralColors } from './colorHarmony';
import {
  compareCombinations,
  mergeCombinations,
  rankAbsentOuterLayer,
  rankItems,
  type Combination,
} from './outfitRanking';

/** Every valid outfit lies within one of these ranges. */
const FORMALITY_RANGES: Formality[][] = [FORMALITIES.slice(0, 2), FORMALITIES.slice(1)];

function listFormalityRanges(items: readonly ClothingItem[]): Formality[][] {
  return FORMALITY_RANGES.filter(range => items.every(item => range.includes(item.formality)));
}

function groupByColors(combinations: readonly Combination[]): Combination[][] {
  const groups = new Map<string, Combination[]>();
  for (const combination of combinations) {
    const colorKey = listNonNeutralColors(combination.items).sort().join();
    const group = groups.get(colorKey) ?? [];
    group.push(combination);
    groups.set(colorKey, group);
  }
  return [...groups.values()];
}

function findBestCombination(combinations: readonly Combination[]): Combination | undefined {
  let best: Combination | undefined;
  for (const combination of combinations) {
    if (!best || compareCombinations(combination, best) < 0) best = combination;
  }
  return best;
}

/**
 * Color is the only criterion that depends on the rest of the outfit. Among combinations of the
 * same non-neutral colors, the best stays the best whatever is added, so the others are dropped.
 */
function selectBestPerColors(combinations: readonly Combination[]): Combination[] {
  return groupByColors(combinations).flatMap(group => findBestCombination(group) ?? []);
}

function mergeBestPairs(firsts: readonly Combination[], seconds: readonly Combination[]) {
  const bestSeconds = selectBestPerColors(seconds);
  return selectBestPerColors(firsts).flatMap(first =>
    bestSeconds.map(second => mergeCombinations(first, second)),
  );
}

function rankItemsOfType(type: ItemType, request: SuggestionRequest): Combination[] {
  const items = request.items.filter(item => item.type === type);
  return rankItems(items, request);
}

/** A top from a shown base has fewer bottoms left than the others, so it cannot replace them. */
function listCandidateTops(request: SuggestionRequest): Combination[] {
  const shownIds = new Set(request.history.shownOutfits.flatMap(outfit => outfit.baseIds));
  const isShown = ({ items }: Combination) => items.some(item => shownIds.has(item.id));
  const tops = rankItemsOfType('top', request);
  return [...selectBestPerColors(tops.filter(top => !isShown(top))), ...tops.filter(isShown)];
}

/** Lists the unshown dresses, and each candidate top with its best unshown bottom of each color. */
function listUnshownBases(request: SuggestionRequest): Combination[] {
  const shownKeys = new Set(request.history.shownOutfits.map(outfit => outfit.baseIds.join()));
  const isUnshown = (items: ClothingItem[]) => !shownKeys.has(items.map(item => item.id).join());

  const bottomGroups = groupByColors(rankItemsOfType('bottom', request));
  const pairs = listCandidateTops(request).flatMap(top =>
    bottomGroups.flatMap(bottoms => {
      const bottom = bottoms.find(({ items }) => isUnshown(top.items.concat(items)));
      return bottom ? mergeCombinations(top, bottom) : [];
    }),
  );
  return pairs.concat(rankItemsOfType('dress', request).filter(dress => isUnshown(dress.items)));
}

/** Lists outfits among which is the best unshown one. It does not check formality. */
function listCandidateOutfits(request: SuggestionRequest): Combination[] {
  const outerLayers = rankItemsOfType('outer', request);
  return mergeBestPairs(
    mergeBestPairs(listUnshownBases(request), rankItemsOfType('shoes', request)),
    outerLayers.length > 0 ? outerLayers : [rankAbsentOuterLayer(request.season)],
  );
}

/**
 * Returns the best outfit whose base has not been shown, without visiting every top and bottom pair.
 * `request.items` must already be limited to the season and to what the pins allow.
 */
export function findBestOutfit(request: SuggestionRequest): ClothingItem[] | undefined {
  const pinnedItems = request.items.filter(item => request.pinnedItemIds.includes(item.id));
  const outfits = listFormalityRanges(pinnedItems).flatMap(range => {
    const items = request.items.filter(item => range.includes(item.formality));
    return listCandidateOutfits({ ...request, items });
  });
  return findBestCombination(outfits)?.items;
}
