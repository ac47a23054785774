import { groupBy } from '../../numbers/group-by';
import { flatMapPaced, mapInSteps, type OnProgress } from '../../tasks/progress';
import { DATE_ORDERS, dateOf, readDay, type DateOrder } from '../cells/day-text';
import { parseFigure } from '../cells/figure-text';
import { splitStamp } from '../cells/time-text';
import { isBlank, plain } from '../cells/words';
import type { Task } from '../plan/plan';
import { cellsOf, filled, MAX_COLUMNS, type Sheet } from '../sheet/sheet';
import { columnsOf, guessMeanings, type Candidate } from './columns';
import { readHeading, unitIn } from './heading';
import { COLUMNS, comesIn, type Meaning } from './meanings';
import { headingsKey, WEIGHT_UNITS } from './reading';
import type { Answers, Ask, Habit, Reading } from './reading';
import { chooseSheets, runsAcross, splitTables, type Table } from './tables';

const SAMPLE_ROWS = 100;
/** One `1.240` among thousands of whole numbers may be all that shows the decimal mark. */
const MAY_BE_THOUSANDS = /\b\d[.,]\d{3}(?!\d)/;
const USUAL_FIGURES = ['bodyFat', 'fatMass', 'kcal', 'steps', 'weight'] as const;

/** The columns under one header, with their first cells and others from all over as a sample. */
async function sampleOf(tables: Table[], pause: OnProgress) {
  const { header = [], headings = [] } = tables[0] ?? {};
  const lines = tables.flatMap((table) => table.lines);
  const step = Math.ceil(lines.length / SAMPLE_ROWS);
  let spare = SAMPLE_ROWS;
  const isSampled = (text: string, index: number) =>
    index < SAMPLE_ROWS || index % step === 0 || (MAY_BE_THOUSANDS.test(text) && (spare -= 1) > 0);
  const rows = await flatMapPaced(lines, pause, (line, index) =>
    isSampled(line.text, index) && line.doubt !== 'cutOff' ? [cellsOf(line)] : [],
  );

  function candidateOf([index, heading]: [number, string]): Candidate {
    const texts = rows.map((row) => row[index]?.trim() ?? '').filter((text) => !isBlank(text));
    return { heading, meaning: null, ...readHeading(heading, true), texts };
  }
  return { header, columns: await mapInSteps([...headings.entries()], candidateOf, pause) };
}

/** "Units: lb", "Weights (kg)" or "Weight in stones", but not "Goal: lose 5 kg" or "St Mary's". */
const STATED_UNIT = /(?:units?|単位|\bin\b|[([])[\s:=]*(\p{L}+)(?:[)\]]|$)/u;

const isJapanese = (columns: Candidate[]) =>
  columns.some(({ heading, meaning }) => meaning && /[ぁ-ヿ一-鿿]/.test(heading));

const textsOf = (columns: Candidate[], ...meanings: Meaning[]) =>
  columnsOf(columns, ...meanings).flatMap(({ texts }) => texts);

/** Strava counts seconds without saying so. */
const isInSeconds = ({ name, texts }: Candidate) =>
  name === 'elapsedtime' && texts.some((text) => Number(text) > 600);

/** The one value that is given, if there is one and no other. */
function theOnly<Value>(values: readonly (Value | undefined)[]) {
  const given = [...new Set(values)].filter(Boolean);
  return given.length === 1 ? given[0] : undefined;
}

/** Gives the weights the unit that a cell, another column or a title shows. */
function settleUnits(columns: Candidate[], titles: string[], answers: Answers, ask: Ask) {
  const find = (meaning: Meaning) => columnsOf(columns, meaning)[0];
  const weight = find('weight') ?? (find('metric') && find('amount'));
  const masses = columns.filter((each) => each === weight || comesIn(each.meaning, 'kg'));

  const inCells = textsOf(columns, 'unit').map(unitIn);
  const inTitles = titles.map((title) => unitIn(STATED_UNIT.exec(plain(title))?.[1] ?? ''));
  const own = masses.flatMap(({ unit, texts }) => unit ?? texts.map(unitIn));
  const stated = theOnly([...own, ...inCells, ...inTitles].filter((it) => comesIn('weight', it)));
  const words = [weight?.name, ...titles].join();
  const isNamed = weight?.meal ?? find('metric') ?? /体重|weight/.exec(words);
  const unit = stated ?? (isNamed && isJapanese(columns) ? 'kg' : answers.unit);

  for (const column of masses) column.unit ??= unit;
  if (weight?.unit === 'g') weight.meaning = find('amount') ? null : 'amount';
  if (!weight || weight.unit || find('slot') || inCells.includes('kg')) return;

  const example = weight.texts.find((text) => parseFigure(text)?.value && !unitIn(text));
  const units = WEIGHT_UNITS.filter((each) => each !== 'g' || find('name'));
  if (example) ask('unit', example, units);
}

