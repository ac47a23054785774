import type { Subject } from '../../export/subjects';
import { groupBy } from '../../numbers/group-by';
import type { DateKey } from '../../time/dates';
import type { SkipLine } from '../outcomes';
import type { createFiling } from '../plan/filing';
import type { Addition, Diary, ImportWords, NewEntry, Offer } from '../plan/plan';
import type { Row } from '../rows/row';

export interface Planning {
  diary: Diary;
  today: DateKey;
  words: ImportWords;
  decimalMark: string;
  filing: ReturnType<typeof createFiling>;
  /** The file's latest so far that is in no doubt. */
  lastWeighIn?: NewEntry<'body'>;
  add: (addition: Addition) => unknown;
  skip: SkipLine;
}

export type InRow<Value> = Value & { row: Row };

type Offers<Kind extends Subject> = (InRow<Offer<Kind>> | null)[];

/** How one kind of entry is imported. */
export interface Importer<Kind extends Subject, Found = Offer<Kind>> {
  /** What one row holds of it. */
  read(row: Row, planning: Planning): InRow<Found> | InRow<Found>[] | null;
  /** What a day's finds come to, beside what the diary has on that day. */
  plan(
    found: InRow<Found>[],
    logged: NewEntry<Kind>[],
    planning: Planning,
  ): Offers<Kind> | Promise<Offers<Kind>>;
}

/**
 * Pairs each find with at most one of the diary's entries, so two equal rows stay two entries.
 * Each way of telling entries apart is tried on what those before it left unpaired.
 */
export function withoutKnown<Entry, Found extends InRow<{ entry: Entry }>>(
  found: Found[],
  logged: readonly Entry[],
  [keyOf, ...others]: ((entry: Entry) => string)[],
): Found[] {
  if (!keyOf || logged.length === 0) return found;

  const unpaired = groupBy(logged, keyOf);
  const fresh = found.filter(
    ({ row, entry }) => !unpaired.get(keyOf(entry))?.pop() || row.skip('known'),
  );
  return withoutKnown(fresh, [...unpaired.values()].flat(), others);
}
