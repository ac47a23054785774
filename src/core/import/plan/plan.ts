import type { ActivityChoices } from '../../exercise/activity';
import type { Entries, Subject } from '../../export/subjects';
import type { ColorGroup } from '../../groups/color-group';
import type { Measure } from '../../measures/measure';
import type { MemoIconName } from '../../memos/memo';
import type { Period } from '../../periods/period';
import type { DateKey } from '../../time/dates';
import { isGrave, type Doubt, type Skipped } from '../outcomes';
import type { Habit } from '../reading/reading';

export type NewEntry<Kind extends Subject> = Omit<Entries[Kind][number], 'id'>;

/** An entry that a file offers. `replaces` is the diary's own, where a day can have only one. */
export interface Offer<Kind extends Subject> {
  entry: NewEntry<Kind>;
  replaces?: NewEntry<Kind>;
  doubt?: Doubt;
}

export type Addition<Kind extends Subject = Subject> = {
  [K in Kind]: Offer<K> & { subject: K; line: number };
}[Kind];

/** What entries are filed under. */
interface Kinds {
  periods: Period[];
  groups: ColorGroup[];
  measures: Measure[];
}

/** The diary that a file is compared with. */
export interface Diary extends Kinds {
  activities: ActivityChoices;
  weighIns: readonly NewEntry<'body'>[];
  entriesOn: <Kind extends Subject>(subject: Kind, date: DateKey) => Promise<NewEntry<Kind>[]>;
  weightOn: (date: DateKey, unsaved?: NewEntry<'body'>) => Promise<number>;
  recall: (headingsKey: string) => Promise<Habit | null>;
}

/** What an import would add. A period or a group that the diary lacks has a negative id. */
export interface ImportPlan extends Kinds {
  /** In the order of their dates. */
  additions: readonly Addition[];
  skipped: Skipped;
  loggedWeighIns: readonly NewEntry<'body'>[];
}

export interface ImportWords {
  /** The icons by their names in every language, in lower case. */
  icons: ReadonlyMap<string, MemoIconName>;
  /** The label of a portion whose amount the file does not give. */
  onePortion: string;
}

/** @param turned Those that the user has taken in spite of a doubt, or left out without one. */
export const isTaken = (addition: Addition, turned?: ReadonlySet<Addition>) =>
  isGrave(addition.doubt) === Boolean(turned?.has(addition));

export const entriesIn = <Kind extends Subject>(additions: readonly Addition[], subject: Kind) =>
  additions
    .filter((each) => each.subject === subject)
    .map(({ entry }) => entry as unknown as NewEntry<Kind>);

/** The periods and groups that have to be made for a plan's foods. */
export function newKindsOf({ additions, periods, groups }: ImportPlan) {
  const isNeeded = (id: number, as: 'periodId' | 'groupId') =>
    id < 0 && additions.some(({ subject, entry }) => subject === 'food' && entry[as] === id);

  return {
    periods: periods.filter(({ id }) => isNeeded(id, 'periodId')),
    groups: groups.filter(({ id }) => isNeeded(id, 'groupId')),
  };
}
