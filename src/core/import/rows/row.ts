import { roundTo, type NumberRange } from '../../numbers/numbers';
import { countCharacters } from '../../text/characters';
import type { DateKey } from '../../time/dates';
import { parseFigure, UNITS } from '../cells/figure-text';
import { isBlank } from '../cells/words';
import { COLUMNS, comesIn, type Meaning } from '../reading/meanings';
import type { Column } from '../reading/reading';
import type { Line } from '../sheet/sheet';

type DateFault = 'noDate' | 'badDate' | 'outsideCalendar' | 'futureWeight';
type RowFault = 'cutOff' | 'extraCells' | 'summary' | 'deleted' | 'someoneElse' | 'nothing';
type CellFault = 'notANumber' | 'outOfRange' | 'detailLeftOut' | 'tooLong';
type EntryFault = 'noKcal' | 'noWeight' | 'noActivity' | 'noMinutes' | 'noEffort';
export type SkipReason = DateFault | RowFault | CellFault | EntryFault | 'laterWeighIn' | 'known';

/** A meaning is missing where the table has no such column. */
export type Cells = Partial<Record<Meaning, Column & { text: string; index: number }>>;

/** Whatever a file's layout, a row has a good date and at most one cell for each meaning. */
export interface Row {
  source: Line;
  date: DateKey;
  /** Runs past 24:00 in the small hours that still belong to the day. */
  timeMin: number | null;
  /** The meal or the time of day in words, such as Lunch or 朝. May be empty. */
  meal: string;
  cells: Cells;
  decimalMark: string;
  /** Notes what is left out. Without a text, the line stands for itself. */
  skip(reason: SkipReason, text?: string): null;
}

/** As many as a spreadsheet keeps when it saves a figure again. */
export const DECIMALS = 4;

/** The default is longer than any name in the catalogue. */
export const isLonger = (text: string, most = 300) =>
  text.length > most && countCharacters(text) > most;

export const textOf = (cell?: { text: string }) => cell?.text ?? '';

export const quoted = (cell?: { heading: string; text: string }) =>
  [cell?.heading, cell?.text].filter(Boolean).join(': ');

/** Only these run into thousands, so only here can `1,240` or `1.240` be a whole number. */
const IN_THOUSANDS = /^(kcal|totalKcal|burned|sodium|steps|water)$|[MU]g$/;

/** A cell in the diary's own unit. `null` if it is blank, and `NaN` if it is no such figure. */
export function figureOf({ cells, decimalMark }: Row, meaning: Meaning) {
  const cell = cells[meaning];
  if (!cell?.text) return null;

  const figure = parseFigure(cell.text, IN_THOUSANDS.test(meaning) ? decimalMark : undefined);
  if (!figure) return isBlank(cell.text) ? null : NaN;

  const [unit, own] = [figure.unit ?? cell.unit, COLUMNS[meaning].units[0]];
  if (!unit || unit === own) return figure.value;
  return own && comesIn(meaning, unit) ? (figure.value * UNITS[unit].size) / UNITS[own].size : NaN;
}

export function within(value: number, { min, max, decimals }: NumberRange): number | null {
  const rounded = roundTo(value, decimals);
  return rounded >= min && rounded <= max ? rounded : null;
}

/** Gives a cell's figure, or `value` that was worked out from it, and notes one that is of no use. */
export function checked(row: Row, of: Meaning, range: NumberRange, value = figureOf(row, of)) {
  if (value === null) return null;

  const reason = Number.isNaN(value) ? 'notANumber' : 'outOfRange';
  return within(value, range) ?? row.skip(reason, quoted(row.cells[of]));
}
