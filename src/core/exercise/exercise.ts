import type { Draft } from '../db/draft';
import { roundTo, sum, type NumberRange } from '../numbers/numbers';
import type { DateKey } from '../time/dates';

export const EXERCISE_MINUTES: NumberRange = { min: 1, max: 600, decimals: 0 };

const KCAL_PER_MET_KG_HOUR = 1.05;

interface Effort {
  met: number;
  minutes: number;
  weightUsedKg: number;
}

/** Keeps its own name and MET, so no edit of the activity alters it. Its weight is its day's. */
export interface ExerciseEntry extends Effort {
  id: number;
  date: DateKey;
  /** The activity that was logged, which may no longer exist. */
  activityId: string | null;
  name: string;
  /** 1 where an imported file gave the kcal, which no weigh-in may then alter. */
  keepsKcal?: 0 | 1;
}

/** An entry before it is saved, when its weight is looked up. */
export type ExerciseDraft = Omit<Draft<ExerciseEntry>, 'weightUsedKg'>;

export const burnedKcal = ({ met, minutes, weightUsedKg }: Effort) =>
  roundTo(met * weightUsedKg * (minutes / 60) * KCAL_PER_MET_KG_HOUR, 0);

export const exerciseKcalOf = (efforts: readonly Effort[]) => sum(efforts.map(burnedKcal));

/** The MET at which that many kcal are burned. */
export const metOf = (kcal: number, minutes: number, weightKg: number) =>
  kcal / (weightKg * (minutes / 60) * KCAL_PER_MET_KG_HOUR);
