import type { Sql } from 'sql-template-tag';
import { statementsOver, type Statements } from './database';
import { TABLES, type Table } from './tables';

export interface Reader extends Statements {
  /** The statements that use these tables go to the database the next time. */
  forget(changed: readonly Table[]): void;
}

function tablesIn(query: Sql): Table[] {
  const names = [...query.sql.matchAll(/(?:FROM|JOIN|,)\s*(\w+)/gi)].map(([, name]) => name);
  return TABLES.filter((table) => names.includes(table));
}

/**
 * The statements of one read. It keeps their rows, so that the read can be repeated at the cost of
 * what has changed. It refuses a table that is not named, whose changes the read would miss.
 */
export function createReader(db: Statements, named: readonly Table[]): Reader {
  const kept = new Map<string, { tables: Table[]; rows: Promise<object[]> }>();

  function send(query: Sql, key: string) {
    const tables = tablesIn(query);
    const unnamed = tables.find((table) => !named.includes(table));
    if (unnamed) throw new Error(`A read uses the table ${unnamed} without naming it`);

    const rows = db.all<object>(query);
    kept.set(key, { tables, rows });
    rows.catch(() => kept.delete(key));
    return rows;
  }

  return {
    ...statementsOver(async (query) => {
      const key = query.sql + JSON.stringify(query.values);
      const rows = await (kept.get(key)?.rows ?? send(query, key));

      // Copies, because the caller is free to change them.
      return rows.map((row) => ({ ...row }));
    }),

    forget(changed) {
      for (const [key, { tables }] of kept) {
        if (tables.some((table) => changed.includes(table))) kept.delete(key);
      }
    },
  };
}
