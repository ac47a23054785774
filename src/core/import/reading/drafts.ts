import { flatMapPaced, mapInSteps, type OnProgress } from '../../tasks/progress';
import { parseFigure } from '../cells/figure-text';
import { isBlank } from '../cells/words';
import { cellsOf } from '../sheet/sheet';
import { nameColumns, unitOf, type Candidate } from './candidates';
import { readHeading } from './heading';
import { applyRules, BY_CELLS, BY_COMPANY, pairMeals } from './in-context';
import { COLUMNS, unitsOf, type Meaning } from './meanings';
import { tableSchema, type Ask } from './reading';
import type { Table } from './tables';

const SAMPLE_ROWS = 100;
/** One `1.240` among thousands of whole numbers may be all that shows the decimal mark. */
const MAY_BE_THOUSANDS = /\b\d[.,]\d{3}(?!\d)/;

/** The tables under one header, with their first rows and others from all over as a sample. */
export async function draftOf(tables: Table[], pause: OnProgress) {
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
    return { heading, meaning: null, ...readHeading(heading), texts };
  }
  return { header, columns: await mapInSteps([...headings.entries()], candidateOf, pause) };
}

export type Draft = Awaited<ReturnType<typeof draftOf>>;

/** Tells whether a heading named something that the diary records. */
export function guessMeanings(drafts: readonly Draft[]) {
  for (const { columns } of drafts) {
    nameColumns(columns);
    applyRules(BY_COMPANY, columns);
    pairMeals(columns);
  }
  const holdsEntries = ({ meaning, meal }: Candidate) =>
    meaning && (COLUMNS[meaning].scale ?? meal ?? meaning === 'exercise');
  const isNamed = drafts.some(({ columns }) => columns.some(holdsEntries));

  if (!isNamed) for (const { columns } of drafts) applyRules(BY_CELLS, columns);
  return isNamed;
}

const USUAL_SIZES: [Meaning, least: number, most: number][] = [
  ['bodyFat', 0, 70],
  ['fatMass', 0, 100],
  ['weight', 20, 400],
  ['kcal', 70, 10_000],
  ['steps', 400, Infinity],
];

/** Offers what the first column of figures that is left over may hold. Small counts are passed by. */
export function askAboutLeftover(drafts: readonly Draft[], ask: Ask) {
  const all = drafts.flatMap(({ columns }) => columns);
  const sizeOf = ({ texts }: Candidate) => parseFigure(texts[0] ?? '', '.')?.value ?? 0;
  const open = all.find((column) => !column.meaning && sizeOf(column) >= 5);
  if (!open) return;

  const [size, unit] = [sizeOf(open), unitOf(open)];
  const fitting = USUAL_SIZES.flatMap(([meaning, least, most]) =>
    size >= least && size <= most && (!unit || unitsOf(meaning).includes(unit)) ? meaning : [],
  );
  const has = (meaning: Meaning) => all.some((column) => column.meaning === meaning);
  const likely = has('name') && !has('kcal') ? ['kcal'] : fitting;

  const choices = [...likely, null].map((meaning) => {
    const named = (column: Candidate) => (column === open ? { ...column, meaning } : column);
    const tables = drafts.map((each) =>
      tableSchema.parse({ ...each, columns: each.columns.map(named) }),
    );
    return { value: meaning ?? '', answer: { tables } };
  });
  ask({ about: 'columns', example: open.texts[0] ?? '', choices });
}
