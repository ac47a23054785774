import { unzip } from 'es-toolkit/array/unzip';
import type { TextEncoding } from '../../text/decode-text';

export const MAX_FILE_MB = 25;
/** Sixteen foods a day for ten years. */
export const MAX_ROWS = 60_000;
export const MAX_COLUMNS = 1000;

/** Why a whole file cannot be read. */
export type Refusal =
  | { cause: 'otherWorkbook' | 'zip' | 'pdf' | 'backup' | 'cutOff' }
  | { cause: 'empty' | 'noTable' | 'tooLarge' | 'tooWide' }
  | { cause: 'openQuote' | 'notText'; line: number };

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
  /** That of a text which is more than ASCII. */
  encoding?: TextEncoding;
}

export const lineOf = (line: number, cells: string[]): Line => ({ line, text: cells.join('\0') });

export const cellsOf = (line?: Line) => line?.text.split('\0') ?? [];

export const filled = (cells: string[]) => cells.map((cell) => cell.trim()).filter(Boolean);

export const isWide = (cells: string[]) => filled(cells).length > 1;

/** Enough of a line to know it by. */
export const excerptOf = (line: Line) => filled(cellsOf(line)).join(', ').slice(0, 80);

/** Makes dates that run across run down, beneath any titles. A column then counts as a line. */
export function turned(lines: Line[]): Line[] {
  const start = lines.findIndex((line) => isWide(cellsOf(line)));
  const rows = lines.slice(start, start + MAX_COLUMNS + 1).map(cellsOf);

  const columns = unzip(rows).flatMap((cells, index) => {
    const doubt = index + 1 === rows.at(-1)?.length ? lines.at(-1)?.doubt : undefined;
    return cells.join('').trim() ? { line: index + 1, text: cells.join('\0'), doubt } : [];
  });
  return [...lines.slice(0, start), ...columns];
}
