import type { Field } from './column-names';
import type { Column, Columns } from './heading';

const isNamed = (column: Column | undefined, pattern: RegExp) => pattern.test(column?.name ?? '');

const follows = (column: Column | undefined, earlier: Column) =>
  column !== undefined && column.index > earlier.index;

/** Some names mean one thing or another by the company that they keep. */
export function inContext(found: Columns, headings: readonly Column[]): Columns {
  const { weight, kcal, exercise } = found;
  const columns = { ...found };

  /** Unless the table has such a column already. */
  function move(from: Field, to: Field) {
    if (!columns[to]) [columns[to], columns[from]] = [columns[from], undefined];
  }

  move('time', 'date');

  // Beside a bare Value, an Item or a Type says what was measured.
  if (!weight && !kcal && isNamed(found.amount, /value|値/)) {
    move('name', 'metric');
    move('meal', 'metric');
  }
  if (!columns.name && (weight ?? columns.metric)) move('unit', 'weightUnit');

  // In a log of workouts, the weight is a barbell's.
  if (found.sets && !isNamed(weight, /body|体重/)) columns.weight = undefined;

  // Beside "Carbs %", "Fat %" is a share of the energy.
  const hasShares = headings.some((each) => each.unit === 'percent' && isNamed(each, /^carb|炭水/));
  if (hasShares && isNamed(found.bodyFat, /^(fat|脂肪)$/)) columns.bodyFat = undefined;

  // The rest holds only for a table that names no foods or meals.
  if (columns.name ?? columns.meal) return columns;

  if (!weight) {
    move('morning', 'weight');
    move('evening', 'eveningWeight');
  }

  // A time or kcal to the right of an exercise belongs to it.
  if (exercise && follows(found.time, exercise)) move('time', 'minutes');
  if (exercise && columns.minutes && follows(kcal, exercise)) {
    if (!isNamed(kcal, /摂取|intake|eaten|consumed|food/)) move('kcal', 'burned');
  }

  // A device's plain "calories" are its estimate of what the body burns.
  if (found.deviceReading && isNamed(kcal, /^(calories|カロリー)$/)) columns.kcal = undefined;
  return columns;
}
