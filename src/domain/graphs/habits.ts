import { summarizeRange } from '../range-summary';
import { dayCount, highestOf, rangeOf } from './columns';
import { hasValue, leadValue, type Graph } from './graph';
import type { GraphDay, GraphSource } from './source';
import { inMonths, inWeeks, type Span } from './spans';

export function streak({ days, today, openingStreakDays }: GraphSource): Graph {
  let runDays = openingStreakDays - 1;

  const rows = days.map((day) => {
    const isLogged = day.status !== 'unlogged';
    // Today adds to the run but, while it lasts, cannot break it.
    if (isLogged) runDays += 1;
    else if (day.date !== today) runDays = 0;

    return { label: rangeOf([day]), values: [isLogged ? runDays : null] };
  });

  return {
    series: [{ label: 'streak', unit: 'days', mark: 'amount', color: 'purple' }],
    rows,
    headline: dayCount('streak', runDays),
    figures: [
      dayCount('longest', highestOf(rows.map(leadValue))),
      dayCount('daysLogged', rows.filter(hasValue).length),
    ],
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
