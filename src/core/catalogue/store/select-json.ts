import sql, { type Sql } from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import { FOODS_WITH_BRANDS } from './food-row';

/** One JSON value for each food that meets a condition. */
export const selectJson = <Row>(
  catalogue: Statements,
  json: Sql,
  condition: Sql,
  order = sql`standing`,
) =>
  jsonRows<Row>(
    catalogue,
    sql`SELECT ${json} AS json FROM ${FOODS_WITH_BRANDS} WHERE ${condition} ORDER BY ${order}`,
  );
