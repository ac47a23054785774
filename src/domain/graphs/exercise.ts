import { sum } from '../numbers';
import { averageOf, dayCount, dayRow, rangeOf, totalOf, weeksOfYear, type Column } from './columns';
import type { Graph } from './graph';
import type { GraphDay, GraphSource } from './source';

const isActive = ({ exercises }: GraphDay) => exercises.length > 0;

function exerciseByDay(source: GraphSource, measured: Column): Graph {
  const { days, today } = source;
  const { unit } = measured;
  const of = (day: GraphDay) => (isActive(day) ? measured.of(day) : null);
  const column: Column = { ...measured, of, mark: 'amount', color: 'teal' };
  const weekRow = (week: GraphDay[]) => ({ label: rangeOf(week), values: [totalOf(week.map(of))] });
  const pastDays = days.filter(({ date }) => date < today);

  return {
    series: [column],
    rows: days.map((day) => dayRow(day, [column])),
    weekly: weeksOfYear(source, 'total', weekRow),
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
