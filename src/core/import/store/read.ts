import sql, { raw } from 'sql-template-tag';
import { readWeightKgWith } from '../../body/weight-store';
import type { Statements } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { readFoodEntries } from '../../entries/food-entry-store';
import { readActivityChoices } from '../../exercise/activity-store';
import { readEntries } from '../../export/export-store';
import { SUBJECT_TABLES, type Subject } from '../../export/subjects';
import { readColorGroups } from '../../groups/color-group-store';
import { readMeasures } from '../../measures/measure-store';
import { readPeriods } from '../../periods/period-store';
import { DIARY_RANGE, type DateKey } from '../../time/dates';
import type { Diary, NewEntry } from '../plan/plan';
import { NOTED } from './ledger';
import { recallReading } from './past-imports';

/** Of a food's figures, only its kcal are compared. */
const READERS: typeof readEntries = {
  ...readEntries,
  food: (db, day) => readFoodEntries(db, day, []),
};

const readDates = (db: Statements, subject: Subject) =>
  db.column<DateKey>(sql`SELECT DISTINCT date FROM ${raw(SUBJECT_TABLES[subject])}`);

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

/**
 * For one preview. Entries are read a day at a time: a month's would outlive a young collection,
 * and Hermes can take tenths of a second to move them into a heap that a large file has fragmented.
 */
export async function readDiary(db: Statements): Promise<Diary> {
  const originals: Partial<Record<Subject, NewEntry<Subject>[]>> = {};
  const loggedDates: Partial<Record<Subject, Set<DateKey>>> = {};

  async function entriesOn<Kind extends Subject>(subject: Kind, date: DateKey) {
    const corrected = (originals[subject] ??= await readOriginals(db, subject));
    const dates = (loggedDates[subject] ??= new Set(await readDates(db, subject)));
    const logged = dates.has(date) ? await READERS[subject](db, { from: date, to: date }) : [];
    return [...logged, ...corrected.filter((entry) => entry.date === date)] as NewEntry<Kind>[];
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
