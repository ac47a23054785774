import { countedAmong } from '../../days/range-summary';
import { dayCount, highestOf, rangeOf, weeksOfYear } from '../columns';
import { STATUS_COLORS, type Graph, type Series } from '../graph';
import type { GraphDay, GraphSource } from '../source';
import { inMonths, inWeeks, type Span } from '../spans';

export function streak(source: GraphSource): Graph {
  const { days, today, openingStreakDays } = source;
  const runs = new Map<GraphDay, number>();
  let runDays = openingStreakDays - 1;

  for (const day of days) {
    // Today can extend the streak, but cannot break it until the day is over.
    if (day.status !== 'unlogged') runs.set(day, (runDays += 1));
    else if (day.date !== today) runDays = 0;
  }

  const longestIn = (some: readonly GraphDay[]) =>
    highestOf(some.map((day) => runs.get(day) ?? null));
  const rowOf = (some: GraphDay[]) => ({ label: rangeOf(some), values: [longestIn(some)] });

  return {
    series: [{ label: 'streak', unit: 'days', mark: 'amount', color: 'purple' }],
    rows: days.map((day) => rowOf([day])),
    weekly: weeksOfYear(source, 'longest', rowOf),
    headline: dayCount('streak', runDays),
    figures: [dayCount('longest', longestIn(days)), dayCount('daysLogged', runs.size)],
  };
}

function divide(days: readonly GraphDay[], span: Span) {
  if (span === 'week') return days.map((day) => [day]);
  return span === 'year' ? inMonths(days) : inWeeks(days);
}

/** Each pair leads with the days that passed the target. */
const UNDER_A_LIMIT = [
  { status: 'over', label: 'daysOver' },
  { status: 'within', label: 'daysWithin' },
] as const;
const WHILE_GAINING = [
  { status: 'reached', label: 'daysReached' },
  { status: 'short', label: 'daysShort' },
] as const;

type Verdict = (typeof UNDER_A_LIMIT | typeof WHILE_GAINING)[number];

function verdictsOn(counted: readonly GraphDay[]): readonly [Verdict, ...Verdict[]] {
  if (!counted.some((day) => day.isGaining)) return UNDER_A_LIMIT;

  return counted.every((day) => day.isGaining)
    ? WHILE_GAINING
    : [...UNDER_A_LIMIT, ...WHILE_GAINING];
}

const seriesOf = ({ status, label }: Verdict): Series => ({
  label,
  unit: 'days',
  mark: 'amount',
  color: STATUS_COLORS[status],
});

export function daysOver({ days, span, today }: GraphSource): Graph {
  const counted = countedAmong(days, today);
  const verdicts = verdictsOn(counted);
  const [lead, ...others] = verdicts;

  const count = (some: readonly GraphDay[], { status }: Verdict) =>
    some.filter((day) => day.status === status).length;
  const total = (verdict: Verdict) => dayCount(verdict.label, count(counted, verdict));

  return {
    series: [seriesOf(lead), ...others.map(seriesOf)],
    rows: divide(days, span).map((some) => {
      const judged = countedAmong(some, today);
      const values = verdicts.map((verdict) => (judged.length > 0 ? count(judged, verdict) : null));
      return { label: rangeOf(some), values };
    }),
    headline: total(lead),
    figures: [dayCount('daysCounted', counted.length), ...others.map(total)],
  };
}
