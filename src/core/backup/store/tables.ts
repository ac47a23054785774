// Tables and columns are asked of the schema, so a new one is carried without being named here.
// SQLite packs and unpacks the rows as JSON, which is far quicker than passing each value across.
import sql, { empty, join, raw } from 'sql-template-tag';
import { z } from 'zod';
import type { Database, Statements } from '../../db/database';
import { INDEX_NAMES } from '../../db/tables';
import { DiaryError } from '../../failures/failure';

/** These belong to the phone: no backup holds them, and a restore leaves them as they are. */
export const PHONE_TABLES = ['purchases', 'loosePhotos'];

/** The last id of each table. Without it a new custom food could take a deleted one's id. */
const LAST_IDS = 'sqlite_sequence';

const PAGE_ROWS = 500;

/** Each row is a list of values. The table's own constraints check them. */
export const rowsSchema = z.object({
  columns: z.array(z.string()).nonempty(),
  rows: z.array(z.custom(Array.isArray)).max(PAGE_ROWS),
});

/** A few hundred rows of a table, which are in memory only while they are read. */
export interface Page {
  table: string;
  read(): Promise<{ columns: string[]; rowsJson: string }>;
}

/** The last ids come first, or SQLite would add its own as it fills each table. */
export async function listTables(db: Statements): Promise<string[]> {
  const tables = await db.column<string>(sql`
    SELECT name FROM pragma_table_list
    WHERE schema = 'main' AND type = 'table' AND name NOT GLOB ${INDEX_NAMES}
      AND name NOT GLOB 'sqlite_*' AND name NOT IN (${join(PHONE_TABLES)})
    ORDER BY name`);

  return [LAST_IDS, ...tables];
}

const listColumns = (db: Statements, table: string) =>
  db.column<string>(sql`SELECT name FROM pragma_table_info(${table})`);

export async function listPagesOf(db: Statements, table: string): Promise<Page[]> {
  const columns = await listColumns(db, table);
  const filter = table === LAST_IDS ? sql`WHERE name NOT IN (${join(PHONE_TABLES)})` : empty;
  const source = sql`${raw(table)} NOT INDEXED ${filter}`;
  const count = await db.value<number>(sql`SELECT count(*) FROM ${source}`);

  return Array.from({ length: Math.ceil(count / PAGE_ROWS) }, (_, index) => ({
    table,
    async read() {
      const rowsJson = await db.value<string>(sql`
        SELECT json_group_array(json_array(${join(columns.map(raw))}))
        FROM (SELECT * FROM ${source} LIMIT ${PAGE_ROWS} OFFSET ${index * PAGE_ROWS})`);
      return { columns, rowsJson };
    },
  }));
}

export async function listPages(db: Statements): Promise<Page[]> {
  const pages = [];
  for (const table of await listTables(db)) pages.push(...(await listPagesOf(db, table)));
  return pages;
}

async function insertPage(tx: Statements, page: Page) {
  const { columns, rowsJson } = await page.read();

  // The names may come from a file, and go into the statement as they are.
  const known = (await listColumns(tx, page.table)).filter((name) => columns.includes(name));
  if (known.length !== columns.length) throw new DiaryError('backupAltered');

  await tx.run(sql`
    INSERT INTO ${raw(page.table)} (${join(columns.map(raw))})
    SELECT ${join(columns.map((_, index) => raw(`value ->> ${index}`)))}
    FROM jsonb_each(${rowsJson})`);
}

/** Puts these rows in the place of all that the diary holds, in one transaction. */
export const replaceRows = (db: Database, pages: readonly Page[], onPage: () => Promise<void>) =>
  db.transaction(async (tx) => {
    await tx.run(sql`PRAGMA defer_foreign_keys = ON`);
    for (const table of await listTables(tx)) await tx.run(sql`DELETE FROM ${raw(table)}`);

    for (const page of pages) {
      await insertPage(tx, page);
      await onPage();
    }
  });
