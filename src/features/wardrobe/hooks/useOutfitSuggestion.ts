import { useEffect, useMemo, useState } from 'react';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../hooks/useServices';
import { listAllItems } from '../service/itemRepository';
import { getSuggestionHistory, setSuggestionHistory } from '../store/suggestionHistoryStore';
import type { ClothingItem, Season, SuggestionRequest } from '../types';
import { findSuggestibleSeason, isSuggestible } from '../utils/seasons';
import { suggestOutfit } from '../utils/suggestOutfit';
import { useCurrentSeason } from './useCurrentSeason';

/**
 * Holds the suggestion on screen. Its request is a snapshot, so that pinning an item or marking
 * the outfit worn does not replace it.
 */
export function useOutfitSuggestion(
  initialItems: readonly ClothingItem[],
  initialPinnedId?: string,
) {
  const { database } = useServices();
  const { runAction } = useExclusiveAction();
  const today = useCurrentDate();
  const currentSeason = useCurrentSeason();
  const [pinnedItemIds, setPinnedItemIds] = useState(initialPinnedId ? [initialPinnedId] : []);

  function createRequest(
    items: readonly ClothingItem[],
    season: Season,
    pinnedIds: string[],
  ): SuggestionRequest {
    const history = getSuggestionHistory(today);
    return { items, season, today, pinnedItemIds: pinnedIds, history };
  }

  const [request, setRequest] = useState(() => {
    const pinnedItem = initialItems.find(item => item.id === initialPinnedId);
    const pinnedSeason = pinnedItem && findSuggestibleSeason(pinnedItem, currentSeason);
    return createRequest(initialItems, pinnedSeason ?? currentSeason, pinnedItemIds);
  });
  const suggestion = useMemo(() => suggestOutfit(request), [request]);
  useEffect(() => {
    if (suggestion.status === 'found') setSuggestionHistory(request.today, suggestion.nextHistory);
  }, [request.today, suggestion]);

  /** Releases the pins on items that do not suit `season`. */
  function suggestForSeason(season: Season): void {
    runAction(async () => {
      // Not a refetch of useAllItems: a commit would cancel it, which returns the old items.
      const items = await listAllItems(database);
      const keptIds = items
        .filter(item => pinnedItemIds.includes(item.id) && isSuggestible(item, season))
        .map(item => item.id);
      setPinnedItemIds(keptIds);
      setRequest(createRequest(items, season, keptIds));
    });
  }

  function suggestWithoutPins(): void {
    setPinnedItemIds([]);
    setRequest(createRequest(request.items, request.season, []));
  }

  function togglePin(itemId: string): void {
    setPinnedItemIds(ids =>
      ids.includes(itemId) ? ids.filter(id => id !== itemId) : [...ids, itemId],
    );
  }

  return { request, suggestion, pinnedItemIds, suggestForSeason, suggestWithoutPins, togglePin };
}
