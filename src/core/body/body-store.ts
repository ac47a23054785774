import sql from 'sql-template-tag';
import type { Database, Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { deleteRow, saveRow } from '../db/rows';
import { DiaryError } from '../failures/failure';
import type { DateRange } from '../time/dates';
import type { BodyEntry } from './body';

export const readBodyEntries = (db: Statements, { from, to }: DateRange) =>
  db.all<BodyEntry>(
    sql`SELECT * FROM bodyEntries WHERE date BETWEEN ${from} AND ${to} ORDER BY date`,
  );

export const readLatestBodyEntry = (db: Statements) =>
  db.first<BodyEntry>(sql`SELECT * FROM bodyEntries ORDER BY date DESC LIMIT 1`);

/** Refuses a date that already has another weigh-in, which would be lost. */
export const saveBodyEntry = (db: Database, entry: Draft<BodyEntry>) =>
  db.transaction(async (tx) => {
    const [existing] = await readBodyEntries(tx, { from: entry.date, to: entry.date });
    if (existing && existing.id !== entry.id) throw new DiaryError('dateHasWeighIn');

    return saveRow(tx, 'bodyEntries', entry);
  });

export const deleteBodyEntry = (db: Statements, id: number) => deleteRow(db, 'bodyEntries', id);
