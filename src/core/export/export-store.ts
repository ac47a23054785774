import sql, { raw } from 'sql-template-tag';
import { readBodyEntries } from '../body/body-store';
import type { Statements } from '../db/database';
import { readFoodEntries } from '../entries/food-entry-store';
import { readExerciseEntries } from '../exercise/exercise-store';
import { readMemoNotes } from '../memos/memo-store';
import type { DateRange } from '../time/dates';
import type { Entries, Subject } from './subjects';

type Readers = { [Kind in Subject]: (db: Statements, range: DateRange) => Promise<Entries[Kind]> };

export const readEntries: Readers = {
  food: readFoodEntries,
  exercise: readExerciseEntries,
  body: readBodyEntries,
  memos: readMemoNotes,
};

export function countEntries(db: Statements, { from, to }: DateRange) {
  const count = (table: string) =>
    sql`(SELECT count(*) FROM ${raw(table)} WHERE date BETWEEN ${from} AND ${to})`;

  return db.first<Record<Subject, number>>(sql`
    SELECT ${count('foodEntries')} AS food, ${count('exerciseEntries')} AS exercise,
      ${count('bodyEntries')} AS body, ${count('memos')} AS memos`);
}
