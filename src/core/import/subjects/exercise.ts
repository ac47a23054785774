import { WEIGHT_KG } from '../../body/body';
import { splitDuration } from '../../exercise/duration';
import { EXERCISE_MINUTES, metOf, type ExerciseEntry } from '../../exercise/exercise';
import { roundTo } from '../../numbers/numbers';
import { isBlank } from '../cells/words';
import { itemsIn } from '../rows/plain-rows';
import { DECIMALS, detail, essential, figureOf, isLonger, textOf, within } from '../rows/row';
import type { Cell, Cells } from '../rows/row';
import { withoutKnown, type Importer } from './subject';

/** Wider than what can be typed, because another app's kcal come from its own formula. */
const IMPORTED_MET = { min: 0.1, max: 30, decimals: DECIMALS };

type Session = Pick<ExerciseEntry, 'name' | 'minutes'>;

/** The parts of a cell such as `ヨガ 20分 60kcal`, if it is one activity with its length. */
function partsOf(cell: Cell): Cells {
  const [{ name, kcal } = {}, ...others] = itemsIn(cell);
  const { words, minutes } = splitDuration(textOf(name));
  const text = words.replace(/[\s(:]*\)?$/, '');
  if (!text || !minutes || others.length > 0 || splitDuration(words).minutes) return {};

  const parts = { exercise: { ...cell, text }, minutes: { ...cell, text: String(minutes) } };
  return kcal?.text ? { ...parts, burned: kcal } : parts;
}

export const exercise: Importer<'exercise', { entry: Session }> = {
  read(written) {
    const { cells } = written;
    if (!cells.exercise?.text) return null;

    const parts = cells.minutes ? {} : partsOf(cells.exercise);
    const row = { ...written, cells: { ...cells, ...parts } };
    const [name, length] = [textOf(row.cells.exercise), figureOf(row, 'minutes') ?? 0];
    if (isLonger(name)) return row.skip('tooLong');
    if (length === 0) return isBlank(name) ? null : row.skip('noMinutes', name);

    const minutes = essential(row, 'minutes', EXERCISE_MINUTES);
    return minutes ? { row, entry: { name, minutes } } : null;
  },

  async plan(found, logged: Session[], { diary, filing, lastWeighIn }) {
    const fresh = withoutKnown(found, logged, [({ name, minutes }) => `${minutes} ${name}`]);
    if (!fresh[0]) return [];

    const dayKg = await diary.weightOn(fresh[0].row.date, lastWeighIn);
    return fresh.map(({ row, entry: { name, minutes } }) => {
      // Some apps write what is burned as a negative intake.
      const kcal = Math.abs(figureOf(row, 'burned') ?? 0);
      if (Number.isNaN(kcal)) row.skip('detailLeftOut', textOf(row.cells.burned));

      const weightUsedKg = detail(row, 'weightUsed', { ...WEIGHT_KG, decimals: DECIMALS }) ?? dayKg;
      const { id: activityId = null, met: usualMet } = filing.activityOf(name) ?? {};
      // The diary keeps a MET and not kcal, so it takes the MET that gives the file's kcal.
      const givenMet = detail(row, 'met', IMPORTED_MET);
      const met =
        givenMet ?? (kcal ? within(metOf(kcal, minutes, weightUsedKg), IMPORTED_MET) : usualMet);
      if (!met) return row.skip(kcal ? 'outOfRange' : 'noEffort');

      const keepsKcal = (givenMet ? met !== roundTo(met, 1) : kcal) ? 1 : 0;
      const effort = { met, minutes, weightUsedKg, keepsKcal } as const;
      return { row, entry: { date: row.date, activityId, name, ...effort } };
    });
  },
};
