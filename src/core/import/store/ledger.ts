// An import notes each row that it writes, as it left it, with the row that stood there before.
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type { Statements } from '../../db/database';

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

export function createLedger(tx: Statements, importId: number) {
  const note = (name: NotedTable, column: Sql, condition: Sql) =>
    tx.run(sql`
      INSERT INTO importedRows (importId, tableName, rowKey, ${column})
      SELECT ${importId}, ${name}, json_array(${raw(NOTED[name].keys.join())}), ${NOTED[name].state}
      FROM ${raw(name)} WHERE ${condition}
      ON CONFLICT DO UPDATE SET ${column} = excluded.${column}`);

  return {
    async adding(name: NotedTable, add: () => Promise<unknown>) {
      const last = await tx.value(sql`SELECT coalesce(max(rowid), 0) FROM ${raw(name)}`);
      await add();
      await note(name, raw('saved'), sql`rowid > ${last}`);
    },

    async remove(name: NotedTable, rows: readonly object[]) {
      const { keys } = NOTED[name];
      const listed = sql`SELECT ${valuesOf(keys)} FROM jsonb_each(${JSON.stringify(rows)})`;
      const isListed = sql`(${raw(keys.join())}) IN (${listed})`;

      await note(name, raw('replaced'), isListed);
      await tx.run(sql`DELETE FROM ${raw(name)} WHERE ${isListed}`);
    },
  };
}