/** The order that the dates prove, or else the one that is remembered or Japanese, if they allow it. */
function settleOrder(columns: Candidate[], habit: Habit | null, ask: Ask) {
  const texts = textsOf(columns, 'date', 'outline').map((text) => splitStamp(text).dayText);
  const written = [...new Set(texts)].map((example) => ({ example, ...readDay(example) }));
  const dates = written.filter((days) => days.ymd ?? days.mdy ?? days.dmy);
  const likely = habit?.order ?? (isJapanese(columns) ? 'ymd' : undefined);
  const possible = DATE_ORDERS.filter((order) => dates.every((days) => days[order]));

  // Nearly any 11/2/26 could be in 2011. It is not, if that scatters the file over more months.
  const monthsIn = (order: DateOrder) =>
    new Set(dates.map((days) => [days[order]?.year, days[order]?.month].join())).size;
  const fitting = possible.filter(
    (order) => order !== 'ymd' || possible.every((other) => monthsIn(other) >= monthsIn(order)),
  );
  if (likely && fitting.includes(likely)) return likely;

  // Where the dates contradict one another, every order is still open.
  const open = fitting.length > 0 ? fitting : DATE_ORDERS;

  for (const days of dates) {
    const dateIn = (order: DateOrder) => dateOf(days[order] ?? {}) ?? '';
    const orders = new Map(open.filter(dateIn).map((order) => [dateIn(order), order]));
    if (orders.size > 1) ask('order', days.example, [...orders.values()], dateIn);
  }
  return open[0];
}

/** The mark of `61,5` or `1,240.5`. Before exactly three digits, it might group thousands. */
const decimalMarkIn = (text: string) => /([.,])(\d\d?|\d{4,})\D*$/.exec(text)?.[1];

/** Other figures can show `2.375` kcal to be thousands, but only other kcal that it is a mere 2. */
function settleMark(columns: Candidate[], habit: Habit | null, ask: Ask): '.' | ',' {
  const large = textsOf(columns, 'kcal', 'burned', 'steps');
  const certain = theOnly(large.map(decimalMarkIn)) ?? habit?.decimalMark;
  const figures = columns.filter(({ meaning }) => meaning && COLUMNS[meaning].units[0]);
  const seen = theOnly(figures.flatMap(({ texts }) => texts.slice(0, 20).map(decimalMarkIn)));
  const mark = (certain ?? seen) === ',' ? ',' : '.';

  const valueOf = (text: string, marks: string) => String(parseFigure(text, marks)?.value);
  const example = !certain && large.find((text) => valueOf(text, mark) !== valueOf(text, ''));
  if (example) ask('decimalMark', example, ['.', ','], (each) => valueOf(example, each));
  return mark;
}

/** Fills in what the user has not settled, and asks what the file leaves open. */
export async function proposeReading(book: Sheet[], answers: Answers, task: Task) {
  const { ask, diary, onProgress } = task;
  const pause = () => onProgress(0);
  const sheets = answers.sheets ?? (book.length > 1 ? chooseSheets(book, ask) : [0]);
  const chosen = sheets.flatMap((index) => book[index] ?? []);
  const isAcross = answers.isAcross ?? chosen.every(({ lines }) => runsAcross(lines));

  const split = (sheet: Sheet) => splitTables(sheet, isAcross, pause);
  const found = (await mapInSteps(chosen, split, pause)).flat();
  if (found.every(({ lines }) => lines.length === 0)) return { cause: 'empty' } as const;

  const kinds = [...groupBy(found, headingsKey).values()];
  const headings = kinds.flatMap(([first]) => first?.headings);
  if (headings.length > MAX_COLUMNS) return { cause: 'tooWide' } as const;

  const tables = await mapInSteps(kinds, (alike) => sampleOf(alike, pause), pause);
  const columns = tables.flatMap((table) => table.columns);

  const habit = await diary.recall(headingsKey(...tables));
  const settled = (answers.tables ?? habit?.tables)?.flatMap((table) => table.columns);
  settled?.forEach(({ meaning, unit, meal }, at) =>
    Object.assign(columns[at] ?? {}, { meaning, unit, meal }),
  );
  if (!settled && !tables.map((it) => guessMeanings(it.columns, !tables[1])).includes(true)) {
    // Small figures are counts or the numbers of rows.
    const open = columns.find((it) => !it.meaning && Number(parseFigure(it.texts[0])?.value) >= 5);
    const usual = USUAL_FIGURES.filter((meaning) => !open?.unit || comesIn(meaning, open.unit));
    const choices = [...(columnsOf(columns, 'name')[0] ? ['kcal' as const] : usual), null];
    if (open && answers.leftover !== undefined) open.meaning = answers.leftover;
    else if (open) ask('leftover', open.texts[0] ?? '', choices, (meaning) => meaning ?? '');
  }

  // Correcting one column says nothing of another's unit, which may still have to be asked for.
  const titles = found[0]?.above.slice(0, -1).map((line) => filled(cellsOf(line)).join(' ')) ?? [];
  for (const table of tables) settleUnits(table.columns, titles, answers, ask);
  for (const column of columns.filter(isInSeconds)) column.unit ??= 's';
  await pause();

  const order = answers.order ?? settleOrder(columns, habit, ask);
  const decimalMark = answers.decimalMark ?? settleMark(columns, habit, ask);
  const person = answers.person ?? habit?.person;
  const reading: Reading = { ...answers, sheets, isAcross, tables, order, decimalMark, person };
  return { reading, found, samples: columns.map(({ texts }) => [...new Set(texts)].slice(0, 3)) };
}
