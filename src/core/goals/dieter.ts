import type { DateKey } from '../time/dates';
import { goalOn, type GoalHistory } from './goal';
import type { Profile } from './profile';

export interface Dieter {
  profile: Profile;
  goals: GoalHistory;
  /** The date of the weigh-in that gives the profile its weight, once there is one. */
  weighedOn: DateKey | null;
}

/** Why a loss goal has ended, or `null` while it goes on. */
export function goalOutcome({ profile, goals, weighedOn }: Dieter, today: DateKey) {
  const { startDate, targetDate, targetWeightKg } = goalOn(today, goals);
  if (targetDate === null) return null;

  // A weigh-in from before the goal was set does not count as reaching it.
  const isSinceStart = weighedOn === null || weighedOn >= startDate;
  if (isSinceStart && profile.weightKg <= targetWeightKg) return 'reached';

  return today > targetDate ? 'expired' : null;
}
