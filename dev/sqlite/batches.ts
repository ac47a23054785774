// A message to the worker and back costs more than most statements, so they travel in batches.
import type { SqlConnection, SqlValue } from '../../src/platform/sqlite/sqlite';

type Statement = [sql: string, values: SqlValue[]];
type Outcome = PromiseSettledResult<unknown[]>;

export interface BatchConnection {
  executeAll(statements: Statement[]): Promise<Outcome[]>;
  close(): Promise<void>;
}

/** The worker's side. Each statement succeeds or fails by itself. */
export const servingBatches = (connection: SqlConnection): BatchConnection => ({
  executeAll: (statements) =>
    Promise.allSettled(statements.map((statement) => connection.execute(...statement))),
  close: () => connection.close(),
});

/** The page's side. */
export function sendingBatches(worker: BatchConnection): SqlConnection {
  const unsent: Statement[] = [];
  const askers: ((outcome: Outcome) => void)[] = [];
  const outcomes: Outcome[] = [];

  async function send() {
    const batch = unsent.splice(0);
    if (batch.length === 0) return;

    const failAll = (reason: unknown) => batch.map((): Outcome => ({ status: 'rejected', reason }));
    outcomes.push(...(await worker.executeAll(batch).catch(failAll)));

    // Reads that began together end together, or React would draw once for each batch of them.
    if (outcomes.length < askers.length) return;
    for (const outcome of outcomes.splice(0)) askers.shift()?.(outcome);
  }

  return {
    async execute(...statement) {
      if (unsent.push(statement) === 1) queueMicrotask(() => void send());

      const outcome = await new Promise<Outcome>((resolve) => askers.push(resolve));
      if (outcome.status === 'rejected') throw outcome.reason;
      return outcome.value;
    },

    async close() {
      await Promise.all([send(), worker.close()]);
    },
  };
}
