import type { DateKey } from '../time/dates';
import { goalOutcome, type Dieter } from './dieter';
import { goalOn, kgToGo, type Goal } from './goal';
import { planGoal, startedFrom, wishOf } from './goal-plan';

/** A question about the goal. The target stays as it is until the user answers. */
export type GoalReview =
  | { kind: 'reached' | 'expired' | 'unsuitable' }
  /** Maintenance began at a weight that has since been corrected. `goal` is the one that it ended. */
  | { kind: 'notReached'; goal: Goal }
  /** The goal started from a wrong weight. `goal` is what the right one gives. */
  | { kind: 'wrongStart'; goal: Goal };

function goalEndedByMistake({ goals, start }: Dieter, current: Goal) {
  const earlier = goals.slice(0, goals.indexOf(current));
  const ended = earlier
    .filter((goal) => goal.targetDate !== null || goal.startWeightKg !== current.startWeightKg)
    .at(-1);
  if (current.targetDate !== null || !ended?.targetDate) return null;

  const seemedReached = kgToGo(ended, current.startWeightKg) === 0;
  return seemedReached && kgToGo(ended, start.weightKg) > 0 ? ended : null;
}

export function reviewGoal(dieter: Dieter, today: DateKey): GoalReview | null {
  const outcome = goalOutcome(dieter, today);
  if (outcome) return { kind: outcome };

  const current = goalOn(today, dieter.goals);
  const planAgain = (goal: Goal) => planGoal(dieter.profile, wishOf(goal), goal, today).goal;

  const ended = goalEndedByMistake(dieter, current);
  const resumed = ended && planAgain(ended);
  if (resumed) return { kind: 'notReached', goal: resumed };

  const corrected = startedFrom(current, dieter.start.weightKg);
  const goal = planAgain(corrected);
  if (!goal) return { kind: 'unsuitable' };

  const isChanged = corrected !== current && goal.dailyTargetKcal !== current.dailyTargetKcal;
  return isChanged ? { kind: 'wrongStart', goal } : null;
}
