import {
  eat,
  EXPENDITURE_KCAL,
  firstBelief,
  nightOf,
  offsetKg,
  TRUE_KG,
  weigh,
  weighAfresh,
  type Habits,
  type Water,
} from './body-model';
import { cycleOffsets } from './cycle-water';
import { eveningOffsets } from './evening-weight';
import { spreadOf, type Belief, type Vector } from './kalman';

/** `null` where nothing was logged. */
export interface TrendDay {
  weightKg: number | null;
  intakeKcal: number | null;
  /** Logged exercise, which the estimated expenditure then leaves out. */
  exerciseKcal?: number;
  isMenstruating?: boolean;
  isEveningWeight?: boolean;
}

/** `null` where the records do not tell. */
export interface TrendEstimate {
  trendKg: number | null;
  expenditureKcal: number | null;
  /** The standard deviation of the expenditure's error. */
  expenditureSpreadKcal: number;
  cycleWaterKg: number;
  /** Most of the cycle's water is expected on this day. */
  isNearPeriod: boolean;
  /** The weigh-in, less what the evening adds. */
  levelledKg: number | null;
}

/** A day, with its share of each offset. The cycle's come first. */
interface Seen<Day> {
  day: Day;
  shares: Vector;
  cycleShares: Vector;
}

/** Some people's weight swings far more than others'. The one that explains the scale best is used. */
const WATERS: readonly Water[] = [
  { spreadKg: 0.4, memory: 0.55 },
  { spreadKg: 0.9, memory: 0.65 },
];

/** An estimate that is less sure than this is not given. */
const WIDEST_SPREAD = { kg: 1.5, kcal: 200 };

/** No cycle's water keeps exactly to its pattern, so a weigh-in near a period counts for less. */
const CYCLE_STRAY_KG = 0.6;

const LEAST_TRUST = 0.05;
const USUAL_HALF_LOGGED_SHARE = 0.12;
const HABIT_DAYS = 30;

/** An unknown's value, if its standard deviation is less than `widest`. */
const ifSure = (belief: Belief, unknown: number, widest: number) =>
  spreadOf(belief, unknown) < widest ? (belief.mean[unknown] ?? null) : null;

const trendKgOf = (belief: Belief) => ifSure(belief, TRUE_KG, WIDEST_SPREAD.kg);

function follow<Day extends TrendDay>(
  days: readonly Seen<Day>[],
  formulaKcal: number,
  habits: Habits,
) {
  const history: { day: Day; estimate: TrendEstimate }[] = [];
  const belief = firstBelief(formulaKcal, habits);
  const sleep = nightOf(habits);
  let logLikelihood = 0;
  let halfLoggedShare = USUAL_HALF_LOGGED_SHARE;
  let wasDoubted = false;

  for (const seen of days) {
    const { weightKg, intakeKcal, exerciseKcal = 0 } = seen.day;

    if (weightKg !== null) {
      const strayKg = CYCLE_STRAY_KG * Math.max(0, ...seen.cycleShares);
      const reading = { weightKg, shares: seen.shares, strayKg };
      const weighed = weigh(belief, reading);
      const isDoubted = weighed.trust < LEAST_TRUST;

      // One far-off weigh-in is taken as mistyped. A second in a row shows that the estimate was
      // wrong.
      const startsAfresh: boolean = trendKgOf(belief) === null || (isDoubted && wasDoubted);
      if (startsAfresh) weighAfresh(belief, reading);
      else weighed.takeIn();

      wasDoubted = isDoubted && !startsAfresh;
      logLikelihood += Math.log(weighed.likelihood);
    }

    if (intakeKcal !== null) {
      const eaten = eat(belief, intakeKcal, halfLoggedShare);
      eaten.takeIn();
      halfLoggedShare += (1 - eaten.trust - halfLoggedShare) / HABIT_DAYS;
    }

    history.push({ day: seen.day, estimate: estimateFrom(belief, seen) });
    sleep(belief, exerciseKcal);
  }
  return { history, logLikelihood };
}

function estimateFrom(belief: Belief, { day, shares, cycleShares }: Seen<TrendDay>): TrendEstimate {
  const cycleWaterKg = offsetKg(belief.mean, cycleShares);
  const eveningKg = offsetKg(belief.mean, shares) - cycleWaterKg;

  return {
    trendKg: trendKgOf(belief),
    expenditureKcal: ifSure(belief, EXPENDITURE_KCAL, WIDEST_SPREAD.kcal),
    expenditureSpreadKcal: spreadOf(belief, EXPENDITURE_KCAL),
    cycleWaterKg,
    isNearPeriod: cycleShares.some((share) => share > 0.7),
    levelledKg: day.weightKg === null ? null : day.weightKg - eveningKg,
  };
}

/**
 * The weight without its water, and the energy really used, for each of a run of consecutive days.
 * @param formulaKcal The expenditure to start from.
 */
export function estimateTrend<Day extends TrendDay>(days: readonly Day[], formulaKcal: number) {
  const ofCycle = cycleOffsets(days.map(({ isMenstruating = false }) => isMenstruating));
  const offsets = [...ofCycle, ...eveningOffsets(days)];

  const seenDays = days.map((day, index) => {
    const shares = offsets.map((offset) => offset.shares[index] ?? 0);
    return { day, shares, cycleShares: shares.slice(0, ofCycle.length) };
  });

  return WATERS.map((water) => follow(seenDays, formulaKcal, { water, offsets }))
    .reduce((best, each) => (each.logLikelihood > best.logLikelihood ? each : best))
    .history.map(({ day, estimate }) => ({ ...day, ...estimate }));
}
