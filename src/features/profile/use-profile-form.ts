import { aimOf, type Goal } from '../../core/goals/goal';
import { isAdult, type Profile } from '../../core/goals/profile';
import { editProfile } from '../../core/goals/profile-edit';
import { addDays } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import type { Messages } from '../../i18n/translations';
import { useUnits, useUnitText } from '../../i18n/units-context';
import { heightInput, weightInput } from '../../parts/body/figure-input';
import { useToday } from '../../queries/device/clock';
import { useSaveProfileAndGoal, useSetup } from '../../queries/setup';
import { useForm } from '../../ui/forms/use-form';
import { useConfirm, type Question } from '../../ui/overlays/confirm';
import { editSchema, hasGoalWeight, planSchema, type ProfileValues } from './profile-schema';

const SUGGESTED_GOAL_DAYS = 100;
const GOAL_FIELDS = ['aim', 'targetWeightKg', 'targetDate'] as const;

/** A correction can make the goal unsafe while the goal's own fields are out of sight. */
function questionAbout(
  { profile, goal }: { profile: Profile; goal: Goal },
  before: Goal | null,
  t: Messages,
): Question | null {
  if (!before?.targetDate) return null;
  if (!isAdult(profile.birthDate, goal.appliesFrom)) {
    return { title: t.goal.lookAgain, body: t.goal.minorsMaintain, confirmLabel: t.goal.maintain };
  }

  const isSameGoal =
    goal.targetDate === before.targetDate && goal.targetWeightKg === before.targetWeightKg;
  return isSameGoal && goal.warning && !before.warning
    ? { title: t.goal.lookAgain, body: t.goal.nowTooFast, confirmLabel: t.goal.keepGoal }
    : null;
}

/** The one form behind both onboarding and Profile and Goal. Without a goal, it asks for one. */
export function useProfileForm(goal: Goal | null, onSaved?: () => void) {
  const t = useMessages();
  const u = useUnitText();
  const units = useUnits();
  const today = useToday();
  const confirm = useConfirm();
  const { dieter } = useSetup();
  const save = useSaveProfileAndGoal();

  const profile = dieter?.profile;
  const inputs = { height: heightInput(units), weight: weightInput(units) };
  const initialValues: ProfileValues = {
    sex: profile?.sex ?? null,
    birthDate: profile?.birthDate ?? null,
    heightCm: inputs.height.textOf(profile?.heightCm),
    weightKg: inputs.weight.textOf(profile?.weightKg),
    activity: profile?.activity ?? 'light',
    aim: goal ? aimOf(goal) : 'lose',
    targetWeightKg: goal?.targetDate ? inputs.weight.textOf(goal.targetWeightKg) : '',
    targetDate: goal?.targetDate ?? addDays(today, SUGGESTED_GOAL_DAYS),
    startWeightKg: inputs.weight.textOf(dieter?.start.weightKg),
  };

  // Once weigh-ins give the current weight, the one typed at the start needs a field of its own.
  const hasStartWeight = (values: ProfileValues) =>
    Boolean(goal && dieter?.weighedOn && dieter.start.isFromProfile) &&
    hasGoalWeight(values, today) &&
    GOAL_FIELDS.every((name) => values[name] === initialValues[name]);

  const saved = { dieter, goal, today };
  const edits = editSchema(hasStartWeight, saved, t, units);
  const form = useForm({
    initialValues,
    schema: planSchema(edits, saved, t, u),
    confirmSave(output) {
      const question = questionAbout(output, goal, t);
      return !question || confirm(question);
    },
    onSave: (output) => save(output.profile, output.goal).then(() => onSaved?.()),
  });

  const { data: edit } = edits.safeParse(form.values);
  const plan = edit && editProfile(edit, saved);

  return {
    ...form,
    inputs,
    isGoalRefused: Boolean(plan?.problem),
    safeDate: plan?.safeDate ?? null,
    /** The day of the starting weight, while that is asked for. */
    startDate: goal && hasStartWeight(form.values) ? goal.startDate : null,
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
