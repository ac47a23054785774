import type { NumberRange } from '../numbers/numbers';
import { addDays, yearOf, type DateKey, type DateRange } from '../time/dates';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const ACTIVITY_LEVELS = ['low', 'light', 'moderate', 'high'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export const HEIGHT_CM: NumberRange = { min: 100, max: 250, decimals: 1 };

export const birthDateRange = (today: DateKey): DateRange => ({
  from: `${yearOf(today) - 120}-01-01`,
  to: addDays(today, -1),
});

export interface Profile {
  sex: Sex;
  birthDate: DateKey;
  heightCm: number;
  activity: ActivityLevel;
  /** The latest-dated weigh-in or, while there is none, the weight given at onboarding. */
  weightKg: number;
  /** How far this person's records showed the formula to be off, once they have accepted it. */
  adjustmentKcal?: number;
}
