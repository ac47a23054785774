import { lowestHealthyWeightKg } from '../body/bmi';
import { assumedKcal, renewed, withFormulaTarget } from '../goals/course';
import { goalOutcome, type Dieter } from '../goals/dieter';
import { expenditureKcal, formulaKcal } from '../goals/expenditure';
import { goalOn, type Goal } from '../goals/goal';
import { isAdult, type Profile } from '../goals/profile';
import { clamp } from '../numbers/numbers';
import type { DateKey } from '../time/dates';
import { isTooHighToBeTrue } from './missing-food';
import type { Outlook } from './outlook';

/** A smaller difference from the expenditure in use is not offered. */
const LEAST_DIFFERENCE_KCAL = 100;

/** The profile and the goal from today on, if the user accepts them. */
export interface Adjustment {
  profile: Profile;
  goal: Goal;
}

/** The same goal, with its target worked out for today and that difference from the formula. */
export function adjust(
  { profile, goals }: Dieter,
  adjustmentKcal: number,
  today: DateKey,
  weightKg = profile.weightKg,
): Adjustment {
  const adjusted = { ...profile, adjustmentKcal };
  const course = renewed(goalOn(today, goals), weightKg, today);

  return { profile: adjusted, goal: withFormulaTarget(course, adjusted, today) };
}

/**
 * The estimate, where it lies twice its spread from the expenditure in use, and otherwise as far
 * as the change of weight bears it out. With no estimate, what the formula gives at the new weight.
 */
function likelyKcal({ expenditure }: Outlook, inUseKcal: number, atNewWeightKcal: number) {
  if (!expenditure) return atNewWeightKcal;

  const differenceKcal = expenditure.kcal - inUseKcal;
  if (Math.abs(differenceKcal) >= 2 * expenditure.spreadKcal) return expenditure.kcal;

  const ends = [inUseKcal, atNewWeightKcal];
  return clamp(expenditure.kcal, Math.min(...ends), Math.max(...ends));
}

/** The target to offer, when the records show another expenditure than the target in use assumes. */
export function offerAdjustment(dieter: Dieter, outlook: Outlook, today: DateKey) {
  const goal = goalOn(today, dieter.goals);
  if (outlook.isFoodMissing || goal.targetSource === 'user' || goalOutcome(dieter, today))
    return null;

  // By the trend, so that one mistyped weigh-in offers nothing.
  const profile = { ...dieter.profile, weightKg: outlook.trendKg };
  const byFormulaKcal = formulaKcal(profile, today);
  const inUseKcal = assumedKcal(goal, profile);
  const kcal = likelyKcal(outlook, inUseKcal, expenditureKcal(profile, today));
  if (Math.abs(kcal - inUseKcal) < LEAST_DIFFERENCE_KCAL) return null;
  if (isTooHighToBeTrue(kcal, byFormulaKcal)) return null;

  const offer = adjust(dieter, kcal - byFormulaKcal, today, profile.weightKg);
  const changeKcal = offer.goal.dailyTargetKcal - goal.dailyTargetKcal;
  const mayEatLess =
    isAdult(profile.birthDate, today) &&
    profile.weightKg >= lowestHealthyWeightKg(profile.heightCm);

  return changeKcal > 0 || (changeKcal < 0 && mayEatLess) ? offer : null;
}
