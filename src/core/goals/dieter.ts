import type { DateKey } from '../time/dates';
import { goalOn, kgToGo, type GoalHistory } from './goal';
import type { Profile } from './profile';

/** What the diary now says of the weight from which a goal started. */
export interface GoalStart {
  /** Differs from the goal's own once that was corrected, or looks mistyped. */
  weightKg: number;
  /** The goal started from the weight typed into the profile, and not from a weigh-in. */
  isFromProfile: boolean;
}

/** The user as of one day. */
export interface Dieter {
  profile: Profile;
  goals: GoalHistory;
  /** The date of the weigh-in that gives the profile its weight, once there is one. */
  weighedOn: DateKey | null;
  /** Of that day's goal. */
  start: GoalStart;
}

/** Why a goal to lose or gain has ended, or `null` while it goes on. */
export function goalOutcome({ profile, goals, weighedOn }: Dieter, today: DateKey) {
  const goal = goalOn(today, goals);
  if (goal.targetDate === null) return null;

  // A weigh-in from before the goal was set does not count as reaching it.
  const isSinceStart = weighedOn === null || weighedOn >= goal.startDate;
  if (isSinceStart && kgToGo(goal, profile.weightKg) === 0) return 'reached';

  return today > goal.targetDate ? 'expired' : null;
}
