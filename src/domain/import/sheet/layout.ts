import { FIELDS, type Field } from './column-names';
import { findColumn, readHeading, type Column } from './heading';
import { findMealColumns, type MealColumns } from './meal-columns';

export type Columns = Partial<Record<Field, Column>>;

/** What a header row says of the rows beneath it. */
export interface Layout {
  columns: Columns;
  meals: MealColumns[];
  isJapanese: boolean;
  /** The headings that mean nothing to the diary. */
  unused: string[];
}

const MAX_COLUMNS = 300;
const ENTRY_FIELDS: Field[] = [
  'weight',
  'eveningWeight',
  'metric',
  'name',
  'kcal',
  'exercise',
  'memo',
];
const JAPANESE = /[ぁ-ヿ一-鿿]/;

/** Some names mean one thing or another by the company that they keep. */
function inContext(found: Columns): Columns {
  const { date, weight, name, meal, kcal, fatG, exercise, composition } = found;
  const columns = { ...found };

  function move(from: Field, to: Field) {
    if (!columns[to]) [columns[to], columns[from]] = [columns[from], undefined];
  }

  if (!date) move('time', 'date');
  // In a log of workouts, the weight is a barbell's.
  if (found.sets && !/body|体重/.test(weight?.name ?? '')) columns.weight = undefined;
  if (!name && (weight ?? found.metric)) move('unit', 'weightUnit');
  if (name ?? meal) return columns;

  if (!weight) {
    move('morning', 'weight');
    move('evening', 'eveningWeight');
  }
  if (weight && !fatG?.unit && !found.proteinG) move('fatG', 'bodyFat');
  // A scale's "calories" are its estimate of what the body burns.
  if (composition && kcal?.name === 'calories') columns.kcal = undefined;
  if (exercise && Number(found.time?.index) > exercise.index) move('time', 'minutes');
  if (exercise && columns.minutes && kcal && kcal.index > exercise.index) {
    if (!/摂取|intake|eaten|consumed/.test(kcal.name)) move('kcal', 'burned');
  }
  return columns;
}

function layoutOf(headings: readonly Column[]): Layout {
  const meals = findMealColumns(headings);
  const taken = new Set(meals.flatMap(({ food, kcal }) => [food, kcal]));
  const columns: Columns = {};

  for (const field of FIELDS) {
    const free = headings.filter((heading) => !taken.has(heading));
    columns[field] = findColumn(field, free);
    taken.add(columns[field]);
  }

  const isJapanese = [...taken].some((column) => JAPANESE.test(column?.name ?? ''));
  const unused = headings
    .filter((heading) => heading.name && !taken.has(heading))
    .map(({ title }) => title);

  return { columns: inContext(columns), meals, isJapanese, unused };
}

/** None if the row names no date, and several where tables stand side by side. */
export function readHeader(cells: readonly string[]): Layout[] {
  const headings = cells.slice(0, MAX_COLUMNS).map(readHeading);
  const date = findColumn('date', headings) ?? findColumn('time', headings);
  const starts = headings.filter(({ name }) => name === date?.name).map(({ index }) => index);

  return starts.map((start, nth) =>
    layoutOf(headings.slice(nth === 0 ? 0 : start, starts[nth + 1])),
  );
}

export const holdsEntries = ({ columns, meals }: Layout) =>
  meals.length > 0 || ENTRY_FIELDS.some((field) => columns[field]);
