import sql from 'sql-template-tag';
import { datesIn, type DateKey, type DateRange } from '../../domain/dates';
import type { DayLog } from '../../domain/day';
import type { PhotoFiles } from '../../services/photos';
import type { Database, Statements } from '../database';
import { readBodyEntries } from './body-entries';
import { readExerciseEntries } from './exercise-entries';
import { readFoodEntries } from './food-entries';
import { changePhotos } from './memo-photos';
import { deleteMemoRows, readMemos } from './memos';

/** Reads a range at once, and gives a way to pick any of its days out. */
async function readRange(db: Statements, range: DateRange) {
  const [foods, exercises, bodies, memos, incomplete] = await Promise.all([
    readFoodEntries(db, range),
    readExerciseEntries(db, range),
    readBodyEntries(db, range),
    readMemos(db, range),
    db.all<{ date: DateKey }>(
      sql`SELECT date FROM incompleteDays WHERE date BETWEEN ${range.from} AND ${range.to}`,
    ),
  ]);

  return (date: DateKey): DayLog => {
    const isThatDay = (row: { date: DateKey }) => row.date === date;
    return {
      date,
      foods: foods.filter(isThatDay),
      exercises: exercises.filter(isThatDay),
      body: bodies.find(isThatDay) ?? null,
      memo: memos.get(date) ?? null,
      isIncomplete: incomplete.some(isThatDay),
    };
  };
}

export async function readDays(db: Statements, range: DateRange): Promise<DayLog[]> {
  return datesIn(range).map(await readRange(db, range));
}

export async function readDay(db: Statements, date: DateKey): Promise<DayLog> {
  const logOf = await readRange(db, { from: date, to: date });
  return logOf(date);
}

export const setDayIncomplete = (db: Statements, date: DateKey, isIncomplete: boolean) =>
  db.run(
    isIncomplete
      ? sql`INSERT INTO incompleteDays VALUES (${date}) ON CONFLICT DO NOTHING`
      : sql`DELETE FROM incompleteDays WHERE date = ${date}`,
  );

export const deleteDay = (db: Database, files: PhotoFiles, date: DateKey) =>
  changePhotos(db, files, async (tx) => {
    await tx.run(sql`DELETE FROM foodEntries WHERE date = ${date}`);
    await tx.run(sql`DELETE FROM exerciseEntries WHERE date = ${date}`);
    await tx.run(sql`DELETE FROM bodyEntries WHERE date = ${date}`);
    await deleteMemoRows(tx, date);
    await setDayIncomplete(tx, date, false);
  });
