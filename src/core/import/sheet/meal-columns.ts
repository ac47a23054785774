import { KILOCALORIES } from '../cells/units';
import { mealNamed } from '../cells/words';
import { findColumn, type Column } from './heading';

/** One meal of a sheet that has a row for each day. */
export interface MealColumns {
  meal: string;
  /** Holds what was eaten, its kcal, or both. */
  food: Column;
  kcal?: Column;
}

const ENDING = /の?(カロリー|エネルギー|calories|メニュー|内容|food|\d)$/;
const TIME_OF_DAY = /^([朝夕夜晩]|morning|evening|night)$/;
const EXTRA = /^(夜食|その他|飲み物|お酒|デザート|others?|drinks|dessert|brunch)$/;

const mealOf = ({ name }: Column) => name.replace(ENDING, '');

const holdsKcal = ({ name, unit }: Column) =>
  unit !== undefined || /カロリー|エネルギー|calories/.test(name);

export function findMealColumns(columns: readonly Column[]): MealColumns[] {
  const named = columns.filter(
    (column) =>
      (mealNamed(mealOf(column)) ?? EXTRA.test(mealOf(column))) &&
      (!column.unit || KILOCALORIES[column.unit]),
  );
  // Morning and evening alone are two weigh-ins.
  if (named.every(({ name }) => TIME_OF_DAY.test(name) || EXTRA.test(name))) return [];

  const kcalOf = (food: Column) =>
    named.find((each) => !holdsKcal(food) && holdsKcal(each) && mealOf(each) === mealOf(food));
  const foods = named.filter((column) => !named.some((food) => kcalOf(food) === column));

  // "kcal" after the last meal alone is the day's total. After every meal it is that meal's.
  const neighbours = foods.map((food) =>
    columns.find(
      (next) => next.index === food.index + 1 && (!next.name || findColumn('kcal', [next])),
    ),
  );
  const isPaired = neighbours.every(Boolean);

  return foods.map((food, index) => ({
    meal: mealOf(food),
    food,
    kcal: isPaired ? neighbours[index] : kcalOf(food),
  }));
}
