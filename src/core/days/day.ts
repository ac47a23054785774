import type { BodyEntry } from '../body/body';
import { intakeKcalOf, type FoodEntry } from '../entries/food-entry';
import { exerciseKcalOf, type ExerciseEntry } from '../exercise/exercise';
import { goalOn, type GoalHistory } from '../goals/goal';
import type { MeasureEntry } from '../measures/measure';
import type { Memo } from '../memos/memo';
import type { DateKey } from '../time/dates';

/** Everything that was logged on one day. */
export interface DayLog {
  date: DateKey;
  foods: readonly FoodEntry[];
  exercises: readonly ExerciseEntry[];
  /** The day's first weigh-in. */
  body: BodyEntry | null;
  /** The evening's, on a day that also has the morning's. */
  laterBody: BodyEntry | null;
  measures: readonly MeasureEntry[];
  memo: Memo | null;
  /** The user said that some meals are missing. */
  isIncomplete: boolean;
}

/** `unlogged` and `incomplete` days are gaps: not 0 kcal, and not within target. */
export type DayStatus = 'unlogged' | 'incomplete' | 'within' | 'over';

export type DaySummary = ReturnType<typeof summarizeDay>;

export const isBlank = ({ foods, exercises, body, measures, memo }: DayLog) =>
  foods.length + exercises.length + measures.length === 0 && body === null && memo === null;

function statusOf(log: DayLog, isOver: boolean): DayStatus {
  if (log.foods.length === 0) return 'unlogged';
  if (log.isIncomplete) return 'incomplete';

  return isOver ? 'over' : 'within';
}

/** The one place where a day is added up, so that every screen agrees. */
export function summarizeDay(log: DayLog, goals: GoalHistory) {
  const targetKcal = goalOn(log.date, goals).dailyTargetKcal;
  const intakeKcal = intakeKcalOf(log.foods);
  const exerciseKcal = exerciseKcalOf(log.exercises);
  const netKcal = intakeKcal - exerciseKcal;
  const remainingKcal = targetKcal - netKcal;
  const isOver = remainingKcal < 0;

  return {
    date: log.date,
    status: statusOf(log, isOver),
    targetKcal,
    intakeKcal,
    exerciseKcal,
    netKcal,
    remainingKcal,
    isOver,
    weightKg: log.body?.weightKg ?? null,
    isEveningWeight: log.body?.slot === 'evening',
  };
}

/** The share of the target that the day has used. Above 1 it is over. */
export const usedShare = ({ netKcal, targetKcal }: DaySummary) => netKcal / targetKcal;
