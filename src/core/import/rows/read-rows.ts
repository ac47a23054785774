import { sum } from '../../numbers/numbers';
import { pace, type OnProgress } from '../../tasks/progress';
import { parseTime, splitStamp } from '../cells/time-text';
import { isBlank, remembering } from '../cells/words';
import { skipOf, type Answers, type Question, type Skip, type SkipReason } from '../outcomes';
import { settleDates, type DatedLine } from '../sheet/settle-dates';
import { settleUnits } from '../sheet/settle-units';
import type { Sheet, Table } from '../sheet/tables';
import { faultOf, filledCells } from './faults';
import { readBody, type FoundBody } from './read-body';
import { isExerciseAmongFoods, readExercise, type FoundExercise } from './read-exercise';
import { readFoods, type FoundFood } from './read-food';
import { textOf, type Found, type Row } from './row';
import { isUnlabelledTotal } from './unlabelled-total';

export interface FoundMemo extends Found {
  text: string;
  icons: string;
}

/** All that a file holds, before it is compared with the diary. */
export interface Findings {
  body: FoundBody[];
  food: FoundFood[];
  exercise: FoundExercise[];
  memos: FoundMemo[];
  skipped: Skip[];
}

/** Some apps write a dash for no remark. In the diary's own export, it is what the user wrote. */
function remarkOf(row: Row) {
  const text = textOf(row, 'memo');
  return !row.table.columns.icons && isBlank(text) ? '' : text;
}

function readRow(row: Row, findings: Findings) {
  const skippedBefore = findings.skipped.length;
  const body = readBody(row);
  const exercise = readExercise(row);
  const isTotal = isUnlabelledTotal(row, findings.food);
  const foods = isTotal || isExerciseAmongFoods(row) ? [] : readFoods(row);
  const [text, icons] = [remarkOf(row), textOf(row, 'icons')];

  if (isTotal) row.skip('summary');
  if (body) findings.body.push(body);
  if (exercise) findings.exercise.push(exercise);
  if (text || icons) findings.memos.push({ line: row.line, date: row.date, text, icons });
  findings.food.push(...foods);

  const isEmpty = !body && !exercise && !text && !icons && foods.length === 0;
  if (isEmpty && findings.skipped.length === skippedBefore) row.skip('nothing');
}

export async function readRows(
  sheet: Sheet,
  answers: Answers,
  onProgress: OnProgress,
): Promise<Findings | Question> {
  const tables: Table[] = [];
  for (const table of sheet.tables) {
    const settled = settleUnits(table, sheet.titles, answers);
    if ('about' in settled) return settled;
    tables.push(settled);
  }

  // Every line is gone through twice: for its date, and then for its entries.
  const inBatches = pace(2 * sum(tables.map(({ lines }) => lines.length)), onProgress);
  const dated = await settleDates({ ...sheet, tables }, answers, inBatches);
  if ('about' in dated) return dated;

  const findings: Findings = { body: [], food: [], exercise: [], memos: [], skipped: [] };
  const timeOf = remembering((cell) => parseTime(cell) ?? splitStamp(cell).timeMin);

  function rowOf(line: DatedLine): Row | null {
    function skip(reason: SkipReason, text = filledCells(line).join(', ')) {
      findings.skipped.push(skipOf(line.line, reason, text));
      return null;
    }

    const { date } = line;
    const fault = faultOf(line);
    if (fault !== null || date === null) return skip(fault ?? 'noDate');

    const time = textOf(line, 'time');
    const isClock = /[\d０-９]/.test(time);
    const timeMin = isClock ? (timeOf(time) ?? skip('detailLeftOut', time)) : line.timeMin;
    const meal = textOf(line, 'meal') || (isClock ? '' : time);

    return { ...line, date, timeMin, meal, skip };
  }

  await inBatches(dated, (lines) => {
    for (const row of lines.map(rowOf)) if (row) readRow(row, findings);
  });
  return findings;
}
