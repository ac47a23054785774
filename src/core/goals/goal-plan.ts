import { lowestHealthyWeightKg } from '../body/bmi';
import { addDays, ageOn, daysBetween, type DateKey, type DateRange } from '../time/dates';
import type { Goal } from './goal';
import type { Profile } from './profile';
import { dailyDeficitKcal, dailyTarget, fewestDaysAboveFloor } from './target';

export const SHORTEST_GOAL_DAYS = 7;
const LONGEST_GOAL_DAYS = 3650;
const ADULT_AGE = 18;

interface Loss {
  targetWeightKg: number;
  targetDate: DateKey;
}

export type GoalProblem =
  { kind: 'aboveCurrentWeight' } | { kind: 'underweight'; lowestKg: number } | { kind: 'tooSoon' };

type GoalPlan = { goal: Goal; problem?: never } | { goal?: never; problem: GoalProblem };

export const goalDateRange = (today: DateKey): DateRange => ({
  from: addDays(today, SHORTEST_GOAL_DAYS),
  to: addDays(today, LONGEST_GOAL_DAYS),
});

export const mayAimToLose = (birthDate: DateKey, today: DateKey) =>
  ageOn(today, birthDate) >= ADULT_AGE;

type Course = Omit<Goal, 'appliesFrom' | 'dailyTargetKcal' | 'warning'>;

/** Keeps a goal's weight, dates and deficit, and works its daily target out again from today. */
export function carryGoalOver(course: Course, profile: Profile, today: DateKey): Goal {
  const target = dailyTarget(profile, course.dailyDeficitKcal, today);

  return {
    ...course,
    appliesFrom: today,
    dailyTargetKcal: target.kcal,
    warning: course.targetDate !== null && target.isFloored ? 'tooFast' : null,
  };
}

function startGoal(profile: Profile, loss: Loss | null, deficitKcal: number, today: DateKey): Goal {
  const course = {
    startDate: today,
    startWeightKg: profile.weightKg,
    targetWeightKg: loss?.targetWeightKg ?? profile.weightKg,
    targetDate: loss?.targetDate ?? null,
    dailyDeficitKcal: deficitKcal,
  };
  return carryGoalOver(course, profile, today);
}

export const maintenanceGoal = (profile: Profile, today: DateKey) =>
  startGoal(profile, null, 0, today);

function problemWith(loss: Loss, profile: Profile, today: DateKey): GoalProblem | null {
  const lowestKg = lowestHealthyWeightKg(profile.heightCm);

  if (loss.targetWeightKg > profile.weightKg) return { kind: 'aboveCurrentWeight' };
  if (loss.targetWeightKg < lowestKg) return { kind: 'underweight', lowestKg };
  if (loss.targetDate < goalDateRange(today).from) return { kind: 'tooSoon' };
  return null;
}

/**
 * The goal that would start today, or the safety rule that forbids it.
 * @param loss What the user asks for, or `null` for maintenance.
 * @param current The goal in force, or `null` at onboarding.
 */
export function planGoal(
  profile: Profile,
  loss: Loss | null,
  current: Goal | null,
  today: DateKey,
): GoalPlan {
  if (!loss || !mayAimToLose(profile.birthDate, today)) {
    return { goal: maintenanceGoal(profile, today) };
  }

  // An unchanged goal skips the safety rules, so a correction to the profile always saves.
  if (current?.targetWeightKg === loss.targetWeightKg && current.targetDate === loss.targetDate) {
    return { goal: carryGoalOver(current, profile, today) };
  }

  const lossKg = profile.weightKg - loss.targetWeightKg;
  if (lossKg === 0) return { goal: maintenanceGoal(profile, today) };

  const problem = problemWith(loss, profile, today);
  if (problem) return { problem };

  const deficitKcal = dailyDeficitKcal(lossKg, daysBetween(today, loss.targetDate));
  return { goal: startGoal(profile, loss, deficitKcal, today) };
}

/** The first goal date that the lowest safe daily target can meet, if there is one. */
export function earliestSafeDate(profile: Profile, targetWeightKg: number, today: DateKey) {
  const days = fewestDaysAboveFloor(profile, profile.weightKg - targetWeightKg, today);
  if (targetWeightKg >= profile.weightKg || days > LONGEST_GOAL_DAYS) return null;

  return addDays(today, Math.max(days, SHORTEST_GOAL_DAYS));
}
