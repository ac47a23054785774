import sql from 'sql-template-tag';
import type { DateKey, DateRange } from '../../domain/dates';
import type { Draft } from '../../domain/draft';
import type { FoodEntry } from '../../domain/food-entry';
import type { Statements } from '../database';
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

/** The foods of the last hundred entries, the latest first. */
export async function readRecentFoodIds(db: Statements): Promise<string[]> {
  const rows = await db.all<{ foodId: string }>(
    sql`SELECT foodId FROM foodEntries WHERE foodId IS NOT NULL ORDER BY id DESC LIMIT 100`,
  );
  return [...new Set(rows.map((row) => row.foodId))];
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
