import { roundTo, type NumberRange } from '../../numbers/numbers';
import { countCharacters } from '../../text/characters';
import { unguardText } from '../../text/text-guard';
import type { DateKey } from '../../time/dates';
import { parseFigure } from '../cells/figure-text';
import { isBlank } from '../cells/words';
import type { SkipReason } from '../outcomes';
import { COLUMNS, isInThousands, type Meaning } from '../reading/meanings';
import type { Columns, Placed } from './tables';

export interface Cells {
  cells: readonly string[];
  columns: Columns;
}

/** Where in the file something was found. */
export interface Found {
  line: number;
  date: DateKey;
}

/** The cells of a line that belong together, and whose date is good. */
export interface Row extends Cells, Found {
  /** Runs past 24:00 in the small hours that still belong to the day. */
  timeMin: number | null;
  /** The meal or the time of day in words, such as Lunch or 朝. May be empty. */
  meal: string;
  /** The mark that groups thousands. */
  groupMark: string;
  /** Notes what is left out. Without a text, the row stands for itself. */
  skip(reason: SkipReason, text?: string): null;
}

/** As many as a spreadsheet keeps when it saves a figure again. */
export const DECIMALS = 4;
export const ANY_AMOUNT = { min: 0, max: 1e8, decimals: DECIMALS };

/** Longer than any name in the catalogue. */
const NAME_MAX_LENGTH = 300;

export const isLonger = (text: string, most = NAME_MAX_LENGTH) =>
  text.length > most && countCharacters(text) > most;

export const cellAt = ({ cells }: Cells, column?: Placed) =>
  column ? unguardText(cells[column.index]?.trim() ?? '') : '';

export const textOf = (row: Cells, meaning: Meaning) => cellAt(row, row.columns[meaning]);

/** A cell in the diary's own unit. `null` if it is blank, and `NaN` if it is no such figure. */
export function measure(row: Row, meaning: Meaning, column = row.columns[meaning]) {
  const text = cellAt(row, column);
  if (text === '') return null;

  const figure = parseFigure(text, isInThousands(meaning) ? row.groupMark : '');
  if (!figure) return isBlank(text) ? null : NaN;

  const unit = figure.unit ?? column?.unit;
  return figure.value * (unit ? (COLUMNS[meaning].scale?.[unit] ?? NaN) : 1);
}

export function within(value: number, { min, max, decimals }: NumberRange): number | null {
  const rounded = roundTo(value, decimals);
  return rounded >= min && rounded <= max ? rounded : null;
}

const skipCell = (row: Row, reason: SkipReason, column?: Placed) =>
  row.skip(reason, [column?.heading, cellAt(row, column)].filter(Boolean).join(': '));

/** A figure without which there is no entry. */
export const essential = (row: Row, value: number, range: NumberRange, column?: Placed) =>
  within(value, range) ?? skipCell(row, Number.isNaN(value) ? 'notANumber' : 'outOfRange', column);

/** A figure that an entry can do without. */
export const detail = (row: Row, value: number | null, range: NumberRange, column?: Placed) =>
  value === null ? null : (within(value, range) ?? skipCell(row, 'detailLeftOut', column));

export const detailOf = (row: Row, meaning: Meaning, range: NumberRange) =>
  detail(row, measure(row, meaning), range, row.columns[meaning]);
