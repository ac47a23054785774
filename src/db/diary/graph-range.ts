import sql from 'sql-template-tag';
import type { BodyEntry } from '../../domain/body';
import type { DateRange } from '../../domain/dates';
import type { Statements } from '../database';
import { readDays } from './days';
import { readStreakDays } from './food-entries';

/** A range's days, with the little that its graphs need to know of the time before it. */
export async function readGraphRange(db: Statements, range: DateRange) {
  const [logs, openingStreakDays, earlierWeighIn] = await Promise.all([
    readDays(db, range),
    readStreakDays(db, range.from),
    db.first<BodyEntry>(
      sql`SELECT * FROM bodyEntries WHERE date < ${range.from} ORDER BY date DESC LIMIT 1`,
    ),
  ]);
  return { logs, openingStreakDays, earlierWeighIn };
}
