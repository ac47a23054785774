import sql from 'sql-template-tag';
import type { Database, Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { saveRow, type Undo } from '../db/rows';
import { DiaryError } from '../failures/failure';
import type { DateKey, DateRange } from '../time/dates';
import type { BodyEntry } from './body';
import { reweighExercise } from './weight-store';

/** A day's morning weigh-in comes before its evening one. */
export const readBodyEntries = (db: Statements, { from, to }: DateRange) =>
  db.all<BodyEntry>(
    sql`SELECT * FROM bodyEntries WHERE date BETWEEN ${from} AND ${to} ORDER BY date, slot DESC`,
  );

const readDateOf = async (db: Statements, id: number | undefined) =>
  (await db.column<DateKey>(sql`SELECT date FROM bodyEntries WHERE id = ${id ?? null}`))[0];

/** The first weigh-in of the last day before that one. */
export const readBodyEntryBefore = (db: Statements, date: DateKey) =>
  db.first<BodyEntry>(
    sql`SELECT * FROM bodyEntries WHERE date < ${date} ORDER BY date DESC, slot DESC LIMIT 1`,
  );

/** What a weight on that day can be judged by, and the slot in which the user last weighed in. */
export async function readWeightsAround(db: Statements, date: DateKey) {
  const [before, after, onboarding] = await Promise.all([
    readBodyEntryBefore(db, date),
    db.first<BodyEntry>(sql`SELECT * FROM bodyEntries WHERE date > ${date} ORDER BY date LIMIT 1`),
    db.first<{ weightKg: number }>(sql`SELECT onboardingWeightKg AS weightKg FROM profile`),
  ]);
  const weights = [before ?? onboarding, after].filter((each) => each !== null);

  return { weights, slot: (before ?? after)?.slot };
}

/** Refuses a morning or evening that already has another weigh-in, which would be lost. */
export const saveBodyEntry = (db: Database, entry: Draft<BodyEntry>) =>
  db.transaction(async (tx) => {
    const sameDay = await readBodyEntries(tx, { from: entry.date, to: entry.date });
    const existing = sameDay.find(({ slot }) => slot === entry.slot);
    if (existing && existing.id !== entry.id) throw new DiaryError('dateHasWeighIn');

    const formerDate = (await readDateOf(tx, entry.id)) ?? entry.date;
    const id = await saveRow(tx, 'bodyEntries', entry);
    await reweighExercise(tx, formerDate < entry.date ? formerDate : entry.date);
    return id;
  });

export async function deleteBodyEntry(db: Database, id: number): Promise<Undo> {
  const entry = await db.transaction(async (tx) => {
    const row = await tx.first<BodyEntry>(
      sql`DELETE FROM bodyEntries WHERE id = ${id} RETURNING *`,
    );
    if (row) await reweighExercise(tx, row.date);
    return row;
  });

  return async () => {
    if (entry) await saveBodyEntry(db, entry);
  };
}
