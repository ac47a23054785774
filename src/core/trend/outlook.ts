import { goalOutcome, type Dieter } from '../goals/dieter';
import { formulaKcal } from '../goals/expenditure';
import { aimOf, goalOn, kgToGo } from '../goals/goal';
import { roundTo, roundUp } from '../numbers/numbers';
import { addDays, type DateKey } from '../time/dates';
import { upToLastWeighIn, type TrendPoint } from './diary-trend';
import { isTooLowToBeTrue } from './missing-food';
import { dailyPaceKg } from './pace';

const RECENT_DAYS = 28;
/** Of those, the fully logged days that an expenditure needs. */
export const ENOUGH_LOGGED_DAYS = 14;
const FEWEST_DAYS_MISSING_FOOD = 7;
const FURTHEST_FORECAST_DAYS = 730;
/** A smaller rise is not worth a word. */
const NOTICEABLE_KG = 0.3;

export interface Expenditure {
  kcal: number;
  spreadKcal: number;
}

/** `near`: the trend has got to the goal weight, and the scale not yet. */
type Forecast = { kind: 'reached' | 'near' } | { kind: 'likely'; date: DateKey };

export interface Outlook {
  /** At the last weigh-in, where the graphs' line ends. */
  trendKg: number;
  /** Negative while weight falls, and 0 while it is steady. */
  weeklyChangeKg: number;
  forecast: Forecast | null;
  /** Without logged exercise. */
  expenditure: Expenditure | null;
  /** The logged food is too little for what the scale shows. */
  isFoodMissing: boolean;
  /** How far the scale is above the trend just now, when the cycle's water is a cause. */
  cycleWaterKg: number | null;
}

function forecastOf(
  { date, trendKg, paceKg }: { date: DateKey; trendKg: number; paceKg: number },
  dieter: Dieter,
  today: DateKey,
): Forecast | null {
  const goal = goalOn(today, dieter.goals);
  if (goal.targetDate === null) return null;
  if (goalOutcome(dieter, today) === 'reached') return { kind: 'reached' };
  if (kgToGo(goal, trendKg) === 0) return { kind: 'near' };

  const days = kgToGo(goal, trendKg) / (aimOf(goal) === 'gain' ? paceKg : -paceKg);
  if (days < 0 || days > FURTHEST_FORECAST_DAYS) return null;

  const likely = addDays(date, roundUp(days));
  return likely > today ? { kind: 'likely', date: likely } : { kind: 'near' };
}

function energyOf(trend: readonly TrendPoint[], byFormulaKcal: number) {
  const recent = trend.slice(-1 - RECENT_DAYS);
  const loggedDays = recent.filter(({ intakeKcal }) => intakeKcal !== null).length;
  const shortDays = recent.filter(({ isFoodMissing }) => isFoodMissing).length;
  const { expenditureKcal = null, expenditureSpreadKcal: spreadKcal = 0 } = recent.at(-1) ?? {};
  const kcal = loggedDays >= ENOUGH_LOGGED_DAYS ? expenditureKcal : null;

  const isFoodMissing =
    shortDays >= Math.max(FEWEST_DAYS_MISSING_FOOD, loggedDays) ||
    (kcal !== null && isTooLowToBeTrue(kcal, byFormulaKcal));
  const expenditure =
    kcal === null || isFoodMissing ? null : { kcal: roundTo(kcal, -1), spreadKcal };

  return { expenditure, isFoodMissing };
}

function cycleWaterOf({ cycleWaterKg, levelledKg }: TrendPoint, trendKg: number) {
  const aboveTrendKg = (levelledKg ?? trendKg) - trendKg;
  const isACause = cycleWaterKg >= Math.max(NOTICEABLE_KG / 2, aboveTrendKg / 5);

  return aboveTrendKg >= NOTICEABLE_KG && isACause ? aboveTrendKg : null;
}

/** What the trend says today, or `null` while the recent records are too few. */
export function outlookOf(
  trend: readonly TrendPoint[],
  dieter: Dieter,
  today: DateKey,
): Outlook | null {
  const weighed = upToLastWeighIn(trend);
  const daysSince = trend.length - weighed.length;
  const latest = weighed.at(-1);
  const paceKg = dailyPaceKg(weighed);
  if (!latest?.trendKg || paceKg === null || daysSince > RECENT_DAYS) return null;

  const { date, trendKg } = latest;
  return {
    trendKg,
    weeklyChangeKg: paceKg * 7,
    forecast: forecastOf({ date, trendKg, paceKg }, dieter, today),
    cycleWaterKg: daysSince <= 1 ? cycleWaterOf(latest, trendKg) : null,
    ...energyOf(trend, formulaKcal(dieter.profile, today)),
  };
}
