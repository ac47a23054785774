import { bmiOf } from '../../body/bmi';
import { overnightKg } from '../../body/body';
import { goalOn, kgToGo, type Goal } from '../../goals/goal';
import { daysBetween, type DateKey } from '../../time/dates';
import { changeOf, dayRow, highestOf, lowestOf, rangeOf, type Column } from '../columns';
import type { Graph } from '../graph';
import type { GraphSource } from '../source';

function readings({ days }: GraphSource, measured: Column, ...lines: Column[]): Graph {
  const { unit, of } = measured;
  const shown = lines.filter((line) => days.some((day) => line.of(day) !== null));
  const columns = [{ ...measured, mark: 'reading', color: 'accent' }, ...shown] as const;
  const values = days.flatMap((day) => of(day) ?? []);
  const latest = values.at(-1) ?? null;

  return {
    series: columns,
    rows: days.map((day) => dayRow(day, columns)),
    headline: { label: 'latest', unit, value: latest },
    figures: [
      { label: 'change', unit, isChange: true, value: changeOf(values) },
      { label: 'lowest', unit, value: lowestOf(values) },
      { label: 'highest', unit, value: highestOf(values) },
    ],
  };
}

export const bmi = (source: GraphSource) =>
  readings(source, {
    label: 'bmi',
    unit: 'bmi',
    of: ({ body }) => body && bmiOf(body.weightKg, source.profile.heightCm),
  });

export const bodyFat = (source: GraphSource) =>
  readings(source, {
    label: 'bodyFat',
    unit: 'bodyFat',
    of: ({ body, laterBody }) => body?.bodyFatPct ?? laterBody?.bodyFatPct ?? null,
  });

const WEIGHT: Column = { label: 'weight', unit: 'kg', of: (day) => day.weightKg };

const trendIn = ({ trendKg }: GraphSource): Column => ({
  label: 'trend',
  unit: 'kg',
  mark: 'trend',
  color: 'accent',
  of: ({ date }) => trendKg.get(date) ?? null,
});

const EVENING: Column = {
  label: 'evening',
  unit: 'kg',
  mark: 'reading',
  color: 'indigo',
  of: ({ laterBody }) => laterBody?.weightKg ?? null,
};

function overnightIn({ eve, days }: GraphSource): Column {
  const kgOn = new Map(
    days.map((day, index) => [day.date, overnightKg(day, days[index - 1] ?? eve)]),
  );

  return {
    label: 'overnight',
    unit: 'kg',
    isChange: true,
    of: ({ date }) => kgOn.get(date) ?? null,
  };
}

export const weight = (source: GraphSource) =>
  readings(source, WEIGHT, trendIn(source), EVENING, overnightIn(source));

/** Where an even pace from the goal's start to its date would be on that day. */
function plannedKg(date: DateKey, { startDate, startWeightKg, targetDate, targetWeightKg }: Goal) {
  if (targetDate === null || date < startDate || date > targetDate) return null;

  const progress = daysBetween(startDate, date) / daysBetween(startDate, targetDate);
  return startWeightKg + (targetWeightKg - startWeightKg) * progress;
}

export function weightGoal(source: GraphSource): Graph {
  const goalKg = (date: DateKey) => goalOn(date, source.goals).targetWeightKg;
  const planKg = (date: DateKey) => plannedKg(date, goalOn(date, source.goals));

  const graph = readings(
    source,
    WEIGHT,
    trendIn(source),
    { label: 'plan', unit: 'kg', mark: 'plan', color: 'within', of: ({ date }) => planKg(date) },
    { label: 'goal', unit: 'kg', mark: 'target', color: 'text', of: ({ date }) => goalKg(date) },
  );
  const latestKg = graph.headline.value;
  const toGoalKg = latestKg && kgToGo(goalOn(rangeOf(source.days).to, source.goals), latestKg);

  return { ...graph, headline: { label: 'toGoal', unit: 'kg', value: toGoalKg } };
}
