import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import { jsonRows } from '../db/json-rows';
import { HELPING_FIELDS } from '../foods/portion-store';
import { NAMED_FOOD_PREFIX, type Habits } from './habits';

/** About three months of a full diary, so the read costs the same after ten years. */
const REMEMBERED_ENTRIES = 1000;

/** An entry counts half as much once this many have followed it. */
const HALF_WEIGHT_AGE = 100;

/** So many times more or less than the time before may be a slip, and is not offered again. */
const JUMP = 2.5;

export function readHabits(db: Statements): Promise<Habits> {
  const latestFirst = sql`ORDER BY date DESC, timeMin DESC, id DESC`;
  const latest = sql`SELECT id FROM foodEntries ${latestFirst} LIMIT ${REMEMBERED_ENTRIES}`;

  // A food with no serving has only the amount that the user gave it, however long ago.
  const withoutServing = sql`foodEntries WHERE portionLabel IN ('100 g', '100 ml')`;
  const lastDays = sql`SELECT foodId, max(date) FROM ${withoutServing} GROUP BY foodId`;
  const givenAmounts = sql`SELECT id FROM ${withoutServing} AND (foodId, date) IN (${lastDays})`;

  const entries = sql`
    SELECT id, date, periodId, coalesce(foodId, ${NAMED_FOOD_PREFIX} || name) AS food,
      row_number() OVER (${latestFirst}) AS age,
      kcal * quantity / iif(unit = 'gram', portionGrams, 1) + 1 AS size
    FROM foodEntries
    WHERE id IN (SELECT id FROM (${latest}) UNION ALL ${givenAmounts})`;

  const changes = sql`
    SELECT *, first_value(age) OVER habit AS lastAge, first_value(date) OVER habit AS lastDate,
      size / lead(size) OVER habit BETWEEN 1 / ${JUMP} AND ${JUMP} AS isSteady
    FROM (${entries}) WINDOW habit AS (PARTITION BY food, periodId ORDER BY age)`;

  // Beside min(), SQLite takes a group's other columns from the row that has the minimum.
  const groups = sql`
    SELECT id, food, lastAge, lastDate, isSteady, count(*) AS times,
      sum(1.0 / (age + ${HALF_WEIGHT_AGE})) AS weight,
      min(age + iif(NOT isSteady, ${REMEMBERED_ENTRIES}, 0)) AS offeredAge
    FROM (${changes}) GROUP BY food, periodId`;

  // The figures join last, so that no sort has to carry them.
  const habits = sql`
    SELECT json_object(
      'foodId', food, 'periodId', periodId, ${HELPING_FIELDS}, 'times', times, 'weight', weight,
      'lastDate', lastDate, 'isSteady', json(iif(isSteady, 'true', 'false'))
    ) AS json
    FROM (${groups}) JOIN foodEntries USING (id) ORDER BY lastAge, offeredAge`;

  return jsonRows(db, habits);
}
