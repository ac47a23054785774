import type { Goal } from '../../core/goals/goal';
import type { ActivityLevel, Sex } from '../../core/goals/profile';
import { addDays, type DateKey } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../../queries/device/clock';
import { useSaveProfileAndGoal, useSetup } from '../../queries/setup';
import { numberText } from '../../ui/forms/schemas';
import { useForm } from '../../ui/forms/use-form';
import { profileSchema, type AimValues } from './profile-schema';

const SUGGESTED_GOAL_DAYS = 100;

interface ProfileValues extends AimValues {
  sex: Sex | null;
  heightCm: string;
  weightKg: string;
  activity: ActivityLevel;
  targetWeightKg: string;
  targetDate: DateKey;
}

/** The one form behind both onboarding and Profile and Goal. Without a goal, it asks for one. */
export function useProfileForm(goal: Goal | null, onSaved?: () => void) {
  const t = useMessages();
  const today = useToday();
  const { dieter } = useSetup();
  const save = useSaveProfileAndGoal();

  const profile = dieter?.profile;
  const isMaintaining = goal?.targetDate === null;

  const initialValues: ProfileValues = {
    sex: profile?.sex ?? null,
    birthDate: profile?.birthDate ?? null,
    heightCm: numberText(profile?.heightCm),
    weightKg: numberText(profile?.weightKg),
    activity: profile?.activity ?? 'light',
    aim: isMaintaining ? 'maintain' : 'lose',
    targetWeightKg: isMaintaining ? '' : numberText(goal?.targetWeightKg),
    targetDate: goal?.targetDate ?? addDays(today, SUGGESTED_GOAL_DAYS),
  };

  return useForm({
    initialValues,
    schema: profileSchema({ profile, goal }, today, t),
    onSave: (output) => save(output.profile, output.goal).then(() => onSaved?.()),
  });
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
