import { FIELDS, type Field } from './column-names';
import { findColumn, readHeading, type Column, type Columns } from './heading';
import { inContext } from './in-context';
import { findMealColumns, type MealColumns } from './meal-columns';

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

function layoutOf(headings: readonly Column[]): Layout {
  const meals = findMealColumns(headings);
  const ofMeals = meals.flatMap(({ food, kcal }) => [food, kcal]);

  function leftOver(columns: Columns) {
    const taken = new Set([...ofMeals, ...Object.values(columns)]);
    return headings.filter((heading) => !taken.has(heading));
  }

  const named: Columns = {};
  for (const field of FIELDS) named[field] = findColumn(field, leftOver(named));

  const columns = inContext(named, headings);
  const unused = leftOver(columns);

  return {
    columns,
    meals,
    isJapanese: headings.some(
      (heading) => JAPANESE.test(heading.name) && !unused.includes(heading),
    ),
    unused: unused.filter(({ name }) => name).map(({ title }) => title),
  };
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
