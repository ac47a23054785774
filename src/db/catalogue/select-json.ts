import sql, { type Sql } from 'sql-template-tag';
import type { Statements } from '../database';
import { FOODS_WITH_BRANDS } from './food-row';

/**
 * Selects one JSON value for each food that meets a condition, all as one text. A search reads
 * hundreds of cells at each keystroke, and handing them to JavaScript one by one takes longer than
 * finding them.
 */
export async function selectJson<Row>(
  catalogue: Statements,
  json: Sql,
  condition: Sql,
  order = sql`standing`,
): Promise<Row[]> {
  const result = await catalogue.first<{ rows: string | null }>(sql`
    SELECT group_concat(json) AS rows FROM (
      SELECT ${json} AS json FROM ${FOODS_WITH_BRANDS}
      WHERE ${condition} ORDER BY ${order}
    )`);
  return JSON.parse(`[${result?.rows ?? ''}]`) as Row[];
}
