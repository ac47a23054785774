import { lowestHealthyWeightKg } from '../body/bmi';
import { roundUp } from '../numbers/numbers';
import { addDays, daysBetween, type DateKey, type DateRange } from '../time/dates';
import {
  FASTEST_GAIN_KG_A_WEEK,
  fastestLossKgAWeek,
  isTooFast,
  withFormulaTarget,
  withOwnTarget,
  type Course,
} from './course';
import { expenditureKcal } from './expenditure';
import { aimOf, isSameWeight, type Goal } from './goal';
import { isAdult, type Profile } from './profile';
import { dailyDeficitKcal, fewestDaysAboveFloor } from './target';

export const SHORTEST_GOAL_DAYS = 7;
const LONGEST_GOAL_DAYS = 3650;

/** A weight to be reached by a date. It is a loss, unless a gain was chosen as such. */
export interface Wish {
  targetWeightKg: number;
  targetDate: DateKey;
  isGain?: boolean;
}

export type GoalProblem =
  | { kind: 'aboveCurrentWeight' | 'belowCurrentWeight' | 'gainTooFast' | 'tooSoon' }
  | { kind: 'underweight'; lowestKg: number };

type GoalPlan = { goal: Goal; problem?: never } | { goal?: never; problem: GoalProblem };

export const goalDateRange = (today: DateKey): DateRange => ({
  from: addDays(today, SHORTEST_GOAL_DAYS),
  to: addDays(today, LONGEST_GOAL_DAYS),
});

export const wishOf = (goal: Goal): Wish | null =>
  goal.targetDate === null
    ? null
    : {
        targetWeightKg: goal.targetWeightKg,
        targetDate: goal.targetDate,
        isGain: aimOf(goal) === 'gain',
      };

export const isWishOf = (goal: Goal, { targetWeightKg, targetDate, isGain = false }: Wish) =>
  isSameWeight(goal.targetWeightKg, targetWeightKg) &&
  goal.targetDate === targetDate &&
  isGain === (aimOf(goal) === 'gain');

/** The goal as if it had been set at that weight. `planGoal` then gives it its target. */
export function startedFrom(goal: Goal, startWeightKg: number): Goal {
  if (isSameWeight(goal.startWeightKg, startWeightKg)) return goal;

  const isRenewed = goal.basisWeightKg !== goal.startWeightKg;
  return { ...goal, startWeightKg, basisWeightKg: isRenewed ? goal.basisWeightKg : startWeightKg };
}

const staying = (weightKg: number, today: DateKey): Course => ({
  startDate: today,
  startWeightKg: weightKg,
  targetWeightKg: weightKg,
  targetDate: null,
  basisDate: today,
  basisWeightKg: weightKg,
  dailyDeficitKcal: 0,
});

const towards = ({ targetWeightKg, targetDate }: Wish, start: Course): Course => ({
  ...start,
  targetWeightKg,
  targetDate,
  dailyDeficitKcal: dailyDeficitKcal(
    start.startWeightKg - targetWeightKg,
    daysBetween(start.startDate, targetDate),
  ),
});

export const maintenanceGoal = (profile: Profile, today: DateKey) =>
  withFormulaTarget(staying(profile.weightKg, today), profile, today);

function problemWith(wish: Wish, start: Course, heightCm: number): GoalProblem | null {
  const { targetWeightKg, targetDate, isGain } = wish;
  const { startDate, startWeightKg } = start;
  const lowestKg = lowestHealthyWeightKg(heightCm);
  const isUnderweight = targetWeightKg < lowestKg && !isSameWeight(targetWeightKg, lowestKg);

  if (isGain && targetWeightKg < startWeightKg) return { kind: 'belowCurrentWeight' };
  if (!isGain && targetWeightKg > startWeightKg) return { kind: 'aboveCurrentWeight' };
  if (!isGain && isUnderweight) return { kind: 'underweight', lowestKg };
  if (targetDate < goalDateRange(startDate).from) return { kind: 'tooSoon' };

  const isHurried = isTooFast(towards(wish, start).dailyDeficitKcal, startWeightKg);
  return isGain && isHurried ? { kind: 'gainTooFast' } : null;
}

/**
 * The goal that would apply from today, or the safety rule that forbids it. An unchanged goal is
 * planned again from its own start, so a corrected profile gets the target that it would have had.
 * @param wish What the user asks for, or `null` for maintenance.
 * @param current The goal in force, or `null` at onboarding.
 */
export function planGoal(
  profile: Profile,
  wish: Wish | null,
  current: Goal | null,
  today: DateKey,
): GoalPlan {
  const allowed = isAdult(profile.birthDate, today) ? wish : null;
  const isUnchanged = current && (allowed ? isWishOf(current, allowed) : !current.targetDate);
  const kept = isUnchanged ? current : null;

  const planned = (course: Course) => ({
    goal:
      kept?.targetSource === 'user'
        ? withOwnTarget(course, kept.dailyTargetKcal, profile, today)
        : withFormulaTarget(course, profile, today),
  });

  const maintenance = staying(profile.weightKg, today);
  const start = kept ?? maintenance;
  if (!allowed || isSameWeight(allowed.targetWeightKg, start.startWeightKg)) {
    return planned(maintenance);
  }

  const problem = problemWith(allowed, start, profile.heightCm);
  return problem ? { problem } : planned(towards(allowed, start));
}

/** The first date for which that goal is not too fast, if there is one. */
export function earliestSafeDate(
  profile: Profile,
  { targetWeightKg, isGain }: Omit<Wish, 'targetDate'>,
  today: DateKey,
) {
  const changeKg = (profile.weightKg - targetWeightKg) * (isGain ? -1 : 1);
  if (changeKg <= 0) return null;

  const fastestKg = isGain ? FASTEST_GAIN_KG_A_WEEK : fastestLossKgAWeek(profile.weightKg);
  const days = Math.max(
    SHORTEST_GOAL_DAYS,
    roundUp((changeKg * 7) / fastestKg),
    isGain ? 0 : fewestDaysAboveFloor(profile.sex, expenditureKcal(profile, today), changeKg),
  );
  return days > LONGEST_GOAL_DAYS ? null : addDays(today, days);
}
