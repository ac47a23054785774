import type { DaySummary } from '../days/day';
import type { Sex } from '../goals/profile';
import { FLOOR_KCAL } from '../goals/target';

/** So little that a meal is missing, from the log or from the day. */
export const isLight = ({ intakeKcal, netKcal, targetKcal }: DaySummary, sex: Sex) =>
  intakeKcal < 0.9 * FLOOR_KCAL[sex] || netKcal < 0.7 * targetKcal;

/** Staying under a target or a limit is praised only on such a day, or it would praise hunger. */
export const isWellFed = ({ intakeKcal, netKcal, targetKcal }: DaySummary, sex: Sex) =>
  intakeKcal >= FLOOR_KCAL[sex] && netKcal >= 0.85 * targetKcal;
