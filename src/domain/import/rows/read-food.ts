import { NUTRIENT_G, PORTION_KCAL } from '../../custom-food';
import { mapNutrients } from '../../nutrients';
import { saltOfSodium } from '../../salt';
import { oneOf, type Serving } from '../../serving';
import { parseFigure } from '../cells/figure-text';
import { isBlank } from '../cells/words';
import type { MealColumns } from '../sheet/meal-columns';
import { cellAt } from '../sheet/tables';
import { ANY_AMOUNT, readServing } from './read-serving';
import {
  DECIMALS,
  detail,
  detailOf,
  essential,
  measure,
  NAME_MAX_LENGTH,
  textOf,
  type Found,
  type Row,
} from './row';

export interface FoundFood extends Found {
  timeMin: number | null;
  /** The meal or period, as the file calls it. */
  meal: string;
  /** Only the diary's own export says when its periods are. */
  periodRange: string;
  group: string;
  name: string;
  /** The name is that of a meal or a column, and not of a food that could be offered again. */
  isBareKcal: boolean;
  brand: string;
  serving: Serving;
}

const ROW_KCAL = { ...PORTION_KCAL, decimals: DECIMALS };

function foodOf(row: Row, name: string, serving: Serving, isBareKcal: boolean): FoundFood | null {
  const { line, date, timeMin, meal } = row;
  const brand = textOf(row, 'brand');
  if (Math.max(name.length, brand.length) > NAME_MAX_LENGTH) return row.skip('tooLong');

  const group = textOf(row, 'group');
  const periodRange = textOf(row, 'periodRange');
  return { line, date, timeMin, meal, periodRange, group, name, isBareKcal, brand, serving };
}

/** A row that is one food, one meal or one day's total. */
function readEntry(row: Row, name: string): FoundFood | null {
  const { kcal: column, kcalEach, sodium } = row.table.columns;
  const value = measure(row, 'kcal');
  if (value === null) return name ? row.skip('noKcal', name) : null;
  if (value === 0 && !name) return null;

  // An exported row may hold twenty portions.
  const [kcalRange, gramsRange] = kcalEach ? [ANY_AMOUNT, ANY_AMOUNT] : [ROW_KCAL, NUTRIENT_G];
  const kcal = essential(row, value, kcalRange, column);
  if (kcal === null) return null;

  const totals = { kcal, ...mapNutrients((key) => detailOf(row, key, gramsRange)) };
  totals.saltG ??= detail(row, saltOfSodium(measure(row, 'sodium')), gramsRange, sodium);

  const isBareKcal = !name || (kcalEach !== undefined && !textOf(row, 'unit'));
  const title = name || row.meal || (column?.title ?? '');
  return foodOf(row, title, readServing(row, totals), isBareKcal);
}

const NAME_AND_KCAL =
  /^(.*?)[\s(（:：]*([\d０-９][\d０-９,.]*)\s*(?:kcal|ｋｃａｌ|cal|キロカロリー)[)）]?$/is;
const AFTER_KCAL = /(?<=(?:cal|ｃａｌ|カロリー)[)）]?)[\s,、・+/]+/i;

/** A meal's cell holds its kcal, its foods with the kcal in the next cell, or `トースト 300kcal`. */
function readMeal(row: Row, { meal, food, kcal: kcalColumn }: MealColumns) {
  const text = cellAt(row, food);
  const words = isBlank(text) || parseFigure(text) ? '' : text;
  const column = words || cellAt(row, kcalColumn) ? kcalColumn : food;

  function entry(name: string, value: number) {
    const kcal = essential(row, value, ROW_KCAL, column ?? food);
    if (kcal === null || (kcal === 0 && !name)) return [];

    const serving = oneOf({ label: '', grams: null, kcal, ...mapNutrients(() => null) });
    return foodOf({ ...row, meal }, name || food.title, serving, !name) ?? [];
  }

  const value = column ? measure(row, 'kcal', column) : null;
  if (value !== null) return { foods: [entry(words, value)].flat(), uncounted: [] };

  const items = words.length > NAME_MAX_LENGTH ? [] : words.split(AFTER_KCAL);
  const counted = items.map((item) => NAME_AND_KCAL.exec(item)).filter((match) => match !== null);

  return {
    foods: counted.flatMap(([, name = '', kcal = '']) =>
      entry(name, parseFigure(kcal, '.,')?.value ?? NaN),
    ),
    uncounted: words && (counted.length === 0 || counted.length < items.length) ? [words] : [],
  };
}

export function readFoods(row: Row): FoundFood[] {
  const meals = row.table.meals.map((columns) => readMeal(row, columns));
  const foods = meals.flatMap((meal) => meal.foods);
  const uncounted = meals.flatMap((meal) => meal.uncounted);

  if (foods.length > 0) {
    for (const words of uncounted) row.skip('noKcal', words);
    return foods;
  }

  // Where no meal has kcal of its own, the day's total stands for them all.
  const entry = readEntry(row, textOf(row, 'name') || uncounted.join(' / '));
  return entry ? [entry] : [];
}
