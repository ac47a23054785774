import type { ActivityChoices } from '../../exercise/activity';
import type { Entries, Subject } from '../../export/subjects';
import type { ColorGroup } from '../../groups/color-group';
import type { Measure } from '../../measures/measure';
import type { MemoIconName } from '../../memos/memo';
import type { Period } from '../../periods/period';
import type { DateKey } from '../../time/dates';
import { isGrave, type Doubt, type Skip, type SkipReason } from '../outcomes';
import type { Found } from '../rows/row';

export type NewEntry<Kind extends Subject> = Omit<Entries[Kind][number], 'id'>;

/** An entry that a file offers. `replaces` is the diary's own, where a day can have only one. */
export type Addition<Kind extends Subject = Subject> = {
  [K in Kind]: {
    subject: K;
    line: number;
    entry: NewEntry<K>;
    replaces?: NewEntry<K>;
    doubt?: Doubt;
  };
}[Kind];

/** What entries are filed under. */
interface Kinds {
  periods: Period[];
  groups: ColorGroup[];
  measures: Measure[];
}

/** The diary that a file is compared with. */
export interface DiaryState extends Kinds {
  entries: { [Kind in Subject]: readonly NewEntry<Kind>[] };
  activities: ActivityChoices;
  onboarding: Pick<NewEntry<'body'>, 'date' | 'weightKg'>;
}

/** What an import would add. A period or a group that the diary lacks has a negative id. */
export interface ImportPlan extends Kinds {
  additions: readonly Addition[];
  skipped: readonly Skip[];
  loggedWeighIns: readonly NewEntry<'body'>[];
}

export interface ImportWords {
  /** The icons by their names in every language, in lower case. */
  icons: ReadonlyMap<string, MemoIconName>;
  /** The label of a portion whose amount the file does not give. */
  onePortion: string;
  weight: (kg: number) => string;
}

/** Planning adds to its lists of kinds. */
export interface Planning extends DiaryState {
  today: DateKey;
  words: ImportWords;
  /** Gives no additions. */
  skip: (found: Found, reason: SkipReason, text: string) => [];
}

/** @param turned Those that the user has taken in spite of a doubt, or left out without one. */
export const isTaken = (addition: Addition, turned?: ReadonlySet<Addition>) =>
  isGrave(addition.doubt) === Boolean(turned?.has(addition));

export const entriesIn = <Kind extends Subject>(additions: readonly Addition[], subject: Kind) =>
  additions.flatMap((each) =>
    each.subject === subject ? [each.entry as unknown as NewEntry<Kind>] : [],
  );

/** The periods and groups that have to be made for a plan's foods. */
export function newKindsOf({ additions, periods, groups }: ImportPlan) {
  const food = entriesIn(additions, 'food');
  return {
    periods: periods.filter(({ id }) => id < 0 && food.some(({ periodId }) => periodId === id)),
    groups: groups.filter(({ id }) => id < 0 && food.some(({ groupId }) => groupId === id)),
  };
}
