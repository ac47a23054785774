import { readBodyEntryBefore } from '../body/body-store';
import { readCycles } from '../cycles/cycle-store';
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
  const [days, openingStreakDays, earlierWeighIn, cycles] = await Promise.all([
    readDays(db, hasTrend ? withRunUp(range) : range, ['proteinG', 'fatG', 'carbG']),
    readStreakDays(db, range.from),
    readBodyEntryBefore(db, range.from),
    hasTrend ? readCycles(db, range.to) : [],
  ]);

  return {
    span,
    logs: days.filter(({ date }) => date >= range.from),
    runUp: days.filter(({ date }) => date < range.from),
    cycles,
    openingStreakDays,
    earlierWeighIn,
  };
}
