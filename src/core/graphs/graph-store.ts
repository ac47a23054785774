import sql from 'sql-template-tag';
import type { BodyEntry } from '../body/body';
import { readDays } from '../days/day-store';
import type { Statements } from '../db/database';
import { readStreakDays } from '../entries/food-entry-store';
import type { DateRange } from '../time/dates';
import { withRunUp } from '../trend/diary-trend';
import type { GraphLogs } from './source';
import type { Span } from './spans';

export interface GraphRequest {
  range: DateRange;
  span: Span;
  hasTrend: boolean;
}

/** A range's days, with what its graphs need to know of the time before it. */
export async function readGraphLogs(
  db: Statements,
  { range, span, hasTrend }: GraphRequest,
): Promise<GraphLogs> {
  const [days, openingStreakDays, earlierWeighIn] = await Promise.all([
    readDays(db, hasTrend ? withRunUp(range) : range),
    readStreakDays(db, range.from),
    db.first<BodyEntry>(
      sql`SELECT * FROM bodyEntries WHERE date < ${range.from} ORDER BY date DESC, slot DESC LIMIT 1`,
    ),
  ]);

  return {
    span,
    logs: days.filter(({ date }) => date >= range.from),
    runUp: days.filter(({ date }) => date < range.from),
    openingStreakDays,
    earlierWeighIn,
  };
}
