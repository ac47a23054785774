import sql from 'sql-template-tag';
import { readWeightKg } from '../body/weight-store';
import type { Database, Statements } from '../db/database';
import { deleteRow, saveRow } from '../db/rows';
import type { DateKey, DateRange } from '../time/dates';
import type { ExerciseDraft, ExerciseEntry } from './exercise';

export const readExerciseEntries = (db: Statements, { from, to }: DateRange) =>
  db.all<ExerciseEntry>(
    sql`SELECT * FROM exerciseEntries WHERE date BETWEEN ${from} AND ${to} ORDER BY date, id`,
  );

/** The last fifty entries, the latest first. */
export const readRecentExerciseEntries = (db: Statements) =>
  db.all<ExerciseEntry>(sql`SELECT * FROM exerciseEntries ORDER BY id DESC LIMIT 50`);

/** The weight for exercise on that date. An entry keeps its own while it keeps its date or its kcal. */
export async function readExerciseWeightKg(db: Statements, date: DateKey, entryId?: number) {
  const [keptKg] = await db.column<number>(sql`
    SELECT weightUsedKg FROM exerciseEntries
    WHERE id = ${entryId ?? null} AND (date = ${date} OR keepsKcal)`);
  return keptKg ?? readWeightKg(db, date);
}

export const saveExerciseEntry = (db: Database, entry: ExerciseDraft) =>
  db.transaction(async (tx) => {
    const weightUsedKg = await readExerciseWeightKg(tx, entry.date, entry.id);
    return saveRow(tx, 'exerciseEntries', { ...entry, weightUsedKg });
  });

export const deleteExerciseEntry = (db: Statements, id: number) =>
  deleteRow(db, 'exerciseEntries', id);
