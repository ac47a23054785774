import { memoize } from 'es-toolkit/function/memoize';
import Papa from 'papaparse';
import type { OnProgress } from '../../tasks/progress';
import { decoderFor, encodingOf, evenLines, type TextEncoding } from '../../text/decode-text';
import { findDelimiter } from '../../text/delimiters';
import { CONTROL_CODES } from '../../text/text-guard';
import { isDate } from '../cells/time-text';
import { isKnownHeader } from '../reading/tables';
import { cellsOf, isWide, lineOf, MAX_ROWS, type Line, type Refusal, type Sheet } from './sheet';

/** As much as a phone can scan, and parse, between two frames. */
const [SAMPLE_BYTES, PIECE_BYTES] = [200_000, 16_000];

const isAscii = (bytes: Uint8Array) => bytes.every((byte) => byte > 0 && byte <= 0x7f);

/** A character that was cut in two would mislead the detector. */
function encodingFrom(bytes: Uint8Array, start: number) {
  const sample = bytes.subarray(start, start + SAMPLE_BYTES);
  const ends = Array.from('\n\r\t,;', (mark) => sample.lastIndexOf(mark.charCodeAt(0)));
  return encodingOf(sample.subarray(0, Math.max(...ends) + 1));
}

const linesIn = (text: string) => text.split('\n').length;

const isDatedRow = (cells: string[]) =>
  cells.some(isDate) && cells.filter((cell) => /\p{Nd}/u.test(cell)).length > 1;
const isSplit = (cells: string[]) => cells.length > 1 && cells.some((cell) => /^\d/.test(cell));

function rowsIn(text: string, delimiter: string) {
  const rows: (Papa.ParseStepResult<string[]> & { written: string })[] = [];
  const step = (row: Papa.ParseStepResult<string[]>) =>
    rows.push({ ...row, written: text.slice(rows.at(-1)?.meta.cursor, row.meta.cursor) });

  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step });
  return rows;
}

/** A file that was cut off ends inside a character, or with fewer cells than the row before. */
function doubtOfEnd(end: string, lines: readonly Line[]) {
  if (end.endsWith('\uFFFD')) return 'cutOff';

  const [last = [], ...above] = lines.slice(-5).map(cellsOf).reverse();
  if (last.length >= (above.find(isWide)?.length ?? 0)) return undefined;
  return end.endsWith('\n') ? 'shortLine' : 'cutOff';
}

/** Reads a piece at a time. The row in which a piece ends is read again with the next. */
export async function readDelimited(
  bytes: Uint8Array,
  onProgress: OnProgress,
  encoding?: TextEncoding,
): Promise<Sheet[] | Refusal> {
  const decoderOf = memoize((chosen: TextEncoding) => decoderFor(bytes, chosen));
  const lines: Line[] = [];
  let [text, unended, line] = ['', '', 1];
  let delimiter: string | undefined;

  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const part = bytes.subarray(start, start + PIECE_BYTES);
    const stream = start + PIECE_BYTES < bytes.length;
    // Plain ASCII tells the detector nothing.
    if (!encoding && !isAscii(part)) encoding = encodingFrom(bytes, start);
    const piece = unended + decoderOf(encoding ?? 'UTF8').decode(part, { stream });
    // A return waits for the line feed that may follow it.
    const waiting = stream && piece.endsWith('\r') ? '\r' : '';
    text = evenLines(waiting ? piece.slice(0, -1) : piece);

    const faultAt = text.search(CONTROL_CODES);
    if (faultAt >= 0) return { cause: 'notText', line: line + linesIn(text.slice(0, faultAt)) - 1 };

    delimiter ??= findDelimiter(text, isKnownHeader, isDatedRow, isSplit);
    if (!delimiter && text.endsWith('\uFFFD')) return { cause: 'cutOff' };
    if (!delimiter) return { cause: /[^\s,;]/.test(text) ? 'noTable' : 'empty' };

    const rows = rowsIn(text, delimiter);
    if (stream) unended = (rows.pop()?.written ?? '') + waiting;

    for (const { data, errors, written } of rows) {
      // A stray quotation mark does no harm until it swallows the lines after it.
      if (errors.length > 0 && /\n./.test(written)) return { cause: 'openQuote', line };

      const read = lineOf(line, data);
      if (errors.some(({ code }) => code === 'MissingQuotes')) read.doubt = 'cutOff';
      if (/[^\s\0]/.test(read.text)) lines.push(read);
      line += linesIn(read.text);
    }
    if (lines.length > MAX_ROWS + 1) return { cause: 'tooLarge' };
    await onProgress(start / bytes.length);
  }

  const last = lines.at(-1);
  if (last) last.doubt ??= doubtOfEnd(text, lines);
  return [{ name: '', lines, encoding }];
}
