import { groupBy } from '../numbers/group-by';
import { datesIn, spanOf, type DateKey } from '../time/dates';
import { averageOf } from './columns';
import type { Graph, Series } from './graph';
import { WEEK_DAYS, type Span } from './spans';

export interface Point {
  date: DateKey;
  value: number;
}

type Plotted = Series & { points: readonly Point[] };

/** More would be hairlines on a phone. */
const MOST_ROWS = 120;

/** A graph of all the dates that the points span, in runs of days where those are many. */
export function overview(lead: Plotted, ...others: Plotted[]) {
  const series = [lead, ...others.filter(({ points }) => points.length > 0)] as const;
  const range = spanOf(series.flatMap(({ points }) => points));
  if (!range || lead.points.length === 0) return null;

  const dates = datesIn(range);
  const daysPerRow = Math.ceil(dates.length / MOST_ROWS);
  const byDate = series.map(({ points }) => groupBy(points, ({ date }) => date));

  const rows = Array.from({ length: Math.ceil(dates.length / daysPerRow) }, (_, index) => {
    const run = dates.slice(index * daysPerRow, (index + 1) * daysPerRow);
    const pointsIn = byDate.map((points) => run.flatMap((date) => points.get(date) ?? []));

    return {
      label: { from: run[0] ?? range.from, to: run.at(-1) ?? range.to },
      values: pointsIn.map((points) => averageOf(points.map(({ value }) => value))),
    };
  });

  const graph: Graph = {
    series,
    rows,
    weekly: daysPerRow > 1 ? { label: 'average', rows } : undefined,
    headline: { ...lead, value: null },
    figures: [],
  };
  const span: Span = dates.length <= 6 * WEEK_DAYS ? 'month' : 'year';
  return { graph, span };
}
