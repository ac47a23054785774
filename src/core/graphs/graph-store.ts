import sql, { type Sql } from 'sql-template-tag';
import { readBodyEntryBefore } from '../body/body-store';
import { readDaySums } from '../days/day-store';
import type { Statements } from '../db/database';
import { readStreakDays } from '../entries/food-entry-store';
import { lacksAnyOf, readKcalSums, readTallies } from '../entries/sums-store';
import type { Dieter } from '../goals/dieter';
import { DIETER_TABLES, readDieter } from '../goals/dieter-store';
import { addDays, type DateKey, type DateRange } from '../time/dates';
import { trendKgByDate } from '../trend/diary-trend';
import { readTrend, TREND_TABLES } from '../trend/trend-store';
import { MACRO_KEYS, NO_DETAILS, type Detail, type Details, type GraphLogs } from './source';
import type { Span } from './spans';

/** The tables that `readGraphLogs` uses. */
export const GRAPH_TABLES = [...TREND_TABLES, ...DIETER_TABLES] as const;

export interface GraphRequest {
  range: DateRange;
  span: Span;
  today: DateKey;
  detail?: Detail;
}

async function readKcalBy(db: Statements, range: DateRange, part: Sql) {
  const kcalByPart = new Map<number | null, Map<DateKey, number>>();

  for (const [date, kcal, id] of await readKcalSums(db, range, part)) {
    kcalByPart.set(id, (kcalByPart.get(id) ?? new Map<DateKey, number>()).set(date, kcal));
  }
  return { kcalByPart };
}

export async function readTrendDetails(
  db: Statements,
  range: DateRange,
  dieter: Pick<Dieter, 'profile' | 'goals'>,
  today: DateKey,
) {
  const trend = (await readTrend(db, range, dieter, today)).filter(
    ({ date }) => date >= range.from,
  );

  // Read last, which gives the thread a break between working the trend out and drawing it.
  const dayBefore = addDays(range.from, -1);
  const [eve] = await readDaySums(db, { from: dayBefore, to: dayBefore });
  return { trendKg: trendKgByDate(trend), eve };
}

type ReadDetail = (db: Statements, request: GraphRequest) => Promise<Partial<Details>>;

const READ_DETAIL: Record<Detail, ReadDetail> = {
  periods: (db, { range }) => readKcalBy(db, range, sql`periodId`),
  groups: (db, { range }) => readKcalBy(db, range, sql`groupId`),
  streak: async (db, { range }) => ({ openingStreakDays: await readStreakDays(db, range.from) }),

  earlierWeighIn: async (db, { range }) => ({
    earlierWeighIn: await readBodyEntryBefore(db, range.from),
  }),

  async macros(db, { range }) {
    const [tallies, lacking] = await Promise.all([
      readTallies(db, range, MACRO_KEYS),
      readKcalBy(db, range, lacksAnyOf(MACRO_KEYS)),
    ]);
    const grams = [...tallies].map(
      ([date, each]) => [date, each.map(({ amount }) => amount)] as const,
    );

    return { ...lacking, macroGrams: new Map(grams) };
  },

  async trend(db, { range, today }) {
    const dieter = await readDieter(db, today);
    return dieter ? readTrendDetails(db, range, dieter, today) : {};
  },
};

/** A range's days as sums, and whatever more one graph needs. */
export async function readGraphLogs(db: Statements, request: GraphRequest): Promise<GraphLogs> {
  const { range, span, detail } = request;
  const [details, logs] = await Promise.all([
    detail && READ_DETAIL[detail](db, request),
    readDaySums(db, range),
  ]);

  return { ...NO_DETAILS, ...details, span, logs };
}
