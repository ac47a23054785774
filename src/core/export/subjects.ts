import type { BodyEntry } from '../body/body';
import type { CycleMark } from '../cycles/cycle';
import type { FoodEntry } from '../entries/food-entry';
import type { ExerciseEntry } from '../exercise/exercise';
import type { MeasureEntry } from '../measures/measure';
import type { MemoNote } from '../memos/memo';

/** The kinds of entry that go to a spreadsheet and come from one, and where the diary keeps them. */
export const SUBJECT_TABLES = {
  food: 'foodEntries',
  exercise: 'exerciseEntries',
  body: 'bodyEntries',
  measures: 'measureEntries',
  cycles: 'cycleMarks',
  memos: 'memos',
} as const;

export type Subject = keyof typeof SUBJECT_TABLES;

export const SUBJECTS = Object.keys(SUBJECT_TABLES) as Subject[];

export interface Entries {
  food: readonly FoodEntry[];
  exercise: readonly ExerciseEntry[];
  body: readonly BodyEntry[];
  measures: readonly MeasureEntry[];
  cycles: readonly CycleMark[];
  memos: readonly MemoNote[];
}

export const CSV_FILES = ['totals', ...SUBJECTS] as const;
export type CsvFile = (typeof CSV_FILES)[number];
