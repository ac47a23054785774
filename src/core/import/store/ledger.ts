// An import notes each row that it writes, as it left it, with the row that stood there before.
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import { reweighExercise } from '../../body/weight-store';
import type { Database, Statements } from '../../db/database';

/** The columns that tell rows apart, and those by which a later correction is known. */
const table = (keys: string, values: string, isUnused = empty) => {
  const columns = `${keys} ${values}`.split(' ');
  const state = raw(`json_object(${columns.map((name) => `'${name}', ${name}`).join()})`);
  return { keys: keys.split(' '), columns, state, isUnused };
};

const unusedBy = (entries: string, column: string) =>
  raw(`AND id NOT IN (SELECT ${column} FROM ${entries} WHERE ${column} NOT NULL)`);

/** Diaries hold `state` as text, so changing a list of columns takes a migration. */
export const NOTED = {
  foodEntries: table('id', 'date timeMin name kcal portionGrams unit quantity'),
  exerciseEntries: table('id', 'date name minutes met'),
  bodyEntries: table('date slot', 'weightKg bodyFatPct'),
  measureEntries: table('date measureId slot', 'value secondValue'),
  cycleMarks: table('date', 'mark'),
  memos: table('date', 'text icons'),
  periods: table('id', 'name', unusedBy('foodEntries', 'periodId')),
  colorGroups: table('id', 'name', unusedBy('foodEntries', 'groupId')),
  measures: table('id', 'name unit isOn goal secondGoal', unusedBy('measureEntries', 'measureId')),
};

export type NotedTable = keyof typeof NOTED;

const valuesOf = (columns: readonly string[]) =>
  join(columns.map((name) => sql`value ->> ${name}`));

/** Leaves a row that is already there. `source` gives each row as a JSON `value`. */
export const insertFrom = (tx: Statements, name: string, columns: readonly string[], source: Sql) =>
  tx.run(sql`
    INSERT INTO ${raw(name)} (${raw(columns.join())})
    SELECT ${valuesOf(columns)} FROM ${source} WHERE true ON CONFLICT DO NOTHING`);

/** Each row takes the place of any that has its key. A write gives the id of its last row. */
export const writerFor =
  (tx: Statements, id: number) => async (name: NotedTable, rows: object[]) => {
    const { keys, state } = NOTED[name];
    const [columns, key] = [Object.keys(rows[0] ?? {}), raw(keys.join())];
    // The rows reach SQLite as one text, which is quicker than binding each value.
    const source = sql`jsonb_each(${JSON.stringify(rows)})`;
    const lastId = () => tx.value<number>(sql`SELECT coalesce(max(rowid), 0) FROM ${raw(name)}`);
    const note = (column: Sql, condition: Sql) =>
      tx.run(sql`
        INSERT INTO importedRows (importId, tableName, rowKey, ${column})
        SELECT ${id}, ${name}, json_array(${key}), ${state} FROM ${raw(name)} WHERE ${condition}
        ON CONFLICT DO UPDATE SET ${column} = excluded.${column}`);

    if (keys.every((each) => columns.includes(each))) {
      const isReplaced = sql`(${key}) IN (SELECT ${valuesOf(keys)} FROM ${source})`;
      await note(raw('replaced'), isReplaced);
      await tx.run(sql`DELETE FROM ${raw(name)} WHERE ${isReplaced}`);
    }
    const isNew = sql`rowid > ${await lastId()}`;
    await insertFrom(tx, name, columns, source);
    await note(raw('saved'), isNew);
    return lastId();
  };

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
