import type { ItemColor } from '../types';

/** These go with everything. Blue is among them because most blue clothes are denim. */
const NEUTRAL_COLORS: ReadonlySet<ItemColor> = new Set<ItemColor>([
  'black',
  'white',
  'grey',
  'beige',
  'brown',
  'navy',
  'blue',
]);

/** Neighbours on the color wheel, listed in one direction. */
const ADJACENT_COLORS: Partial<Record<ItemColor, ItemColor>> = {
  green: 'yellow',
  yellow: 'orange',
  orange: 'red',
  red: 'pink',
  pink: 'purple',
};

function isColorClash(first: ItemColor, second: ItemColor): boolean {
  if (NEUTRAL_COLORS.has(first) || NEUTRAL_COLORS.has(second)) return false;
  if (first === second) return first === 'patterned';
  return ADJACENT_COLORS[first] !== second && ADJACENT_COLORS[second] !== first;
}

/** Counts the pairs of `items` whose colors do not go together. */
export function countColorClashes(items: readonly { color: ItemColor }[]): number {
  let clashCount = 0;
  items.forEach((item, index) => {
    for (const laterItem of items.slice(index + 1)) {
      if (isColorClash(item.color, laterItem.color)) clashCount += 1;
    }
  });
  return clashCount;
}
