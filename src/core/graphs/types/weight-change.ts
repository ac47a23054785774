import { addDays, daysBetween, type DateKey } from '../../time/dates';
import { dayCount, rangeOf, totalOf } from '../columns';
import { leadValue, type Graph } from '../graph';
import type { GraphSource } from '../source';
import { inWeeks, WEEK_DAYS } from '../spans';

interface WeighIn {
  date: DateKey;
  weightKg: number;
}

const CHANGE = { label: 'change', unit: 'kg', isChange: true } as const;

/** Shares the change between two weigh-ins evenly among the days after the first, from `since` on. */
function dailyChanges(weighIns: readonly WeighIn[], since: DateKey) {
  const changes = new Map<DateKey, number>();

  weighIns.forEach((to, index) => {
    const from = weighIns[index - 1];
    if (!from) return;

    const kgADay = (to.weightKg - from.weightKg) / daysBetween(from.date, to.date);
    for (let date = to.date; date > from.date && date >= since; date = addDays(date, -1)) {
      changes.set(date, kgADay);
    }
  });
  return changes;
}

/** The weeks add up to the whole change, since those without a weigh-in have their share of it. */
export function weightChange({ days, earlierWeighIn }: GraphSource): Graph {
  const weighIns = days.flatMap(({ date, weightKg }) => (weightKg ? { date, weightKg } : []));
  const changes = dailyChanges([earlierWeighIn ?? [], weighIns].flat(), rangeOf(days).from);

  const rows = inWeeks(days).map((week) => ({
    label: rangeOf(week),
    values: [totalOf(week.map(({ date }) => changes.get(date) ?? null))],
  }));
  const change = { ...CHANGE, value: totalOf(rows.map(leadValue)) };
  const daysCounted = dayCount('daysCounted', changes.size);
  const weeks = changes.size / WEEK_DAYS;
  const series = [{ ...CHANGE, mark: 'amount', color: 'accent' }] as const;

  // A change over a few days is mostly water, and would be a wild figure for a week.
  if (change.value === null || weeks < 1) {
    return { series, rows, headline: change, figures: [daysCounted] };
  }
  return {
    series,
    rows,
    headline: { ...CHANGE, label: 'weeklyAverage', value: change.value / weeks },
    figures: [change, daysCounted],
  };
}
