import {
  eat,
  expenditureKcal,
  firstBelief,
  sleep,
  trueKg,
  weigh,
  weighAfresh,
  type Water,
} from './body-model';
import { estimateOf, type Belief } from './kalman';

/** `null` where nothing was logged. */
export interface TrendDay {
  weightKg: number | null;
  intakeKcal: number | null;
  /** Logged exercise, which the estimated expenditure then leaves out. */
  exerciseKcal?: number;
}

/** `null` where the records do not tell. */
export interface TrendEstimate {
  trendKg: number | null;
  expenditureKcal: number | null;
  /** The standard deviation of the expenditure's error. */
  expenditureSpreadKcal: number;
}

/** Some people's weight swings far more than others'. The one that explains the scale best is used. */
const WATERS: readonly Water[] = [
  { spreadKg: 0.4, memory: 0.55 },
  { spreadKg: 0.9, memory: 0.65 },
];

/** An estimate that is less sure than this is not given. */
const WIDEST_SPREAD = { kg: 1.5, kcal: 200 };

const LEAST_TRUST = 0.05;
const USUAL_HALF_LOGGED_SHARE = 0.12;
const HABIT_DAYS = 30;

function trendKgOf(belief: Belief) {
  const { value, spread } = estimateOf(belief, trueKg);
  return spread < WIDEST_SPREAD.kg ? value : null;
}

function follow<Day extends TrendDay>(days: readonly Day[], formulaKcal: number, water: Water) {
  const history: { day: Day; belief: Belief }[] = [];
  let belief = firstBelief(formulaKcal, water);
  let logLikelihood = 0;
  let halfLoggedShare = USUAL_HALF_LOGGED_SHARE;
  let wasDoubted = false;

  for (const day of days) {
    const { weightKg, intakeKcal, exerciseKcal = 0 } = day;

    if (weightKg !== null) {
      const weighed = weigh(belief, weightKg);
      const isDoubted = weighed.trust < LEAST_TRUST;

      // One far-off weigh-in is taken as mistyped. A second in a row shows that the estimate was
      // wrong.
      const startsAfresh: boolean = trendKgOf(belief) === null || (isDoubted && wasDoubted);
      belief = startsAfresh ? weighAfresh(belief, weightKg) : weighed.belief;
      wasDoubted = isDoubted && !startsAfresh;
      logLikelihood += Math.log(weighed.likelihood);
    }

    if (intakeKcal !== null) {
      const eaten = eat(belief, intakeKcal, halfLoggedShare);
      belief = eaten.belief;
      halfLoggedShare += (1 - eaten.trust - halfLoggedShare) / HABIT_DAYS;
    }

    history.push({ day, belief });
    belief = sleep(belief, exerciseKcal, water);
  }
  return { history, logLikelihood };
}

function estimateFrom(belief: Belief): TrendEstimate {
  const expenditure = estimateOf(belief, expenditureKcal);

  return {
    trendKg: trendKgOf(belief),
    expenditureKcal: expenditure.spread < WIDEST_SPREAD.kcal ? expenditure.value : null,
    expenditureSpreadKcal: expenditure.spread,
  };
}

/**
 * The weight without its water, and the energy really used, for each of a run of consecutive days.
 * @param formulaKcal The expenditure to start from.
 */
export function estimateTrend<Day extends TrendDay>(days: readonly Day[], formulaKcal: number) {
  return WATERS.map((water) => follow(days, formulaKcal, water))
    .reduce((best, each) => (each.logLikelihood > best.logLikelihood ? each : best))
    .history.map(({ day, belief }) => ({ ...day, ...estimateFrom(belief) }));
}
