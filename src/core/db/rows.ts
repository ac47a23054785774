import sql, { join, raw } from 'sql-template-tag';
import type { SqlValue } from '../../platform/sqlite/sqlite';
import type { Statements } from './database';
import type { Table } from './tables';

type Columns<Row> = { [Column in keyof Row]: SqlValue | undefined };

/** Inserts the row, or updates the one with its id. Its keys name the columns. Returns the id. */
export async function saveRow<Row extends Columns<Row>>(db: Statements, table: Table, row: Row) {
  const cells = Object.entries(row).filter(([, value]) => value !== undefined);
  const columns = cells.map(([column]) => raw(column));

  return db.value<number>(sql`
    INSERT INTO ${raw(table)} (${join(columns)}) VALUES (${join(cells.map(([, value]) => value))})
    ON CONFLICT (id) DO UPDATE SET ${join(columns.map((column) => sql`${column} = excluded.${column}`))}
    RETURNING id`);
}

/** Puts a value into a table of one column, or takes it out. */
export const setListedIn =
  (table: Table, column: string) => (db: Statements, value: string, isListed: boolean) =>
    db.run(
      isListed
        ? sql`INSERT INTO ${raw(table)} VALUES (${value}) ON CONFLICT DO NOTHING`
        : sql`DELETE FROM ${raw(table)} WHERE ${raw(column)} = ${value}`,
    );

/** Takes a change back. */
export type Undo = () => Promise<void>;

export async function deleteRow(db: Statements, table: Table, id: number): Promise<Undo> {
  const row = await db.first<Record<string, SqlValue>>(
    sql`DELETE FROM ${raw(table)} WHERE id = ${id} RETURNING *`,
  );

  return async () => {
    if (row) await saveRow(db, table, row);
  };
}
