import type { OnProgress } from '../../backup';
import { DIARY_RANGE, isWithin } from '../../dates';
import { sum } from '../../numbers';
import { parseTime } from '../cells/time-text';
import { isSummaryLabel, remembering } from '../cells/words';
import { skipOf, type Answers, type Question, type Skip, type SkipReason } from '../outcomes';
import { pace } from '../pace';
import { settleDates, type DatedLine } from '../sheet/settle-dates';
import { settleUnits } from '../sheet/settle-units';
import type { Sheet, Table } from '../sheet/tables';
import { readBody, type FoundBody } from './read-body';
import { isExerciseAmongFoods, readExercise, type FoundExercise } from './read-exercise';
import { readFoods, type FoundFood } from './read-food';
import { textOf, type Found, type Row } from './row';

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

const YES = /^(1(\.0+)?|true|yes|y|はい|削除|[○〇])$/i;

const filledCells = ({ cells }: DatedLine) => cells.filter((cell) => cell.trim());

function isSummary(line: DatedLine) {
  const { periodRange, name } = line.table.columns;
  // In the diary's own export, "Total" can only be the name of a food or a period.
  if (periodRange && line.hasOwnDate && line.date) return false;

  const labels = [textOf(line, 'name'), textOf(line, 'meal'), textOf(line, 'time')];
  if (line.hasOwnDate && line.date) return labels.some(isSummaryLabel);

  const isUnlabelledSum = !line.hasOwnDate && name && textOf(line, 'kcal') && !labels.some(Boolean);
  return Boolean(isUnlabelledSum) || line.cells.some((cell) => isSummaryLabel(cell.trim()));
}

/** Figures alone under a day are a total or a stray, and do not take that day's date. */
const continuesDay = (line: DatedLine) =>
  line.table.meals.length > 0 ||
  (['name', 'meal', 'time', 'exercise', 'metric', 'memo'] as const).some((field) =>
    textOf(line, field),
  );

/** Why the whole line is left out, if it is. */
function faultOf(line: DatedLine): SkipReason | null {
  if (isSummary(line)) return 'summary';
  if (line.cells.slice(line.table.width).some((cell) => cell.trim())) return 'extraCells';
  if (!line.date && filledCells(line).length === 1 && line.hasOwnDate) return 'nothing';
  if (!line.date) return line.hasOwnDate ? 'badDate' : 'noDate';
  if (!line.hasOwnDate && !continuesDay(line)) return 'noDate';
  if (!isWithin(line.date, DIARY_RANGE)) return 'outsideCalendar';
  return YES.test(textOf(line, 'deleted')) ? 'deleted' : null;
}

function readRow(row: Row, findings: Findings) {
  const skippedBefore = findings.skipped.length;
  const body = readBody(row);
  const exercise = readExercise(row);
  const foods = isExerciseAmongFoods(row) ? [] : readFoods(row);
  const [text, icons] = [textOf(row, 'memo'), textOf(row, 'icons')];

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
  const timeOf = remembering(parseTime);

  function readLine(line: DatedLine) {
    function skip(reason: SkipReason, text = filledCells(line).join(', ')) {
      findings.skipped.push(skipOf(line.line, reason, text));
      return null;
    }

    const time = textOf(line, 'time');
    const isClock = /[\d０-９]/.test(time);
    const timeMin = isClock ? timeOf(time) : line.timeMin;
    const meal = textOf(line, 'meal') || (isClock ? '' : time);
    const fault = faultOf(line) ?? (isClock && timeMin === null ? 'badTime' : null);
    const { date } = line;

    if (fault) skip(fault);
    else if (date)
      readRow({ ...line, date, timeMin, meal, decimalMark: sheet.decimalMark, skip }, findings);
  }

  await inBatches(dated, (lines) => lines.forEach(readLine));
  return findings;
}
