import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';

/** Opens a catalogue's bytes read-only. SQLite's WebAssembly build cannot reach Node's files. */
export function openDatabase({ oo1, capi, wasm }: Sqlite3Static, bytes: Uint8Array): Database {
  const db = new oo1.DB();
  const copy = wasm.allocFromTypedArray(bytes);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;

  db.checkRc(capi.sqlite3_deserialize(db, 'main', copy, bytes.length, bytes.length, flags));
  return db;
}
