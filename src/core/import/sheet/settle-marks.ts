import { decimalMarkIn, doubtfulMarkIn } from '../cells/figure-text';
import { COLUMN_NAMES, FIELDS } from './column-names';
import type { Column } from './heading';
import { textsOf, type Table } from './tables';

/** Whoever writes 270 without decimals would not write 1.85 as `1.850`. */
const ROUND_THOUSANDS = /^\D*\d[.,]\d\d0\D*$/;

const decimalMarksOf = ({ columns, lines }: Table) =>
  FIELDS.filter((field) => COLUMN_NAMES[field].scale)
    .flatMap((field) => textsOf(lines, columns[field]))
    .flatMap((text) => decimalMarkIn(text) ?? []);

/** How a column that can run into thousands means `2.375` and `2,375`. */
export function settleMarks(column: Column, texts: readonly string[], table: Table): Column {
  const ownMark = texts.map(decimalMarkIn).find(Boolean);
  if (ownMark) return { ...column, decimalMark: ownMark };

  // A food, a meal or an activity may come to 2 kcal, but a day does not.
  const { name, meal, exercise, burned } = table.columns;
  const isItemised = column.index === burned?.index ? exercise : (name ?? meal);
  const doubtful = texts.filter(doubtfulMarkIn);
  if (!isItemised || doubtful.length === 0) return column;
  if (doubtful.some((text) => ROUND_THOUSANDS.test(text))) return column;

  const [decimalMark, otherMark] = new Set(decimalMarksOf(table));
  if (otherMark) return { ...column, unclearMarks: ['.', ','] };
  return decimalMark ? { ...column, decimalMark } : { ...column, unclearMarks: ['.'] };
}
