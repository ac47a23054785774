import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import { jsonRows } from '../db/json-rows';
import { HELPING_FIELDS } from '../foods/portion-store';
import { NAMED_FOOD_PREFIX, type Habits } from './habits';

/** About three months of a full diary, so the read costs the same after ten years. */
const REMEMBERED_ENTRIES = 1000;

/** An entry counts half as much once this many have followed it. */
const HALF_WEIGHT_AGE = 100;

export function readHabits(db: Statements): Promise<Habits> {
  const latestFirst = sql`ORDER BY date DESC, timeMin DESC, id DESC`;
  const entries = sql`
    SELECT *, coalesce(foodId, ${NAMED_FOOD_PREFIX} || name) AS food,
      row_number() OVER (${latestFirst}) AS age
    FROM (SELECT * FROM foodEntries ${latestFirst} LIMIT ${REMEMBERED_ENTRIES})`;

  // Beside min(), SQLite takes a group's other columns from the row that has the minimum.
  const habits = sql`
    SELECT json_object(
      'foodId', food, 'periodId', periodId, ${HELPING_FIELDS},
      'times', count(*), 'weight', sum(1.0 / (age + ${HALF_WEIGHT_AGE}))
    ) AS json
    FROM (${entries}) GROUP BY food, periodId ORDER BY min(age)`;

  return jsonRows(db, habits);
}
