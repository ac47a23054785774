import { z } from 'zod';
import { WEIGHT_KG } from '../../core/body/body';
import type { Goal } from '../../core/goals/goal';
import {
  mayAimToLose,
  planGoal,
  SHORTEST_GOAL_DAYS,
  type GoalProblem,
} from '../../core/goals/goal-plan';
import { ACTIVITY_LEVELS, HEIGHT_CM, SEXES, type Profile } from '../../core/goals/profile';
import type { DateKey } from '../../core/time/dates';
import { formatTenths } from '../../i18n/format';
import type { Messages } from '../../i18n/translations';
import { refuse, requiredNumber } from '../../ui/forms/schemas';

export const AIMS = ['lose', 'maintain'] as const;

function refusalOf(problem: GoalProblem, t: Messages): [field: string, message: string] {
  switch (problem.kind) {
    case 'aboveCurrentWeight':
      return ['targetWeightKg', t.goal.aboveCurrentWeight];
    case 'underweight':
      return ['targetWeightKg', t.goal.underweight(formatTenths(problem.lowestKg))];
    case 'tooSoon':
      return ['targetDate', t.goal.tooSoon(SHORTEST_GOAL_DAYS)];
  }
}

export interface AimValues {
  aim: (typeof AIMS)[number];
  birthDate: DateKey | null;
}

export const isOfferedLoss = ({ birthDate }: AimValues, today: DateKey) =>
  birthDate === null || mayAimToLose(birthDate, today);

export const isAimingToLose = (values: AimValues, today: DateKey) =>
  values.aim === 'lose' && isOfferedLoss(values, today);

/** Turns the form into a profile and the goal that would start today. */
export function profileSchema(
  current: { profile?: Profile; goal: Goal | null },
  today: DateKey,
  t: Messages,
) {
  const fields = z.object({
    sex: z.enum(SEXES, t.forms.chooseOne),
    birthDate: z.string(t.forms.chooseDate),
    heightCm: requiredNumber(HEIGHT_CM, t),
    weightKg: requiredNumber(WEIGHT_KG, t),
    activity: z.enum(ACTIVITY_LEVELS),
    targetWeightKg: requiredNumber(WEIGHT_KG, t).nullable(),
    targetDate: z.string(),
  });

  // For maintenance the goal weight is hidden, and whatever was left in it must not be judged.
  const shownOnly = (values: AimValues) =>
    isAimingToLose(values, today) ? values : { ...values, targetWeightKg: null };

  return z.preprocess(shownOnly, fields).transform((values, context) => {
    const { targetWeightKg, targetDate, ...traits } = values;
    // The adjustment corrects the old activity level, so a new level resets it.
    const isAsActive = traits.activity === current.profile?.activity;
    const profile = { ...traits, adjustmentKcal: isAsActive ? current.profile?.adjustmentKcal : 0 };
    const loss = targetWeightKg === null ? null : { targetWeightKg, targetDate };
    const { goal, problem } = planGoal(profile, loss, current.goal, today);

    return goal ? { profile, goal } : refuse(context, ...refusalOf(problem, t));
  });
}
