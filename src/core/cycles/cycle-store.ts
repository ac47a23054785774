import sql from 'sql-template-tag';
import type { Database, Statements } from '../db/database';
import { addDays, type DateKey, type DateRange } from '../time/dates';
import { cyclesOf, SAME_BLEEDING_DAYS, type CycleMark } from './cycle';

/** The tables that `readCycles` uses. */
export const CYCLE_TABLES = ['cycleMarks', 'memos'] as const;

/** Without the memos' stamps. */
export const readCycleMarks = (db: Statements, { from, to }: DateRange) =>
  db.all<CycleMark>(
    sql`SELECT * FROM cycleMarks WHERE date BETWEEN ${from} AND ${to} ORDER BY date`,
  );

/** Every period up to today, the oldest first. A memo's period stamp counts as a day of one. */
export async function readCycles(db: Statements, today: DateKey) {
  const marks = await db.all<CycleMark>(sql`
    SELECT date, mark FROM cycleMarks
    UNION ALL
    SELECT date, 'during' FROM memos
    WHERE instr(icons, '"period"') AND date NOT IN (SELECT date FROM cycleMarks)
    ORDER BY date`);

  return cyclesOf(marks, today);
}

/** Marking the first or last day again, a few days off, corrects it. */
export const markCycleDay = (db: Database, { date, mark }: CycleMark) =>
  db.transaction(async (tx) => {
    await tx.run(sql`
      DELETE FROM cycleMarks
      WHERE date = ${date} OR mark = ${mark}
        AND date BETWEEN ${addDays(date, -SAME_BLEEDING_DAYS)} AND ${addDays(date, SAME_BLEEDING_DAYS)}`);
    await tx.run(sql`INSERT INTO cycleMarks (date, mark) VALUES (${date}, ${mark})`);
  });

export const unmarkCycleDay = (db: Statements, date: DateKey) =>
  db.run(sql`DELETE FROM cycleMarks WHERE date = ${date}`);
