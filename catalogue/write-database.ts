import type { Database, SqlValue, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { indexTokens } from '../src/domain/search/full-text';
import { searchTextOf } from '../src/domain/search/search-text';
import type { CatalogueFood } from './catalogue-food';
import { SCHEMA } from './schema';

type Row = Record<string, SqlValue>;

function rowsOf(food: CatalogueFood, standing: number) {
  const { id, tier, name, readings, spellings, keywords, origin, portions } = food;
  const text = searchTextOf({ names: [...Object.values(name), ...readings], spellings, keywords });

  return {
    food: {
      standing,
      id,
      tier,
      name_ja: name.ja ?? null,
      name_en: name.en ?? null,
      publisher: origin.publisher,
      as_of: origin.asOf,
      ...text,
    },
    portions: portions.map((portion, position) => ({
      food: standing,
      position,
      label_ja: portion.label.ja ?? null,
      label_en: portion.label.en ?? null,
      grams: portion.grams,
      kcal: portion.kcal,
      protein_g: portion.proteinG,
      fat_g: portion.fatG,
      carb_g: portion.carbG,
      salt_g: portion.saltG,
    })),
    index: { rowid: standing, tokens: indexTokens(text) },
  };
}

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

/** The bytes of a SQLite file that holds the foods, by tier and then in the order given. */
export function writeDatabase(
  sqlite3: Sqlite3Static,
  foods: readonly CatalogueFood[],
  edition: string,
): Uint8Array {
  const rows = foods.toSorted((a, b) => a.tier - b.tier).map(rowsOf);
  const tables = {
    foods: rows.map((row) => row.food),
    portions: rows.flatMap((row) => row.portions),
    food_index: rows.map((row) => row.index),
  };

  const db = new sqlite3.oo1.DB();
  try {
    db.exec(SCHEMA);
    db.transaction(() => {
      for (const [table, tableRows] of Object.entries(tables)) insert(db, table, tableRows);
    });
    db.exec(`INSERT INTO food_index (food_index) VALUES ('optimize'); VACUUM`);
    seal(db, edition);
    return sqlite3.capi.sqlite3_js_db_export(db);
  } finally {
    db.close();
  }
}
