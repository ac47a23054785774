import sql, { type Sql } from 'sql-template-tag';
import type { Statements } from './database';

/**
 * The rows of a query whose one column, `json`, holds each as JSON. They come as one text, because
 * handing cells to JavaScript one by one takes several times as long as finding them.
 */
export async function jsonRows<Row>(db: Statements, query: Sql): Promise<Row[]> {
  const rows = await db.value<string | null>(sql`SELECT group_concat(json) FROM (${query})`);
  return JSON.parse(`[${rows ?? ''}]`) as Row[];
}
