import { BODY_FAT_PCT, slotAt, WEIGHT_KG } from '../../body/body';
import { groupBy } from '../../numbers/group-by';
import { roundTo } from '../../numbers/numbers';
import { DAWN_MIN } from '../../time/diary-time';
import { KG_PER_POUND, POUNDS_PER_STONE } from '../../units/units';
import { usualTimeMin } from '../cells/time-text';
import { detail, essential, figureOf, type Row } from '../rows/row';
import type { Importer, InRow } from './subject';

/** More than water explains overnight, and more than a diet adds to that with each day. */
export const WEIGHT_JUMP_KG = { atOnce: 3, perDay: 0.15 };

export const timeOf = ({ timeMin, meal }: Row) => timeMin ?? usualTimeMin(meal);
export const slotOf = (row: Row) => slotAt(Math.max(timeOf(row), DAWN_MIN));
export const byTime = (a: InRow<object>, b: InRow<object>) => timeOf(a.row) - timeOf(b.row);

/** Some apps give body fat a row of its own, so either figure may be missing. */
export const body: Importer<'body', Record<'weightKg' | 'bodyFatPct', number | null>> = {
  /** Scales write 0 for what they did not measure, so here that is no figure. */
  read(row) {
    const { weight, bodyFat, slot } = row.cells;
    const pounds = weight?.unit === 'st' ? (figureOf(row, 'pounds') ?? 0) : 0;
    const oddKg = pounds < POUNDS_PER_STONE ? pounds * KG_PER_POUND : 0;
    const kg = (figureOf(row, 'weight') ?? 0) + oddKg;

    // Pounds are kept to the gram, also in the diary's own export, so that they read back the same.
    const isToTheGram = slot ?? (weight?.unit === 'lb' || weight?.unit === 'st');
    const range = isToTheGram ? { ...WEIGHT_KG, decimals: 3 } : WEIGHT_KG;
    const weightKg = kg === 0 ? null : essential(row, 'weight', range, kg);
    if (kg !== 0 && !weightKg) return null;

    // A spreadsheet keeps 28% as 0.28.
    const fat = figureOf(row, 'bodyFat') ?? (kg && (figureOf(row, 'fatMass') ?? 0) / kg);
    const pct = fat === 0 ? null : fat < 1 ? fat * 100 : fat;
    const bodyFatPct = detail(row, bodyFat ? 'bodyFat' : 'fatMass', BODY_FAT_PCT, pct);

    return (weightKg ?? bodyFatPct) ? { row, weightKg, bodyFatPct } : null;
  },

  /** The earliest weigh-in of the morning and of the evening. */
  plan(found, logged) {
    const slots = groupBy(found.sort(byTime), ({ row }) => slotOf(row));

    return [...slots].flatMap(([slot, all]) => {
      const first = all.find(({ weightKg }) => weightKg);
      const fat = first?.bodyFatPct === null ? all.find(({ weightKg }) => !weightKg) : first;
      const others = all.filter((each) => each !== first && each !== fat);
      for (const { row } of others) row.skip(first ? 'laterWeighIn' : 'noWeight');
      if (!first?.weightKg) return [];

      // A diary that held one weigh-in a day has filed each under the morning.
      const { row, weightKg: kg } = first;
      const same = logged.filter(({ weightKg }) => roundTo(weightKg, 1) === roundTo(kg, 1));
      const replaces =
        logged.find((old) => old.slot === slot) ??
        same.find((old) => old.slot === 'morning' && !slots.has('morning'));

      const weightKg = replaces && same.includes(replaces) ? replaces.weightKg : kg;
      const bodyFatPct = fat?.bodyFatPct ?? replaces?.bodyFatPct ?? null;
      const entry = { date: row.date, slot: replaces?.slot ?? slot, weightKg, bodyFatPct };
      const isOdd = all.some(
        (each) => Math.abs((each.weightKg ?? kg) - kg) > WEIGHT_JUMP_KG.atOnce,
      );
      return { row, entry, replaces, doubt: isOdd ? ('weightJump' as const) : undefined };
    });
  },
};
