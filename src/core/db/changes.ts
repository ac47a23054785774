// Triggers note each changed row, so that no write has to say what it changed. They are temporary:
// they belong to the connection, and never reach the diary's file or a copy of it.
import sql, { raw, type Sql } from 'sql-template-tag';
import { statementsOver, type Database, type Statements } from './database';
import { TABLES, type Table } from './tables';

export interface Change {
  table: Table;
  /** The day that a row is on or has left. Empty in a table without a `date` column. */
  date: string;
}

type Watcher = (changes: readonly Change[]) => Promise<void> | void;

export interface Diary extends Database {
  /** A committed write calls its watchers, and waits for them. Returns the way to stop. */
  watch(watcher: Watcher): () => void;
  /** Does ahead what the first write would otherwise wait for. */
  prepareToWrite(): Promise<void>;
}

const ROWS_BY_EVENT = { INSERT: ['NEW'], UPDATE: ['OLD', 'NEW'], DELETE: ['OLD'] };
const MAY_WRITE = /\b(INSERT|UPDATE|DELETE|REPLACE)\b/i;

const triggersOn = ({ name, isDated }: { name: string; isDated: number }) =>
  Object.entries(ROWS_BY_EVENT).map(([event, rows]) => {
    const changes = rows.map((row) => `('${name}', ${isDated ? `${row}.date` : "''"})`);

    return raw(`
      CREATE TEMP TRIGGER IF NOT EXISTS ${name}_${event} AFTER ${event} ON main.${name} BEGIN
        INSERT INTO changedRows VALUES ${changes.join()} ON CONFLICT DO NOTHING;
      END`);
  });

async function addTriggers(tx: Statements) {
  const tables = await tx.all<{ name: string; isDated: number }>(sql`
    SELECT value AS name, 'date' IN (SELECT name FROM pragma_table_info(value)) AS isDated
    FROM json_each(${JSON.stringify(TABLES)})`);

  await Promise.all([
    tx.run(
      sql`CREATE TEMP TABLE IF NOT EXISTS changedRows ("table", date, UNIQUE ("table", date))`,
    ),
    ...tables.flatMap(triggersOn).map((trigger) => tx.run(trigger)),
  ]);
}

/** Asked right behind a write, without waiting for it. Only the write decides whether it succeeded. */
const takeChanges = (db: Statements) =>
  db.all<Change>(sql`DELETE FROM changedRows RETURNING *`).catch(() => []);

export function watchChanges(db: Database): Diary {
  const watchers = new Set<Watcher>();
  // A launch only reads, so the first write adds the triggers. A rollback takes them away with it.
  let hasTriggers = false;

  async function tellWatchers(changes: readonly Change[]) {
    if (changes.length > 0)
      await Promise.allSettled([...watchers].map(async (tell) => tell(changes)));
  }

  async function transaction<Result>(work: (tx: Statements) => Promise<Result>) {
    const { result, changes } = await db.transaction(async (tx) => {
      if (!hasTriggers) await addTriggers(tx);
      return { result: await work(tx), changes: takeChanges(tx) };
    });
    hasTriggers = true;

    await tellWatchers(await changes);
    return result;
  }

  async function write(query: Sql) {
    if (!hasTriggers) return transaction((tx) => tx.all(query));

    const [rows, changes] = await Promise.all([db.all(query), takeChanges(db)]);
    await tellWatchers(changes);
    return rows;
  }

  return {
    ...statementsOver((query) => (MAY_WRITE.test(query.sql) ? write(query) : db.all(query))),
    transaction,
    prepareToWrite: () => transaction(() => Promise.resolve()),
    close: () => db.close(),

    watch(watcher) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
}
