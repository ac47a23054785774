import type { DateKey } from '../time/dates';
import { renewed } from './course';
import type { Dieter } from './dieter';
import type { Goal } from './goal';
import { earliestSafeDate, planGoal, startedFrom, type Wish } from './goal-plan';
import type { Profile } from './profile';

/** What the user entered for their profile and goal. */
export interface ProfileEdit {
  profile: Profile;
  /** `null` for maintenance. */
  wish: Wish | null;
  /** The weight from which the present goal started, where they were asked for it. */
  startWeightKg: number | null;
}

interface Saved {
  /** `null` at onboarding. */
  dieter: Dieter | null;
  /** `null` also when the present goal is being left for a new one. */
  goal: Goal | null;
  today: DateKey;
}

/** What saving would give and, for a goal that is too fast, the date that would mend it. */
export function editProfile(edit: ProfileEdit, { dieter, goal, today }: Saved) {
  const { weightKg, activity } = edit.profile;

  // Another activity level is no correction but a change, which the old adjustment does not fit.
  const isAsActive = activity === dieter?.profile.activity;
  const profile = {
    ...edit.profile,
    adjustmentKcal: isAsActive ? dieter.profile.adjustmentKcal : 0,
  };

  // Until there is a weigh-in, the profile's weight is the one from which the goal started.
  const startKg = edit.startWeightKg ?? (dieter?.weighedOn ? dieter.start.weightKg : weightKg);
  const corrected = goal && startedFrom(goal, startKg);
  const current = corrected && !isAsActive ? renewed(corrected, weightKg, today) : corrected;

  const plan = planGoal(profile, edit.wish, current, today);
  const isTooFast = plan.goal
    ? plan.goal.warning === 'tooFast'
    : plan.problem.kind === 'gainTooFast';
  const safeDate = isTooFast && edit.wish ? earliestSafeDate(profile, edit.wish, today) : null;

  return { ...plan, profile, safeDate };
}
