import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { CatalogueFood } from './catalogue-food';
import { SCHEMA } from './schema';
import { tableRows, type Row } from './table-rows';

function insert(db: Database, table: string, rows: readonly Row[]): void {
  if (!rows[0]) return;

  const columns = Object.keys(rows[0]);
  const slots = columns.map(() => '?');
  const statement = db.prepare(`INSERT INTO ${table} (${columns.join()}) VALUES (${slots.join()})`);
  for (const row of rows) statement.bind(Object.values(row)).stepReset();
  statement.finalize();
}

/**
 * A table made after VACUUM gets the last page, and SQLite fills a page from its end. So the edition
 * is the last bytes of the file, and a copy that was cut off anywhere cannot show it.
 */
function seal(db: Database, edition: string): void {
  db.exec('CREATE TABLE about (edition TEXT NOT NULL) STRICT');
  insert(db, 'about', [{ edition }]);
}

/** The bytes of a SQLite file that holds the foods. */
export function writeDatabase(
  sqlite3: Sqlite3Static,
  foods: readonly CatalogueFood[],
  edition: string,
): Uint8Array {
  const db = new sqlite3.oo1.DB();
  try {
    db.exec(SCHEMA);
    db.transaction(() => {
      for (const [table, rows] of Object.entries(tableRows(foods))) insert(db, table, rows);
    });
    db.exec(`INSERT INTO food_index (food_index) VALUES ('optimize'); VACUUM`);
    seal(db, edition);
    return sqlite3.capi.sqlite3_js_db_export(db);
  } finally {
    db.close();
  }
}
