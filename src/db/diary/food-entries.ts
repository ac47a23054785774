import sql, { join } from 'sql-template-tag';
import type { DateKey, DateRange } from '../../domain/dates';
import type { Draft } from '../../domain/draft';
import type { FoodEntry } from '../../domain/food-entry';
import type { Database, Statements } from '../database';
import { attachBarcode, detachBarcode } from './barcodes';
import { gatherPortion, spreadPortion, type WithPortionColumns } from './portion-columns';
import { deleteRow, saveRow } from './rows';

export async function readFoodEntries(db: Statements, range: DateRange): Promise<FoodEntry[]> {
  const rows = await db.all<WithPortionColumns<FoodEntry>>(sql`
    SELECT id, date, timeMin, periodId, groupId, foodId, name, brand, unit, quantity,
      portionLabel, portionGrams, kcal, proteinG, fatG, carbG, saltG
    FROM foodEntries
    WHERE date BETWEEN ${range.from} AND ${range.to}
    ORDER BY date, timeMin, id`);
  return rows.map(gatherPortion);
}

/** Days in a row with food logged. Today adds to the run but, while it lasts, cannot break it. */
export async function readStreakDays(db: Statements, today: DateKey): Promise<number> {
  const row = await db.first<{ days: number }>(sql`
    WITH RECURSIVE run (day) AS (
      SELECT ${today}
      UNION ALL
      SELECT date(day, '-1 day') FROM run
      WHERE EXISTS (SELECT 1 FROM foodEntries WHERE date = date(day, '-1 day'))
    )
    SELECT count(*) - 1 + EXISTS (SELECT 1 FROM foodEntries WHERE date = ${today}) AS days
    FROM run`);
  return row?.days ?? 0;
}

export const saveFoodEntry = (db: Statements, entry: Draft<FoodEntry>) =>
  saveRow(db, 'foodEntries', spreadPortion(entry));

export const deleteFoodEntry = (db: Statements, id: number) => deleteRow(db, 'foodEntries', id);

/**
 * Saves all of the entries or none, and gives their ids.
 * @param barcode An unknown code, which means the entry's food from now on.
 */
export const saveFoodEntries = (
  db: Database,
  entries: readonly Draft<FoodEntry>[],
  barcode?: string,
) =>
  db.transaction(async (tx) => {
    const ids = [];
    for (const entry of entries) {
      ids.push(await saveFoodEntry(tx, entry));
      if (barcode && entry.foodId) await attachBarcode(tx, barcode, entry.foodId);
    }
    return ids;
  });

/** Takes back what `saveFoodEntries` added. */
export const deleteFoodEntries = (db: Database, ids: readonly number[], barcode?: string) =>
  db.transaction(async (tx) => {
    await tx.run(sql`DELETE FROM foodEntries WHERE id IN (${join(ids)})`);
    if (barcode) await detachBarcode(tx, barcode);
  });
