import { DATE_ORDERS, readTitle } from '../cells/day-text';
import { parseFigure } from '../cells/figure-text';
import { splitStamp } from '../cells/time-text';
import { squash } from '../cells/words';
import { MAX_COLUMNS } from '../outcomes';
import { splitTables, type Table } from '../rows/tables';
import { cellsOf, filled, turned, type Line, type Sheet } from '../sheet/sheet';
import { findTables, hasKnownHeader, runsAcross } from './find-tables';
import { applyRules, BY_CELLS, BY_COMPANY, readMealColumns } from './in-context';
import { COLUMNS, isTimed, type Meaning } from './meanings';
import { candidatesOf, nameColumns, sideBySide, type Candidate } from './name-columns';
import {
  UNNAMED,
  type Answers,
  type Ask,
  type Habit,
  type Reading,
  type TableReading,
} from './reading';
import { runsBackwards, settleMark, settleOrder } from './spellings';
import { isJapanese, nameOwners, peopleByWeight, settleUnits } from './weights';

const SAMPLE_ROWS = 400;
const ORDER_PATTERNS = { ymd: 'yymm', mdy: 'mmdd', dmy: 'ddmm' };

/** What a reading is remembered by. Empty for a file with no headings. */
export const headingsKey = ({ tables }: Pick<Reading, 'tables'>) =>
  tables
    .flatMap(({ header }) => header)
    .join('\n')
    .replaceAll('\0', '\t');

/** Sheets with the same headings are several people's or copies, unless they are named for months. */
function chooseSheets(sheets: readonly Sheet[], ask: Ask) {
  const known = sheets.filter(({ lines }) => hasKnownHeader(lines) || runsAcross(lines));
  const open = known.length > 0 ? known : sheets;
  const all = open.map((sheet) => sheets.indexOf(sheet));
  const undated = open.length > 1 ? open.filter(({ name }) => !readTitle(name)) : [];
  const kinds = new Set(undated.map(({ lines }) => headingsKey({ tables: findTables(lines) })));

  const choices = all.map((at) => ({ value: sheets[at]?.name ?? '', answer: { sheets: [at] } }));
  choices.push({ value: '', answer: { sheets: all } });
  if (kinds.size < undated.length) ask({ about: 'sheet', example: '', choices });
  return all;
}

/** The whole lines under one header, wherever in the file it stands. */
const linesUnder = (nth: number, tables: readonly Table[]) =>
  tables.flatMap(({ index, lines }) =>
    index === nth ? lines.filter(({ doubt }) => doubt !== 'cutOff') : [],
  );

/** Rows from all over a table, by which its columns are judged and shown. */
export function sampleOf(nth: number, tables: readonly Table[]) {
  const lines = linesUnder(nth, tables);
  const step = Math.ceil(lines.length / SAMPLE_ROWS);
  return lines.filter((_, index) => index < SAMPLE_ROWS / 2 || index % step === 0).map(cellsOf);
}

/** A blank counts only where the row is dated, as a title or a total is not. */
function datedCell(line: Line, at: number) {
  const text = cellsOf(line)[at]?.trim() ?? '';
  return text || /\d[/-]\d+[/-]\d/.test(line.text) ? [text] : [];
}

const holdsEntries = ({ meaning, meal }: Candidate) =>
  meaning && (COLUMNS[meaning].scale ?? meal ?? meaning === 'exercise');

function proposeTables(found: Reading['tables'], split: Table[], answers: Answers, ask: Ask) {
  const titles = split[0]?.above.map((line) => filled(cellsOf(line)).join(' ')).slice(0, -1) ?? [];
  const drafts = found.map(({ header, columns }, nth) => ({
    header,
    columns: candidatesOf(columns, sampleOf(nth, split)),
  }));
  const blocks = drafts.flatMap(({ columns }) => sideBySide(columns));
  blocks.forEach(nameColumns);
  blocks.forEach(readMealColumns);
  for (const block of blocks) applyRules(BY_COMPANY, block);

  const isGuessed = !blocks.flat().some(holdsEntries);
  if (isGuessed) for (const block of blocks) applyRules(BY_CELLS, block);
  for (const { columns } of drafts) nameOwners(columns);
  for (const block of blocks) settleUnits(block, titles, answers, ask);

  const tables = drafts.map(({ header, columns }) => ({
    header,
    columns: columns.map(({ heading, meaning, unit, meal, person }) => ({
      ...{ heading, meaning, unit, person },
      meal: meaning && isTimed(meaning) ? meal : undefined,
    })),
  }));

  const [example] = blocks
    .flat()
    .flatMap(({ meaning, texts }) => (meaning ? [] : texts.filter((text) => parseFigure(text))));
  const choices = [{ value: '', answer: { tables } }];
  if (isGuessed && example) ask({ about: 'columns', example, choices });
  return tables;
}

