import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlValue } from '../../src/platform/sqlite/sqlite';

const promised = <Result>(work: () => Result) => Promise.resolve().then(work);

function rowsOf(statement: PreparedStatement, values: SqlValue[]) {
  try {
    if (values.length > 0) statement.bind(values);

    const rows = [];
    while (statement.step()) rows.push(statement.get([]));

    const columns = statement.getColumnNames();
    return rows.map((cells) =>
      Object.fromEntries(columns.map((column, at) => [column, cells[at]])),
    );
  } finally {
    statement.reset();
  }
}

/** Stands in for op-sqlite with SQLite's WebAssembly build, in the browser and in Node. */
export function wasmConnection(db: Database): SqlConnection {
  // Only queries are kept: a PRAGMA may take effect as it is prepared, and a script has many parts.
  const queries = new Map<string, PreparedStatement>();

  function prepared(sql: string) {
    const statement = queries.get(sql) ?? db.prepare(sql);
    queries.set(sql, statement);
    return statement;
  }

  return {
    execute: (sql, values) =>
      promised(() =>
        sql.startsWith('SELECT')
          ? rowsOf(prepared(sql), values)
          : db.selectObjects(sql, values.length > 0 ? values : undefined),
      ),
    close: () => promised(() => db.close()),
  };
}
