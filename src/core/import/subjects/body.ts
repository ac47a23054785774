import { uniqBy } from 'es-toolkit/array/uniqBy';
import { BODY_FAT_PCT, slotAt, WEIGHT_KG } from '../../body/body';
import { isBuiltIn, slotFor, type Measure } from '../../measures/measure';
import { groupBy } from '../../numbers/group-by';
import { roundTo } from '../../numbers/numbers';
import { daysBetween, type DateKey } from '../../time/dates';
import { DAWN_MIN } from '../../time/diary-time';
import { KG_PER_POUND, POUNDS_PER_STONE } from '../../units/units';
import { usualTimeMin } from '../cells/time-text';
import { plain } from '../cells/words';
import type { Importer, NewEntry, Offer } from '../plan/plan';
import { checked, figureOf, quoted, textOf, type Row } from '../rows/row';

/** More than water explains overnight, and more than a diet adds to that with each day. */
const isFar = (from: { date?: DateKey; weightKg: number } | undefined, to: NewEntry<'body'>) =>
  from?.date !== undefined &&
  Math.abs(to.weightKg - from.weightKg) > 3 + 0.15 * Math.abs(daysBetween(from.date, to.date));

const timeOf = ({ timeMin, meal }: Row) => timeMin ?? usualTimeMin(meal);
const slotOf = (row: Row) => slotAt(Math.max(timeOf(row), DAWN_MIN));
const byTime = (a: { row: Row }, b: { row: Row }) => timeOf(a.row) - timeOf(b.row);

/** Some apps give body fat a row of its own, so either figure may be missing. */
export const body: Importer<'body', { row: Row; kg: number | null; fatPct: number | null }> = {
  /** Scales write 0 for what they did not measure, so here that is no figure. */
  read(row) {
    const { weight, bodyFat, slot } = row.cells;
    const pounds = weight?.unit === 'st' ? (figureOf(row, 'pounds') ?? 0) : 0;
    const oddKg = pounds >= POUNDS_PER_STONE ? 0 : pounds * KG_PER_POUND;
    const exactKg = (figureOf(row, 'weight') ?? 0) + oddKg;

    // Pounds are kept to the gram, also in the diary's own export, so that they read back the same.
    const isToTheGram = slot ?? (weight?.unit === 'lb' || weight?.unit === 'st');
    const range = isToTheGram ? { ...WEIGHT_KG, decimals: 3 } : WEIGHT_KG;
    const kg = exactKg === 0 ? null : checked(row, 'weight', range, exactKg);
    if (exactKg !== 0 && !kg) return null;

    // A spreadsheet keeps 28% as 0.28.
    const fat = figureOf(row, 'bodyFat') ?? (exactKg && (figureOf(row, 'fatMass') ?? 0) / exactKg);
    const pct = fat === 0 ? null : fat < 1 ? fat * 100 : fat;
    const fatPct = checked(row, bodyFat ? 'bodyFat' : 'fatMass', BODY_FAT_PCT, pct);

    return (kg ?? fatPct) ? { row, kg, fatPct } : null;
  },

  /** The earliest weigh-in of the morning and of the evening. */
  async plan(found, logged, { diary, weighIns }) {
    const around = found[0] ? (await diary.weightsAround(found[0].row.date)).weights : [];
    const slots = groupBy(found.sort(byTime), ({ row }) => slotOf(row));

    return [...slots].map(([slot, all]) => {
      const first = all.find(({ kg }) => kg);
      const fat = first?.fatPct === null ? all.find(({ kg }) => !kg) : first;
      const others = all.filter((each) => each !== first && each !== fat);
      for (const { row } of others) row.skip(first ? 'laterWeighIn' : 'noWeight');
      if (!first?.kg) return null;

      const { row, kg } = first;
      const replaces = logged.find((old) => old.slot === slot);
      // A diary that held one weigh-in a day has filed each under the morning.
      const twin = replaces ?? (slots.has('morning') ? undefined : logged[0]);
      const isSame = twin && roundTo(twin.weightKg, 1) === roundTo(kg, 1);
      if (isSame && !replaces) return row.skip('known');

      const bodyFatPct = fat?.fatPct ?? replaces?.bodyFatPct ?? null;
      const entry = { date: row.date, slot, weightKg: isSame ? twin.weightKg : kg, bodyFatPct };

      // The return from a slip is no jump, and nor is the second weigh-in at a new level.
      const isJump =
        others.some((other) => isFar({ ...entry, weightKg: other.kg ?? kg }, entry)) ||
        around.some((old) => isFar(old, entry)) ||
        (isFar(weighIns.last, entry) && isFar(weighIns.sure, entry));
      weighIns.last = entry;
      if (!isJump && (isSame || !replaces)) weighIns.sure = entry;
      return { row, entry, replaces, doubt: isJump ? 'weightJump' : undefined };
    });
  },
};

const PAIR = /^(\d+) ?\/ ?(\d+)/;

const keyOf = ({ measureId, slot }: NewEntry<'measures'>) => measureId + slot;

type Measured = Offer<'measures'> & { measure: Measure; text: string };

export const measures: Importer<'measures', Measured> = {
  read(row, { filing }) {
    const { ownMeasure, unit } = row.cells;
    const own = ownMeasure && filing.ownMeasureOf(ownMeasure.heading, textOf(unit));

    return filing.kinds.measures.flatMap((measure) => {
      const { id: measureId, range, secondRange } = measure;
      const meaning = measure === own ? 'ownMeasure' : isBuiltIn(measureId) && measureId;
      if (!meaning || !row.cells[meaning]) return [];

      const pair = secondRange && PAIR.exec(plain(row.cells[meaning].text))?.map(Number);
      const figure = pair?.[1] ?? figureOf(row, meaning);
      if (figure === 0 && range.min > 0) return [];

      const value = checked(row, meaning, { ...range, decimals: 3 }, figure);
      const second = pair?.[2] ?? figureOf(row, 'diastolic') ?? NaN;
      const secondValue = secondRange && value ? checked(row, meaning, secondRange, second) : null;
      if (value === null || (secondRange && !secondValue)) return [];

      const slot = slotFor(measure, slotOf(row));
      const entry = { date: row.date, measureId, slot, value, secondValue };
      return { row, measure, entry, text: quoted(row.cells[meaning]) };
    });
  },

  /** The day's first reading or, of steps and water, the sum of its different ones. */
  plan(found, logged) {
    const alike = groupBy(found.sort(byTime), ({ entry }) => keyOf(entry));

    return [...alike].map(([key, all]) => {
      const [first, ...addends] = uniqBy(all, ({ row, entry }) => `${timeOf(row)} ${entry.value}`);
      if (!first) return null;

      const summed = new Set(first.measure.isTotal ? addends : []);
      for (const later of all.slice(1)) {
        if (summed.has(later)) first.entry.value += later.entry.value;
        else later.row.skip('laterWeighIn', later.text);
      }
      if (first.entry.value > first.measure.range.max) return first.row.skip('outOfRange');
      return { ...first, replaces: logged.find((old) => keyOf(old) === key) };
    });
  },
};
