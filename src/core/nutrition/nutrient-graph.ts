import type { Graph, GraphRow, Series } from '../graphs/graph';
import { inWeeks, type Span } from '../graphs/spans';
import { NUTRIENTS, type NutrientKey } from '../nutrients/nutrients';
import type { DateKey } from '../time/dates';
import { averageBalance, dayBalance, type Balance, type TalliedDay } from './balance';
import { dailyEnds, type Eater } from './targets';

const TERMS = { min: 'atLeast', max: 'atMost' } as const;

/** A nutrient day by day, with a line at each end of its target. */
export function nutrientGraph(
  key: NutrientKey,
  { days, span }: { days: readonly TalliedDay[]; span: Span },
  eater: Eater,
  today: DateKey,
): Graph {
  const unit = { symbol: NUTRIENTS[key].unit, decimals: NUTRIENTS[key].decimals };
  const average = averageBalance(key, days, eater, today);
  const drawn = average.target && dailyEnds(key, average.target);
  const ends = (['min', 'max'] as const).filter((end) => typeof drawn?.[end] === 'number');

  const rowOf = (
    some: readonly TalliedDay[],
    { amount, target, knownPercent }: Balance,
  ): GraphRow => ({
    label: { from: some[0]?.date ?? today, to: some.at(-1)?.date ?? today },
    values: [
      amount,
      ...ends.map((end) => target?.[end] ?? null),
      amount === null ? null : knownPercent,
    ],
  });
  const dayRow = (day: TalliedDay): GraphRow => ({
    ...rowOf([day], dayBalance(key, day, eater, today)),
    status: day.isIncomplete ? 'incomplete' : undefined,
  });
  const weekRow = (week: TalliedDay[]) => rowOf(week, averageBalance(key, week, eater, today));

  return {
    series: [
      { label: { nutrient: key }, unit, mark: 'amount', color: 'sky' },
      ...ends.map((end): Series => ({ label: TERMS[end], unit, mark: 'target', color: 'text' })),
      { label: 'known', unit: 'share' },
    ],
    rows: days.map(dayRow),
    weekly: span === 'year' ? { label: 'average', rows: inWeeks(days).map(weekRow) } : undefined,
    headline: { label: 'dailyAverage', unit, value: average.amount },
    figures: [],
    note: average.knownPercent < 100 ? { knownPercent: average.knownPercent } : undefined,
  };
}
