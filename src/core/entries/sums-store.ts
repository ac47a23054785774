// Long ranges are added up in SQL, since handing over a year's entries takes far longer. A test
// holds these sums to `kcalOf` and `totalNutrient`.
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Statements } from '../db/database';
import { jsonRows } from '../db/json-rows';
import { figuresBehind } from '../foods/implied-figures';
import { helpingFields } from '../foods/portion-store';
import { oneOf } from '../foods/serving';
import type { NutrientKey } from '../nutrients/nutrients';
import type { DateKey, DateRange } from '../time/dates';
import type { Helping } from './food-entry';
import { addToTally, tallyOf, type Tally } from './nutrient-total';

const PORTIONS = raw(`(quantity / iif(unit = 'gram', portionGrams, 1))`);

/** Each entry is rounded, once it is rid of floating-point noise. */
const INTAKE_KCAL = sql`sum(round(round(kcal * ${PORTIONS} * 1e6) / 1e6))`;

const entriesIn = ({ from, to }: DateRange) =>
  sql`foodEntries WHERE date BETWEEN ${from} AND ${to}`;

/** 1 for an entry without one of the figures, and otherwise 0. */
export const lacksAnyOf = (keys: readonly NutrientKey[]) => raw(`(${keys.join(' + ')} IS NULL)`);

/** The kcal of each day with food, in a sum for each value of `part`. */
export const readKcalSums = (db: Statements, range: DateRange, part?: Sql) =>
  jsonRows<[date: DateKey, kcal: number, part: number | null]>(
    db,
    sql`
      SELECT json_array(date, ${INTAKE_KCAL}, ${part ?? null}) AS json
      FROM ${entriesIn(range)} GROUP BY ${part ? sql`date, ${part}` : sql`date`}`,
  );

/** Each day's tally of each nutrient, in the order of the keys. A day without food has none. */
export async function readTallies(db: Statements, range: DateRange, keys: readonly NutrientKey[]) {
  const figures = [...new Set(keys.flatMap(figuresBehind))];
  const sums = ['kcal', ...keys].map((column) => sql`sum(${raw(column)} * ${PORTIONS})`);

  const [given, lacking] = await Promise.all([
    jsonRows<[date: DateKey, kcal: number, ...amounts: number[]]>(
      db,
      sql`
        SELECT json_array(date, ${join(sums)}) AS json
        FROM ${entriesIn(range)} AND NOT ${lacksAnyOf(keys)} GROUP BY date`,
    ),
    // A missing figure may follow from what the food is, which is worked out once for each food.
    jsonRows<Helping & { eaten: [date: DateKey, portions: number][] }>(
      db,
      sql`
        SELECT json_object(
          'foodId', foodId, ${helpingFields(figures)},
          'eaten', json_group_array(json_array(date, ${PORTIONS}))
        ) AS json
        FROM ${entriesIn(range)} AND ${lacksAnyOf(keys)}
        GROUP BY foodId, name, kcal, ${raw(figures.join())}`,
    ),
  ]);

  const tallies = new Map<DateKey, Tally[]>(
    given.map(([date, kcal, ...amounts]) => [
      date,
      amounts.map((amount) => ({ amount, kcal, unknownKcal: 0 })),
    ]),
  );

  for (const { eaten, ...food } of lacking) {
    const inOne = keys.map((key) => tallyOf([{ ...food, ...oneOf(food.portion) }], key));

    for (const [date, portions] of eaten) {
      const soFar = tallies.get(date);
      tallies.set(
        date,
        inOne.map((tally, index) => addToTally(soFar?.[index], tally, portions)),
      );
    }
  }
  return tallies;
}
