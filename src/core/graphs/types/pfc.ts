import { totalOfTally } from '../../entries/nutrient-total';
import { sum, wholePercents } from '../../numbers/numbers';
import { dailyAverage, daysCounted, foodByDay, totalOf, type Column } from '../columns';
import type { Graph } from '../graph';
import { LACKING_A_MACRO, type GraphDay, type GraphSource } from '../source';
import { kcalIn, SHARE, sharedDays } from './breakdown';

/** The kcal in a gram are Atwater's general factors. */
const MACROS = [
  { nutrient: 'proteinG', color: 'red', kcalPerGram: 4 },
  { nutrient: 'fatG', color: 'yellow', kcalPerGram: 9 },
  { nutrient: 'carbG', color: 'sky', kcalPerGram: 4 },
] as const;

/** How much of the kcal came from foods with all three figures. Rounded down, so 100 means all. */
const knownPercent = (source: GraphSource, days: readonly GraphDay[]) =>
  totalOfTally({
    amount: null,
    kcal: sum(days.map((day) => day.intakeKcal)),
    unknownKcal: sum(days.map(kcalIn(source, LACKING_A_MACRO))),
  }).knownPercent;

export function pfcTotals(source: GraphSource): Graph {
  const gramsOn = source.macroGrams;
  const known: Column = { label: 'known', unit: 'share', of: (day) => knownPercent(source, [day]) };
  const total: Column = {
    label: 'total',
    unit: 'grams',
    of: ({ date }) => totalOf(gramsOn.get(date) ?? []),
  };
  const columnOf = (index: 0 | 1 | 2): Column => ({
    label: { nutrient: MACROS[index].nutrient },
    unit: 'grams',
    mark: 'amount',
    color: MACROS[index].color,
    of: ({ date }) => gramsOn.get(date)?.[index] ?? null,
  });
  const [protein, fat, carbs] = [columnOf(0), columnOf(1), columnOf(2)];

  function averageOf(column: Column) {
    const average = dailyAverage(source, column);
    return { ...average, label: column.label, basis: average.label };
  }

  return {
    ...foodByDay(source, [total, protein, fat, carbs, known]),
    headline: averageOf(protein),
    figures: [averageOf(fat), averageOf(carbs), daysCounted(source)],
    note: { knownPercent: knownPercent(source, sharedDays(source)) },
  };
}

/** Shares of the energy, which is how a PFC balance is stated. */
export function pfcShare(source: GraphSource): Graph {
  const days = sharedDays(source);
  const slices = MACROS.map(({ nutrient, color, kcalPerGram }, index) => {
    const grams = totalOf(days.map(({ date }) => source.macroGrams.get(date)?.[index] ?? null));
    return { label: { nutrient }, color, grams, kcal: grams && grams * kcalPerGram };
  });
  const percents = wholePercents(slices.map(({ kcal }) => kcal ?? 0));
  const hasEnergy = slices.some(({ kcal }) => kcal);
  const rows = slices.map(({ grams, kcal, ...slice }, index) => ({
    ...slice,
    values: [hasEnergy && kcal !== null ? (percents[index] ?? 0) : null, grams],
  }));

  return {
    series: [SHARE, { label: 'total', unit: 'grams' }],
    rows,
    headline: { label: { nutrient: 'proteinG' }, unit: 'share', value: rows[0]?.values[0] ?? null },
    figures: [],
    note: { knownPercent: knownPercent(source, days) },
  };
}
