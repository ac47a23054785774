import type { BodyEntry } from '../body/body';
import type { FoodEntry } from '../entries/food-entry';
import type { ExerciseEntry } from '../exercise/exercise';
import type { MemoNote } from '../memos/memo';

/** The kinds of entry that go to a spreadsheet and come from one. */
export const SUBJECTS = ['food', 'exercise', 'body', 'memos'] as const;
export type Subject = (typeof SUBJECTS)[number];

export interface Entries {
  food: readonly FoodEntry[];
  exercise: readonly ExerciseEntry[];
  body: readonly BodyEntry[];
  memos: readonly MemoNote[];
}
