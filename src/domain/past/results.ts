import type { FoodEntry } from '../food-entry';
import type { MemoNote } from '../memo';
import type { Terms } from './terms';

export type PastResult = FoodEntry | MemoNote;

export interface PastResults {
  /** The newest ones, as many as were asked for. */
  newest: readonly PastResult[];
  count: number;
  terms: Terms;
}
