import type { DateKey } from '../time/dates';

export interface Goal {
  /** The first day that has this target. */
  appliesFrom: DateKey;
  /** The date and weight at which the goal was set. Correcting the profile changes neither. */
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

/** The last-saved goal that applied by that day. Days before any goal use the first. */
export const goalOn = (date: DateKey, goals: GoalHistory): Goal =>
  goals.filter((goal) => goal.appliesFrom <= date).at(-1) ?? goals[0];
