import { sum } from '../numbers/numbers';
import type { Offset } from './body-model';

/**
 * Water gathers over about this many days before a period, peaks on its first day and goes as
 * quickly. For some it stays for as long as they bleed, so each pattern has a size of its own.
 */
const GATHERING_DAYS = 5;
const PEAK = { kg: 0.8, spreadKg: 0.6, dailySpreadKg: 0.03 };
const THROUGHOUT = { kg: 0.3, spreadKg: 1.5, dailySpreadKg: 0.2 };

const CYCLE_DAYS = { min: 18, usual: 29, max: 50 };
/** How far off a forecast may be, until there are two periods to go by. */
const UNKNOWN_CYCLE_SPREAD_DAYS = 4;
/** After this, a period that has not come is taken to have gone unmarked. */
const LATEST_DAYS = 7;

const between = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

function firstDaysOf(bleeding: readonly boolean[]) {
  const firstDays = bleeding.flatMap((isBleeding, day) =>
    isBleeding && !bleeding[day - 1] && !bleeding[day - 2] ? [day] : [],
  );
  // A period that is under way on the first day began before it.
  if (bleeding[0]) firstDays[0] = Math.min(0, [...bleeding, false].indexOf(false) - GATHERING_DAYS);
  return firstDays;
}

/** The days on which the next period may yet begin. */
function comingFirstDays(firstDays: readonly number[], tomorrow: number) {
  const last = firstDays.at(-1);
  if (last === undefined) return [];

  const lengths = firstDays
    .map((day, index) => day - (firstDays[index - 1] ?? -Infinity))
    .filter((days) => days >= CYCLE_DAYS.min && days <= CYCLE_DAYS.max);
  const possible =
    lengths.length > 0
      ? lengths
      : [-1, 1].map((side) => CYCLE_DAYS.usual + side * UNKNOWN_CYCLE_SPREAD_DAYS);
  const [earliest, latest] = [last + Math.min(...possible), last + Math.max(...possible)];
  if (tomorrow > latest + LATEST_DAYS) return [];

  return between(Math.max(earliest, tomorrow), Math.max(latest, tomorrow));
}

/** The water that the menstrual cycle holds, over days that each say whether there was bleeding. */
export function cycleOffsets(bleeding: readonly boolean[]): Offset[] {
  const firstDays = firstDaysOf(bleeding);
  const coming = comingFirstDays(firstDays, bleeding.length);
  if (firstDays.length === 0) return [];

  function peakShare(day: number) {
    // Nothing foretold the first period, so marking it leaves what was known before its eve as it was.
    if (day < Math.min(...firstDays) - 1) return 0;

    const nearness = (firstDay: number) =>
      Math.max(0, 1 - Math.abs(day - firstDay) / GATHERING_DAYS);
    const expected = coming.length > 0 ? sum(coming.map(nearness)) / coming.length : 0;
    return Math.max(expected, ...firstDays.map(nearness));
  }
  // People often leave out a period's first or last day.
  const isAround = (day: number) => bleeding.slice(Math.max(0, day - 1), day + 2).includes(true);

  return [
    { ...PEAK, shares: bleeding.map((_, day) => peakShare(day)) },
    { ...THROUGHOUT, shares: bleeding.map((_, day) => Number(isAround(day))) },
  ];
}
