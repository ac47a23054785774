import path from 'node:path';
import { Pool, type PoolClient } from 'pg';
import { messageOf } from '../src/core/failures/failure';

const MAX_CONNECTIONS = 5;
const CONNECT_TIMEOUT_MS = 3000;

const ignore = () => undefined;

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
    // The first only stops our waiting. With the others, the database stops its work too.
    query_timeout: queryTimeoutMs,
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
    // A statement is sent without waiting for the answer to the last.
    pipeline: true,
  });
  // A connection that breaks fails its statements. The pool drops it, and makes a new one at need.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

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

/** Shows every statement of `read` the same data, with no wait for the transaction's two ends. */
export async function inOneSnapshot<Result>(
  pool: Pool,
  read: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();

  try {
    const begun = client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
    const [, result] = await Promise.all([begun, read(client)]);
    return result;
  } finally {
    client.query('ROLLBACK', (error) => client.release(error));
  }
}
