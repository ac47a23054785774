import { intakeKcalOf, type FoodEntry } from '../../entries/food-entry';
import { totalNutrient } from '../../foods/serving';
import { roundUp } from '../../numbers/numbers';
import { dailyAverage, foodByDay, totalOf, type Column } from '../columns';
import type { Graph } from '../graph';
import type { GraphSource } from '../source';
import { entriesOf, percentOf, SHARE } from './breakdown';

/** The kcal in a gram are Atwater's general factors. */
const MACROS = [
  { nutrient: 'proteinG', color: 'red', kcalPerGram: 4 },
  { nutrient: 'fatG', color: 'yellow', kcalPerGram: 9 },
  { nutrient: 'carbG', color: 'sky', kcalPerGram: 4 },
] as const;

const lacksFigure = ({ portion }: FoodEntry) =>
  MACROS.some(({ nutrient }) => portion[nutrient] === undefined);

/** How much of the kcal came from foods with all three figures. Rounded down, so 100 means all. */
function knownPercent(entries: readonly FoodEntry[]): number {
  const unknownKcal = intakeKcalOf(entries.filter(lacksFigure));
  return unknownKcal > 0 ? 100 - roundUp((100 * unknownKcal) / intakeKcalOf(entries)) : 100;
}

const KNOWN: Column = { label: 'known', unit: 'share', of: ({ foods }) => knownPercent(foods) };

export function pfcTotals(source: GraphSource): Graph {
  const gramsOn = new Map(
    source.days.map(({ date, foods }) => [
      date,
      MACROS.map(({ nutrient }) => totalNutrient(foods, nutrient).amount),
    ]),
  );
  const total: Column = {
    label: 'total',
    unit: 'grams',
    of: ({ date }) => totalOf(gramsOn.get(date) ?? []),
  };
  const macros = MACROS.map(({ nutrient, color }, index): Column => ({
    label: { nutrient },
    unit: 'grams',
    mark: 'amount',
    color,
    of: ({ date }) => gramsOn.get(date)?.[index] ?? null,
  }));

  return {
    ...foodByDay(source, [total, ...macros, KNOWN]),
    headline: dailyAverage(source, total),
    figures: macros.map((macro) => ({ ...dailyAverage(source, macro), label: macro.label })),
    note: { knownPercent: knownPercent(entriesOf(source)) },
  };
}

/** Shares of the energy, which is how a PFC balance is stated. */
export function pfcShare(source: GraphSource): Graph {
  const entries = entriesOf(source);
  const slices = MACROS.map(({ nutrient, color, kcalPerGram }) => {
    const grams = totalNutrient(entries, nutrient).amount;
    return { label: { nutrient }, color, grams, kcal: grams && grams * kcalPerGram };
  });
  const totalKcal = totalOf(slices.map(({ kcal }) => kcal)) ?? 0;
  const rows = slices.map(({ grams, kcal, ...slice }) => ({
    ...slice,
    values: [kcal === null ? null : percentOf(kcal, totalKcal), grams],
  }));

  return {
    series: [SHARE, { label: 'total', unit: 'grams' }],
    rows,
    headline: { label: { nutrient: 'proteinG' }, unit: 'share', value: rows[0]?.values[0] ?? null },
    figures: [],
    note: { knownPercent: knownPercent(entries) },
  };
}
