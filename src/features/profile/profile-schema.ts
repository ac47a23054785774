import { z } from 'zod';
import { FASTEST_GAIN_KG_A_WEEK } from '../../core/goals/course';
import type { Dieter } from '../../core/goals/dieter';
import { AIMS, type Aim, type Goal } from '../../core/goals/goal';
import { SHORTEST_GOAL_DAYS, type GoalProblem } from '../../core/goals/goal-plan';
import {
  ACTIVITY_LEVELS,
  birthDateRange,
  isAdult,
  SEXES,
  YOUNGEST_AGE,
  type ActivityLevel,
  type Sex,
} from '../../core/goals/profile';
import { editProfile, type ProfileEdit } from '../../core/goals/profile-edit';
import type { DateKey } from '../../core/time/dates';
import type { Units } from '../../core/units/units';
import type { Messages } from '../../i18n/translations';
import type { UnitText } from '../../i18n/unit-text';
import { heightInput, weightInput } from '../../parts/body/figure-input';
import { refuse } from '../../ui/forms/schemas';

export interface ProfileValues {
  sex: Sex | null;
  birthDate: DateKey | null;
  heightCm: string;
  weightKg: string;
  activity: ActivityLevel;
  aim: Aim;
  targetWeightKg: string;
  targetDate: DateKey;
  startWeightKg: string;
}

interface Saved {
  dieter: Dieter | null;
  goal: Goal | null;
  today: DateKey;
}

export const hasChoiceOfAim = ({ birthDate }: ProfileValues, today: DateKey) =>
  birthDate === null || isAdult(birthDate, today);

export const hasGoalWeight = (values: ProfileValues, today: DateKey) =>
  values.aim !== 'maintain' && hasChoiceOfAim(values, today);

/** Reads the form, without judging its goal. */
export function editSchema(
  hasStartWeight: (values: ProfileValues) => boolean,
  { dieter, goal, today }: Saved,
  t: Messages,
  units: Units,
) {
  const weight = (savedKg?: number) => weightInput(units).schema(t, savedKg);
  const fields = z.object({
    sex: z.enum(SEXES, t.forms.chooseOne),
    birthDate: z
      .string(t.forms.chooseDate)
      .refine((date) => date <= birthDateRange(today).to, t.profile.tooYoung(YOUNGEST_AGE)),
    heightCm: heightInput(units).schema(t, dieter?.profile.heightCm),
    weightKg: weight(dieter?.profile.weightKg),
    activity: z.enum(ACTIVITY_LEVELS),
    aim: z.enum(AIMS),
    targetWeightKg: weight(goal?.targetWeightKg).nullable(),
    targetDate: z.string(),
    startWeightKg: weight(dieter?.start.weightKg).nullable(),
  });

  // Whatever was left in a field that is now hidden must not be judged.
  const shownOnly = (values: ProfileValues) => ({
    ...values,
    targetWeightKg: hasGoalWeight(values, today) ? values.targetWeightKg : null,
    startWeightKg: hasStartWeight(values) ? values.startWeightKg : null,
  });

  return z.preprocess(shownOnly, fields).transform((values): ProfileEdit => {
    const { aim, targetWeightKg, targetDate, startWeightKg, ...profile } = values;
    const isGain = aim === 'gain';
    const wish = targetWeightKg === null ? null : { targetWeightKg, targetDate, isGain };

    return { profile, wish, startWeightKg };
  });
}

function refusalOf(problem: GoalProblem, t: Messages, u: UnitText): [field: string, text: string] {
  switch (problem.kind) {
    case 'aboveCurrentWeight':
    case 'belowCurrentWeight':
      return ['targetWeightKg', t.goal[problem.kind]];
    case 'underweight':
      return ['targetWeightKg', t.goal.underweight(u.leastWeight(problem.lowestKg))];
    case 'gainTooFast':
      return ['targetDate', t.goal.gainTooFast(u.difference(FASTEST_GAIN_KG_A_WEEK))];
    case 'tooSoon':
      return ['targetDate', t.goal.tooSoon(SHORTEST_GOAL_DAYS)];
  }
}

/** Goes on from what was read to the profile and the goal that would apply from today. */
export const planSchema = (
  edits: ReturnType<typeof editSchema>,
  saved: Saved,
  t: Messages,
  u: UnitText,
) =>
  edits.transform((edit, context) => {
    const { profile, goal, problem } = editProfile(edit, saved);

    return goal ? { profile, goal } : refuse(context, ...refusalOf(problem, t, u));
  });
