import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { deleteRow, saveRow } from '../db/rows';
import type { Period } from './period';

export const readPeriods = (db: Statements) =>
  db.all<Period>(sql`SELECT * FROM periods ORDER BY startMin`);

/** Entries refer to their period by id, so a new range does not move them. */
export const savePeriod = (db: Statements, period: Draft<Period>) => saveRow(db, 'periods', period);

/** The foreign key moves the period's entries to Other. */
export async function deletePeriod(db: Statements, id: number): Promise<void> {
  await deleteRow(db, 'periods', id);
}
