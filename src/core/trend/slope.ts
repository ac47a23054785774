import { sum } from '../numbers/numbers';

/**
 * The change a day of figures on consecutive days, `null` where there is none. It is the median of
 * the slopes between every two, weighted by the days between them, so an odd figure does not tilt it.
 */
export function dailySlope(figures: readonly (number | null)[]): number {
  const known = figures.flatMap((value, day) => (value === null ? [] : [{ value, day }]));
  const pairs = known
    .flatMap((to, index) =>
      known.slice(0, index).map((from) => {
        const days = to.day - from.day;
        return { days, slope: (to.value - from.value) / days };
      }),
    )
    .sort((a, b) => a.slope - b.slope);

  let daysToMiddle = sum(pairs.map(({ days }) => days)) / 2;
  return pairs.find(({ days }) => (daysToMiddle -= days) <= 0)?.slope ?? 0;
}
