import type {
  ClothingItem,
  ItemType,
  RequiredItemType,
  SuggestedOutfit,
  Suggestion,
  SuggestionHistory,
  SuggestionRequest,
} from '../types';
import { findBestOutfit } from './findBestOutfit';
import { findOutfitVariation } from './findOutfitVariation';
import { isSuggestible } from './seasons';
import { sortOutfitItems } from './sortOutfitItems';

export const EMPTY_HISTORY: SuggestionHistory = {
  shownOutfits: [],
  shownCountsByItemId: new Map(),
};

const BASE_TYPES: readonly ItemType[] = ['top', 'bottom', 'dress'];

function areTypesExclusive(first: ItemType, second: ItemType): boolean {
  if (first === 'dress') return BASE_TYPES.includes(second);
  if (second === 'dress') return BASE_TYPES.includes(first);
  return first === second;
}

/** A pin on an item that does not suit the season has no effect. */
function listCandidates({ items, season, pinnedItemIds }: SuggestionRequest): ClothingItem[] {
  const seasonItems = items.filter(item => isSuggestible(item, season));
  const pinnedItems = seasonItems.filter(item => pinnedItemIds.includes(item.id));
  return seasonItems.filter(item =>
    pinnedItems.every(pinned => pinned === item || !areTypesExclusive(pinned.type, item.type)),
  );
}

function findMissingType(items: readonly ClothingItem[]): RequiredItemType | undefined {
  const types = new Set(items.map(item => item.type));
  const requiredTypes: RequiredItemType[] = types.has('dress')
    ? ['shoes']
    : ['top', 'bottom', 'shoes'];
  return requiredTypes.find(type => !types.has(type));
}

/** Removes only the bases made of `candidates`. Those of other seasons still count as shown. */
function restartHistory(history: SuggestionHistory, candidates: readonly ClothingItem[]) {
  const candidateIds = new Set(candidates.map(item => item.id));
  const shownOutfits = history.shownOutfits.filter(
    ({ baseIds }) => !baseIds.every(id => candidateIds.has(id)),
  );
  return { ...history, shownOutfits };
}

function appendToHistory(history: SuggestionHistory, items: readonly ClothingItem[]) {
  const itemIds = items.map(item => item.id);
  const baseIds = items.filter(item => BASE_TYPES.includes(item.type)).map(item => item.id);
  const shownCountsByItemId = new Map(history.shownCountsByItemId);
  for (const id of itemIds) shownCountsByItemId.set(id, (shownCountsByItemId.get(id) ?? 0) + 1);
  return { shownOutfits: [...history.shownOutfits, { itemIds, baseIds }], shownCountsByItemId };
}

function findSuggestion(request: SuggestionRequest, hasRestarted: boolean): SuggestedOutfit | null {
  const outfitItems = findBestOutfit(request) ?? findOutfitVariation(request);
  if (!outfitItems) return null;
  const items = sortOutfitItems(outfitItems);
  const nextHistory = appendToHistory(request.history, items);
  return { status: 'found', items, hasRestarted, nextHistory };
}

/** Returns the next outfit for `request`, or the reason why no valid outfit exists. */
export function suggestOutfit(request: SuggestionRequest): Suggestion {
  const items = listCandidates(request);
  const missingType = findMissingType(items);
  if (missingType) return { status: 'missingType', missingType };

  const unshownOutfit = findSuggestion({ ...request, items }, false);
  if (unshownOutfit) return unshownOutfit;

  const history = restartHistory(request.history, items);
  return findSuggestion({ ...request, items, history }, true) ?? { status: 'formalityClash' };
}
