import { oneOf, type Serving } from '../../foods/serving';
import { knownFigures, nutrientRange, saltOfSodium } from '../../nutrients/nutrients';
import { PORTION_KCAL } from '../../own-foods/custom-food';
import { parseMeal, type MealItem } from '../cells/entry-text';
import { parseFigure } from '../cells/figure-text';
import { isBlank } from '../cells/words';
import { isExerciseAmongFoods } from './read-exercise';
import { readServing } from './read-serving';
import {
  ANY_AMOUNT,
  DECIMALS,
  detail,
  essential,
  isLonger,
  measure,
  textOf,
  type Row,
} from './row';

const ROW_KCAL = { ...PORTION_KCAL, decimals: DECIMALS };

const withoutBrackets = (heading = '') => heading.replace(/(?!^)\s*[([（【].*/s, '') || 'kcal';

/** Without a name, the entry is called `title`, and is no food that could be offered again. */
function foodOf(row: Row, name: string, title: string, serving: Serving) {
  const { line, date, timeMin, meal, columns } = row;
  const brand = textOf(row, 'brand');
  if (isLonger(name || title) || isLonger(brand)) return row.skip('tooLong');

  const isBare = !name || (columns.kcalEach !== undefined && !textOf(row, 'unit'));
  /** Where no row names a food, each may be the sum of a day or a meal. */
  const maySum = !columns.name;
  /** Only the diary's own export says when its periods are. */
  const hours = columns.periodRange && textOf(row, 'periodRange');
  const group = textOf(row, 'group');
  name = (name || title).replace(/\s*\n\s*/g, ' ');

  return { line, date, timeMin, meal, hours, group, name, brand, isBare, maySum, serving };
}

export type FoundFood = NonNullable<ReturnType<typeof foodOf>>;

/** A row that is one food, one meal or one day's total. */
function readEntry(row: Row, name: string) {
  const { kcal: column, kcalEach, sodium } = row.columns;
  const value = measure(row, 'kcal');
  if (value === null) return name ? row.skip('noKcal', name) : null;
  if (value === 0 && !name) return null;

  // A row's figures are for all that was eaten, unless its total shows them to be for one piece.
  const count = (row.columns.totalKcal && measure(row, 'amount')) ?? 1;
  const pieces = Math.abs(value * count - (measure(row, 'totalKcal') ?? NaN)) < 1 ? count : 1;
  // An exported row may hold twenty portions.
  const kcal = essential(row, value * pieces, kcalEach ? ANY_AMOUNT : ROW_KCAL, column);
  if (kcal === null) return null;

  const figures = knownFigures((key) => {
    const own = measure(row, key);
    const figure = own ?? (key === 'saltG' ? saltOfSodium(measure(row, 'sodium')) : null);
    if (figure === null) return null;

    const range = kcalEach ? ANY_AMOUNT : nutrientRange(key);
    return detail(row, figure * pieces, range, own === null ? sodium : row.columns[key]);
  });
  const title = name || row.meal || withoutBrackets(column?.heading);
  return foodOf(row, name, title, readServing(row, { kcal, ...figures }));
}

/** A meal's cell holds its kcal, its foods with their kcal, or its foods with the kcal next door. */
function itemsOf(row: Row): MealItem[] {
  const text = textOf(row, 'name');
  const isFigure = parseFigure(text) !== null;
  const name = isFigure || isBlank(text) ? '' : text;
  const total = measure(row, 'kcal') ?? (isFigure ? measure(row, 'kcal', row.columns.name) : null);

  if (total === null) return parseMeal(name);
  return total === 0 && !name ? [] : [{ name, kcal: total }];
}

function foodOfItem(row: Row, item: MealItem) {
  const { name, kcal: column = name } = row.columns;
  if (item.kcal === null) return row.skip('noKcal', item.name);

  const kcal = essential(row, item.kcal, ROW_KCAL, column);
  if (kcal === null) return null;

  const title = withoutBrackets((name ?? column)?.heading);
  return foodOf(row, item.name, title, oneOf({ id: '', label: '', grams: null, kcal }));
}

export function readFoods(row: Row, meals: readonly Row[]): FoundFood[] {
  const eaten = meals.flatMap((meal) => itemsOf(meal).map((item) => ({ item, meal })));
  if (eaten.some(({ item }) => item.kcal !== null)) {
    return eaten.flatMap(({ item, meal }) => foodOfItem(meal, item) ?? []);
  }

  // Where no meal has kcal of its own, the day's total stands for them all.
  const name = textOf(row, 'name') || eaten.map(({ item }) => item.name).join(' / ');
  const entry = !isExerciseAmongFoods(row) && readEntry(row, name);
  return entry ? [entry] : [];
}
