import type { OnProgress } from '../../tasks/progress';
import { findDelimiter, parseRows } from '../../text/delimiters';
import { CONTROL_CODES } from '../../text/text-guard';
import { MAX_FILE_MB, MAX_ROWS, type Refusal } from '../outcomes';
import { holdsEntries, readHeader } from './layout';
import { flattenOutline } from './outline';
import { splitTables, type Line, type Sheet } from './tables';

export interface SourceFile {
  name: string;
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

const BATCH_ROWS = 2000;

/** Files that get chosen by mistake, known by their first bytes. */
async function otherKindOf(file: SourceFile) {
  const start = String.fromCharCode(...(await file.read(0, 512)));

  if (start.startsWith('PK\x03\x04')) return /\.zip$/i.test(file.name) ? 'zip' : 'workbook';
  if (start.startsWith('\xD0\xCF\x11\xE0')) return 'workbook';
  if (start.startsWith('%PDF')) return 'pdf';
  return start.startsWith('ustar\0', 257) ? 'backup' : null;
}

async function readText(file: SourceFile) {
  // Its tables of characters are too large to load at start-up.
  const { decodeText } = await import('../../text/decode-text');
  const { text, isGarbled } = decodeText(await file.read(0, file.sizeBytes));

  const faultAt = text.search(CONTROL_CODES);
  if (faultAt < 0) return isGarbled ? ({ cause: 'unknownEncoding' } as const) : text;

  return { cause: 'notText', line: text.slice(0, faultAt).split('\n').length } as const;
}

async function readLines(text: string, delimiter: string, onProgress: OnProgress) {
  const lines: Line[] = [];
  let line = 1;

  for (let offset = 0, rows = 0; offset < text.length; rows += BATCH_ROWS) {
    if (rows > MAX_ROWS) return { cause: 'tooLarge' } as const;
    const { data, errors, meta } = parseRows(text.slice(offset), delimiter, BATCH_ROWS);

    for (const [index, cells] of data.entries()) {
      const content = cells.join('');
      const height = content.split('\n').length;

      // A stray quotation mark does no harm until it swallows the lines after it.
      if (height > 1 && errors.some(({ row }) => row === index)) {
        return { cause: 'openQuote', line } as const;
      }
      if (content.trim()) lines.push({ line, cells });
      line += height;
    }

    offset += meta.cursor;
    await onProgress(offset / text.length);
  }
  return lines;
}

export async function openSheet(
  file: SourceFile,
  onProgress: OnProgress,
): Promise<Sheet | Refusal> {
  const otherKind = await otherKindOf(file);
  if (otherKind) return { cause: otherKind };
  if (file.sizeBytes > MAX_FILE_MB * 1e6) return { cause: 'tooLarge' };

  const text = await readText(file);
  if (typeof text !== 'string') return text;

  const delimiter = findDelimiter(text, (cells) => readHeader(cells).some(holdsEntries));
  if (!delimiter) return { cause: text.trim() ? 'noHeader' : 'empty' };

  const lines = await readLines(text, delimiter, onProgress);
  if ('cause' in lines) return lines;

  const { titles, tables } = splitTables(lines);
  if (tables.every((table) => table.lines.length === 0)) return { cause: 'empty' };

  return { titles, tables: tables.map(flattenOutline) };
}
