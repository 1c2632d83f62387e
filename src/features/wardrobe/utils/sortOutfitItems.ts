import type { ClothingItem, ItemType } from '../types';

const DISPLAY_ORDER: ItemType[] = ['outer', 'dress', 'top', 'bottom', 'shoes', 'accessory'];

/** Returns `items` in the order in which an outfit is shown and read out. */
export function sortOutfitItems(items: readonly ClothingItem[]): ClothingItem[] {
  return [...items].sort(
    (first, second) => DISPLAY_ORDER.indexOf(first.type) - DISPLAY_ORDER.indexOf(second.type),
  );
}
