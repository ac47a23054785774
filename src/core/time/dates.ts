import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';

/**
 * A wall-clock date, `YYYY-MM-DD`. It is never an instant, so a diary day stays put when the phone
 * changes time zone. Keys compare and sort as text.
 */
export type DateKey = string;

/** `YYYY-MM`. */
export type MonthKey = string;

/** Both ends are included. */
export interface DateRange {
  from: DateKey;
  to: DateKey;
}

/** The days that the diary can show. The table of holidays ends with 2050. */
export const DIARY_RANGE: DateRange = { from: '2000-01-01', to: '2050-12-31' };

/** Wider, so that it takes in whatever was logged under a wrong clock. */
export const ALL_DATES: DateRange = { from: '0001-01-01', to: '9999-12-31' };

export const dateKeyOf = (instant: Date): DateKey => formatISO(instant, { representation: 'date' });

/** The start of that day or month in the device's time zone. */
export const toLocalDate = (key: DateKey): Date =>
  new Date(yearOf(key), Number(key.slice(5, 7)) - 1, dayOfMonth(key) || 1);

export const addDays = (date: DateKey, days: number) =>
  dateKeyOf(addDaysToDate(toLocalDate(date), days));

export const daysBetween = (from: DateKey, to: DateKey) =>
  differenceInCalendarDays(toLocalDate(to), toLocalDate(from));

export const isWithin = (date: DateKey, { from, to }: DateRange) => from <= date && date <= to;

/** Every month has 28 days, so most dates are counted on as text, which is many times as quick. */
function dayAfter(date: DateKey): DateKey {
  const day = dayOfMonth(date) + 1;
  return day <= 28 ? date.slice(0, 8) + String(day).padStart(2, '0') : addDays(date, 1);
}

export function datesIn({ from, to }: DateRange): DateKey[] {
  const count = daysBetween(from, to) + 1;
  const dates = [];

  for (let date = from; dates.length < count; date = dayAfter(date)) dates.push(date);
  return dates;
}

/** Runs of that many days, counted back from the last, so that only the oldest can be short. */
export function splitRange({ from, to }: DateRange, days: number): DateRange[] {
  const ranges = [];

  for (let last = daysBetween(from, to); last >= 0; last -= days) {
    ranges.push({ from: addDays(from, Math.max(0, last - days + 1)), to: addDays(from, last) });
  }
  return ranges.reverse();
}

/** From the first of the dates to the last, or `null` if there are none. */
export function spanOf(dated: readonly { date: DateKey }[]): DateRange | null {
  const dates = [...new Set(dated.map(({ date }) => date))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}

/** 0 is Sunday. */
export const weekdayOf = (date: DateKey) => toLocalDate(date).getDay();

export const dayOfMonth = (date: DateKey) => Number(date.slice(8));

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export const yearOf = (key: DateKey) => Number(key.slice(0, 4));

/** The same day of another month, or that month's last if it is shorter. */
export const monthsAfter = (date: DateKey, months: number) =>
  dateKeyOf(addMonthsToDate(toLocalDate(date), months));

export const addMonths = (month: MonthKey, months: number) => monthOf(monthsAfter(month, months));

export const monthsBetween = (from: MonthKey, to: MonthKey) =>
  differenceInCalendarMonths(toLocalDate(to), toLocalDate(from));

export const rangeOfMonth = (month: MonthKey): DateRange => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

export const isMonthWithin = (month: MonthKey, { from, to }: DateRange) =>
  monthOf(from) <= month && month <= monthOf(to);

/** The month as rows of seven that start on Sunday, with `null` before and after its days. */
export function weeksOf(month: MonthKey): (DateKey | null)[][] {
  const range = rangeOfMonth(month);
  const dates = datesIn(range);
  const blanks = weekdayOf(range.from);

  return Array.from({ length: Math.ceil((blanks + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => dates[week * 7 + weekday - blanks] ?? null),
  );
}

export function ageOn(date: DateKey, birthDate: DateKey): number {
  const hasHadBirthday = date.slice(5) >= birthDate.slice(5);
  return yearOf(date) - yearOf(birthDate) - (hasHadBirthday ? 0 : 1);
}
