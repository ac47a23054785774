import { sum } from '../numbers';
import { averageOf, dayCount, dayRow, rangeOf, totalOf, type Column } from './columns';
import type { Graph } from './graph';
import type { GraphDay, GraphSource } from './source';
import { inWeeks } from './spans';

const isActive = ({ exercises }: GraphDay) => exercises.length > 0;

function exerciseByDay({ days, span, today }: GraphSource, measured: Column): Graph {
  const { unit } = measured;
  const of = (day: GraphDay) => (isActive(day) ? measured.of(day) : null);
  const column: Column = { ...measured, of, mark: 'amount', color: 'teal' };
  const weekRow = (week: GraphDay[]) => ({ label: rangeOf(week), values: [totalOf(week.map(of))] });
  const pastDays = days.filter(({ date }) => date < today);

  return {
    series: [column],
    rows: days.map((day) => dayRow(day, [column])),
    weekly: span === 'year' ? { label: 'total', rows: inWeeks(days).map(weekRow) } : undefined,
    headline: { label: 'total', unit, value: totalOf(days.map(of)) },
    figures: [
      dayCount('daysActive', days.filter(isActive).length),
      { label: 'perActiveDay', unit, value: averageOf(pastDays.map(of)) },
    ],
  };
}

export const exerciseKcal = (source: GraphSource) =>
  exerciseByDay(source, { label: 'exercise', unit: 'kcal', of: (day) => day.exerciseKcal });

export const exerciseMinutes = (source: GraphSource) =>
  exerciseByDay(source, {
    label: 'time',
    unit: 'minutes',
    of: ({ exercises }) => sum(exercises.map(({ minutes }) => minutes)),
  });
