import { roundUp } from '../numbers/numbers';
import type { DateKey } from '../time/dates';
import { expenditureKcal } from './expenditure';
import type { Profile, Sex } from './profile';

export const KCAL_PER_KG = 7200;
const STEP_KCAL = 10;
const FLOOR_KCAL: Record<Sex, number> = { female: 1200, male: 1500 };

export const dailyDeficitKcal = (lossKg: number, days: number) => (lossKg * KCAL_PER_KG) / days;

/** Expenditure less the deficit, rounded up to the next 10 and never under the floor. */
export function dailyTarget(profile: Profile, deficitKcal: number, date: DateKey) {
  const wantedKcal =
    roundUp((expenditureKcal(profile, date) - deficitKcal) / STEP_KCAL) * STEP_KCAL;
  const floorKcal = FLOOR_KCAL[profile.sex];

  return { kcal: Math.max(wantedKcal, floorKcal), isFloored: wantedKcal < floorKcal };
}

/** The fewest days in which `lossKg` can be lost without eating under the floor, or `Infinity`. */
export function fewestDaysAboveFloor(profile: Profile, lossKg: number, date: DateKey): number {
  // Whatever is above this rounds up to the floor by itself.
  const flooredUpToKcal = FLOOR_KCAL[profile.sex] - STEP_KCAL;
  const spareKcal = expenditureKcal(profile, date) - flooredUpToKcal;
  if (spareKcal <= 0) return Infinity;

  const days = roundUp((lossKg * KCAL_PER_KG) / spareKcal);
  return dailyTarget(profile, dailyDeficitKcal(lossKg, days), date).isFloored ? days + 1 : days;
}

/** How fast weight would fall on that target, which is slower than planned under the floor. */
export const weeklyLossKg = (profile: Profile, targetKcal: number, date: DateKey) =>
  (Math.max(0, expenditureKcal(profile, date) - targetKcal) * 7) / KCAL_PER_KG;
