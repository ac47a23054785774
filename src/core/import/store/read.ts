import sql, { raw } from 'sql-template-tag';
import { readBodyEntries } from '../../body/body-store';
import type { Statements } from '../../db/database';
import { readFoodEntries } from '../../entries/food-entry-store';
import { readActivityChoices } from '../../exercise/activity-store';
import { readExerciseEntries, readExerciseWeightKg } from '../../exercise/exercise-store';
import type { Entries, Subject } from '../../export/subjects';
import { readColorGroups } from '../../groups/color-group-store';
import { readMemoNotes } from '../../memos/memo-store';
import { readPeriods } from '../../periods/period-store';
import { DIARY_RANGE, type DateRange } from '../../time/dates';
import type { DiaryState } from '../plan/diary-state';
import { spanOf } from '../plan/plan';
import type { Findings } from '../rows/read-rows';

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
