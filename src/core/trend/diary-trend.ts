import { isMenstruatingOn, type Cycle } from '../cycles/cycle';
import type { DaySummary } from '../days/day';
import { countedAmong } from '../days/range-summary';
import { formulaKcal } from '../goals/expenditure';
import type { Profile } from '../goals/profile';
import { addDays, type DateKey, type DateRange } from '../time/dates';
import { withoutMissingFood } from './missing-food';
import { estimateTrend, type TrendDay, type TrendEstimate } from './trend';

/** Days before these have no visible effect on the trend. */
const RUN_UP_DAYS = 90;
/** The trend of these last days is always made from the same records, so every screen agrees. */
const RECENT_DAYS = 92;
const FEWEST_WEIGH_INS = 5;

export interface TrendPoint extends TrendDay, TrendEstimate {
  date: DateKey;
  /** Food was logged, but too little to be the whole day's. */
  isFoodMissing: boolean;
}

/** The days that a trend over the range is made from. */
export function withRunUp({ from, to }: DateRange): DateRange {
  const recent = addDays(to, -RECENT_DAYS);

  return { from: addDays(from < recent ? from : recent, -RUN_UP_DAYS), to };
}

/** The trend up to today, or nothing while there are too few weigh-ins to have one. */
export function trendOf(
  days: readonly DaySummary[],
  profile: Profile,
  today: DateKey,
  cycles: readonly Cycle[],
): TrendPoint[] {
  const counted = new Set(countedAmong(days, today));
  const kcal = formulaKcal(profile, today);

  function trendFrom(from: DateKey) {
    const weighIns = days.filter(
      ({ date, weightKg }) => weightKg !== null && from <= date && date <= today,
    );
    const [first] = weighIns;
    if (!first || weighIns.length < FEWEST_WEIGH_INS) return [];

    const cyclesSince = cycles.filter(({ to }) => to >= first.date);
    const records = days
      .filter(({ date }) => first.date <= date && date <= today)
      .map((day) => ({
        date: day.date,
        weightKg: day.weightKg,
        isEveningWeight: day.isEveningWeight,
        isMenstruating: isMenstruatingOn(cyclesSince, day.date),
        intakeKcal: counted.has(day) ? day.intakeKcal : null,
        exerciseKcal: day.exerciseKcal,
      }));
    return estimateTrend(withoutMissingFood(records, kcal), kcal);
  }

  const recentFrom = withRunUp({ from: today, to: today }).from;
  const from = days[0]?.date ?? today;
  const whole = trendFrom(from);
  const recent = from < recentFrom && whole.at(-1)?.date === today ? trendFrom(recentFrom) : [];

  const ending = recent.slice(-1 - RECENT_DAYS);
  return [...whole.slice(0, whole.length - ending.length), ...ending];
}

/** The line ends with the last weigh-in: past that it would be a forecast. */
export function trendKgByDate(trend: readonly TrendPoint[]): ReadonlyMap<DateKey, number> {
  return new Map(
    upToLastWeighIn(trend).flatMap(({ date, trendKg }) =>
      trendKg === null ? [] : [[date, trendKg]],
    ),
  );
}

export const upToLastWeighIn = (trend: readonly TrendPoint[]) =>
  trend.slice(0, trend.map(({ weightKg }) => weightKg !== null).lastIndexOf(true) + 1);
