import path from 'node:path';
import { Pool } from 'pg';
import { messageOf } from '../src/domain/failure';

const MAX_CONNECTIONS = 5;
const CONNECT_TIMEOUT_MS = 3000;

async function migrate(pool: Pool) {
  const { runner } = await import('node-pg-migrate');
  const dbClient = await pool.connect();

  try {
    await runner({
      dbClient,
      dir: path.join(__dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Instances that start together take turns.
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    dbClient.release();
  }
}

/** Connects, and brings the tables up to date. */
export async function openPool(url: string, queryTimeoutMs?: number): Promise<Pool> {
  const pool = new Pool({
    connectionString: url,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  });
  // The pool drops an idle connection that breaks, and makes a new one when it is next needed.
  pool.on('error', () => undefined);

  try {
    await migrate(pool);
    return pool;
  } catch (error) {
    await pool.end();
    // A host with several addresses fails with one error for each, and no message of its own.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    throw new Error(`Cannot use the database at DATABASE_URL: ${messageOf(cause)}`, {
      cause: error,
    });
  }
}
