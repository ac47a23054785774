import { oneOf, type Serving } from '../../foods/serving';
import {
  knownFigures,
  nutrientRange,
  saltOfSodium,
  type NutrientKey,
} from '../../nutrients/nutrients';
import { PORTION_KCAL } from '../../own-foods/custom-food';
import { parseFigure } from '../cells/figure-text';
import { parseMeal, type MealItem } from '../cells/meal-text';
import { isBlank } from '../cells/words';
import type { Field } from '../sheet/column-names';
import type { MealColumns } from '../sheet/meal-columns';
import { cellAt } from '../sheet/tables';
import { ANY_AMOUNT, readServing } from './read-serving';
import {
  DECIMALS,
  detail,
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

/** A row's figures are for all that was eaten, unless its total shows them to be for one piece. */
function piecesOf(row: Row, kcal: number) {
  const totalKcal = measure(row, 'totalKcal');
  if (!totalKcal) return 1;

  const count = measure(row, 'amount') ?? 1;
  return Math.abs(kcal * count - totalKcal) < 1 ? count : 1;
}

/** A row that is one food, one meal or one day's total. */
function readEntry(row: Row, name: string): FoundFood | null {
  const { kcal: column, kcalEach } = row.table.columns;
  const value = measure(row, 'kcal');
  if (value === null) return name ? row.skip('noKcal', name) : null;
  if (value === 0 && !name) return null;

  const pieces = piecesOf(row, value);
  // An exported row may hold twenty portions.
  const kcal = essential(row, value * pieces, kcalEach ? ANY_AMOUNT : ROW_KCAL, column);
  if (kcal === null) return null;

  function eaten(key: NutrientKey, field: Field, figure: number | null) {
    if (figure === null) return null;

    const range = kcalEach ? ANY_AMOUNT : nutrientRange(key);
    return detail(row, figure * pieces, range, row.table.columns[field]);
  }

  const figures = knownFigures(
    (key) =>
      eaten(key, key, measure(row, key)) ??
      (key === 'saltG' ? eaten(key, 'sodium', saltOfSodium(measure(row, 'sodium'))) : null),
  );

  const isBareKcal = !name || (kcalEach !== undefined && !textOf(row, 'unit'));
  const title = name || row.meal || (column?.title ?? '');
  return foodOf(row, title, readServing(row, { kcal, ...figures }), isBareKcal);
}

/** A meal's cell holds its kcal, its foods with their kcal, or its foods with the kcal next door. */
function itemsOf(row: Row, { food, kcal }: MealColumns): MealItem[] {
  const text = cellAt(row, food);
  const isFigure = parseFigure(text) !== null;
  const name = isFigure || isBlank(text) ? '' : text;
  const total =
    (kcal && measure(row, 'kcal', kcal)) ?? (isFigure ? measure(row, 'kcal', food) : null);

  if (total === null) return parseMeal(name);
  return total === 0 && !name ? [] : [{ name, kcal: total }];
}

function foodOfItem(row: Row, item: MealItem, { meal, food, kcal: column = food }: MealColumns) {
  if (item.kcal === null) return row.skip('noKcal', item.name);

  const kcal = essential(row, item.kcal, ROW_KCAL, column);
  if (kcal === null) return null;

  const serving = oneOf({ id: '', label: '', grams: null, kcal });
  return foodOf({ ...row, meal }, item.name || food.title, serving, !item.name);
}

export function readFoods(row: Row): FoundFood[] {
  const eaten = row.table.meals.flatMap((meal) =>
    itemsOf(row, meal).map((item) => ({ item, meal })),
  );

  if (eaten.some(({ item }) => item.kcal !== null)) {
    return eaten.flatMap(({ item, meal }) => foodOfItem(row, item, meal) ?? []);
  }

  // Where no meal has kcal of its own, the day's total stands for them all.
  const name = textOf(row, 'name') || eaten.map(({ item }) => item.name).join(' / ');
  const entry = readEntry(row, name);
  return entry ? [entry] : [];
}
