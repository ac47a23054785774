import sql, { type Sql } from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import type { Food } from '../../foods/food';
import type { Language } from '../../text/language';
import { foodOfRow, foodRowJson, FOODS_WITH_BRANDS, type FoodRow } from './food-row';

export const hasIdIn = (ids: readonly string[]) =>
  sql`foods.id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;

export const isOnMenuOf = (chainId: string) =>
  sql`brand = (SELECT number FROM brands WHERE id = ${chainId}) AND menu_position IS NOT NULL`;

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

/** The foods that meet a condition, likeliest first unless another order is given. */
export async function selectFoods(
  catalogue: Statements,
  condition: Sql,
  language: Language,
  order?: Sql,
): Promise<Food[]> {
  const rows = await selectJson<FoodRow>(catalogue, foodRowJson(language), condition, order);
  return rows.map((row) => foodOfRow(row, language));
}
