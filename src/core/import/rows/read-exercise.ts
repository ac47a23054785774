import { WEIGHT_KG } from '../../body/body';
import { EXERCISE_MINUTES } from '../../exercise/exercise';
import { parseExercise } from '../cells/entry-text';
import { unitNamed } from '../cells/units';
import { isBlank, plain } from '../cells/words';
import { cellAt, DECIMALS, detailOf, essential, isLonger, measure, textOf, type Row } from './row';

/** Wider than what can be typed, because another app's kcal come from its own formula. */
export const IMPORTED_MET = { min: 0.1, max: 30, decimals: DECIMALS };

/** Lose It lists exercise among the foods, as if it were a meal. */
export const isExerciseAmongFoods = ({ meal, columns }: Row) =>
  !columns.periodRange && /^(exercise|運動)$/i.test(meal);

function columnsOf(row: Row) {
  const { exercise, minutes, burned, name, amount, kcal } = row.columns;
  if (exercise ?? !isExerciseAmongFoods(row)) return { name: exercise, minutes, kcal: burned };

  const unit = unitNamed(plain(textOf(row, 'unit')));
  return { name, minutes: minutes ?? (amount && unit && { ...amount, unit }), kcal };
}

export function readExercise(row: Row) {
  const columns = columnsOf(row);
  const text = cellAt(row, columns.name);
  if (!text || isLonger(text)) return text ? row.skip('tooLong') : null;

  const written = columns.minutes ? null : parseExercise(text);
  const name = written?.name ?? text;
  const length = written?.minutes ?? measure(row, 'minutes', columns.minutes);
  if (length === null || length === 0) return isBlank(name) ? null : row.skip('noMinutes', name);

  const minutes = essential(row, length, EXERCISE_MINUTES, columns.minutes ?? columns.name);
  if (minutes === null) return null;

  // Some apps write what is burned as a negative intake.
  const kcal = Math.abs(measure(row, 'burned', columns.kcal) ?? written?.kcal ?? 0);
  if (Number.isNaN(kcal)) row.skip('detailLeftOut', cellAt(row, columns.kcal));

  const met = detailOf(row, 'met', IMPORTED_MET);
  const weightUsedKg = detailOf(row, 'weightUsed', { ...WEIGHT_KG, decimals: DECIMALS });
  return { line: row.line, date: row.date, name, minutes, met, kcal, weightUsedKg };
}
