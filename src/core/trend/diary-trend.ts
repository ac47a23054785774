import type { DaySummary } from '../days/day';
import { countedAmong } from '../days/range-summary';
import { formulaKcal } from '../goals/expenditure';
import type { Profile } from '../goals/profile';
import { addDays, type DateKey, type DateRange } from '../time/dates';
import { estimateTrend, type TrendDay, type TrendEstimate } from './trend';

/** Days before these have no visible effect on the trend. */
const RUN_UP_DAYS = 120;
const FEWEST_WEIGH_INS = 5;

export interface TrendPoint extends TrendDay, TrendEstimate {
  date: DateKey;
}

/** The days that a trend over the range is made from. */
export const withRunUp = ({ from, to }: DateRange) => ({ from: addDays(from, -RUN_UP_DAYS), to });

/** The trend up to today, or nothing while there are too few weigh-ins to have one. */
export function trendOf(
  days: readonly DaySummary[],
  profile: Profile,
  today: DateKey,
): TrendPoint[] {
  const weighIns = days.filter(({ weightKg }) => weightKg !== null);
  const [first] = weighIns;
  if (!first || weighIns.length < FEWEST_WEIGH_INS) return [];

  const counted = new Set(countedAmong(days, today));
  const records = days
    .filter(({ date }) => first.date <= date && date <= today)
    .map((day) => ({
      date: day.date,
      weightKg: day.weightKg,
      intakeKcal: counted.has(day) ? day.intakeKcal : null,
      exerciseKcal: day.exerciseKcal,
    }));

  return estimateTrend(records, formulaKcal(profile, today));
}

/** The line ends with the last weigh-in: past that it would be a forecast. */
export function trendKgByDate(trend: readonly TrendPoint[]): ReadonlyMap<DateKey, number> {
  const lastWeighed = trend.map(({ weightKg }) => weightKg !== null).lastIndexOf(true);

  return new Map(
    trend
      .slice(0, lastWeighed + 1)
      .flatMap(({ date, trendKg }) => (trendKg === null ? [] : [[date, trendKg]])),
  );
}
