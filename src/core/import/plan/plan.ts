import type { ActivityChoices } from '../../exercise/activity';
import type { Entries, Subject } from '../../export/subjects';
import type { MemoIconName } from '../../memos/memo';
import { groupBy } from '../../numbers/group-by';
import type { OnProgress } from '../../tasks/progress';
import type { DateKey } from '../../time/dates';
import type { Ask, Habit } from '../reading/reading';
import type { Row, SkipReason } from '../rows/row';
import type { Line } from '../sheet/sheet';
import type { createFiling, Kinds } from './filing';

/** An entry with one of these doubts is left out unless the user takes it. */
const GRAVE_DOUBTS = ['cutOff', 'total', 'differs', 'joinsMemo'] as const;
export const DOUBTS = [...GRAVE_DOUBTS, 'shortLine', 'garbled', 'weightJump', 'dateJump'] as const;
export type Doubt = (typeof DOUBTS)[number];

export const isGrave = (doubt?: Doubt): doubt is (typeof GRAVE_DOUBTS)[number] =>
  doubt !== undefined && GRAVE_DOUBTS.some((grave) => grave === doubt);

export type NewEntry<Kind extends Subject> = Omit<Entries[Kind][number], 'id'>;

/** An entry that a file offers. `replaces` is the diary's own, where a day can have only one. */
export interface Offer<Kind extends Subject> {
  row: Row;
  entry: NewEntry<Kind>;
  replaces?: NewEntry<Kind>;
  doubt?: Doubt;
}

export type Addition<Kind extends Subject = Subject> = {
  [K in Kind]: Omit<Offer<K>, 'row'> & { subject: K; line: number };
}[Kind];

/** What an import would add. */
export interface ImportPlan extends Kinds {
  /** In the order of their dates. */
  additions: readonly Addition[];
  /** The lines that cannot be imported. Where one cell is at fault, a line has only its text. */
  skipped: Map<SkipReason, Set<Line>>;
}

/** The diary that a file is compared with. */
export interface Diary extends Kinds {
  activities: ActivityChoices;
  entriesOn: <Kind extends Subject>(subject: Kind, date: DateKey) => Promise<NewEntry<Kind>[]>;
  weightOn: (date: DateKey, unsaved?: NewEntry<'body'>) => Promise<number>;
  weightsAround: (date: DateKey) => Promise<{ weights: { date?: DateKey; weightKg: number }[] }>;
  recall: (headingsKey: string) => Promise<Habit | null>;
}

export interface Destination {
  diary: Diary;
  today: DateKey;
  dayEndMin: number;
  /** The icons by their names in lower case, and the label of a portion of no stated amount. */
  words: { icons: ReadonlyMap<string, MemoIconName>; onePortion: string };
  onProgress: OnProgress;
}

export interface Task extends Destination {
  filing: ReturnType<typeof createFiling>;
  ask: Ask;
  skip: (source: Line, reason: SkipReason, text?: string) => null;
  /** The file's latest weigh-in so far, and the latest that was in no doubt. */
  weighIns: Partial<Record<'last' | 'sure', NewEntry<'body'>>>;
}

/** How one kind of entry is imported. */
export interface Importer<Kind extends Subject, Found extends { row: Row } = Offer<Kind>> {
  /** What one row holds of it. */
  read(row: Row, task: Task): Found | Found[] | null;
  /** What a day's finds come to, beside what the diary has on that day. */
  plan(found: Found[], logged: NewEntry<Kind>[], task: Task): Offers<Kind>;
}

type Offers<Kind extends Subject> = (Offer<Kind> | null)[] | Promise<(Offer<Kind> | null)[]>;

/**
 * Pairs each find with at most one of the diary's entries, so two equal rows stay two entries.
 * Each way of telling entries apart is tried on what those before it left unpaired.
 */
export function withoutKnown<Entry, Found extends { row: Row; entry: Entry }>(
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

export const entriesIn = <Kind extends Subject>(additions: readonly Addition[], subject: Kind) =>
  additions
    .filter((each) => each.subject === subject)
    .map(({ entry }) => entry as unknown as NewEntry<Kind>);
