// Triggers note each changed row, so that no write has to say what it changed. They are temporary:
// they belong to the connection, and never reach the diary's file or a copy of it.
import sql, { raw } from 'sql-template-tag';
import { statementsOver, type Database } from './database';
import { INDEX_NAMES, type Table } from './tables';

export interface Change {
  table: Table;
  /** The day that a row is on or has left. Empty in a table without a `date` column. */
  date: string;
}

type Watcher = (changes: readonly Change[]) => Promise<void> | void;

export interface Diary extends Database {
  /** A committed write calls its watchers, and waits for them. Returns the way to stop. */
  watch(watcher: Watcher): () => void;
}

const ROWS_BY_EVENT = { INSERT: ['NEW'], UPDATE: ['OLD', 'NEW'], DELETE: ['OLD'] };
const MAY_WRITE = /\b(INSERT|UPDATE|DELETE|REPLACE)\b/i;

const triggersOn = ({ name, isDated }: { name: string; isDated: number }) =>
  Object.entries(ROWS_BY_EVENT).map(([event, rows]) => {
    const changes = rows.map((row) => `('${name}', ${isDated ? `${row}.date` : "''"})`);

    return raw(`
      CREATE TEMP TRIGGER ${name}_${event} AFTER ${event} ON main.${name} BEGIN
        INSERT INTO changedRows VALUES ${changes.join()} ON CONFLICT DO NOTHING;
      END`);
  });

async function addTriggers(db: Database) {
  const tables = await db.all<{ name: string; isDated: number }>(sql`
    SELECT name, 'date' IN (SELECT name FROM pragma_table_info(list.name)) AS isDated
    FROM pragma_table_list AS list
    WHERE schema = 'main' AND type = 'table' AND name NOT GLOB 'sqlite_*'
      AND name NOT GLOB ${INDEX_NAMES}`);

  await Promise.all([
    db.run(sql`CREATE TEMP TABLE changedRows ("table", date, UNIQUE ("table", date))`),
    ...tables.flatMap(triggersOn).map((trigger) => db.run(trigger)),
  ]);
}

export async function watchChanges(db: Database): Promise<Diary> {
  const watchers = new Set<Watcher>();
  await addTriggers(db);

  async function tellWatchers() {
    const changes = await db.all<Change>(sql`DELETE FROM changedRows RETURNING *`);
    if (changes.length > 0) await Promise.all([...watchers].map(async (tell) => tell(changes)));
  }

  // The question is queued right behind the write. Only the write decides whether it succeeded.
  const watched = <Result>(write: Promise<Result>) =>
    Promise.allSettled([write, tellWatchers()]).then(() => write);

  return {
    ...statementsOver((query) =>
      MAY_WRITE.test(query.sql) ? watched(db.all(query)) : db.all(query),
    ),
    transaction: (work) => watched(db.transaction(work)),
    close: () => db.close(),

    watch(watcher) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
}
