import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '../../src/services/sqlite';

const promised = <Result>(work: () => Result) => Promise.resolve().then(work);

/** Stands in for op-sqlite with SQLite's WebAssembly build, in the browser and in Node. */
export function wasmConnection(db: Database): SqlConnection {
  return {
    execute: (sql, values) =>
      promised(() => db.selectObjects(sql, values.length > 0 ? values : undefined)),
    close: () => promised(() => db.close()),
  };
}
