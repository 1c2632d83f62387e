import { createUiStore } from '../../../utils/uiStores';
import type { ItemFilter } from '../types';

export const useItemFilterStore = createUiStore<ItemFilter>(() => ({
  season: null,
  type: null,
  sortOrder: 'newest',
}));

export function updateItemFilter(changes: Partial<ItemFilter>): void {
  useItemFilterStore.setState(changes);
}
