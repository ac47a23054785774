import { countedAmong, summarizeRange } from '../../days/range-summary';
import { groupBy } from '../../numbers/group-by';
import { weekdayOf } from '../../time/dates';
import { averageRow, dailyAverage, dayCount, foodByDay, type Column } from '../columns';
import type { Graph } from '../graph';
import type { GraphDay, GraphSource } from '../source';
import { inMonths, WEEK_DAYS } from '../spans';

const INTAKE: Column = { label: 'intake', unit: 'kcal', of: (day) => day.intakeKcal };
const EXERCISE: Column = { label: 'exercise', unit: 'kcal', of: (day) => day.exerciseKcal };
const NET: Column = { label: 'net', unit: 'kcal', of: (day) => day.netKcal };
const REMAINING: Column = { label: 'remaining', unit: 'kcal', of: (day) => day.remainingKcal };
const TARGET: Column = { label: 'target', unit: 'kcal', of: (day) => day.targetKcal };

const TARGET_LINE: Column = { ...TARGET, mark: 'target', color: 'text' };
const drawn = (column: Column): Column => ({ ...column, mark: 'amount', color: 'status' });

function keyFigures(source: GraphSource, column: Column) {
  const { countedDays, daysWithinTarget, hasGain } = summarizeRange(source.days, source.today);

  return {
    headline: dailyAverage(source, column),
    figures: [
      dayCount('daysCounted', countedDays),
      dayCount(hasGain ? 'daysReached' : 'daysWithin', daysWithinTarget),
    ],
  };
}

const byDay = (source: GraphSource, lead: Column, ...others: Column[]): Graph => ({
  ...foodByDay(source, [drawn(lead), ...others]),
  ...keyFigures(source, lead),
});

export const intake = (source: GraphSource): Graph => ({
  ...byDay(source, INTAKE, EXERCISE, TARGET_LINE),
  note: 'afterExercise',
});

export const net = (source: GraphSource) => byDay(source, NET, INTAKE, EXERCISE, TARGET_LINE);
export const remaining = (source: GraphSource) => byDay(source, REMAINING, NET, TARGET);

function averageIntake(source: GraphSource, sets: readonly GraphDay[][]): Graph {
  const columns = [drawn(INTAKE), TARGET_LINE] as const;

  return {
    series: [...columns, { label: 'daysCounted', unit: 'days' }],
    rows: sets.map((days) => {
      const row = averageRow(days, columns, source);
      return { ...row, values: [...row.values, countedAmong(days, source.today).length] };
    }),
    ...keyFigures(source, INTAKE),
    note: 'afterExercise',
  };
}

export const monthlyAverage = (source: GraphSource) => averageIntake(source, inMonths(source.days));

export function weekdayAverage(source: GraphSource): Graph {
  const byWeekday = groupBy(source.days, ({ date }) => weekdayOf(date));
  const weekdays = Array.from({ length: WEEK_DAYS }, (_, weekday) => byWeekday.get(weekday) ?? []);

  const graph = averageIntake(source, weekdays);
  return { ...graph, rows: graph.rows.map((row, weekday) => ({ ...row, label: { weekday } })) };
}
