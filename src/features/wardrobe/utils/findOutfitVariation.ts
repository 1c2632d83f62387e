import type { ClothingItem, ItemType, SuggestionRequest } from '../types';
import { findBestOutfit } from './findBestOutfit';

const VARIED_TYPES: readonly ItemType[] = ['shoes', 'outer'];

/**
 * If the whole base is pinned, returns its best outfit with shoes, or else an outer layer, that it
 * has not been shown with. `request.items` must be limited as for `findBestOutfit`.
 */
export function findOutfitVariation(request: SuggestionRequest): ClothingItem[] | undefined {
  const isPinned = (id: string) =>
    request.pinnedItemIds.includes(id) && request.items.some(item => item.id === id);
  const shownIds = request.history.shownOutfits
    .filter(outfit => outfit.baseIds.every(isPinned))
    .flatMap(outfit => outfit.itemIds);
  if (shownIds.length === 0) return undefined;

  const history = { ...request.history, shownOutfits: [] };
  for (const type of VARIED_TYPES) {
    const items = request.items.filter(item => item.type !== type || !shownIds.includes(item.id));
    const outfitItems = findBestOutfit({ ...request, items, history });
    if (outfitItems?.some(item => item.type === type)) return outfitItems;
  }
  return undefined;
}
