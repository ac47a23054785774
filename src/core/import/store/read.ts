import { memoize } from 'es-toolkit/function/memoize';
import sql, { raw } from 'sql-template-tag';
import { readWeightsAround } from '../../body/body-store';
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
import { monthOf, type DateKey } from '../../time/dates';
import type { Diary, NewEntry } from '../plan/plan';
import { habitSchema, headingsKey, type Reading } from '../reading/reading';
import { NOTED } from './ledger';

export const rememberReading = (db: Statements, reading: Reading) =>
  db.run(sql`
    REPLACE INTO importReadings
    VALUES (${headingsKey(...reading.tables)}, ${JSON.stringify(habitSchema.parse(reading))})`);

/** Files with no headings have nothing to be known by. */
async function recallReading(db: Statements, headings: string) {
  const [json = 'null'] = await db.column<string>(
    sql`SELECT reading FROM importReadings WHERE headings = ${headings} AND headings <> ''`,
  );
  return habitSchema.safeParse(JSON.parse(json)).data ?? null;
}

/** Of a food's figures, only its kcal are compared. */
const READ: typeof readEntries = { ...readEntries, food: (db, on) => readFoodEntries(db, on, []) };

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
  const originalsOf = memoize((subject: Subject) => readOriginals(db, subject));
  const datesIn = memoize(
    async (table: string) => new Set(await db.column(sql`SELECT DISTINCT date FROM ${raw(table)}`)),
  );

  async function entriesOn<Kind extends Subject>(subject: Kind, date: DateKey) {
    const corrected = (await originalsOf(subject)).filter((entry) => entry.date === date);
    const isLogged = (await datesIn(SUBJECT_TABLES[subject])).has(date);
    const logged = isLogged ? await READ[subject](db, { from: date, to: date }) : [];
    return [...logged, ...corrected] as NewEntry<Kind>[];
  }

  return {
    periods: await readPeriods(db),
    groups: await readColorGroups(db),
    measures: await readMeasures(db),
    activities: await readActivityChoices(db),
    entriesOn,
    weightOn: (date, unsaved) => readWeightKgWith(db, date, unsaved),
    weightsAround: memoize((date) => readWeightsAround(db, date), { getCacheKey: monthOf }),
    recall: (headings) => recallReading(db, headings),
  };
}
