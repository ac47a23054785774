/** A phone ranks the results for so many foods in a few frames. */
const AT_ONCE = 10;

/** Works on several at once, since statements that are sent in one tick make one round trip. */
export async function sideBySide<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let at = 0; at < items.length; at += AT_ONCE)
    results.push(...(await Promise.all(items.slice(at, at + AT_ONCE).map(work))));
  return results;
}
