import type { DateKey } from './dates';

export interface Goal {
  startDate: DateKey;
  startWeightKg: number;
  targetWeightKg: number;
  /** `null` for maintenance, which has no end. */
  targetDate: DateKey | null;
  dailyDeficitKcal: number;
  dailyTargetKcal: number;
  warning: 'tooFast' | null;
}

/** Every goal ever saved, in the order of saving. */
export type GoalHistory = readonly [Goal, ...Goal[]];

/** The last-saved goal that had started by that day. Days before any goal use the first. */
export const goalOn = (date: DateKey, goals: GoalHistory): Goal =>
  goals.filter((goal) => goal.startDate <= date).at(-1) ?? goals[0];

export type GoalOutcome = 'reached' | 'expired';

/** Why a loss goal has run its course, or `null` while it goes on. */
export function goalOutcome(goal: Goal, weightKg: number, today: DateKey): GoalOutcome | null {
  if (goal.targetDate === null) return null;
  if (weightKg <= goal.targetWeightKg) return 'reached';

  return today > goal.targetDate ? 'expired' : null;
}
