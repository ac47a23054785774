import { groupBy } from '../../numbers/group-by';
import { parseFigure } from '../cells/figure-text';
import { isBlank } from '../cells/words';
import { filled } from '../sheet/sheet';
import { rankOf, readHeading, type Heading } from './heading';
import { isTimed, MEANINGS, type Meaning } from './meanings';
import type { Column } from './reading';

/** A column while its meaning is being worked out. `texts` is a sample of its cells. */
export type Candidate = Column & Heading & { texts: string[] };

/** The one value that is given, if there is one and no other. */
export function theOnly<Value>(values: readonly (Value | undefined)[]) {
  const given = [...new Set(values)].filter(Boolean);
  return given.length === 1 ? given[0] : undefined;
}

export const candidatesOf = (columns: readonly Column[], rows: readonly string[][]) =>
  columns.map((column, index): Candidate => {
    const texts = filled(rows.map((row) => row[index] ?? '')).filter((text) => !isBlank(text));
    return { ...column, ...readHeading(column.heading), texts };
  });

export const unitOfCells = ({ texts }: Candidate) =>
  theOnly(texts.map((text) => (/\D$/.test(text) ? parseFigure(text)?.unit : undefined)));

/** Several weights may be several people's, and a meal may have several dishes. */
const mayRepeat = ({ meaning, meal }: Candidate) =>
  meaning === 'weight' || meaning === 'bodyFat' || meal !== undefined;

function give(meaning: Meaning, columns: readonly Candidate[], rank: (of: Candidate) => number) {
  const open = columns.filter((column) => !column.meaning && rank(column) < Infinity);

  for (const rivals of groupBy(open, ({ meal }) => isTimed(meaning) && meal).values()) {
    const best = rivals.reduce((a, b) => (rank(b) < rank(a) ? b : a));
    best.meaning = meaning;
    const equals = rivals.filter((other) => rank(other) === rank(best) && other.unit === best.unit);
    if (mayRepeat(best)) for (const equal of equals) equal.meaning = meaning;
  }
}

/** Apps give these as a share of a daily value, without saying so. */
const OFTEN_IN_PERCENT = /^(iron|calcium|vitamin[ac])$/;

/** Gives each meaning to the column whose heading names it best. */
export function nameColumns(columns: readonly Candidate[]) {
  const clear = columns.filter(({ name, unit }) => unit ?? !OFTEN_IN_PERCENT.test(name));
  for (const meaning of MEANINGS) give(meaning, clear, (column) => rankOf(meaning, column));

  for (const meaning of ['weight', 'bodyFat'] as const) {
    if (columns.some((column) => column.meaning === meaning)) continue;
    give(meaning, columns, (column) =>
      rankOf(meaning, { ...column, name: column.looseName ?? '' }),
    );
  }
}

/** Tables that stand side by side each start at their date. */
export function sideBySide(columns: readonly Candidate[]): Candidate[][] {
  const date = columns.find((column) => rankOf('date', column) < Infinity);
  const [, ...starts] = columns.flatMap(({ name }, index) => (name === date?.name ? index : []));

  return [0, ...starts].map((start, nth) => columns.slice(start, starts[nth]));
}
