import { sum } from '../../numbers/numbers';
import {
  averageOf,
  dayCount,
  dayRow,
  rangeOf,
  totalOf,
  weeksOfYear,
  type Column,
} from '../columns';
import type { Graph } from '../graph';
import type { GraphDay, GraphSource } from '../source';

const isActive = ({ exercises }: GraphDay) => exercises.length > 0;

function exerciseByDay(source: GraphSource, measured: Column): Graph {
  const { days } = source;
  const { unit } = measured;
  const activeDays = days.filter(isActive);

  // Beside days with exercise, a day that has only food logged is a day of rest and not a gap.
  const isKnown = (day: GraphDay) =>
    isActive(day) || (activeDays.length > 0 && day.status !== 'unlogged');
  const of = (day: GraphDay) => (isKnown(day) ? measured.of(day) : null);
  const column: Column = { ...measured, of, mark: 'amount', color: 'teal' };
  const weekRow = (week: GraphDay[]) => ({ label: rangeOf(week), values: [totalOf(week.map(of))] });

  return {
    series: [column],
    rows: days.map((day) => dayRow(day, [column])),
    weekly: weeksOfYear(source, 'total', weekRow),
    headline: { label: 'total', unit, value: totalOf(days.map(of)) },
    figures: [
      dayCount('daysActive', activeDays.length),
      { label: 'perActiveDay', unit, value: averageOf(activeDays.map(of)) },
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
