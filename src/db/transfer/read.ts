import sql, { raw } from 'sql-template-tag';
import { DIARY_RANGE, type DateRange } from '../../domain/dates';
import type { Entries, Subject } from '../../domain/entries';
import type { DiaryState } from '../../domain/import/plan/diary-state';
import { spanOf } from '../../domain/import/plan/plan';
import type { Findings } from '../../domain/import/rows/read-rows';
import type { Statements } from '../database';
import { readActivityChoices } from '../diary/activities';
import { readBodyEntries } from '../diary/body-entries';
import { readColorGroups } from '../diary/color-groups';
import { readExerciseEntries, readExerciseWeightKg } from '../diary/exercise-entries';
import { readFoodEntries } from '../diary/food-entries';
import { readMemoNotes } from '../diary/memos';
import { readPeriods } from '../diary/periods';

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

/** As much of the diary as a file's entries have to be compared with. */
export async function readDiaryState(db: Statements, found: Findings): Promise<DiaryState> {
  async function around<Kind extends Subject>(subject: Kind): Promise<Entries[Kind] | []> {
    const span = spanOf(found[subject]);
    return span ? readEntries[subject](db, span) : [];
  }

  return {
    food: await around('food'),
    exercise: await around('exercise'),
    memos: await around('memos'),
    // Exercise may need a weigh-in from long before the file's dates.
    body: await readBodyEntries(db, DIARY_RANGE),
    firstWeightKg: await readExerciseWeightKg(db, DIARY_RANGE.from),
    periods: await readPeriods(db),
    groups: await readColorGroups(db),
    activities: await readActivityChoices(db),
  };
}
