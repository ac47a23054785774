import type { NumberRange } from '../numbers/numbers';
import { ageOn, monthsAfter, yearOf, type DateKey, type DateRange } from '../time/dates';

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

export const ACTIVITY_LEVELS = ['low', 'light', 'moderate', 'high'] as const;
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export const HEIGHT_CM: NumberRange = { min: 100, max: 250, decimals: 1 };

/** About the age at which a child reaches the lowest height and weight that can be entered. */
export const YOUNGEST_AGE = 5;
const ADULT_AGE = 18;

export const birthDateRange = (today: DateKey): DateRange => ({
  from: `${yearOf(today) - 120}-01-01`,
  to: monthsAfter(today, -12 * YOUNGEST_AGE),
});

export const isAdult = (birthDate: DateKey, date: DateKey) => ageOn(date, birthDate) >= ADULT_AGE;

export interface Profile {
  sex: Sex;
  birthDate: DateKey;
  heightCm: number;
  activity: ActivityLevel;
  /** The latest-dated weight up to today. The one given at onboarding counts from its own day. */
  weightKg: number;
  /** How far this person's records showed the formula to be off, once they have accepted it. */
  adjustmentKcal?: number;
}
