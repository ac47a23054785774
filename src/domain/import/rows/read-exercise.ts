import { EXERCISE_MINUTES } from '../../exercise';
import { WEIGHT_KG } from '../../body';
import { isBlank, plain } from '../cells/words';
import { unitNamed } from '../cells/units';
import { cellAt } from '../sheet/tables';
import {
  DECIMALS,
  detailOf,
  essential,
  measure,
  NAME_MAX_LENGTH,
  textOf,
  type Found,
  type Row,
} from './row';

export interface FoundExercise extends Found {
  name: string;
  minutes: number;
  met: number | null;
  kcal: number | null;
  weightUsedKg: number | null;
}

/** Wider than what can be typed, because another app's kcal come from its own formula. */
export const IMPORTED_MET = { min: 0.1, max: 30, decimals: DECIMALS };

/** Lose It lists exercise among the foods, as if it were a meal. */
export const isExerciseAmongFoods = ({ meal, table }: Row) =>
  !table.columns.periodRange && /^(exercise|運動)$/i.test(meal);

function columnsOf(row: Row) {
  const { exercise, minutes, burned, name, amount, kcal } = row.table.columns;
  if (exercise ?? !isExerciseAmongFoods(row)) return { name: exercise, minutes, kcal: burned };

  const unit = unitNamed(plain(textOf(row, 'unit')));
  return { name, minutes: minutes ?? (amount && unit && { ...amount, unit }), kcal };
}

export function readExercise(row: Row): FoundExercise | null {
  const columns = columnsOf(row);
  const name = cellAt(row, columns.name);
  if (!name) return null;
  if (name.length > NAME_MAX_LENGTH) return row.skip('tooLong');

  const length = measure(row, 'minutes', columns.minutes);
  if (length === null || length === 0) return isBlank(name) ? null : row.skip('noMinutes', name);

  const minutes = essential(row, length, EXERCISE_MINUTES, columns.minutes);
  if (minutes === null) return null;

  return {
    line: row.line,
    date: row.date,
    name,
    minutes,
    met: detailOf(row, 'met', IMPORTED_MET),
    // Some apps write what is burned as a negative intake.
    kcal: Math.abs(measure(row, 'burned', columns.kcal) ?? 0) || null,
    weightUsedKg: detailOf(row, 'weightUsed', WEIGHT_KG),
  };
}
