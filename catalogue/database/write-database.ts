import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { SCHEMA } from './schema';
import { groupBy } from 'es-toolkit';
import type { CatalogueRows, TableRow } from './table-rows';

/**
 * One table at a time, since a write to another makes the index flush. All the rows of one table must
 * have the same columns in the same order.
 */
function insert(db: Database, rows: readonly TableRow[]): void {
  for (const [table, ofTable] of Object.entries(groupBy(rows, ([name]) => name))) {
    const columns = Object.keys(ofTable[0]?.[1] ?? {});
    const statement = db.prepare(
      `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    );
    for (const [, row] of ofTable) statement.bind(Object.values(row)).stepReset();
    statement.finalize();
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
