import type { Pool, PoolClient } from 'pg';
import sql, { raw } from 'sql-template-tag';
import { savedDatabase } from '../../catalogue/build/output';
import { indexedFoods, type IndexedFood } from '../../catalogue/database/indexed-foods';
import { messageOf } from '../../src/core/failures/failure';
import { recordOfFood } from '../../src/core/foods/lookup-record';
import { invertedIndex } from './terms';

const ROWS_PER_INSERT = 5000;

async function readFoods(dir: string): Promise<IndexedFood[]> {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');

  try {
    return [...indexedFoods(await loadSqlite(), savedDatabase(dir))];
  } catch (cause) {
    throw new Error(`Cannot read a catalogue in ${dir}. ${messageOf(cause)}`, { cause });
  }
}

const foodRow = ({ standing, candidate, food }: IndexedFood) => ({
  standing,
  id: candidate.item,
  candidate: JSON.stringify(candidate),
  record_ja: JSON.stringify(recordOfFood(food.ja)),
  record_en: JSON.stringify(recordOfFood(food.en)),
});

async function replaceRows(client: PoolClient, name: 'foods' | 'food_terms', rows: object[]) {
  const table = raw(name);
  await client.query(sql`DELETE FROM ${table}`);

  for (let at = 0; at < rows.length; at += ROWS_PER_INSERT) {
    const json = JSON.stringify(rows.slice(at, at + ROWS_PER_INSERT));
    await client.query(
      sql`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${json})`,
    );
  }
}

/**
 * Replaces the foods with those of the catalogue built in `dir`, and counts them. It is one
 * transaction, so searches see the old catalogue until the new one is whole.
 */
export async function loadCatalogue(pool: Pool, dir: string): Promise<number> {
  const foods = await readFoods(dir);
  const client = await pool.connect();

  try {
    // This lock holds up another load, but no search.
    await client.query('BEGIN; LOCK foods IN EXCLUSIVE MODE');
    await replaceRows(client, 'foods', foods.map(foodRow));
    await replaceRows(client, 'food_terms', invertedIndex(foods));
    await client.query('ANALYZE foods, food_terms; COMMIT');
    await client.query('VACUUM foods, food_terms');
    return foods.length;
  } finally {
    // Closing the connection rolls back whatever it has not committed.
    client.release(true);
  }
}
