/** Returns the first of the `items` with the highest score, or `undefined` if none scores above 0. */
export function findHighestScoring<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(1, ...scores))];
}
