import { sum } from '../../numbers/numbers';
import type { FoundFood } from './read-food';
import { measure, textOf, type Row } from './row';

/** No day has more foods than this. */
const LONGEST_DAY = 100;

/** A row that names nothing, and whose kcal are the sum of that day's foods above it. */
export function isUnlabelledTotal(row: Row, earlier: readonly FoundFood[]) {
  if (!row.table.columns.name || textOf(row, 'name') || row.meal) return false;

  const day = earlier.slice(-LONGEST_DAY).filter(({ date }) => date === row.date);
  const total = sum(day.map(({ serving }) => serving.portion.kcal));
  return total > 0 && Math.abs(total - (measure(row, 'kcal') ?? 0)) < 1;
}
