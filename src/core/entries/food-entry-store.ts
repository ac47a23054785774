import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Database, Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { jsonRows } from '../db/json-rows';
import { deleteRow, saveRow } from '../db/rows';
import { attachBarcode, detachBarcode } from '../foods/barcode-store';
import { helpingFields, spreadPortion } from '../foods/portion-store';
import { NUTRIENT_KEYS } from '../nutrients/nutrients';
import type { DateKey, DateRange } from '../time/dates';
import { DAWN_MIN } from '../time/diary-time';
import { MINUTES_PER_DAY } from '../time/time-of-day';
import { bareHelping, type FoodEntry } from './food-entry';

export function selectFoodEntries(
  db: Statements,
  condition: Sql,
  order: Sql,
  figures = NUTRIENT_KEYS,
): Promise<FoodEntry[]> {
  const entries = sql`
    SELECT json_object(
      'id', id, 'date', date, 'timeMin', timeMin, 'periodId', periodId, 'groupId', groupId,
      'foodId', foodId, ${helpingFields(figures)}
    ) AS json
    FROM foodEntries WHERE ${condition} ORDER BY ${order}`;

  return jsonRows(db, entries);
}

/** Orders the entries of one day, with the small hours after the evening. */
export const TIME_ORDER = raw(`(timeMin + ${MINUTES_PER_DAY - DAWN_MIN}) % ${MINUTES_PER_DAY}`);

/** Figures are most of a long read's cost. An entry read without all of them must not be saved. */
export const readFoodEntries = (db: Statements, { from, to }: DateRange, figures = NUTRIENT_KEYS) =>
  selectFoodEntries(db, sql`date BETWEEN ${from} AND ${to}`, sql`date, ${TIME_ORDER}, id`, figures);

/** Days in a row with food logged. Today adds to the run but, while it lasts, cannot break it. */
export const readStreakDays = (db: Statements, today: DateKey) =>
  db.value<number>(sql`
    WITH RECURSIVE run (day) AS (
      SELECT ${today}
      UNION ALL
      SELECT date(day, '-1 day') FROM run
      WHERE EXISTS (SELECT 1 FROM foodEntries WHERE date = date(day, '-1 day'))
    )
    SELECT count(*) - 1 + EXISTS (SELECT 1 FROM foodEntries WHERE date = ${today}) FROM run`);

export const saveFoodEntry = (db: Statements, entry: Draft<FoodEntry>) =>
  saveRow(db, 'foodEntries', spreadPortion(entry));

export const deleteFoodEntry = (db: Statements, id: number) => deleteRow(db, 'foodEntries', id);

/**
 * Saves all of the entries or none, and gives their ids.
 * @param barcode An unknown code, which means the entry's food from now on.
 */
export function saveFoodEntries(
  db: Database,
  entries: readonly Draft<FoodEntry>[],
  barcode?: string,
) {
  async function save(tx: Statements) {
    const ids = [];
    for (const entry of entries) {
      ids.push(await saveFoodEntry(tx, entry));
      if (barcode && entry.foodId)
        await attachBarcode(tx, barcode, entry.foodId, bareHelping(entry));
    }
    return ids;
  }

  // One statement is all or nothing by itself, and spares two trips to the database.
  return entries.length === 1 && !barcode ? save(db) : db.transaction(save);
}

/** Takes back what `saveFoodEntries` added. */
export const deleteFoodEntries = (db: Database, ids: readonly number[], barcode?: string) =>
  db.transaction(async (tx) => {
    const [foodId] = await tx.column<string | null>(
      sql`DELETE FROM foodEntries WHERE id IN (${join(ids)}) RETURNING foodId`,
    );
    if (barcode && foodId) await detachBarcode(tx, barcode, foodId);
  });
