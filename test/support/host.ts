import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { editionOf } from '../../catalogue/build/edition';
import { findInputs, PROJECT_DIR } from '../../catalogue/build/inputs';
import { OUTPUT_DIR, savedDatabase, savedEdition } from '../../catalogue/build/output';
import type { CatalogueFood } from '../../catalogue/catalogue-food';
import { openDatabase } from '../../catalogue/database/open-database';
import { tableRows } from '../../catalogue/database/table-rows';
import { writeDatabase } from '../../catalogue/database/write-database';
import { wasmConnection } from '../../dev/sqlite/wasm-connection';
import type { SqlConnection, SqlValue } from '../../src/platform/sqlite/sqlite';

/**
 * SQLite and the disk, which tests reach as the global `host`. Hermes has neither, and is given
 * Node's recorded answers, so only JSON or bytes may go in and out.
 */
export function createHost(sqlite3: Sqlite3Static) {
  const connections: SqlConnection[] = [];
  const idOf = (db: Database) => connections.push(wasmConnection(db)) - 1;

  function using<Result>(file: string, work: (db: Database) => Result): Result {
    const db = new sqlite3.oo1.DB(file, 'c');
    try {
      return work(db);
    } finally {
      db.close();
    }
  }

  return {
    connect: (file: string, flags: string) => idOf(new sqlite3.oo1.DB(file, flags)),
    execute: (id: number, sql: string, values: SqlValue[]) => connections[id]?.execute(sql, values),
    close: (id: number) => connections[id]?.close(),

    runScript: (file: string, script: string) => void using(file, (db) => db.exec(script)),
    readDatabase: (file: string) => using(file, (db) => sqlite3.capi.sqlite3_js_db_export(db)),
    writeDatabase: (file: string, bytes: Uint8Array) =>
      sqlite3.capi.sqlite3_js_posix_create_file(file, bytes),

    catalogueBytes: (foods: CatalogueFood[], edition: string) =>
      writeDatabase(sqlite3, tableRows(foods), edition),
    /** The catalogue of the project's own list alone. */
    async ownListBytes() {
      // Any folder without publishers' files will do.
      const inputs = findInputs(__dirname);
      const edition = editionOf(inputs);
      if (savedEdition(OUTPUT_DIR) === edition) return savedDatabase(OUTPUT_DIR);

      // Few tests need the build, and its libraries are slow to load.
      const { buildCatalogue } = await import('../../catalogue/build/build');
      return (await buildCatalogue(sqlite3, inputs, edition)).database;
    },
    connectToBuiltCatalogue: () => idOf(openDatabase(sqlite3, savedDatabase(OUTPUT_DIR))),
    builtEdition: () => savedEdition(OUTPUT_DIR),

    /** By its path from the project's root. */
    readFile: (file: string) => new Uint8Array(readFileSync(path.join(PROJECT_DIR, file))),
  };
}
