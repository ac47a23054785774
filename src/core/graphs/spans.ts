import { groupBy } from '../numbers/group-by';
import {
  addDays,
  addMonths,
  monthOf,
  monthsAfter,
  type DateKey,
  type DateRange,
} from '../time/dates';

export const SPANS = ['week', 'month', 'quarter', 'year'] as const;
export type Span = (typeof SPANS)[number];

export const WEEK_DAYS = 7;
const MONTHS = { month: 1, quarter: 3, year: 12 };

/** Where the page before or after starts. A year is the calendar's months, so it starts on a 1st. */
function shift(start: DateKey, span: Span, direction: -1 | 1): DateKey {
  if (span === 'week') return addDays(start, direction * WEEK_DAYS);

  return monthsAfter(span === 'year' ? monthOf(start) : start, direction * MONTHS[span]);
}

export function rangeEndingOn(to: DateKey, span: Span): DateRange {
  const nextStart = span === 'year' ? addMonths(monthOf(to), 1) : addDays(to, 1);
  return { from: shift(nextStart, span, -1), to };
}

/** The last day of the page before or after that range. */
export const endOfPage = ({ from, to }: DateRange, span: Span, direction: -1 | 1) =>
  addDays(direction < 0 ? from : shift(addDays(to, 1), span, 1), -1);

/** Groups of seven days, counted back from the last, so that only the oldest can be short. */
export function inWeeks<Day>(days: readonly Day[]): Day[][] {
  const weeks = [];
  for (let end = days.length; end > 0; end -= WEEK_DAYS) {
    weeks.unshift(days.slice(Math.max(0, end - WEEK_DAYS), end));
  }
  return weeks;
}

export const inMonths = <Day extends { date: DateKey }>(days: readonly Day[]): Day[][] => [
  ...groupBy(days, ({ date }) => monthOf(date)).values(),
];
