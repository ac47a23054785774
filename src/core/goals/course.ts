import { roundTo } from '../numbers/numbers';
import type { DateKey } from '../time/dates';
import { expenditureKcal } from './expenditure';
import type { Goal } from './goal';
import type { Profile } from './profile';
import { FLOOR_KCAL, wantedKcal, weeklyLossKg } from './target';

/** A goal apart from its daily target. */
export type Course = Omit<Goal, 'appliesFrom' | 'dailyTargetKcal' | 'targetSource' | 'warning'>;

export const FASTEST_GAIN_KG_A_WEEK = 0.5;
export const fastestLossKgAWeek = (weightKg: number) => weightKg / 100;

/** The expenditure that a goal's target assumes. */
export const assumedKcal = ({ basisDate, basisWeightKg }: Course, profile: Profile) =>
  expenditureKcal({ ...profile, weightKg: basisWeightKg }, basisDate);

/** The same goal, with its expenditure to be worked out for that weight and day. */
export const renewed = (goal: Goal, weightKg: number, today: DateKey): Goal => ({
  ...goal,
  basisDate: today,
  basisWeightKg: weightKg,
});

export function isTooFast(deficitKcal: number, weightKg: number): boolean {
  const lossKg = weeklyLossKg(deficitKcal);
  const fastestKg = lossKg < 0 ? FASTEST_GAIN_KG_A_WEEK : fastestLossKgAWeek(weightKg);

  return roundTo(Math.abs(lossKg) - fastestKg, 6) > 0;
}

/** The course from today on, with the target that its deficit gives. */
export function withFormulaTarget(course: Course, profile: Profile, today: DateKey): Goal {
  const kcal = wantedKcal(assumedKcal(course, profile), course.dailyDeficitKcal);
  const floorKcal = FLOOR_KCAL[profile.sex];
  const needsFloor = course.dailyDeficitKcal > 0 && kcal < floorKcal;

  return {
    ...course,
    appliesFrom: today,
    dailyTargetKcal: Math.max(kcal, floorKcal),
    targetSource: 'formula',
    warning:
      needsFloor || isTooFast(course.dailyDeficitKcal, course.basisWeightKg) ? 'tooFast' : null,
  };
}

/** The course from today on, with a target that the user chose. */
export function withOwnTarget(
  course: Course,
  kcal: number,
  profile: Profile,
  today: DateKey,
): Goal {
  const dailyTargetKcal = Math.max(kcal, FLOOR_KCAL[profile.sex]);
  const deficitKcal = expenditureKcal(profile, today) - dailyTargetKcal;

  return {
    ...course,
    appliesFrom: today,
    dailyTargetKcal,
    targetSource: 'user',
    warning: isTooFast(deficitKcal, profile.weightKg) ? 'tooFast' : null,
  };
}

/** How fast the goal means weight to fall. Negative for a gain. */
export const plannedLossKgAWeek = (goal: Goal, profile: Profile) =>
  weeklyLossKg(
    goal.targetSource === 'user'
      ? expenditureKcal(profile, goal.appliesFrom) - goal.dailyTargetKcal
      : goal.dailyDeficitKcal,
  );
