import type { FoodEntry } from '../entries/food-entry';
import type { MemoNote } from '../memos/memo';
import type { DateRange } from '../time/dates';
import type { Terms } from './terms';

export interface PastQuery {
  text: string;
  range: DateRange;
  limit: number;
}

export interface PastResults {
  /** The newest ones, up to the query's limit. */
  newest: readonly (FoodEntry | MemoNote)[];
  count: number;
  terms: Terms;
}
