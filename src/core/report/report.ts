import { isMenstruatingOn, type Cycle } from '../cycles/cycle';
import { isBlank, summarizeSums, withFoodKcal, type DayLog } from '../days/day';
import { countedAmong, summarizeRange } from '../days/range-summary';
import { tallyOf } from '../entries/nutrient-total';
import { withoutPeriodStamps, type Selection } from '../export/selection';
import { averageOf } from '../graphs/columns';
import type { Graph } from '../graphs/graph';
import { entriesOf, type Measure } from '../measures/measure';
import { isEmptyNote } from '../memos/memo';
import { mapNutrients, type NutrientKey } from '../nutrients/nutrients';
import { averageBalance, dayBalance, type AverageBalance } from '../nutrition/balance';
import { DAILY_NUTRIENTS } from '../nutrition/choices';
import type { Eater } from '../nutrition/targets';
import type { DateKey } from '../time/dates';

export interface ReportChoices extends Selection {
  withMemos: boolean;
}

export interface ReportSetting {
  today: DateKey;
  eater: Eater;
  measures: readonly Measure[];
}

/** A year of meals is over a hundred pages. A longer report stops at the daily totals. */
export const MAX_DAYS_WITH_MEALS = 366;

/** What was not chosen is not in it. */
export function reportDayOf(
  { memo, ...log }: DayLog,
  cycles: readonly Cycle[],
  { eater, today }: ReportSetting,
  { withMemos, withCycles }: ReportChoices,
) {
  const day = withFoodKcal({ ...log, memo: null });
  const notes = withMemos && memo && !isEmptyNote(memo) ? [memo] : [];
  const [note] = withCycles ? notes : withoutPeriodStamps(notes);

  return {
    ...day,
    ...summarizeSums(day, eater.goals),
    note,
    isPeriod: withCycles && day.date <= today && isMenstruatingOn(cycles, day.date),
    totals: DAILY_NUTRIENTS.map((key) => dayBalance(key, day, eater, today)),
    tallies: day.foods.length > 0 ? mapNutrients((key) => tallyOf(day.foods, key)) : null,
  };
}

export type ReportDay = ReturnType<typeof reportDayOf>;

export function averageOfNutrient(
  key: NutrientKey,
  days: readonly ReportDay[],
  { eater, today }: ReportSetting,
) {
  const tallied = days.map(({ date, exercises, isIncomplete, tallies }) => ({
    date,
    exercises,
    isIncomplete,
    tally: tallies?.[key] ?? null,
  }));
  return averageBalance(key, tallied, eater, today);
}

/** @param days Each day of the range, logged or not. */
export function buildReport(
  days: readonly ReportDay[],
  { eater, measures, today }: ReportSetting,
  { range }: ReportChoices,
) {
  const counted = countedAmong(days, today);
  const readings = days.flatMap((day) => day.measures);

  return {
    range,
    today,
    profile: eater.profile,
    days: days.filter((day) => !isBlank(day) || day.note !== undefined || day.isPeriod),
    dayCount: days.length,
    summary: summarizeRange(days, today),
    averageTargetKcal: averageOf(counted.map((day) => day.targetKcal)),
    averageExerciseKcal: averageOf(counted.map((day) => day.exerciseKcal)),
    measures: measures
      .filter(({ isOn }) => isOn)
      .map((measure) => ({ measure, entries: entriesOf(measure.id, readings) }))
      .filter(({ entries }) => entries.length > 0),
  };
}

/** All that a report shows, from the same sums as the screens. */
export interface Report extends ReturnType<typeof buildReport> {
  nutrients: readonly AverageBalance[];
  weight: Graph;
}
