import sql, { raw } from 'sql-template-tag';
import { readOnboardingWeight } from '../../body/weight-store';
import type { Statements } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { readActivityChoices } from '../../exercise/activity-store';
import { readEntries } from '../../export/export-store';
import { SUBJECT_TABLES, type Subject } from '../../export/subjects';
import { readColorGroups } from '../../groups/color-group-store';
import { readMeasures } from '../../measures/measure-store';
import { readPeriods } from '../../periods/period-store';
import { DIARY_RANGE, spanOf } from '../../time/dates';
import type { DiaryState, NewEntry } from '../plan/plan';
import type { Findings } from '../rows/read-rows';
import { NOTED } from './ledger';

/** Imported entries that were corrected since, as their file had them, so that it still finds them. */
function readOriginals<Kind extends 'food' | 'exercise'>(db: Statements, subject: Kind) {
  const table = SUBJECT_TABLES[subject];
  const originals = sql`
    SELECT json_set(saved, '$.portion.kcal', saved ->> 'kcal', '$.portion.grams', saved ->> 'portionGrams') AS json
    FROM importedRows JOIN ${raw(table)} ON id = rowKey ->> 0
    WHERE tableName = ${table} AND saved <> ${NOTED[table].state}`;

  return jsonRows<NewEntry<Kind>>(db, originals);
}

/** As much of the diary as a file's entries have to be compared with. */
export async function readDiaryState(db: Statements, found: Findings): Promise<DiaryState> {
  async function around<Kind extends Subject>(subject: Kind) {
    const span = spanOf(found[subject]);
    return span ? readEntries[subject](db, span) : [];
  }

  return {
    entries: {
      food: [...(await around('food')), ...(await readOriginals(db, 'food'))],
      exercise: [...(await around('exercise')), ...(await readOriginals(db, 'exercise'))],
      // Exercise may need a weigh-in from long before the file's dates.
      body: await readEntries.body(db, DIARY_RANGE),
      measures: await around('measures'),
      cycles: await around('cycles'),
      memos: await around('memos'),
    },
    onboarding: await readOnboardingWeight(db),
    periods: await readPeriods(db),
    groups: await readColorGroups(db),
    measures: await readMeasures(db),
    activities: await readActivityChoices(db),
  };
}
