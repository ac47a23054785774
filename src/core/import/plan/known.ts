import { groupBy } from '../../numbers/group-by';

/**
 * Pairs each incoming entry with at most one of the diary's, so two equal rows stay two entries.
 * Each way of telling entries apart is tried on what those before it left unpaired.
 */
export function findKnown<Entry>(
  incoming: readonly Entry[],
  existing: readonly Entry[],
  ...keys: ((entry: Entry) => string)[]
): Set<Entry> {
  const known = new Set<Entry>();
  let unpaired = existing;

  for (const keyOf of keys) {
    if (unpaired.length === 0 || known.size === incoming.length) break;

    const byKey = groupBy(unpaired, keyOf);
    for (const entry of incoming) {
      if (!known.has(entry) && byKey.get(keyOf(entry))?.pop()) known.add(entry);
    }
    unpaired = [...byKey.values()].flat();
  }
  return known;
}
