import { ageOn, type DateKey } from '../time/dates';
import type { ActivityLevel, Profile, Sex } from './profile';

const SEX_TERM_KCAL: Record<Sex, number> = { female: -161, male: 5 };

const ACTIVITY_FACTOR: Record<ActivityLevel, number> = {
  low: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
};

/**
 * The energy that a person uses in a day: the resting rate of Mifflin, St Jeor et al.
 * (Am J Clin Nutr 1990;51:241–247) times an activity factor.
 */
export function formulaKcal(profile: Profile, date: DateKey): number {
  const { sex, birthDate, heightCm, weightKg, activity } = profile;
  const restingKcal =
    10 * weightKg + 6.25 * heightCm - 5 * ageOn(date, birthDate) + SEX_TERM_KCAL[sex];

  return restingKcal * ACTIVITY_FACTOR[activity];
}

/** The formula, with the correction that the user accepted from their own records. */
export const expenditureKcal = (profile: Profile, date: DateKey) =>
  formulaKcal(profile, date) + (profile.adjustmentKcal ?? 0);
