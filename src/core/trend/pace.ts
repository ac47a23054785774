import { upToLastWeighIn, type TrendPoint } from './diary-trend';
import { dailySlope } from './slope';

/** The least from which a pace is given. */
export const ENOUGH_FOR_PACE = { weighIns: 6, spanDays: 14 };

/** A pace covers four weeks, and reaches further back for someone who seldom weighs. */
const USUAL_DAYS = 28;
const SELDOM = { weighIns: 10, days: 84 };
const LONGEST_GAP_DAYS = 35;
const LONGEST_PERIOD_DAYS = 14;

/** A change is water unless it is this fast, and comes to this much. */
const LEAST_CHANGE = { kgAWeek: 0.1, kg: 0.5 };
/** For this long the trend still leans towards its first weigh-in. */
const SETTLING_DAYS = 14;
const LEAST_FOR_SLOPE = { figures: 4, spanDays: 14 };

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

/** A period says little of the pace, which therefore stays as it was until the period is over. */
function upToPresentPeriod(trend: readonly TrendPoint[]) {
  const days = trend
    .slice(-LONGEST_PERIOD_DAYS)
    .reverse()
    .findIndex((day) => !day.isNearPeriod);

  return days > 0 ? upToLastWeighIn(trend.slice(0, -days)) : trend;
}

/** The cycle's water does not come every time, so no more is taken off than the scale shows. */
const dryKg = ({ levelledKg, cycleWaterKg, trendKg }: TrendPoint) =>
  levelledKg && levelledKg - Math.max(0, Math.min(cycleWaterKg, levelledKg - (trendKg ?? 0)));

/** `null` where the figures span too few days for a slope. */
function slopeOf(figures: readonly (number | null)[]) {
  const days = figures.flatMap((figure, day) => (figure === null ? [] : [day]));
  const spanDays = Math.max(...days) - Math.min(...days);

  return days.length >= LEAST_FOR_SLOPE.figures && spanDays >= LEAST_FOR_SLOPE.spanDays
    ? dailySlope(figures)
    : null;
}

/**
 * The change a day: 0 while weight is steady, and `null` while weigh-ins are too few.
 * @param trend Up to the last weigh-in.
 */
export function dailyPaceKg(trend: readonly TrendPoint[]): number | null {
  const stretch = stretchOf(upToPresentPeriod(trend)) ?? stretchOf(trend);
  if (!stretch) return null;

  const settled = new Set(trend.slice(SETTLING_DAYS));
  const clear = stretch.map((day) => (day.weightKg === null || day.isNearPeriod ? null : day));
  const byScaleKg =
    slopeOf(clear.map((day) => day && dryKg(day))) ?? dailySlope(stretch.map(dryKg));
  const paceKg =
    slopeOf(clear.map((day) => (day && settled.has(day) ? day.trendKg : null))) ?? byScaleKg;

  // The trend also follows the food that was logged, so the scale has to bear its change out.
  const leastKg = Math.max(LEAST_CHANGE.kgAWeek / 7, LEAST_CHANGE.kg / (stretch.length - 1));
  return Math.min(Math.abs(paceKg), Math.sign(paceKg) * byScaleKg) < leastKg ? 0 : paceKg;
}
