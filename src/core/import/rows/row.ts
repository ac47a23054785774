import { roundTo, type NumberRange } from '../../numbers/numbers';
import { countCharacters } from '../../text/characters';
import type { DateKey } from '../../time/dates';
import { parseFigure } from '../cells/figure-text';
import { isBlank } from '../cells/words';
import type { SkipReason } from '../outcomes';
import { COLUMNS, isInThousands, type Meaning } from '../reading/meanings';
import type { Column } from '../reading/reading';
import type { Line } from '../sheet/sheet';

export type Cell = Omit<Column, 'meaning'> & { text: string; index?: number };

/** A meaning is missing where the table has no such column. */
export type Cells = Partial<Record<Meaning, Cell>>;

export interface Moment {
  date: DateKey;
  /** Runs past 24:00 in the small hours that still belong to the day. */
  timeMin: number | null;
  /** The meal or the time of day in words, such as Lunch or 朝. May be empty. */
  meal: string;
}

/** Whatever a file's layout, a row has a good date and at most one cell for each meaning. */
export interface Row extends Moment {
  source: Line;
  cells: Cells;
  decimalMark: string;
  /** Notes what is left out. Without a text, the line stands for itself. */
  skip(reason: SkipReason, text?: string): null;
}

/** As many as a spreadsheet keeps when it saves a figure again. */
export const DECIMALS = 4;

/** Longer than any name in the catalogue. */
export const NAME_MAX_LENGTH = 300;

export const isLonger = (text: string, most = NAME_MAX_LENGTH) =>
  text.length > most && countCharacters(text) > most;

export const textOf = (cell?: Cell) => cell?.text ?? '';

/** A cell in the diary's own unit. `null` if it is blank, and `NaN` if it is no such figure. */
export function figureOf({ cells, decimalMark }: Row, meaning: Meaning) {
  const cell = cells[meaning];
  if (!cell?.text) return null;

  const figure = parseFigure(cell.text, isInThousands(meaning) ? decimalMark : undefined);
  if (!figure) return isBlank(cell.text) ? null : NaN;

  const unit = figure.unit ?? cell.unit;
  return figure.value * (unit ? (COLUMNS[meaning].scale?.[unit] ?? NaN) : 1);
}

export function within(value: number, { min, max, decimals }: NumberRange): number | null {
  const rounded = roundTo(value, decimals);
  return rounded >= min && rounded <= max ? rounded : null;
}

/** Gives a cell's figure, or `value` that was worked out from it, and notes one that is of no use. */
const checked =
  (reasonOf: (value: number) => SkipReason) =>
  (row: Row, meaning: Meaning, range: NumberRange, value = figureOf(row, meaning)) => {
    if (value === null) return null;

    const { heading, text } = row.cells[meaning] ?? {};
    const skip = () => row.skip(reasonOf(value), [heading, text].filter(Boolean).join(': '));
    return within(value, range) ?? skip();
  };

/** A figure without which there is no entry. */
export const essential = checked((value) => (Number.isNaN(value) ? 'notANumber' : 'outOfRange'));

/** A figure that an entry can do without. */
export const detail = checked(() => 'detailLeftOut');
