import { verdictOn } from '../days/day';
import { countedAmong, isFullyLogged } from '../days/range-summary';
import { sum } from '../numbers/numbers';
import type { DateKey, DateRange } from '../time/dates';
import type { Graph, GraphRow, KeyFigure, Series, Value } from './graph';
import type { GraphDay, GraphSource } from './source';
import { inWeeks } from './spans';
import type { Term } from './terms';

/** A series, with the function that gives its value for a day. */
export interface Column extends Series {
  of: (day: GraphDay) => Value;
}

export type Columns = readonly [Column, ...Column[]];

const overKnown = (reduce: (known: number[]) => number) => (values: readonly Value[]) => {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? reduce(known) : null;
};

export const totalOf = overKnown(sum);
export const averageOf = overKnown((known) => sum(known) / known.length);
export const lowestOf = overKnown((known) => Math.min(...known));
export const highestOf = overKnown((known) => Math.max(...known));

/** From the first value to the last, where there are two. */
export function changeOf(values: readonly Value[]) {
  const [first, ...later] = values.filter((value) => value !== null);
  const last = later.at(-1);
  return first === undefined || last === undefined ? null : last - first;
}

export const dayCount = (label: Term, value: Value): KeyFigure => ({ label, unit: 'days', value });

export function rangeOf([first, ...later]: readonly { date: DateKey }[]): DateRange {
  if (!first) throw new Error('A row needs at least one day');
  return { from: first.date, to: (later.at(-1) ?? first).date };
}

export const dayRow = (day: GraphDay, columns: Columns): GraphRow => ({
  label: rangeOf([day]),
  values: columns.map(({ of }) => of(day)),
});

/** The averages of the `eaten` days. With none there is a gap, which only the target runs through. */
function averages(eaten: readonly GraphDay[], days: readonly GraphDay[], columns: Columns) {
  return columns.map(({ of, mark }) =>
    averageOf((mark === 'target' && eaten.length === 0 ? days : eaten).map(of)),
  );
}

/** Several days as their average day, which is over target by the same rule as any other. */
export function averageRow(days: readonly GraphDay[], columns: Columns, source: GraphSource) {
  const counted = countedAmong(days, source.today);
  const remainingKcal = totalOf(counted.map((day) => day.remainingKcal));
  const row: GraphRow = { label: rangeOf(days), values: averages(counted, days, columns) };

  const isGaining = counted.at(-1)?.isGaining ?? false;
  if (remainingKcal !== null) row.status = verdictOn(remainingKcal, isGaining);
  return row;
}

/** Averages leave today out, so today's own figure is shown until another day is fully logged. */
function onlyToday(days: readonly GraphDay[], { today }: GraphSource) {
  const first = days.find(isFullyLogged);
  return first?.date === today ? first : null;
}

export function dailyAverage(source: GraphSource, { unit, of }: Column): KeyFigure {
  const today = onlyToday(source.days, source);
  if (today) return { label: 'soFarToday', unit, value: of(today) };

  const value = averageOf(countedAmong(source.days, source.today).map(of));
  return { label: 'dailyAverage', unit, value };
}

/** How many days are in the daily average. */
export const daysCounted = ({ days, today }: GraphSource) =>
  dayCount('daysCounted', countedAmong(days, today).length);

export const weeksOfYear = (
  { span, days }: GraphSource,
  label: Term,
  rowOf: (week: GraphDay[]) => GraphRow,
): Graph['weekly'] => (span === 'year' ? { label, rows: inWeeks(days).map(rowOf) } : undefined);

/** Figures about food, day by day. A day with no food logged is a gap. */
export function foodByDay(source: GraphSource, columns: Columns) {
  const rowOf = (day: GraphDay): GraphRow => ({
    label: rangeOf([day]),
    values: columns.map(({ of, mark }) =>
      day.status === 'unlogged' && mark !== 'target' ? null : of(day),
    ),
    status: day.status,
  });

  const weekly = weeksOfYear(source, 'average', (week) => {
    const today = onlyToday(week, source);
    return today ? rowOf(today) : averageRow(week, columns, source);
  });

  return { series: columns, rows: source.days.map(rowOf), weekly };
}
