// Foods from elsewhere that the diary has whole: those found online, and copies of the catalogue's,
// which take over if a food leaves it.
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Database, Statements } from '../../db/database';
import { attachBarcode } from '../../foods/barcode-store';
import type { Food } from '../../foods/food';
import { foodOfRecord, lookupRecordSchema, recordOfFood } from '../../foods/lookup-record';
import { keptNames } from '../../foods/stand-in';

async function selectFoods(db: Statements, query: Sql): Promise<Food[]> {
  const records = await db.column<string>(query);
  return records.map((record) => foodOfRecord(lookupRecordSchema.parse(JSON.parse(record))));
}

const saveFood = (db: Statements, table: 'onlineFoods' | 'keptFoods', food: Food) =>
  db.run(sql`
    INSERT INTO ${raw(table)} VALUES (${food.id}, ${JSON.stringify(recordOfFood(food))})
    ON CONFLICT (id) DO UPDATE SET record = excluded.record`);

export const readOnlineFoods = (db: Statements) =>
  selectFoods(db, sql`SELECT record FROM onlineFoods ORDER BY rowid`);

/** @param barcode The code that they were found by, which means the first of them from now on. */
export const saveOnlineFoods = (db: Database, foods: readonly Food[], barcode?: string | null) =>
  db.transaction(async (tx) => {
    for (const food of foods) await saveFood(tx, 'onlineFoods', food);
    if (barcode && foods[0]) await attachBarcode(tx, barcode, foods[0].id);
  });

export async function readKeptFoods(db: Statements, ids: readonly string[]): Promise<Food[]> {
  const foods = await selectFoods(
    db,
    sql`SELECT record FROM keptFoods WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`,
  );
  return foods.map((food) => ({ ...food, source: 'bundled' }));
}

/** A corrected food was copied when it still had its published figures, which are the ones to keep. */
export async function keepFood(db: Statements, food: Food) {
  if (food.source !== 'bundled' || food.correctedOn) return;

  await saveFood(db, 'keptFoods', { ...food, ...keptNames(food) });
}

/** Format 2 kept only the id of a favourite, and of a barcode's food. */
export const readUncopiedIds = (db: Statements) =>
  db.column<string>(sql`
    SELECT foodId FROM favouriteFoods UNION SELECT foodId FROM foodBarcodes
    EXCEPT SELECT id FROM keptFoods`);
