import sql, { raw } from 'sql-template-tag';
import { reweighExercise } from '../../body/weight-store';
import type { Database, Statements } from '../../db/database';
import { habitSchema, headingsKey, type Reading } from '../reading/reading';
import { insertFrom, NOTED } from './ledger';

export interface PastImport {
  id: number;
  fileName: string;
  /** An instant, in ISO form. */
  importedAt: string;
  entryCount: number;
}

export const readPastImports = (db: Statements) =>
  db.all<PastImport>(sql`SELECT * FROM imports ORDER BY id DESC`);

/** Removes what is still as the import left it, and puts back what that replaced. */
export const undoImport = (db: Database, id: number) =>
  db.transaction(async (tx) => {
    const firstWeighedOn = await tx.value<string | null>(sql`
      SELECT min(rowKey ->> 0) FROM importedRows WHERE importId = ${id} AND tableName = 'bodyEntries'`);

    for (const [name, { columns, state, isUnused }] of Object.entries(NOTED)) {
      const noted = sql`importedRows WHERE importId = ${id} AND tableName = ${name}`;
      const replaced = sql`(SELECT replaced AS value FROM ${noted} AND replaced NOT NULL)`;

      await tx.run(
        sql`DELETE FROM ${raw(name)} WHERE ${state} IN (SELECT saved FROM ${noted}) ${isUnused}`,
      );
      await insertFrom(tx, name, columns, replaced);

      // A later import that replaced one of these rows now stands on what was there before both.
      await tx.run(sql`
        UPDATE importedRows AS later SET replaced = undone.replaced
        FROM (SELECT * FROM ${noted}) AS undone
        WHERE later.importId > ${id} AND later.tableName = ${name}
          AND later.rowKey = undone.rowKey AND later.replaced = undone.saved`);
    }
    await tx.run(sql`DELETE FROM imports WHERE id = ${id}`);
    if (firstWeighedOn) await reweighExercise(tx, firstWeighedOn);
  });

export const rememberReading = (db: Statements, reading: Reading) =>
  db.run(sql`
    REPLACE INTO importReadings
    VALUES (${headingsKey(reading.tables)}, ${JSON.stringify(habitSchema.parse(reading))})`);

/** Files with no headings have nothing to be known by. */
export async function recallReading(db: Statements, headings: string) {
  const [json = 'null'] = await db.column<string>(
    sql`SELECT reading FROM importReadings WHERE headings = ${headings} AND headings <> ''`,
  );
  return habitSchema.safeParse(JSON.parse(json)).data ?? null;
}
