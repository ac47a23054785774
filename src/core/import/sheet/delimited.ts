import Papa from 'papaparse';
import type { OnProgress } from '../../tasks/progress';
import { decoderFor, encodingOf, evenLines, type TextEncoding } from '../../text/decode-text';
import { findDelimiter } from '../../text/delimiters';
import { lazy } from '../../text/lazy';
import { CONTROL_CODES } from '../../text/text-guard';
import { MAX_ROWS, type Refusal } from '../outcomes';
import { isDatedRow, isKnownHeader } from '../reading/tables';
import { cellsOf, filled, lineOf, type Book, type Line } from './sheet';

/** As much as a phone can scan, and parse, between two frames. */
const [SAMPLE_BYTES, PIECE_BYTES] = [200_000, 16_000];

const isAscii = (bytes: Uint8Array) => bytes.every((byte) => byte > 0 && byte <= 0x7f);

/** Plain ASCII tells the detector nothing, and a character that was cut in two would mislead it. */
async function findEncoding(bytes: Uint8Array, onProgress: OnProgress) {
  while (bytes.length > SAMPLE_BYTES && isAscii(bytes.subarray(0, PIECE_BYTES))) {
    bytes = bytes.subarray(PIECE_BYTES);
    await onProgress(0);
  }
  const sample = bytes.subarray(0, SAMPLE_BYTES);
  const ends = Array.from('\n\r\t,;', (mark) => sample.lastIndexOf(mark.charCodeAt(0)));
  return encodingOf(sample.subarray(0, Math.max(...ends) + 1));
}

const linesIn = (text: string) => text.split('\n').length;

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
  const before = above.find((cells) => filled(cells).length > 1) ?? [];
  if (last.length >= before.length) return undefined;
  return end.endsWith('\n') ? 'shortLine' : 'cutOff';
}

/** Reads a piece at a time. The row in which a piece ends is read again with the next. */
export async function readDelimited(
  bytes: Uint8Array,
  onProgress: OnProgress,
  encoding?: TextEncoding,
): Promise<Book | Refusal> {
  encoding ??= await findEncoding(bytes, onProgress);
  const decoder = decoderFor(bytes, encoding);
  const isUtf8 = lazy(() => encodingOf(bytes) === 'UTF8');
  const lines: Line[] = [];
  let [text, unended, line] = ['', '', 1];
  let delimiter: string | undefined;

  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    const stream = end < bytes.length;
    const piece = unended + decoder.decode(bytes.subarray(start, end), { stream });
    // A return waits for the line feed that may follow it.
    const waiting = stream && piece.endsWith('\r') ? '\r' : '';
    text = evenLines(waiting ? piece.slice(0, -1) : piece);

    // In UTF-8, the file itself may hold the sign for a character that cannot be read.
    const unreadAt = text.slice(0, -1).indexOf('\uFFFD');
    const faultAt = unreadAt < 0 || isUtf8() ? text.search(CONTROL_CODES) : unreadAt;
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
  return { sheets: [{ name: '', lines }], encoding };
}
