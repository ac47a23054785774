import sql from 'sql-template-tag';
import { NAMED_FOOD_PREFIX, type Habit, type Habits } from '../../domain/habits';
import type { Statements } from '../database';
import { gatherPortion, type WithPortionColumns } from './portion-columns';

/** About three months of a full diary, so the read costs the same after ten years. */
const REMEMBERED_ENTRIES = 1000;

/** An entry counts half as much once this many have followed it. */
const HALF_WEIGHT_AGE = 100;

export async function readHabits(db: Statements): Promise<Habits> {
  // Beside min(), SQLite takes a group's other columns from the row that has the minimum.
  const rows = await db.all<WithPortionColumns<Habit>>(sql`
    WITH latest AS (
      SELECT * FROM foodEntries ORDER BY date DESC, timeMin DESC, id DESC LIMIT ${REMEMBERED_ENTRIES}
    )
    SELECT coalesce(foodId, ${NAMED_FOOD_PREFIX} || name) AS foodId, periodId, name, brand,
      unit, quantity, portionLabel, portionGrams, kcal, proteinG, fatG, carbG, saltG,
      count(*) AS times, sum(1.0 / (age + ${HALF_WEIGHT_AGE})) AS weight
    FROM (SELECT *, row_number() OVER (ORDER BY date DESC, timeMin DESC, id DESC) AS age FROM latest)
    GROUP BY 1, periodId
    ORDER BY min(age)`);
  return rows.map(gatherPortion);
}
