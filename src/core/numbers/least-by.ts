/** The item that costs least, and the first of those that cost the same. */
export function leastBy<Item>(items: readonly Item[], costOf: (item: Item) => number) {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}
