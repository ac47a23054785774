import sql, { join, raw } from 'sql-template-tag';
import type { Statements } from '../db/database';
import { DIARY_RANGE, type DateKey } from '../time/dates';

export const DATED_TABLES = [
  'foodEntries',
  'exerciseEntries',
  'bodyEntries',
  'measureEntries',
  'memos',
  'memoPhotos',
] as const;

const { from, to } = DIARY_RANGE;

/** The last day of use that the records show. Food can be planned ahead, so only its past counts. */
export const readLastUse = (db: Statements, today: DateKey) =>
  db.value<DateKey | null>(sql`
    SELECT max(date) FROM (
      SELECT max(appliesFrom) AS date FROM goals WHERE appliesFrom <= ${to}
      UNION ALL SELECT max(date) FROM bodyEntries WHERE date <= ${to}
      UNION ALL SELECT max(date) FROM foodEntries WHERE date <= min(${today}, ${to})
    )`);

/** The first day with records that lies beyond the calendar, where only a wrong clock can put one. */
export function readStrayDate(db: Statements) {
  const strays = DATED_TABLES.flatMap((table) => [
    sql`SELECT date FROM ${raw(table)} WHERE date < ${from}`,
    sql`SELECT date FROM ${raw(table)} WHERE date > ${to}`,
  ]);
  return db.value<DateKey | null>(sql`SELECT min(date) FROM (${join(strays, ' UNION ALL ')})`);
}
