import { KCAL_PER_KG } from '../goals/target';
import { dailySlope } from './slope';
import type { TrendDay } from './trend';

/** A larger difference from the formula comes from the log, and not from the body. */
const MOST_DIFFERENCE = 0.4;
const STRETCH_DAYS = 28;

export const isTooLowToBeTrue = (expenditureKcal: number, formulaKcal: number) =>
  expenditureKcal < (1 - MOST_DIFFERENCE) * formulaKcal;

export const isTooHighToBeTrue = (expenditureKcal: number, formulaKcal: number) =>
  expenditureKcal > (1 + MOST_DIFFERENCE) * formulaKcal;

/**
 * Leaves out the intake of each day that has too little for what the scale did in those four weeks.
 * The filter alone would come to take a run of such days for a very small appetite.
 */
export function withoutMissingFood<Day extends TrendDay>(
  days: readonly Day[],
  formulaKcal: number,
) {
  const stretches: Day[][] = [];
  for (let end = days.length; end > 0; end -= STRETCH_DAYS) {
    stretches.unshift(days.slice(Math.max(0, end - STRETCH_DAYS), end));
  }

  return stretches.flatMap((stretch) => {
    const isLow = ({ intakeKcal }: TrendDay, fromBodyKcal = 0) =>
      intakeKcal !== null && isTooLowToBeTrue(intakeKcal + fromBodyKcal, formulaKcal);
    const lostKg = stretch.some((day) => isLow(day))
      ? Math.max(0, -dailySlope(stretch.map(({ weightKg }) => weightKg)))
      : 0;

    return stretch.map((day) => {
      const isFoodMissing = isLow(day, lostKg * KCAL_PER_KG);
      return { ...day, isFoodMissing, intakeKcal: isFoodMissing ? null : day.intakeKcal };
    });
  });
}
