import sql from 'sql-template-tag';
import { readBodyEntries } from '../body/body-store';
import { reweighExercise } from '../body/weight-store';
import { unmarkCycleDay } from '../cycles/cycle-store';
import type { Database, Statements } from '../db/database';
import { setListedIn } from '../db/rows';
import { readFoodEntries } from '../entries/food-entry-store';
import { readKcalSums } from '../entries/sums-store';
import { readExerciseEntries } from '../exercise/exercise-store';
import { readMeasureEntries } from '../measures/measure-store';
import { deleteMemoRows, readMemos } from '../memos/memo-store';
import { groupBy } from '../numbers/group-by';
import { datesIn, type DateKey, type DateRange } from '../time/dates';
import type { DayLog, DayOutline, DaySums } from './day';

const byDate = <Row extends { date: DateKey }>(rows: readonly Row[]) =>
  groupBy(rows, ({ date }) => date);

const readIncompleteDays = (db: Statements, { from, to }: DateRange) =>
  db.column<DateKey>(sql`SELECT date FROM incompleteDays WHERE date BETWEEN ${from} AND ${to}`);

/** Each day of a range, with all that is judged beside its food. */
export async function readDayRecords(db: Statements, range: DateRange) {
  const [exercises, bodies, incomplete] = await Promise.all([
    readExerciseEntries(db, range).then(byDate),
    readBodyEntries(db, range).then(byDate),
    readIncompleteDays(db, range),
  ]);

  return datesIn(range).map((date) => ({
    date,
    exercises: exercises.get(date) ?? [],
    body: bodies.get(date)?.[0] ?? null,
    laterBody: bodies.get(date)?.[1] ?? null,
    isIncomplete: incomplete.includes(date),
  }));
}

/** The tables that `readDaySums` uses. */
export const SUMS_TABLES = [
  'foodEntries',
  'exerciseEntries',
  'bodyEntries',
  'incompleteDays',
] as const;

export async function readDaySums(db: Statements, range: DateRange): Promise<DaySums[]> {
  const [days, sums] = await Promise.all([readDayRecords(db, range), readKcalSums(db, range)]);
  const kcalOn = new Map(sums.map(([date, kcal]) => [date, kcal]));

  return days.map((day) => ({ ...day, foodKcal: kcalOn.get(day.date) ?? null }));
}

/** The tables that `readDays` and `readDayOutlines` use. */
export const DAY_TABLES = [...SUMS_TABLES, 'measureEntries', 'memos', 'memoPhotos'] as const;

async function withMeasuresAndMemos<Day extends { date: DateKey }>(
  db: Statements,
  range: DateRange,
  reading: Promise<Day[]>,
) {
  const [days, measures, memos] = await Promise.all([
    reading,
    readMeasureEntries(db, range).then(byDate),
    readMemos(db, range),
  ]);

  return days.map((day) => ({
    ...day,
    measures: measures.get(day.date) ?? [],
    memo: memos.get(day.date) ?? null,
  }));
}

export const readDayOutlines = (db: Statements, range: DateRange): Promise<DayOutline[]> =>
  withMeasuresAndMemos(db, range, readDaySums(db, range));

export async function readDays(db: Statements, range: DateRange): Promise<DayLog[]> {
  const [days, foods] = await Promise.all([
    withMeasuresAndMemos(db, range, readDayRecords(db, range)),
    readFoodEntries(db, range).then(byDate),
  ]);

  return days.map((day) => ({ ...day, foods: foods.get(day.date) ?? [] }));
}

export async function readDay(db: Statements, date: DateKey): Promise<DayLog> {
  const [log] = await readDays(db, { from: date, to: date });
  if (!log) throw new Error('A range always has its first day');
  return log;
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
