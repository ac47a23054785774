import { readCycles } from '../cycles/cycle-store';
import { readDays } from '../days/day-store';
import type { Statements } from '../db/database';
import { readTrendDetails } from '../graphs/graph-store';
import { NO_DETAILS } from '../graphs/source';
import { weight } from '../graphs/types/body';
import { LISTED_NUTRIENTS } from '../nutrition/choices';
import { mapInSteps, stretch, type OnProgress } from '../tasks/progress';
import { splitRange, type DateRange } from '../time/dates';
import {
  averageOfNutrient,
  buildReport,
  reportDayOf,
  type Report,
  type ReportChoices,
  type ReportSetting,
} from './report';

/** As many days as are worked on without a break. */
const STEP_DAYS = { entries: 14, trend: 366 };

/** A year at a time, as the graphs have it. */
async function readLongTrend(
  db: Statements,
  range: DateRange,
  { eater, today }: ReportSetting,
  onProgress: OnProgress,
) {
  const years = await mapInSteps(
    splitRange(range, STEP_DAYS.trend),
    (year) => readTrendDetails(db, year, eater, today),
    onProgress,
  );
  return { eve: years[0]?.eve, trendKg: new Map(years.flatMap(({ trendKg }) => [...trendKg])) };
}

export async function readReport(
  db: Statements,
  setting: ReportSetting,
  choices: ReportChoices,
  onProgress: OnProgress,
): Promise<Report> {
  const { range } = choices;
  const { eater, today } = setting;
  const cycles = await readCycles(db, range.to);

  const parts = await mapInSteps(
    splitRange(range, STEP_DAYS.entries),
    async (part) =>
      (await readDays(db, part)).map((log) => reportDayOf(log, cycles, setting, choices)),
    stretch(onProgress, 0, 0.8),
  );
  const days = parts.flat();

  const trend = await readLongTrend(db, range, setting, stretch(onProgress, 0.8, 0.9));
  const source = { ...NO_DETAILS, ...trend, ...eater, today, days, periods: [], groups: [] };

  return {
    ...buildReport(days, setting, choices),
    nutrients: await mapInSteps(
      LISTED_NUTRIENTS,
      (key) => averageOfNutrient(key, days, setting),
      stretch(onProgress, 0.9, 1),
    ),
    weight: weight({ ...source, span: 'month' }),
  };
}
