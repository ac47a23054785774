import type { DateKey } from '../time/dates';

export const AIMS = ['lose', 'maintain', 'gain'] as const;
export type Aim = (typeof AIMS)[number];

export const TARGET_SOURCES = ['formula', 'user'] as const;

export interface Goal {
  /** The first day that has this target. */
  appliesFrom: DateKey;
  /** The date and weight at which the goal was set. */
  startDate: DateKey;
  startWeightKg: number;
  targetWeightKg: number;
  /** `null` for maintenance, which has no end. */
  targetDate: DateKey | null;
  /** The date and weight that the expenditure is worked out for: the start's, until it is renewed. */
  basisDate: DateKey;
  basisWeightKg: number;
  /** Negative for a gain. */
  dailyDeficitKcal: number;
  dailyTargetKcal: number;
  targetSource: (typeof TARGET_SOURCES)[number];
  warning: 'tooFast' | null;
}

/** Every goal ever saved, in the order of saving. */
export type GoalHistory = readonly [Goal, ...Goal[]];

export function aimOf({ targetDate, dailyDeficitKcal }: Goal): Aim {
  if (targetDate === null) return 'maintain';

  return dailyDeficitKcal < 0 ? 'gain' : 'lose';
}

/** A weight that was shown in pounds and left as it was comes back up to 23 g off. */
export const isSameWeight = (aKg: number, bKg: number) => Math.abs(aKg - bKg) < 0.025;

/** How far that weight is from the goal's. It is 0 once the goal is reached or passed. */
export const kgToGo = (goal: Goal, weightKg: number) =>
  isSameWeight(weightKg, goal.targetWeightKg)
    ? 0
    : Math.max(0, (weightKg - goal.targetWeightKg) * (aimOf(goal) === 'gain' ? -1 : 1));

/**
 * The goal with the latest start up to that day, whenever it was saved. Days before any goal take
 * the first day's. Of several that start on one day, the last saved counts.
 */
export function goalOn(date: DateKey, goals: GoalHistory): Goal {
  let [first] = goals;
  let latest: Goal | undefined;

  for (const goal of goals) {
    if (goal.appliesFrom <= first.appliesFrom) first = goal;
    if (goal.appliesFrom <= date && goal.appliesFrom >= (latest ?? goal).appliesFrom) latest = goal;
  }
  return latest ?? first;
}
