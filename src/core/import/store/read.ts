import sql, { raw } from 'sql-template-tag';
import { readWeightKgWith } from '../../body/weight-store';
import type { Statements } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { readActivityChoices } from '../../exercise/activity-store';
import { readEntries } from '../../export/export-store';
import { SUBJECT_TABLES, type Subject } from '../../export/subjects';
import { readColorGroups } from '../../groups/color-group-store';
import { readMeasures } from '../../measures/measure-store';
import { readPeriods } from '../../periods/period-store';
import { DIARY_RANGE, monthOf, rangeOfMonth, type DateKey } from '../../time/dates';
import type { Diary, NewEntry } from '../plan/plan';
import { NOTED } from './ledger';
import { recallReading } from './past-imports';

/** Imported entries that were corrected since, as their file had them, so that it still finds them. */
async function readOriginals(db: Statements, subject: Subject) {
  if (subject !== 'food' && subject !== 'exercise') return [];

  const table = SUBJECT_TABLES[subject];
  const originals = sql`
    SELECT json_set(saved, '$.portion.kcal', saved ->> 'kcal', '$.portion.grams', saved ->> 'portionGrams') AS json
    FROM importedRows JOIN ${raw(table)} ON id = rowKey ->> 0
    WHERE tableName = ${table} AND saved <> ${NOTED[table].state}`;

  return jsonRows<NewEntry<Subject>>(db, originals);
}

/** For one preview. It holds a month of entries at a time, so that years are never in memory. */
export async function readDiary(db: Statements): Promise<Diary> {
  const originals: Partial<Record<Subject, NewEntry<Subject>[]>> = {};
  const held: Partial<Record<Subject, { month: string; entries: NewEntry<Subject>[] }>> = {};

  async function entriesOn<Kind extends Subject>(subject: Kind, date: DateKey) {
    const month = monthOf(date);
    if (held[subject]?.month !== month) {
      const corrected = (originals[subject] ??= await readOriginals(db, subject));
      const logged = await readEntries[subject](db, rangeOfMonth(month));
      held[subject] = { month, entries: [...logged, ...corrected] };
    }
    return held[subject].entries.filter((entry) => entry.date === date) as NewEntry<Kind>[];
  }

  return {
    periods: await readPeriods(db),
    groups: await readColorGroups(db),
    measures: await readMeasures(db),
    activities: await readActivityChoices(db),
    weighIns: await readEntries.body(db, DIARY_RANGE),
    entriesOn,
    weightOn: (date, unsaved) => readWeightKgWith(db, date, unsaved),
    recall: (headings) => recallReading(db, headings),
  };
}
