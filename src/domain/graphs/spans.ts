import {
  addDays,
  addMonths,
  monthOf,
  monthsAfter,
  rangeOfMonth,
  type DateKey,
  type DateRange,
} from '../dates';
import { groupBy } from '../group-by';

export const SPANS = ['week', 'month', 'quarter', 'year'] as const;
export type Span = (typeof SPANS)[number];

export const WEEK_DAYS = 7;
const MONTHS = { month: 1, quarter: 3, year: 12 };

const shift = (date: DateKey, span: Span, direction: -1 | 1) =>
  span === 'week'
    ? addDays(date, direction * WEEK_DAYS)
    : monthsAfter(date, direction * MONTHS[span]);

/** A year starts on the first of a month, so that its twelve months are the calendar's. */
export function rangeEndingOn(to: DateKey, span: Span): DateRange {
  const from =
    span === 'year'
      ? rangeOfMonth(addMonths(monthOf(to), 1 - MONTHS.year)).from
      : shift(addDays(to, 1), span, -1);

  return { from, to };
}

/** The last day of the page before or after that range. */
export const endOfPage = ({ from, to }: DateRange, span: Span, direction: -1 | 1) =>
  addDays(direction < 0 ? from : shift(addDays(to, 1), span, 1), -1);

/** Sevens, counted back from the last, so that only the oldest week can be short. */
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
