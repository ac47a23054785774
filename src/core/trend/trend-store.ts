import { CYCLE_TABLES, readCycles } from '../cycles/cycle-store';
import { summarizeSums } from '../days/day';
import { readDaySums, SUMS_TABLES } from '../days/day-store';
import type { Statements } from '../db/database';
import type { Dieter } from '../goals/dieter';
import type { DateKey, DateRange } from '../time/dates';
import { trendOf, withRunUp } from './diary-trend';

/** The tables that `readTrend` uses. */
export const TREND_TABLES = [...SUMS_TABLES, ...CYCLE_TABLES] as const;

/** The trend up to the end of a range, with the days before it that it grew from. */
export async function readTrend(
  db: Statements,
  range: DateRange,
  { profile, goals }: Pick<Dieter, 'profile' | 'goals'>,
  today: DateKey,
) {
  const [sums, cycles] = await Promise.all([
    readDaySums(db, withRunUp(range)),
    readCycles(db, range.to),
  ]);
  const days = sums.map((day) => summarizeSums(day, goals));

  return trendOf(days, profile, today, cycles);
}
