import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { chunk, groupBy } from 'es-toolkit';
import { SCHEMA } from './schema';
import type { CatalogueRows, TableRow } from './table-rows';

const ROWS_PER_STATEMENT = 5000;

/**
 * One table at a time, since a write to another makes the index flush. The rows go in as JSON, which
 * is far faster than binding each value. Those of one table must have the same columns in one order.
 */
function insert(db: Database, rows: readonly TableRow[]): void {
  for (const [table, ofTable] of Object.entries(groupBy(rows, ([name]) => name))) {
    const columns = Object.keys(ofTable[0]?.[1] ?? {});
    const values = columns.map((_, at) => `value ->> ${at}`);
    const sql = `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM jsonb_each(?)`;

    for (const some of chunk(ofTable, ROWS_PER_STATEMENT))
      db.exec({ sql, bind: [JSON.stringify(some.map(([, row]) => Object.values(row)))] });
  }
}

/**
 * A table made after VACUUM gets the last page, and SQLite fills a page from its end. So the edition
 * is the last bytes of the file, and a copy that was cut off anywhere cannot show it.
 */
function seal(db: Database, edition: string): void {
  db.exec('CREATE TABLE about (edition TEXT NOT NULL) STRICT');
  insert(db, [['about', { edition }]]);
}

/** The bytes of a SQLite file that holds the rows. */
export function writeDatabase(
  sqlite3: Sqlite3Static,
  { brands, foods }: CatalogueRows,
  edition: string,
): Uint8Array {
  const db = new sqlite3.oo1.DB();
  try {
    db.exec(SCHEMA);
    db.transaction(() => insert(db, [...brands, ...foods.flatMap((food) => food.rows)]));
    db.exec(`INSERT INTO food_index (food_index) VALUES ('optimize'); VACUUM`);
    seal(db, edition);
    return sqlite3.capi.sqlite3_js_db_export(db);
  } finally {
    db.close();
  }
}
