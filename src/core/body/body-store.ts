import sql from 'sql-template-tag';
import type { Database, Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { deleteRow, saveRow } from '../db/rows';
import { DiaryError } from '../failures/failure';
import type { DateRange } from '../time/dates';
import type { BodyEntry } from './body';

/** A day's morning weigh-in comes before its evening one. */
export const readBodyEntries = (db: Statements, { from, to }: DateRange) =>
  db.all<BodyEntry>(
    sql`SELECT * FROM bodyEntries WHERE date BETWEEN ${from} AND ${to} ORDER BY date, slot DESC`,
  );

/** The first weigh-in of the last day that has one. */
export const readLatestBodyEntry = (db: Statements) =>
  db.first<BodyEntry>(sql`SELECT * FROM bodyEntries ORDER BY date DESC, slot DESC LIMIT 1`);

/** Refuses a morning or evening that already has another weigh-in, which would be lost. */
export const saveBodyEntry = (db: Database, entry: Draft<BodyEntry>) =>
  db.transaction(async (tx) => {
    const sameDay = await readBodyEntries(tx, { from: entry.date, to: entry.date });
    const existing = sameDay.find(({ slot }) => slot === entry.slot);
    if (existing && existing.id !== entry.id) throw new DiaryError('dateHasWeighIn');

    return saveRow(tx, 'bodyEntries', entry);
  });

export const deleteBodyEntry = (db: Statements, id: number) => deleteRow(db, 'bodyEntries', id);
