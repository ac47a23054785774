import { readFileSync } from 'node:fs';
import { wasmConnection } from '../../dev/sqlite/wasm-connection';
import { openDiary } from '../../src/db/diary/open';
import { saveProfileAndGoal } from '../../src/db/diary/profile';
import { GOAL, PROFILE } from './examples';

let filesMade = 0;

/** A file in the memory of real SQLite, which outlives its connections as one on disk does. */
export function sqliteFile() {
  const path = `/test-${(filesMade += 1)}.db`;
  const open = (flags = 'c') => new sqlite3.oo1.DB(path, flags);

  function using(work) {
    const db = open();
    try {
      return work(db);
    } finally {
      db.close();
    }
  }

  return {
    path,
    connect: (flags?) => wasmConnection(open(flags)),
    exec: (script) => using((db) => void db.exec(script)),
    bytes: () => using((db) => sqlite3.capi.sqlite3_js_db_export(db)),
    write: (bytes) => sqlite3.capi.sqlite3_js_posix_create_file(path, bytes),
  };
}

/** The SQL that makes a small diary as that format stored it. */
export const diaryScript = (format) =>
  readFileSync(`${__dirname}/../db/fixtures/diary-format-${format}.sql`, 'utf8');

export async function onboardedDiary() {
  const diary = await openDiary(sqliteFile().connect());
  await saveProfileAndGoal(diary, PROFILE, GOAL);
  return diary;
}
