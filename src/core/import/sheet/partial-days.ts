import { sum } from '../../numbers/numbers';
import type { WrittenDay } from '../cells/day-text';

/** A step back of this much is the start of the next month or year, and not a row out of order. */
const WRAP = { days: 15, months: 6 };

/** 1 if the dates mostly run forwards round the year, and −1 if the newest comes first. */
export function directionOf(days: readonly WrittenDay[]) {
  const places = days.map(({ month, day = 0 }) => (month ? (month + day / 32) / 12 : day / 32));
  const steps = places.map((place, index) => place - (places[index - 1] ?? place));

  return sum(steps.map((step) => Math.sign(step - Math.round(step)))) < 0 ? -1 : 1;
}

/** Takes what a date leaves out from the one before it. */
export function completeDay(
  written: WrittenDay,
  before: WrittenDay,
  direction: number,
): WrittenDay {
  const turn = (least: number, from = NaN, to = NaN) =>
    direction * (from - to) >= least ? direction : 0;

  const { day } = written;
  const month =
    written.month ??
    (before.month && ((before.month + turn(WRAP.days, before.day, day) + 11) % 12) + 1);
  const year =
    written.year ?? (before.year && before.year + turn(WRAP.months, before.month, month));

  return { year, month, day };
}
