import { readDayRecords } from '../days/day-store';
import type { Statements } from '../db/database';
import { readTallies } from '../entries/sums-store';
import type { NutrientKey } from '../nutrients/nutrients';
import type { DateRange } from '../time/dates';
import type { TalliedDay } from './balance';

/** Uses the tables of `SUMS_TABLES`. */
export async function readTalliedDays(
  db: Statements,
  range: DateRange,
  key: NutrientKey,
): Promise<TalliedDay[]> {
  const [days, tallies] = await Promise.all([
    readDayRecords(db, range),
    readTallies(db, range, [key]),
  ]);

  return days.map((day) => ({ ...day, tally: tallies.get(day.date)?.[0] ?? null }));
}
