import type { Pool, PoolClient } from 'pg';
import sql, { raw } from 'sql-template-tag';
import { savedCompleteDatabase } from '../../catalogue/build/output';
import { indexedFoods, type IndexedFood } from '../../catalogue/database/indexed-foods';
import { messageOf } from '../../src/core/failures/failure';
import type { Listing } from '../../src/core/foods/food';
import { recordOfFood } from '../../src/core/foods/lookup-record';
import { namesIn } from '../../src/core/search/words/search-text';
import { invertedIndex } from './terms';

const TABLES = ['foods', 'food_terms', 'food_barcodes'] as const;
const ROWS_PER_INSERT = 5000;

async function readFoods(dir: string): Promise<IndexedFood[]> {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');

  try {
    return [...indexedFoods(await loadSqlite(), savedCompleteDatabase(dir))];
  } catch (cause) {
    throw new Error(`Cannot read a catalogue in ${dir}. ${messageOf(cause)}`, { cause });
  }
}

function foodRow({ standing, candidate, food, shop, barcodes }: IndexedFood) {
  const listing: Listing = {
    names: [...namesIn(candidate.names), ...namesIn(candidate.spellings)],
    brandNames: namesIn(candidate.brand),
    shop,
    barcodes: Object.keys(barcodes),
  };

  return {
    standing,
    id: candidate.item,
    candidate: JSON.stringify(candidate),
    record_ja: JSON.stringify(recordOfFood({ ...food.ja, listing })),
    record_en: JSON.stringify(recordOfFood({ ...food.en, listing })),
  };
}

/** A code that several foods have means the first of them, as it does on a phone. */
function barcodeRows(foods: readonly IndexedFood[]) {
  const rows = foods.flatMap(({ barcodes, standing }) =>
    Object.entries(barcodes).map(([code, portion]) => ({ code, standing, portion })),
  );
  return [...new Map(rows.reverse().map((row) => [row.code, row])).values()];
}

async function replaceRows(client: PoolClient, name: (typeof TABLES)[number], rows: object[]) {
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
    await replaceRows(client, 'food_barcodes', barcodeRows(foods));
    await client.query(`ANALYZE ${TABLES.join()}; COMMIT`);
    await client.query(`VACUUM ${TABLES.join()}`);
    return foods.length;
  } finally {
    // Closing the connection rolls back whatever it has not committed.
    client.release(true);
  }
}
