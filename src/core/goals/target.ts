import { roundUp, type NumberRange } from '../numbers/numbers';
import type { Sex } from './profile';

export const KCAL_PER_KG = 7200;
const STEP_KCAL = 10;
export const FLOOR_KCAL: Record<Sex, number> = { female: 1200, male: 1500 };

/** What a target that is set by hand may be. */
export const ownTargetRange = (sex: Sex): NumberRange => ({
  min: FLOOR_KCAL[sex],
  max: 8000,
  decimals: 0,
});

export const dailyDeficitKcal = (lossKg: number, days: number) => (lossKg * KCAL_PER_KG) / days;

/** How fast weight falls on that deficit. Negative for a gain. */
export const weeklyLossKg = (deficitKcal: number) => (deficitKcal * 7) / KCAL_PER_KG;

/** Rounded up to the next 10, and not yet held to the floor. */
export const wantedKcal = (expenditureKcal: number, deficitKcal: number) =>
  roundUp((expenditureKcal - deficitKcal) / STEP_KCAL) * STEP_KCAL;

/** The fewest days in which `lossKg` can be lost without eating under the floor, or `Infinity`. */
export function fewestDaysAboveFloor(sex: Sex, expenditureKcal: number, lossKg: number): number {
  // Whatever is above this rounds up to the floor by itself.
  const flooredUpToKcal = FLOOR_KCAL[sex] - STEP_KCAL;
  const spareKcal = expenditureKcal - flooredUpToKcal;
  if (spareKcal <= 0) return Infinity;

  const days = roundUp((lossKg * KCAL_PER_KG) / spareKcal);
  const isFloored = wantedKcal(expenditureKcal, dailyDeficitKcal(lossKg, days)) < FLOOR_KCAL[sex];
  return isFloored ? days + 1 : days;
}
