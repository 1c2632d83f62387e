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
  if (first === second) return first === 'patterned';
  return ADJACENT_COLORS[first] !== second && ADJACENT_COLORS[second] !== first;
}

/** Lists the colors of `items` that can clash. */
export function listNonNeutralColors(items: readonly { color: ItemColor }[]): ItemColor[] {
  return items.map(item => item.color).filter(color => !NEUTRAL_COLORS.has(color));
}

/** Counts the pairs of `items` whose colors do not go together. */
export function countColorClashes(items: readonly { color: ItemColor }[]): number {
  const colors = listNonNeutralColors(items);
  return colors.flatMap((color, index) =>
    colors.slice(index + 1).filter(laterColor => isColorClash(color, laterColor)),
  ).length;
}
