import { isMenstruatingOn } from '../cycles/cycle';
import { isBlank } from '../days/day';
import { countedAmong, summarizeRange } from '../days/range-summary';
import { withoutPeriodStamps, type Selection } from '../export/selection';
import { averageOf } from '../graphs/columns';
import type { GraphSource } from '../graphs/source';
import { weight } from '../graphs/types/body';
import { entriesOf, type Measure } from '../measures/measure';
import { isEmptyNote } from '../memos/memo';
import { averageBalance, dayBalance } from '../nutrition/balance';
import { DAILY_NUTRIENTS, LISTED_NUTRIENTS } from '../nutrition/choices';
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

/** All that a report shows, from the same sums as the screens. What was not chosen is not in it. */
export function buildReport(
  source: GraphSource,
  { eater, measures }: ReportSetting,
  { range, withMemos, withCycles }: ReportChoices,
) {
  const { today, profile } = source;
  const counted = countedAmong(source.days, today);
  const readings = source.days.flatMap((day) => day.measures);

  const days = source.days.flatMap(({ memo, ...rest }) => {
    const day = { ...rest, memo: null };
    const notes = withMemos && memo && !isEmptyNote(memo) ? [memo] : [];
    const [note] = withCycles ? notes : withoutPeriodStamps(notes);
    const isPeriod = withCycles && day.date <= today && isMenstruatingOn(source.cycles, day.date);
    if (isBlank(day) && !note && !isPeriod) return [];

    return {
      ...day,
      note,
      isPeriod,
      totals: DAILY_NUTRIENTS.map((key) => dayBalance(key, day, eater, today)),
    };
  });

  return {
    range,
    today,
    profile,
    days,
    dayCount: source.days.length,
    summary: summarizeRange(source.days, today),
    averageTargetKcal: averageOf(counted.map((day) => day.targetKcal)),
    averageExerciseKcal: averageOf(counted.map((day) => day.exerciseKcal)),
    nutrients: LISTED_NUTRIENTS.map((key) => averageBalance(key, source.days, eater, today)),
    weight: weight(source),
    measures: measures
      .map((measure) => ({ measure, entries: entriesOf(measure.id, readings) }))
      .filter(({ measure, entries }) => measure.isOn && entries.length > 0),
  };
}

export type Report = ReturnType<typeof buildReport>;
export type ReportDay = Report['days'][number];
