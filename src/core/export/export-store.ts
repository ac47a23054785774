import sql, { empty, join, raw } from 'sql-template-tag';
import { readBodyEntries } from '../body/body-store';
import { readCycleMarks } from '../cycles/cycle-store';
import { readDays } from '../days/day-store';
import type { Statements } from '../db/database';
import { readFoodEntries } from '../entries/food-entry-store';
import { readExerciseEntries } from '../exercise/exercise-store';
import { readMeasureEntries } from '../measures/measure-store';
import { readMemoNotes } from '../memos/memo-store';
import { countSteps, type OnProgress } from '../tasks/progress';
import { rangeOfMonth, splitRange, type DateRange, type MonthKey } from '../time/dates';
import { csvHeader, csvLines, csvRows, type CsvContext } from './csv';
import { withoutPeriodStamps, type Selection } from './selection';
import { CSV_FILES, SUBJECT_TABLES, type CsvFile, type Entries, type Subject } from './subjects';
import { totalCells } from './totals';

type Readers = { [Kind in Subject]: (db: Statements, range: DateRange) => Promise<Entries[Kind]> };

export const readEntries: Readers = {
  food: readFoodEntries,
  exercise: readExerciseEntries,
  body: readBodyEntries,
  measures: readMeasureEntries,
  cycles: readCycleMarks,
  memos: readMemoNotes,
};

/** The date of each of a file's rows. */
function datesOf(file: CsvFile, { range, withCycles }: Selection) {
  const subjects = file === 'totals' ? (['food', 'exercise', 'body'] as const) : [file];
  const discreet = {
    cycles: sql`AND false`,
    memos: sql`AND (text <> '' OR icons <> '["period"]')`,
  };
  const condition = !withCycles && (file === 'cycles' || file === 'memos') ? discreet[file] : empty;

  const selects = subjects.map(
    (subject) => sql`
      SELECT date FROM ${raw(SUBJECT_TABLES[subject])}
      WHERE date BETWEEN ${range.from} AND ${range.to} ${condition}`,
  );
  return join(selects, ' UNION ');
}

export function countRows(db: Statements, selection: Selection) {
  const count = (file: CsvFile) =>
    sql`(SELECT count(*) FROM (${datesOf(file, selection)})) AS ${raw(file)}`;
  return db.first<Record<CsvFile, number>>(sql`SELECT ${join(CSV_FILES.map(count))}`);
}

async function readCsvRows(
  db: Statements,
  file: CsvFile,
  { range, withCycles }: Selection,
  context: CsvContext,
) {
  if (file === 'totals') {
    const days = await readDays(db, range);
    const logged = days.filter(({ foods, exercises, body }) => foods[0] ?? exercises[0] ?? body);
    return csvLines(logged.map((day) => totalCells(day, context)));
  }
  if (file === 'memos' && !withCycles) {
    return csvRows(file, withoutPeriodStamps(await readMemoNotes(db, range)), context);
  }
  return csvRows(file, await readEntries[file](db, range), context);
}

const DAYS_AT_A_TIME = 8;

/** Goes a few days at a time, so that years of entries neither fill the memory nor hold the thread. */
export async function writeCsv(
  db: Statements,
  { file, ...selection }: Selection & { file: CsvFile },
  context: CsvContext,
  append: (text: string) => Promise<void>,
  onProgress: OnProgress,
) {
  const months = await db.column<MonthKey>(
    sql`SELECT DISTINCT substr(date, 1, 7) FROM (${datesOf(file, selection)}) ORDER BY 1`,
  );
  const onMonth = countSteps(months.length, onProgress);
  await append(csvHeader(file, context.words));

  for (const month of months.map(rangeOfMonth)) {
    const { from, to } = selection.range;
    const range = {
      from: from > month.from ? from : month.from,
      to: to < month.to ? to : month.to,
    };
    for (const part of splitRange(range, DAYS_AT_A_TIME)) {
      await append(await readCsvRows(db, file, { ...selection, range: part }, context));
    }
    await onMonth();
  }
}
