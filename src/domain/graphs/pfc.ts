import { intakeKcalOf, type FoodEntry } from '../food-entry';
import { totalNutrient } from '../nutrients';
import { nutrientsOf } from '../serving';
import { entriesOf, percentOf, shares } from './breakdown';
import { dailyAverage, foodByDay, totalOf, type Column } from './columns';
import type { Graph, KeyFigure } from './graph';
import type { GraphSource } from './source';

/** With Atwater's general factors. */
const MACROS = [
  { nutrient: 'proteinG', color: 'red', kcalPerGram: 4 },
  { nutrient: 'fatG', color: 'yellow', kcalPerGram: 9 },
  { nutrient: 'carbG', color: 'sky', kcalPerGram: 4 },
] as const;

const isKnown = ({ portion }: FoodEntry) =>
  MACROS.every(({ nutrient }) => portion[nutrient] !== null);

/** How much of the kcal came from foods that have all three figures. */
const knownPercent = (entries: readonly FoodEntry[]) =>
  percentOf(intakeKcalOf(entries.filter(isKnown)), intakeKcalOf(entries));

const KNOWN: Column = { label: 'known', unit: 'share', of: ({ foods }) => knownPercent(foods) };

const knownIn = (source: GraphSource): KeyFigure => ({
  label: 'knownKcal',
  unit: 'share',
  value: knownPercent(entriesOf(source)),
});

export function pfcTotals(source: GraphSource): Graph {
  const gramsOn = new Map(
    source.days.map(({ date, foods }) => {
      const eaten = foods.map(nutrientsOf);
      return [date, MACROS.map(({ nutrient }) => totalNutrient(eaten, nutrient).grams)];
    }),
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
    figures: [knownIn(source)],
  };
}

export function pfcShare(source: GraphSource): Graph {
  const eaten = entriesOf(source).map(nutrientsOf);
  const slices = MACROS.map(({ nutrient, color, kcalPerGram }) => ({
    label: { nutrient },
    color,
    kcal: (totalNutrient(eaten, nutrient).grams ?? 0) * kcalPerGram,
  }));

  return { ...shares(slices), headline: knownIn(source) };
}
