import type { BodyEntry } from './body';
import type { ExerciseEntry } from './exercise';
import type { FoodEntry } from './food-entry';
import type { MemoNote } from './memo';

/** The kinds of entry that go to a spreadsheet and come from one. */
export const SUBJECTS = ['food', 'exercise', 'body', 'memos'] as const;
export type Subject = (typeof SUBJECTS)[number];

export interface Entries {
  food: readonly FoodEntry[];
  exercise: readonly ExerciseEntry[];
  body: readonly BodyEntry[];
  memos: readonly MemoNote[];
}
