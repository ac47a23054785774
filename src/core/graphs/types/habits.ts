import { summarizeRange } from '../../days/range-summary';
import { dayCount, highestOf, rangeOf, weeksOfYear } from '../columns';
import type { Graph } from '../graph';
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

export function daysOver({ days, span, today }: GraphSource): Graph {
  function count(some: readonly GraphDay[]) {
    const { countedDays: counted, daysWithinTarget: within } = summarizeRange(some, today);
    return { counted, within, over: counted - within };
  }
  const whole = count(days);

  return {
    series: [
      { label: 'daysOver', unit: 'days', mark: 'amount', color: 'over' },
      { label: 'daysWithin', unit: 'days', mark: 'amount', color: 'within' },
    ],
    rows: divide(days, span).map((some) => {
      const { counted, within, over } = count(some);
      return { label: rangeOf(some), values: counted > 0 ? [over, within] : [null, null] };
    }),
    headline: dayCount('daysOver', whole.over),
    figures: [dayCount('daysCounted', whole.counted), dayCount('daysWithin', whole.within)],
  };
}
