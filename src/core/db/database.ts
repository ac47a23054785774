import pLimit from 'p-limit';
import sql, { type Sql } from 'sql-template-tag';
import type { SqlConnection, SqlValue } from '../../platform/sqlite/sqlite';

/** Runs statements written with the `sql` tag, which binds every interpolated value. */
export interface Statements {
  all<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | null>;
  /** The cells of a query with one column. */
  column<Value>(query: Sql): Promise<Value[]>;
  /** The cell of a query that always gives one, such as a count. */
  value<Value>(query: Sql): Promise<Value>;
  run(query: Sql): Promise<void>;
}

export interface Database extends Statements {
  /** Keeps all of `work` or none of it. Inside, use only the statements that it is given. */
  transaction<Result>(work: (tx: Statements) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function statementsOver(execute: (query: Sql) => Promise<unknown[]>): Statements {
  const all = <Row>(query: Sql) => execute(query) as Promise<Row[]>;

  const column = async <Value>(query: Sql) =>
    (await all<Record<string, Value>>(query)).flatMap((row) => Object.values(row));

  async function value<Value>(query: Sql) {
    const [cell] = await column<Value>(query);
    if (cell === undefined) throw new Error(`No row came of ${query.sql}`);
    return cell;
  }

  return {
    all,
    column,
    value,
    first: async <Row>(query: Sql) => (await all<Row>(query))[0] ?? null,
    async run(query) {
      await execute(query);
    },
  };
}

export function createDatabase(connection: SqlConnection): Database {
  const execute = (query: Sql) => connection.execute(query.sql, query.values as SqlValue[]);
  const tx = statementsOver(execute);

  // A connection has one transaction at a time, so other work waits rather than joining it.
  const inTurn = pLimit(1);

  async function send(query: Sql) {
    if (inTurn.activeCount + inTurn.pendingCount === 0) return execute(query);

    // A lone statement's turn ends once it is sent, so reads made together share one wait.
    const { rows } = await inTurn(() => ({ rows: execute(query) }));
    return rows;
  }

  return {
    ...statementsOver(send),

    transaction: (work) =>
      inTurn(async () => {
        await tx.run(sql`BEGIN IMMEDIATE`);
        try {
          const result = await work(tx);
          await tx.run(sql`COMMIT`);
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and its complaint would hide the cause.
          await tx.run(sql`ROLLBACK`).catch(() => undefined);
          throw error;
        }
      }),

    close: () => inTurn(() => connection.close()),
  };
}
