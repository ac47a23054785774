import type { TextEncoding } from '../../text/decode-text';
import { readTitle } from '../cells/day-text';
import { isDate } from '../cells/time-text';

export interface Line {
  /** Where it starts in the file, from 1. */
  line: number;
  /** The cells as one text, which takes a fraction of the memory of a list. */
  text: string;
  doubt?: 'cutOff' | 'shortLine';
}

/** A file's rows as they are written, without the empty ones. */
export interface Sheet {
  name: string;
  lines: Line[];
}

export interface Book {
  sheets: Sheet[];
  /** A workbook has none. */
  encoding?: TextEncoding;
}

export const lineOf = (line: number, cells: string[]): Line => ({ line, text: cells.join('\0') });

export const cellsOf = (line?: Line) => line?.text.split('\0') ?? [];

export const filled = (cells: readonly string[]) =>
  cells.map((cell) => cell.trim()).filter(Boolean);

/** Enough of a line to know it by. */
export const excerptOf = (line: Line) => filled(cellsOf(line)).join(', ').slice(0, 80);

/** Turns each block whose dates run across, so that they run down. A column then counts as a line. */
export function turned(lines: readonly Line[]): Line[] {
  const blocks: Line[][] = [];
  let label: string | undefined;

  for (const line of lines) {
    const [first = '', second] = filled(cellsOf(line));
    const isTitle = !second && (label === undefined || readTitle(first));
    const ownLabel = isDate(first) ? '' : first;

    if (isTitle || label === undefined || ownLabel === label) {
      blocks.push([line]);
      label = isTitle ? undefined : ownLabel;
    } else blocks.at(-1)?.push(line);
  }

  return blocks.flatMap((block) => {
    const rows = block.map(cellsOf);
    const columns = (rows[0] ?? []).map((_, index) => rows.map((row) => row[index] ?? ''));

    return columns.flatMap((cells, index) => {
      const doubt = index + 1 === rows.at(-1)?.length ? block.at(-1)?.doubt : undefined;
      return filled(cells).length > 0 ? { ...lineOf(index + 1, cells), doubt } : [];
    });
  });
}
