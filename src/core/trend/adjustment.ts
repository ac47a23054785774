import { lowestHealthyWeightKg } from '../body/bmi';
import { goalOutcome, type Dieter } from '../goals/dieter';
import { expenditureKcal, formulaKcal } from '../goals/expenditure';
import { goalOn, type Goal } from '../goals/goal';
import { carryGoalOver, mayAimToLose } from '../goals/goal-plan';
import type { Profile } from '../goals/profile';
import type { DateKey } from '../time/dates';
import type { Expenditure } from './outlook';

/** A difference is offered only if it is at least this, and at least twice the estimate's spread. */
const LEAST_DIFFERENCE_KCAL = 100;
/** A larger difference from the formula comes from unlogged food, and not from the body. */
const MOST_DIFFERENCE = 0.4;

/** The profile and the goal from today on, if the user accepts them. */
export interface Adjustment {
  profile: Profile;
  goal: Goal;
}

export function adjust(
  { profile, goals }: Dieter,
  adjustmentKcal: number,
  today: DateKey,
): Adjustment {
  const adjusted = { ...profile, adjustmentKcal };
  return { profile: adjusted, goal: carryGoalOver(goalOn(today, goals), adjusted, today) };
}

/** The target to offer, when the records clearly show another expenditure than the one in use. */
export function offerAdjustment(dieter: Dieter, estimate: Expenditure, today: DateKey) {
  const { profile, goals } = dieter;
  const byFormulaKcal = formulaKcal(profile, today);
  const adjustmentKcal = estimate.kcal - byFormulaKcal;
  const differenceKcal = Math.abs(estimate.kcal - expenditureKcal(profile, today));

  const isClear = differenceKcal >= Math.max(LEAST_DIFFERENCE_KCAL, 2 * estimate.spreadKcal);
  const isCredible = Math.abs(adjustmentKcal) <= MOST_DIFFERENCE * byFormulaKcal;
  if (!isClear || !isCredible || goalOutcome(dieter, today)) return null;

  const offer = adjust(dieter, adjustmentKcal, today);
  const changeKcal = offer.goal.dailyTargetKcal - goalOn(today, goals).dailyTargetKcal;
  const mayEatLess =
    mayAimToLose(profile.birthDate, today) &&
    profile.weightKg >= lowestHealthyWeightKg(profile.heightCm);

  return changeKcal > 0 || (changeKcal < 0 && mayEatLess) ? offer : null;
}
