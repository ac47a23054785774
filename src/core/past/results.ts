import type { FoodEntry } from '../entries/food-entry';
import type { MemoNote } from '../memos/memo';
import { sum } from '../numbers/numbers';
import type { DateRange } from '../time/dates';
import type { Terms } from './terms';

export interface PastQuery {
  text: string;
  range: DateRange;
  limit: number;
}

/** A food has the query in its name, is a dish of that kind, or has it in another of its names. */
export const CLOSENESSES = ['named', 'related', 'otherName'] as const;
export type Closeness = (typeof CLOSENESSES)[number];

export interface ResultGroup {
  closeness: Closeness;
  /** The newest ones, as far as the closer groups leave room under the query's limit. */
  newest: readonly (FoodEntry | MemoNote)[];
  count: number;
}

export const countOf = (groups: readonly { count: number }[]) =>
  sum(groups.map(({ count }) => count));

export interface PastResults {
  /** The closest first. None is empty of results, though its `newest` may be. */
  groups: readonly ResultGroup[];
  terms: Terms;
}
