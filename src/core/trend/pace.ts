import type { TrendPoint } from './diary-trend';
import { dailySlope } from './slope';

/** The least from which a pace is given. */
export const ENOUGH_FOR_PACE = { weighIns: 6, spanDays: 14 };

/** A pace covers four weeks, and reaches further back for someone who seldom weighs. */
const USUAL_DAYS = 28;
const SELDOM = { weighIns: 10, days: 84 };
const LONGEST_GAP_DAYS = 35;

/** A change is water unless it is this fast, and comes to this much. */
const LEAST_CHANGE = { kgAWeek: 0.1, kg: 0.4 };
/** For this long the trend still leans towards its first weigh-in. */
const SETTLING_DAYS = 14;

/** The days that the pace is taken over. */
function stretchOf(trend: readonly TrendPoint[]) {
  let spanDays = 0;
  let weighIns = 0;

  for (const [daysAgo, { weightKg }] of [...trend].reverse().entries()) {
    const isWanted =
      daysAgo <= USUAL_DAYS ||
      weighIns < ENOUGH_FOR_PACE.weighIns ||
      (weighIns < SELDOM.weighIns && daysAgo <= SELDOM.days);
    if (!isWanted || daysAgo - spanDays > LONGEST_GAP_DAYS) break;

    if (weightKg !== null) [spanDays, weighIns] = [daysAgo, weighIns + 1];
  }
  const isEnough = weighIns >= ENOUGH_FOR_PACE.weighIns && spanDays >= ENOUGH_FOR_PACE.spanDays;
  return isEnough ? trend.slice(-1 - spanDays) : null;
}

/**
 * The change a day: 0 while weight is steady, and `null` while weigh-ins are too few.
 * @param trend Up to the last weigh-in.
 */
export function dailyPaceKg(trend: readonly TrendPoint[]): number | null {
  const stretch = stretchOf(trend);
  if (!stretch) return null;

  const byScaleKg = dailySlope(stretch.map(({ levelledKg }) => levelledKg));
  const isSettled = trend.length - stretch.length >= SETTLING_DAYS;
  const paceKg = isSettled
    ? dailySlope(stretch.map(({ weightKg, trendKg }) => (weightKg === null ? null : trendKg)))
    : byScaleKg;

  // The trend also follows the food that was logged, so the scale has to bear its change out.
  const leastKg = Math.max(LEAST_CHANGE.kgAWeek / 7, LEAST_CHANGE.kg / (stretch.length - 1));
  return Math.min(Math.abs(paceKg), Math.sign(paceKg) * byScaleKg) < leastKg ? 0 : paceKg;
}
