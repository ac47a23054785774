import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from 'pg';

const PATIENCE_MS = 10_000;

/** Holds up every statement that reads the table, until it is released. */
export async function lockTable(backend, table) {
  const client = new Client(backend.databaseUrl);
  await client.connect();
  await client.query(`BEGIN; LOCK ${table}`);

  const waiters = 'SELECT FROM pg_locks WHERE relation = $1::regclass AND NOT granted';

  return {
    release: () => client.end(),

    async untilWaiting(statementCount) {
      const signal = AbortSignal.timeout(PATIENCE_MS);

      while ((await client.query(waiters, [table])).rowCount !== statementCount) {
        if (signal.aborted) throw new Error(`${table} never had ${statementCount} waiting for it.`);
        await sleep(10);
      }
    },
  };
}
