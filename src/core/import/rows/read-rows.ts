import { sum } from '../../numbers/numbers';
import { pace, type OnProgress } from '../../tasks/progress';
import type { DateKey } from '../../time/dates';
import { diaryDateAt } from '../../time/diary-time';
import { MINUTES_PER_DAY } from '../../time/time-of-day';
import { readTitle } from '../cells/day-text';
import { parseTime, splitStamp } from '../cells/time-text';
import { isBlank, remembering } from '../cells/words';
import { EXCERPT_LENGTH, type Skip, type SkipReason } from '../outcomes';
import type { Ask, Reading } from '../reading/reading';
import { otherMark } from '../reading/spellings';
import { cellsOf, filled, type Line, type Sheet } from '../sheet/sheet';
import { createDating, type Dating } from './dating';
import { faultOf, isSomeoneElse } from './faults';
import { flattenOutline } from './outline';
import { readCycleMark, readMeasures, readWeighIn, withMetric } from './read-body';
import { readExercise } from './read-exercise';
import { readFoods } from './read-food';
import { textOf, type Cells, type Row } from './row';
import { layoutsOf, splitTables, type Layout } from './tables';

/** Some apps write a dash for no remark. In the diary's own export, it is what the user wrote. */
function readMemo(row: Row) {
  const [remark, icons] = [textOf(row, 'memo'), textOf(row, 'icons')];
  const text = !row.columns.icons && isBlank(remark) ? '' : remark;
  return text || icons ? [{ line: row.line, date: row.date, text, icons }] : [];
}

const entriesOf = (row: Row, meals: Row[]) => ({
  body: [row, ...meals].flatMap(readWeighIn),
  measures: [row, ...meals].flatMap(readMeasures),
  food: readFoods(row, meals),
  exercise: [readExercise(row) ?? []].flat(),
  cycles: readCycleMark(row),
  memos: readMemo(row),
});

type Entries = ReturnType<typeof entriesOf>;

/** All that a file holds, before it is compared with the diary. */
export interface Findings extends Entries {
  skipped: Skip[];
  /** A last line that may be cut off. */
  doubted?: Line;
  /** The first date that was written without its year. */
  firstWithoutYear?: DateKey;
}

/** Libra and people leave a closing remark unquoted, so a separator inside it makes more cells. */
function withWholeRemark(cells: string[], { columns: { memo } }: Layout, width: number) {
  if (memo?.index !== width - 1 || !/^\p{L}/u.test(cells[memo.index] ?? '')) return cells;
  return [...cells.slice(0, memo.index), cells.slice(memo.index).filter(Boolean).join(',')];
}

function isTitle(cells: readonly string[], isDated: boolean) {
  const [first = '', second] = filled(cells);
  // A bare 2026 further to the right is a sum of kcal.
  const mayBe = !(second && isDated) && (/\D/.test(first) || cells[0] === first);
  const title = mayBe ? readTitle(first) : undefined;
  return title && (!second || title.isPlain);
}

interface Part {
  layout: Layout;
  dating: Dating;
  width: number;
  /** Another layout shares its lines. */
  isBeside: boolean;
}

export async function readRows(
  book: readonly Sheet[],
  reading: Reading,
  { today, dayEndMin, ask }: { today: DateKey; dayEndMin: number; ask: Ask },
  onProgress: OnProgress,
): Promise<Findings> {
  const entries: Entries = {
    body: [],
    measures: [],
    food: [],
    exercise: [],
    cycles: [],
    memos: [],
  };
  const found: Findings = { ...entries, skipped: [] };
  const timeOf = remembering((cell) => parseTime(cell) ?? splitStamp(cell).timeMin);
  const groupMark = otherMark(reading.decimalMark);

  function momentOf(row: Cells & Pick<Row, 'skip'>, wallDate: DateKey, stampMin: number | null) {
    const time = textOf(row, 'time');
    const isClock = /[\d０-９]/.test(time);
    const clockMin = isClock ? (timeOf(time) ?? row.skip('detailLeftOut', time)) : stampMin;
    const meal = textOf(row, 'slot') || textOf(row, 'meal') || (isClock ? '' : time);

    // A row with a meal is dated by its diary's day already, and 00:00 sharp stands for no time.
    const date = clockMin && !meal ? diaryDateAt(wallDate, clockMin, dayEndMin) : wallDate;
    const timeMin = clockMin && clockMin + (date === wallDate ? 0 : MINUTES_PER_DAY);
    return { date, timeMin, meal };
  }

  let loneDate: Skip | undefined;

  function readLine(source: Line, { layout, dating, width, isBeside }: Part) {
    const [{ line, doubt }, { columns }] = [source, layout];
    const cells = withWholeRemark(cellsOf(source), layout, width);
    const part = { cells, columns };
    if (doubt) found.doubted = source;

    function skip(cause: SkipReason, text = filled(cells).join(', ')) {
      const reason = doubt === 'cutOff' && cause !== 'summary' ? doubt : cause;
      const skipped = { line, reason, text: text.slice(0, EXCERPT_LENGTH) };
      const last = found.skipped.at(-1);
      if (last?.line !== line || last.text !== skipped.text) found.skipped.push(skipped);
      return null;
    }

    const dated = dating.dateOfLine(part);
    if (dated.lacksYear && dated.date) found.firstWithoutYear ??= dated.date;

    // A date or a month by itself heads the lines beneath it.
    if (!dated.isWritten && loneDate && found.skipped.at(-1) === loneDate) found.skipped.pop();
    const skippedBefore = found.skipped.length;
    if (isTitle(cells, dated.isWritten && dated.date !== null)) {
      dating.noteTitles(cells, layout);
      return null;
    }
    if (dated.isWritten && filled(cells).length === 1) {
      skip('nothing');
      loneDate = dated.date ? found.skipped.at(-1) : undefined;
      return null;
    }
    if (isBeside && !layout.own.some((index) => cells[index]?.trim())) return null;

    const fault = faultOf(part, dated, layout);
    if (fault !== null || !dated.date) return skip(fault ?? 'noDate');
    if (filled(cells.slice(width)).length > 0) return skip('extraCells');
    if (reading.person && isSomeoneElse(part, reading.person)) return skip('someoneElse');

    const moment = momentOf({ ...part, skip }, dated.date, dated.timeMin);
    const row = withMetric({ line, cells, columns, groupMark, skip, ...moment });
    const meals = layout.meals.map((own) => ({ ...row, ...own, timeMin: null }));
    const read = Object.entries(entriesOf(row, meals)).filter(([, list]) => list.length > 0);

    for (const [subject, list] of read)
      (entries[subject as keyof Entries] as unknown[]).push(...list);
    return read.length === 0 && found.skipped.length === skippedBefore ? skip('nothing') : null;
  }

  const tables = splitTables(book, reading);
  const inBatches = pace(sum(tables.map(({ lines }) => lines.length)), onProgress);
  const datings: Dating[] = [];

  for (const { index, above, lines: written } of tables) {
    const { columns, lines } = flattenOutline(reading.tables[index]?.columns ?? [], written);
    const parts = layoutsOf(columns, reading.person).map((layout, nth, all): Part => {
      const dating = (datings[nth] ??= createDating(reading, today, ask));
      for (const title of above) dating.noteTitles(cellsOf(title), layout);
      return { layout, dating, width: columns.length, isBeside: all.length > 1 };
    });

    await inBatches(lines, (batch) => {
      for (const line of batch) for (const part of parts) readLine(line, part);
    });
  }
  return found;
}
