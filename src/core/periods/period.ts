import type { Swatch } from '../appearance/swatches';
import type { Draft } from '../db/draft';
import { atTime, shiftTime } from '../time/time-of-day';

export const PERIOD_NAME_MAX_LENGTH = 20;

export type Meal = 'breakfast' | 'lunch' | 'snack' | 'dinner';

/** Both ends are included. An end before the start wraps past midnight. */
export interface TimeRange {
  startMin: number;
  endMin: number;
}

export interface Period extends TimeRange {
  id: number;
  /** Which default period this began as. It names the period, in any language, until renamed. */
  meal: Meal | null;
  name: string | null;
  color: Swatch;
  /** When to say that nothing is logged yet, or `null` for never. */
  alertMin: number | null;
}

const defaultPeriod = (meal: Meal, color: Swatch, firstHour: number, lastHour: number) => ({
  meal,
  name: null,
  color,
  startMin: atTime(firstHour, 0),
  endMin: atTime(lastHour, 59),
  alertMin: null,
});

export const DEFAULT_PERIODS: readonly Draft<Period>[] = [
  defaultPeriod('breakfast', 'orange', 7, 9),
  defaultPeriod('lunch', 'green', 11, 13),
  defaultPeriod('snack', 'pink', 14, 16),
  defaultPeriod('dinner', 'indigo', 17, 21),
];

/** Gives `null` for Other. */
export const findPeriod = (periods: readonly Period[], id: number | null) =>
  periods.find((period) => period.id === id) ?? null;

export function includesTime({ startMin, endMin }: TimeRange, timeMin: number): boolean {
  return startMin <= endMin
    ? startMin <= timeMin && timeMin <= endMin
    : startMin <= timeMin || timeMin <= endMin;
}

export const lengthMinOf = ({ startMin, endMin }: TimeRange) => shiftTime(endMin, -startMin) + 1;

/** Whether most of it lies between midnight and the day's end, so that it closes the day before. */
export const isAfterMidnight = (range: TimeRange, dayEndMin: number) =>
  range.startMin + lengthMinOf(range) / 2 < dayEndMin;

/** Takes periods in the clock's order, and puts those that close the day last. */
export const inDayOrder = (periods: readonly Period[], dayEndMin: number) => [
  ...periods.filter((period) => !isAfterMidnight(period, dayEndMin)),
  ...periods.filter((period) => isAfterMidnight(period, dayEndMin)),
];

export const wrapsMidnight = ({ startMin, endMin }: TimeRange) => endMin < startMin;

/** How far a time lies before or after a range. */
export const minutesOutside = (range: TimeRange, timeMin: number) =>
  includesTime(range, timeMin)
    ? 0
    : Math.min(shiftTime(timeMin, -range.endMin), shiftTime(range.startMin, -timeMin));

/** People write 10:00–11:00 for a range that ends as the next begins, whereas 10:59 is a last minute. */
const givesWayAt = ({ startMin, endMin }: TimeRange, timeMin: number) =>
  timeMin === endMin && endMin !== startMin && endMin % 10 !== 9;

export const startsInside = ({ startMin }: TimeRange, other: TimeRange) =>
  includesTime(other, startMin) && !givesWayAt(other, startMin);

export const overlaps = (a: TimeRange, b: TimeRange) => startsInside(a, b) || startsInside(b, a);

/** The minute in which two periods meet belongs to the one that begins. */
export const periodAt = (timeMin: number, periods: readonly Period[]) =>
  periods.find(({ startMin }) => startMin === timeMin) ??
  periods.find((period) => includesTime(period, timeMin)) ??
  null;

export const nearestPeriod = (timeMin: number, periods: readonly Period[]) =>
  [...periods].sort((a, b) => minutesOutside(a, timeMin) - minutesOutside(b, timeMin))[0] ?? null;

/** A range for a new period: up to two hours of the last gap that follows another. */
export function freeRange(periods: readonly Period[]): TimeRange {
  const isFree = (timeMin: number) => periodAt(timeMin, periods) === null;
  const startMin =
    periods
      .map(({ endMin }) => shiftTime(endMin, 1))
      .filter(isFree)
      .at(-1) ?? atTime(7, 0);

  let minutes = 1;
  while (minutes < 120 && isFree(shiftTime(startMin, minutes))) minutes += 1;

  return { startMin, endMin: shiftTime(startMin, minutes - 1) };
}
