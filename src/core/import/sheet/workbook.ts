import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { roundTo, sum } from '../../numbers/numbers';
import { flatMapPaced, type OnProgress } from '../../tasks/progress';
import { CONTROL_CODES } from '../../text/text-guard';
import { filled, lineOf, MAX_FILE_MB, MAX_ROWS, type Refusal, type Sheet } from './sheet';

/** A workbook's dates have no zone, and come as UTC. A time alone is on a day long ago. */
function textOf(cell: unknown) {
  if (typeof cell === 'number') return String(roundTo(cell, 6));
  if (typeof cell === 'string') return cell.replace(CONTROL_CODES, '');
  if (!(cell instanceof Date)) return cell === true ? 'true' : '';

  const stamp = new Date(roundTo(cell.getTime(), -3)).toISOString().slice(0, 19);
  return stamp.replace(/^1[89].*T|T00:00:00/, '').replace('T', ' ');
}

/** The library inflates a large sheet in a worker, which a phone lacks, so it gets them inflated. */
function inflated(bytes: Uint8Array): Uint8Array | Refusal {
  let room = MAX_FILE_MB * 1e6;
  try {
    const parts = unzipSync(bytes, {
      filter: (part) => /\.(xml|rels)$/.test(part.name) && (room -= part.originalSize) >= 0,
    });
    return room < 0 ? { cause: 'tooLarge' } : zipSync(parts, { level: 0 });
  } catch {
    return { cause: 'cutOff' };
  }
}

export async function readWorkbook(bytes: Uint8Array, pause: OnProgress) {
  const zip = inflated(bytes);
  if ('cause' in zip) return zip;
  await pause(0);

  const read = await readXlsxFile(zip.buffer as ArrayBuffer, { trim: false }).catch(() => null);
  if (!read) return { cause: 'otherWorkbook' } as const;

  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of read) {
    const lines = await flatMapPaced(data, pause, (row, index) => {
      const cells = row.map(textOf);
      return filled(cells).length > 0 ? lineOf(index + 1, cells) : [];
    });
    if (lines.length > 0) sheets.push({ name, lines });
  }
  const rows = sum(sheets.map(({ lines }) => lines.length - 1));
  return rows > MAX_ROWS ? ({ cause: 'tooLarge' } as const) : sheets;
}
