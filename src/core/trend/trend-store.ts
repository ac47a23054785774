import { CYCLE_TABLES, readCycles } from '../cycles/cycle-store';
import { summarizeSums } from '../days/day';
import { readDaySums, SUMS_TABLES } from '../days/day-store';
import type { Statements } from '../db/database';
import type { Dieter } from '../goals/dieter';
import { readDieter } from '../goals/dieter-store';
import type { DateKey, DateRange } from '../time/dates';
import { trendOf, withRunUp } from './diary-trend';
import { outlookOf } from './outlook';

/** The tables that `readTrend` uses. */
export const TREND_TABLES = [...SUMS_TABLES, ...CYCLE_TABLES] as const;

const readRecords = (db: Statements, range: DateRange) =>
  Promise.all([readDaySums(db, withRunUp(range)), readCycles(db, range.to)]);

function trendOfRecords(
  [sums, cycles]: Awaited<ReturnType<typeof readRecords>>,
  { profile, goals }: Pick<Dieter, 'profile' | 'goals'>,
  today: DateKey,
) {
  const days = sums.map((day) => summarizeSums(day, goals));
  return trendOf(days, profile, today, cycles);
}

/** The trend up to the end of a range, with the days before it that it grew from. */
export async function readTrend(
  db: Statements,
  range: DateRange,
  dieter: Pick<Dieter, 'profile' | 'goals'>,
  today: DateKey,
) {
  return trendOfRecords(await readRecords(db, range), dieter, today);
}

/** Also uses the tables of `readDieter`. */
export async function readOutlook(db: Statements, today: DateKey) {
  const [dieter, records] = await Promise.all([
    readDieter(db, today),
    readRecords(db, { from: today, to: today }),
  ]);

  return dieter && outlookOf(trendOfRecords(records, dieter, today), dieter, today);
}
