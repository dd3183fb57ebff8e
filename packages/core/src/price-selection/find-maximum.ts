/** Returns the first item with the highest score. */
export function findMaximum<TItem>(
  items: readonly TItem[],
  getScore: (item: TItem) => number,
): TItem | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
