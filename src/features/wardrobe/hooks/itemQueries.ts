import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { usePagedDatabaseQuery } from '../../../hooks/usePagedDatabaseQuery';
import { useServices } from '../../../hooks/useServices';
import {
  countItems,
  findItem,
  listAllItems,
  listFilteredItems,
  listItemsByIds,
} from '../service/itemRepository';
import { listRecentWearDates } from '../service/wearRepository';
import type { ItemFilter, Season } from '../types';

const PREVIEW_ITEM_COUNT = 3;
const RECENT_WEAR_COUNT = 5;

export function useWardrobeOverview(season: Season) {
  return useDatabaseQuery(['wardrobeOverview', season], async database => ({
    itemCount: await countItems(database),
    previewItems: await listFilteredItems(
      database,
      { season, type: null, sortOrder: 'leastWorn' },
      { limit: PREVIEW_ITEM_COUNT, offset: 0 },
    ),
  }));
}

export function useFilteredItems(filter: ItemFilter) {
  return usePagedDatabaseQuery(['filteredItems', filter], (database, bounds) =>
    listFilteredItems(database, filter, bounds),
  );
}

/** The data is `null` once the item has been deleted. */
export function useItemDetail(itemId: string) {
  return useDatabaseQuery(['itemDetail', itemId], async database => {
    const item = await findItem(database, itemId);
    if (!item) return null;
    return { item, wearDates: await listRecentWearDates(database, itemId, RECENT_WEAR_COUNT) };
  });
}

export function useItemsByIds(itemIds: readonly string[]) {
  return useDatabaseQuery(['itemsByIds', itemIds], database => listItemsByIds(database, itemIds));
}

/** Reads on each mount, but not after a commit, which it would slow down. */
export function useAllItems() {
  const { database } = useServices();
  return useQuery({
    queryKey: ['allItems', useId()],
    queryFn: () => listAllItems(database),
    staleTime: 'static',
    gcTime: 0,
  });
}
