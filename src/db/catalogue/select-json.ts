import sql, { type Sql } from 'sql-template-tag';
import type { Statements } from '../database';

/**
 * Runs a query that makes one JSON value. A search reads hundreds of cells at each keystroke, and
 * handing them to JavaScript one by one takes longer than finding them.
 */
export async function selectJson<Value>(catalogue: Statements, query: Sql): Promise<Value> {
  const row = await catalogue.first<{ json: string }>(sql`SELECT (${query}) AS json`);
  return JSON.parse(row?.json ?? 'null') as Value;
}
