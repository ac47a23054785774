import { roundTo, sum } from '../numbers/numbers';
import type { GraphRow, NamedUnit, Series, Unit } from './graph';

const DECIMALS: Record<NamedUnit, 0 | 1> = {
  kcal: 0,
  kg: 1,
  bmi: 1,
  bodyFat: 1,
  share: 0,
  grams: 1,
  minutes: 0,
  days: 0,
};

export const decimalsOf = (unit: Unit) =>
  typeof unit === 'string' ? DECIMALS[unit] : unit.decimals;

const MOST_STEPS = 5;
/** Keeps readings off the chart's edge, and keeps a change of 0.1 from filling its height. */
const READING_MARGIN = 0.3;

/** The value axis, in round steps: from zero for amounts, and fitted to readings. */
export function scaleOf(series: readonly [Series, ...Series[]], rows: readonly GraphRow[]) {
  const columnsWhere = (isWanted: (mark: Series['mark']) => boolean) =>
    series.flatMap(({ mark }, column) => (mark && isWanted(mark) ? column : []));
  const amounts = columnsWhere((mark) => mark === 'amount');
  const hasAmounts = amounts.length > 0;

  const stacks = hasAmounts
    ? [0, ...rows.map(({ values }) => sum(amounts.map((column) => values[column] ?? 0)))]
    : [];
  const heights = columnsWhere((mark) => mark !== 'amount')
    .flatMap((column) => rows.map(({ values }) => values[column] ?? null))
    .filter((height) => height !== null)
    .concat(stacks);
  const margin = hasAmounts ? 0 : READING_MARGIN;
  const low = Math.min(...heights) - margin;
  const high = Math.max(...heights) + margin;

  const rough = Math.max((high - low) / MOST_STEPS, 10 ** -decimalsOf(series[0].unit));
  const power = 10 ** Math.floor(Math.log10(rough));
  const interval = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const lowStep = Math.floor(low / interval);
  const highStep = Math.max(lowStep + 1, Math.ceil(high / interval));

  return { interval, min: roundTo(lowStep * interval, 2), max: roundTo(highStep * interval, 2) };
}