/** Correcting one column says nothing of another's unit, which may still have to be asked for. */
function withUnits(
  { header, columns }: TableReading,
  sample: string[][],
  answers: Answers,
  ask: Ask,
) {
  const settled = candidatesOf(columns, sample).map((each, at) => ({ ...each, ...columns[at] }));
  settleUnits(settled, [], answers, ask);
  return { header, columns: columns.map((column, at) => ({ ...column, unit: settled[at]?.unit })) };
}

/** Fills in what the user has not settled, and asks what the file leaves open. `null` if too wide. */
export async function proposeReading(
  book: readonly Sheet[],
  answers: Answers,
  recall: (headingsKey: string) => Promise<Habit | null>,
  ask: Ask,
) {
  const sheets = answers.sheets ?? chooseSheets(book, ask);
  const chosen = sheets.flatMap((index) => book[index] ?? []);
  const isAcross = answers.isAcross ?? chosen.every(({ lines }) => runsAcross(lines));
  const headers = chosen.flatMap(({ lines }) => findTables(isAcross ? turned(lines) : lines));
  const found = [...new Map(headers.map((table) => [table.header.join(), table])).values()];
  if (found.flatMap(({ columns }) => columns).length > MAX_COLUMNS) return null;
  const split = splitTables(book, { sheets, isAcross, tables: found });

  const habit = await recall(headingsKey({ tables: found }));
  const tables =
    (answers.tables ?? habit?.tables)?.map((table, nth) =>
      withUnits(table, sampleOf(nth, split), answers, ask),
    ) ?? proposeTables(found, split, answers, ask);
  const columns = tables.flatMap((table, nth) => candidatesOf(table.columns, sampleOf(nth, split)));

  /** Each text under that meaning, once. */
  function textsOf(meaning: Meaning) {
    const texts = tables.flatMap((table, nth) =>
      table.columns.flatMap((column, at) =>
        column.meaning === meaning
          ? linesUnder(nth, split).flatMap((line) => datedCell(line, at))
          : [],
      ),
    );
    return [...new Set(texts)];
  }

  const owners = columns.flatMap(({ meaning, person }) => (meaning && person) ?? []);
  const named = [...new Set([...owners, ...textsOf('person').map((name) => name || UNNAMED)])];
  const weight = columns.find(({ meaning }) => meaning === 'weight');
  const isOwnExport = columns.some(({ meaning }) => meaning === 'slot');
  const people = named.length > 0 || isOwnExport ? named : peopleByWeight(weight);
  const person = [answers.person, habit?.person].find((name) => name && people.includes(name));
  const choices = people.map((value) => ({ value, answer: { person: value } }));
  if (people.length > 1 && !person) ask({ about: 'person', example: '', choices });

  const dayTexts = [...new Set(textsOf('date').map((text) => splitStamp(text).dayText))];
  const dateHeading = squash(columns.find(({ meaning }) => meaning === 'date')?.heading ?? '');
  const stated = DATE_ORDERS.find((order) => dateHeading.includes(ORDER_PATTERNS[order]));
  const likely = habit?.order ?? stated ?? (isJapanese(columns) ? 'ymd' : undefined);
  const order = answers.order ?? settleOrder(dayTexts, likely, ask);

  const decimalMark = answers.decimalMark ?? settleMark(columns, habit?.decimalMark, ask);
  const isNewestFirst = answers.isNewestFirst ?? runsBackwards(dayTexts, order);
  const { year, turnsAfterBreak } = answers;
  const dating = { order, year, isNewestFirst, turnsAfterBreak };
  const reading: Reading = { sheets, isAcross, tables, person, decimalMark, ...dating };

  return { reading, people, samples: columns.map(({ texts }) => [...new Set(texts)].slice(0, 3)) };
}
