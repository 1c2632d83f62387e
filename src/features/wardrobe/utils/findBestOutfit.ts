import {
  FORMALITIES,
  type ClothingItem,
  type Formality,
  type ItemType,
  type SuggestionRequest,
} from '../types';
import {
  compareCombinations,
  mergeCombinations,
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
    const colorKey = combination.items.map(item => item.color).join();
    const group = groups.get(colorKey) ?? [];
    group.push(combination);
    groups.set(colorKey, group);
  }
  return [...groups.values()];
}

function findBest(combinations: readonly Combination[]): Combination | undefined {
  let best: Combination | undefined;
  for (const combination of combinations) {
    if (!best || compareCombinations(combination, best) < 0) best = combination;
  }
  return best;
}

/**
 * Color is the only criterion that depends on the rest of the outfit. Among combinations of the
 * same colors, the best therefore stays the best whatever is added, and the others can be dropped.
 */
function selectBestPerColors(combinations: readonly Combination[]): Combination[] {
  return groupByColors(combinations).flatMap(group => findBest(group) ?? []);
}

function mergeAllPairs(firsts: readonly Combination[], seconds: readonly Combination[]) {
  return firsts.flatMap(first => seconds.map(second => mergeCombinations(first, second)));
}

function rankItemsOfType(type: ItemType, request: SuggestionRequest): Combination[] {
  const items = request.items.filter(item => item.type === type);
  return rankItems(items, request);
}

/** A top from a shown base has fewer bottoms left than the others, so it cannot replace them. */
function listCandidateTops(request: SuggestionRequest): Combination[] {
  const shownIds = new Set(request.history.shownBases.flat());
  const isShown = ({ items }: Combination) => items.some(item => shownIds.has(item.id));
  const tops = rankItemsOfType('top', request);
  return [...selectBestPerColors(tops.filter(top => !isShown(top))), ...tops.filter(isShown)];
}

/** Lists the unshown dresses, and each candidate top with its best unshown bottom of each color. */
function listUnshownBases(request: SuggestionRequest): Combination[] {
  const shownKeys = new Set(request.history.shownBases.map(itemIds => itemIds.join()));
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

/** Returns the best base with shoes and `pinnedOuter`. It does not check formality. */
function findBestCombination(request: SuggestionRequest, pinnedOuter: ClothingItem | undefined) {
  const bases = selectBestPerColors(listUnshownBases(request));
  const outfits = mergeAllPairs(bases, selectBestPerColors(rankItemsOfType('shoes', request)));
  return findBest(
    pinnedOuter ? mergeAllPairs(outfits, rankItems([pinnedOuter], request)) : outfits,
  );
}

function addOuterLayer(outfit: Combination, request: SuggestionRequest): Combination {
  const layeredOutfits = mergeAllPairs([outfit], rankItemsOfType('outer', request));
  const validOutfits = layeredOutfits.filter(({ items }) => listFormalityRanges(items).length > 0);
  return findBest(validOutfits) ?? outfit;
}

/**
 * Returns the best outfit whose base has not been shown, without visiting every top and bottom pair.
 * `request.items` must already be limited to the season and to what the pins allow. An outer layer
 * is optional, so unless it is pinned it is chosen last, to suit the rest.
 */
export function findBestOutfit(request: SuggestionRequest): ClothingItem[] | undefined {
  const pinnedItems = request.items.filter(item => request.pinnedItemIds.includes(item.id));
  const pinnedOuter = pinnedItems.find(item => item.type === 'outer');

  const outfit = findBest(
    listFormalityRanges(pinnedItems).flatMap(range => {
      const items = request.items.filter(item => range.includes(item.formality));
      return findBestCombination({ ...request, items }, pinnedOuter) ?? [];
    }),
  );
  if (!outfit) return undefined;
  return pinnedOuter ? outfit.items : addOuterLayer(outfit, request).items;
}
