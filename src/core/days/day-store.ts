import sql from 'sql-template-tag';
import { readBodyEntries } from '../body/body-store';
import { reweighExercise } from '../body/weight-store';
import { unmarkCycleDay } from '../cycles/cycle-store';
import type { Database, Statements } from '../db/database';
import { setListedIn } from '../db/rows';
import { readFoodEntries } from '../entries/food-entry-store';
import { readExerciseEntries } from '../exercise/exercise-store';
import { readMeasureEntries } from '../measures/measure-store';
import { deleteMemoRows, readMemos } from '../memos/memo-store';
import { groupBy } from '../numbers/group-by';
import type { NutrientKey } from '../nutrients/nutrients';
import { datesIn, type DateKey, type DateRange } from '../time/dates';
import type { DayLog } from './day';

const byDate = <Row extends { date: DateKey }>(rows: readonly Row[]) =>
  groupBy(rows, ({ date }) => date);

const readIncompleteDays = (db: Statements, { from, to }: DateRange) =>
  db.column<DateKey>(sql`SELECT date FROM incompleteDays WHERE date BETWEEN ${from} AND ${to}`);

/** The tables that `readDays` uses. */
export const DAY_TABLES = [
  'foodEntries',
  'exerciseEntries',
  'bodyEntries',
  'measureEntries',
  'incompleteDays',
  'memos',
  'memoPhotos',
] as const;

export async function readDays(
  db: Statements,
  range: DateRange,
  figures?: readonly NutrientKey[],
): Promise<DayLog[]> {
  const [foods, exercises, bodies, measures, incomplete, memos] = await Promise.all([
    readFoodEntries(db, range, figures).then(byDate),
    readExerciseEntries(db, range).then(byDate),
    readBodyEntries(db, range).then(byDate),
    readMeasureEntries(db, range).then(byDate),
    readIncompleteDays(db, range),
    readMemos(db, range),
  ]);

  return datesIn(range).map((date) => ({
    date,
    foods: foods.get(date) ?? [],
    exercises: exercises.get(date) ?? [],
    body: bodies.get(date)?.[0] ?? null,
    laterBody: bodies.get(date)?.[1] ?? null,
    measures: measures.get(date) ?? [],
    memo: memos.get(date) ?? null,
    isIncomplete: incomplete.includes(date),
  }));
}

export const setDayIncomplete = setListedIn('incompleteDays', 'date');

export const deleteDay = (db: Database, date: DateKey) =>
  db.transaction(async (tx) => {
    await tx.run(sql`DELETE FROM foodEntries WHERE date = ${date}`);
    await tx.run(sql`DELETE FROM exerciseEntries WHERE date = ${date}`);
    await tx.run(sql`DELETE FROM bodyEntries WHERE date = ${date}`);
    await tx.run(sql`DELETE FROM measureEntries WHERE date = ${date}`);
    await unmarkCycleDay(tx, date);
    await reweighExercise(tx, date);
    await deleteMemoRows(tx, date);
    await setDayIncomplete(tx, date, false);
  });
