import type { BodyEntry } from '../body/body';
import { intakeKcalOf, type FoodEntry } from '../entries/food-entry';
import { exerciseKcalOf, type ExerciseEntry } from '../exercise/exercise';
import { aimOf, goalOn, type GoalHistory } from '../goals/goal';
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

/** A day as a long range has it, with its food already added up. */
export interface DaySums extends Omit<DayLog, 'foods' | 'measures' | 'memo'> {
  /** `null` without food. */
  foodKcal: number | null;
}

/** A day as the calendar has it: everything but the foods themselves. */
export type DayOutline = DaySums & Pick<DayLog, 'measures' | 'memo'>;

type Verdict = 'within' | 'over' | 'reached' | 'short';

/** `unlogged` and `incomplete` days are gaps: not 0 kcal, and not within target. */
export type DayStatus = 'unlogged' | 'incomplete' | Verdict;

export type DaySummary = ReturnType<typeof summarizeSums>;

export function isBlank(day: DayLog | DayOutline) {
  const { exercises, body, measures, memo } = day;
  const hasFood = 'foods' in day ? day.foods.length > 0 : day.foodKcal !== null;

  return !hasFood && exercises.length + measures.length === 0 && body === null && memo === null;
}

/** Someone who is gaining has a target to reach: passing it is no fault, and less is no success. */
export function verdictOn(remainingKcal: number, isGaining: boolean): Verdict {
  if (isGaining) return remainingKcal > 0 ? 'short' : 'reached';

  return remainingKcal < 0 ? 'over' : 'within';
}

function statusOf(log: DaySums, verdict: Verdict): DayStatus {
  if (log.foodKcal === null) return 'unlogged';

  return log.isIncomplete ? 'incomplete' : verdict;
}

/** The one place where a day is added up, so that every screen agrees. */
export function summarizeSums(log: DaySums, goals: GoalHistory) {
  const goal = goalOn(log.date, goals);
  const targetKcal = goal.dailyTargetKcal;
  const intakeKcal = log.foodKcal ?? 0;
  const exerciseKcal = exerciseKcalOf(log.exercises);
  const netKcal = intakeKcal - exerciseKcal;
  const remainingKcal = targetKcal - netKcal;
  const isGaining = aimOf(goal) === 'gain';
  const verdict = verdictOn(remainingKcal, isGaining);

  return {
    date: log.date,
    status: statusOf(log, verdict),
    targetKcal,
    intakeKcal,
    exerciseKcal,
    netKcal,
    remainingKcal,
    isOver: remainingKcal < 0,
    /** Over a target that is meant as a limit. */
    isExcess: verdict === 'over',
    isGaining,
    weightKg: log.body?.weightKg ?? null,
    isEveningWeight: log.body?.slot === 'evening',
  };
}

export const withFoodKcal = (log: DayLog): DayLog & DaySums => ({
  ...log,
  foodKcal: log.foods.length > 0 ? intakeKcalOf(log.foods) : null,
});

export const summarizeDay = (log: DayLog, goals: GoalHistory) =>
  summarizeSums(withFoodKcal(log), goals);

/** The share of the target that the day has used. Above 1 it is over. */
export const usedShare = ({ netKcal, targetKcal }: DaySummary) => netKcal / targetKcal;
