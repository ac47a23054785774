import { roundTo, type NumberRange } from '../../numbers/numbers';
import type { DateKey } from '../../time/dates';
import { doubtfulMarkIn, parseFigure } from '../cells/figure-text';
import { isBlank } from '../cells/words';
import type { SkipReason } from '../outcomes';
import { COLUMN_NAMES, IN_THOUSANDS, type Field } from '../sheet/column-names';
import type { Column } from '../sheet/heading';
import type { DatedLine } from '../sheet/settle-dates';
import { cellAt } from '../sheet/tables';

/** A line whose date is good. */
export interface Row extends DatedLine {
  date: DateKey;
  /** The meal or the time of day in words, such as Lunch or 朝. May be empty. */
  meal: string;
  /** Notes what is left out. Without a text, the row stands for itself. */
  skip(reason: SkipReason, text?: string): null;
}

/** Where in the file something was found. */
export interface Found {
  line: number;
  date: DateKey;
}

/** Longer than any name in the catalogue. */
export const NAME_MAX_LENGTH = 300;

/** As many as a spreadsheet keeps when it saves a figure again. */
export const DECIMALS = 4;

export const textOf = (row: DatedLine, field: Field) => cellAt(row, row.table.columns[field]);

const hasUnclearMark = (row: Row, column?: Column) =>
  column?.unclearMarks?.includes(doubtfulMarkIn(cellAt(row, column)) ?? '');

/** A cell in the diary's own unit. `null` if it is blank, and `NaN` if it is no such figure. */
export function measure(row: Row, field: Field, column = row.table.columns[field]) {
  const text = cellAt(row, column);
  if (text === '') return null;
  if (hasUnclearMark(row, column)) return NaN;

  const groupMarks = IN_THOUSANDS.includes(field)
    ? '.,'.replace(column?.decimalMark ?? '', '')
    : '';
  const figure = parseFigure(text, groupMarks);
  if (!figure) return isBlank(text) ? null : NaN;

  const unit = figure.unit ?? column?.unit;
  return figure.value * (unit ? (COLUMN_NAMES[field].scale?.[unit] ?? NaN) : 1);
}

export function within(value: number, { min, max, decimals }: NumberRange): number | null {
  const rounded = roundTo(value, decimals);
  return rounded >= min && rounded <= max ? rounded : null;
}

/** Notes that a cell is left out, under its heading. */
export const skipCell = (row: Row, reason: SkipReason, column?: Column) =>
  row.skip(
    hasUnclearMark(row, column) ? 'unclearMark' : reason,
    `${column?.title ?? ''}: ${cellAt(row, column)}`,
  );

/** A figure without which there is no entry. */
export const essential = (row: Row, value: number, range: NumberRange, column?: Column) =>
  within(value, range) ?? skipCell(row, Number.isNaN(value) ? 'notANumber' : 'outOfRange', column);

/** A figure that an entry can do without. */
export const detail = (row: Row, value: number | null, range: NumberRange, column?: Column) =>
  value === null ? null : (within(value, range) ?? skipCell(row, 'detailLeftOut', column));

export const detailOf = (row: Row, field: Field, range: NumberRange) =>
  detail(row, measure(row, field), range, row.table.columns[field]);
