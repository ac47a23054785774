import { WEIGHT_KG } from '../../body/body';
import { EXERCISE_MINUTES, metOf, type ExerciseEntry } from '../../exercise/exercise';
import { roundTo } from '../../numbers/numbers';
import { isBlank } from '../cells/words';
import { withoutKnown, type Importer } from '../plan/plan';
import { checked, DECIMALS, figureOf, isLonger, textOf, within, type Row } from '../rows/row';

/** Wider than what can be typed, because another app's kcal come from its own formula. */
const MET = { min: 0.1, max: 30, decimals: DECIMALS };

type Session = Pick<ExerciseEntry, 'name' | 'minutes'>;

export const exercise: Importer<'exercise', { row: Row; entry: Session }> = {
  read(row) {
    const [name, length] = [textOf(row.cells.exercise), figureOf(row, 'minutes') ?? 0];
    const figure = length || (row.cells.exercise && figureOf(row, 'burned'));
    if (!name) return figure ? row.skip('noActivity', String(figure)) : null;
    if (isLonger(name)) return row.skip('tooLong');
    if (length === 0) return isBlank(name) ? null : row.skip('noMinutes', name);

    const minutes = checked(row, 'minutes', EXERCISE_MINUTES);
    return minutes ? { row, entry: { name, minutes } } : null;
  },

  async plan(found, logged: Session[], { diary, filing, weighIns }) {
    const fresh = withoutKnown(found, logged, [({ name, minutes }) => `${minutes} ${name}`]);
    if (!fresh[0]) return [];

    const dayKg = await diary.weightOn(fresh[0].row.date, weighIns.sure);
    return fresh.map(({ row, entry: { name, minutes } }) => {
      // Some apps write what is burned as a negative intake.
      const kcal = Math.abs(checked(row, 'burned', { min: -1e5, max: 1e5, decimals: 1 }) ?? 0);
      const weightUsedKg = checked(row, 'weightUsed', { ...WEIGHT_KG, decimals: 3 }) ?? dayKg;
      const { id: activityId = null, met: usualMet } = filing.activityOf(name) ?? {};
      // The diary keeps a MET and not kcal, so it takes the MET that gives the file's kcal.
      const givenMet = checked(row, 'met', MET);
      const met = givenMet ?? (kcal ? within(metOf(kcal, minutes, weightUsedKg), MET) : usualMet);
      if (!met) return row.skip(kcal ? 'outOfRange' : 'noEffort');

      const keepsKcal = (givenMet ? met !== roundTo(met, 1) : kcal) ? 1 : 0;
      const effort = { met, minutes, weightUsedKg, keepsKcal } as const;
      return { row, entry: { date: row.date, activityId, name, ...effort } };
    });
  },
};
