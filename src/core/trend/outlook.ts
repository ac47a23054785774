import type { Goal } from '../goals/goal';
import { roundTo, roundUp } from '../numbers/numbers';
import { addDays, daysBetween, type DateKey } from '../time/dates';
import type { TrendPoint } from './diary-trend';

const RECENT_DAYS = 28;

/** The least that the last four weeks must hold for an outlook to be given. */
export const ENOUGH = { weighIns: 6, spanDays: 14, loggedDays: 14 };

/** Slower than this, weight is called steady. */
const STEADY_KG_A_WEEK = 0.1;
const FURTHEST_FORECAST_DAYS = 730;

export interface Expenditure {
  kcal: number;
  spreadKcal: number;
}

export interface Outlook {
  trendKg: number;
  /** Negative while weight falls, and 0 while it is steady. */
  weeklyChangeKg: number;
  /** When the goal weight would be reached at that pace, if it would. */
  likelyDate: DateKey | null;
  /** Without logged exercise. */
  expenditure: Expenditure | null;
}

/** What the trend says today, or `null` while the recent records are too few. */
export function outlookOf(trend: readonly TrendPoint[], goal: Goal): Outlook | null {
  const recent = trend.slice(-1 - RECENT_DAYS);
  const weighed = recent.filter(({ weightKg }) => weightKg !== null);
  const [start] = weighed;
  const latest = weighed.at(-1);
  const now = recent.at(-1);
  if (!start?.trendKg || !latest?.trendKg || !now?.trendKg) return null;

  const spanDays = daysBetween(start.date, latest.date);
  if (weighed.length < ENOUGH.weighIns || spanDays < ENOUGH.spanDays) return null;

  // The pace ends at the last weigh-in, since the trend after it is only a forecast.
  const dailyKg = (latest.trendKg - start.trendKg) / spanDays;
  const isSteady = Math.abs(dailyKg * 7) < STEADY_KG_A_WEEK;
  const daysToGoal = (goal.targetWeightKg - now.trendKg) / dailyKg;
  const isOnTheWay =
    goal.targetDate !== null &&
    !isSteady &&
    dailyKg < 0 &&
    daysToGoal > 0 &&
    daysToGoal <= FURTHEST_FORECAST_DAYS;

  const loggedDays = recent.filter(({ intakeKcal }) => intakeKcal !== null).length;
  const kcal = loggedDays >= ENOUGH.loggedDays ? now.expenditureKcal : null;

  return {
    trendKg: now.trendKg,
    weeklyChangeKg: isSteady ? 0 : roundTo(dailyKg * 7, 1),
    likelyDate: isOnTheWay ? addDays(now.date, roundUp(daysToGoal)) : null,
    expenditure:
      kcal === null ? null : { kcal: roundTo(kcal, -1), spreadKcal: now.expenditureSpreadKcal },
  };
}
