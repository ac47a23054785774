import { uniqBy } from 'es-toolkit';

/** Counts rows of a source that do not reach the catalogue, so that none is lost unseen. */
export type LeaveOut = (reason: string, rowCount?: number) => void;

export const NO_ROOM = 'no room in the catalogue';

export const countingIn =
  (counts: Record<string, number>, prefix = ''): LeaveOut =>
  (reason, rowCount = 1) => {
    if (rowCount > 0) counts[prefix + reason] = (counts[prefix + reason] ?? 0) + rowCount;
  };

/** The items in which `faultOf` finds nothing. The others are counted under their fault. */
export function withoutFaulty<Item>(
  items: readonly Item[],
  faultOf: (item: Item) => string | null,
  leaveOut: LeaveOut,
): Item[] {
  return items.filter((item) => {
    const fault = faultOf(item);
    if (fault) leaveOut(fault);
    return !fault;
  });
}

/** The first of the items that share a key. The others are counted. */
export function withoutRepeats<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  leaveOut: LeaveOut,
): Item[] {
  const distinct = uniqBy(items, keyOf);
  leaveOut('listed twice', items.length - distinct.length);
  return distinct;
}
