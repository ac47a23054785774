import type { OnProgress } from '../../tasks/progress';
import { findDelimiter, parseRows } from '../../text/delimiters';
import { MAX_ROWS, type Refusal } from '../outcomes';
import { isDatedRow, isKnownHeader } from '../reading/find-tables';
import { cellsOf, filled, lineOf, type Line } from './sheet';

const BATCH_ROWS = 2000;

const isSplit = (cells: string[]) => cells.length > 1 && cells.some((cell) => /^\d/.test(cell));

/** A file that was cut off ends inside a character, or with fewer cells than the row before. */
function doubtOfEnd(text: string, last: Line, lines: readonly Line[]) {
  if (text.endsWith('\uFFFD')) return 'cutOff';

  const above = lines.slice(-5, -1).map(cellsOf);
  const before = above.filter((cells) => filled(cells).length > 1).at(-1) ?? [];
  if (cellsOf(last).length >= before.length) return undefined;
  return text.endsWith('\n') ? 'shortLine' : 'cutOff';
}

export async function readDelimited(text: string, onProgress: OnProgress) {
  const delimiter =
    findDelimiter(text, isKnownHeader) ??
    findDelimiter(text, isDatedRow) ??
    findDelimiter(text, isSplit);
  const fault = text.endsWith('\uFFFD') ? 'cutOff' : 'noTable';
  if (!delimiter) return { cause: /[^\s,;]/.test(text) ? fault : 'empty' } satisfies Refusal;

  const lines: Line[] = [];
  let [offset, line] = [0, 1];

  while (offset < text.length) {
    const { data, errors, meta } = parseRows(text.slice(offset), delimiter, BATCH_ROWS);
    offset += meta.cursor;

    for (const [index, cells] of data.entries()) {
      const read = lineOf(line, cells);
      const faults = errors.filter(({ row }) => row === index).map(({ code }) => code);

      // A stray quotation mark does no harm until it swallows the lines after it.
      if (faults.length > 0 && /\n./.test(read.text)) return { cause: 'openQuote', line } as const;
      if (faults.includes('MissingQuotes')) read.doubt = 'cutOff';
      if (/[^\s\0]/.test(read.text)) lines.push(read);
      line += read.text.split('\n').length;
    }
    if (lines.length > MAX_ROWS + 1) return { cause: 'tooLarge' } as const;
    await onProgress(offset / text.length);
  }

  const last = lines.at(-1);
  if (last) last.doubt ??= doubtOfEnd(text, last, lines);
  return lines;
}
