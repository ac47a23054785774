import type { PickedFile } from '../../../platform/files/files';
import type { OnProgress } from '../../tasks/progress';
import type { TextEncoding } from '../../text/decode-text';
import { CONTROL_CODES } from '../../text/text-guard';
import { MAX_FILE_MB, type Refusal } from '../outcomes';
import { readDelimited } from './delimited';
import type { Sheet } from './sheet';

export interface Book {
  sheets: Sheet[];
  /** A workbook has none. */
  encoding?: TextEncoding;
}

/** Files that get chosen by mistake, known by their first bytes. */
function otherKindOf(start: string, name: string) {
  if (start.startsWith('PK') && /\.zip$/i.test(name)) return 'zip';
  if (start.startsWith('\xD0\xCF\x11\xE0')) return 'otherWorkbook';
  if (start.startsWith('%PDF')) return 'pdf';
  return start.startsWith('ustar\0', 257) ? 'backup' : null;
}

/** The readers of workbooks and encodings are too large to load at start-up. */
export async function openFile(
  file: PickedFile,
  onProgress: OnProgress,
  chosen?: TextEncoding,
): Promise<Book | Refusal> {
  const start = String.fromCharCode(...(await file.read(0, 512)));
  const otherKind = otherKindOf(start, file.name);
  if (otherKind) return { cause: otherKind };
  if (file.sizeBytes > MAX_FILE_MB * 1e6) return { cause: 'tooLarge' };

  const bytes = await file.read(0, file.sizeBytes);
  if (start.startsWith('PK\x03\x04')) return (await import('./workbook')).readWorkbook(bytes);

  const { decodeText } = await import('../../text/decode-text');
  const { text, encoding } = decodeText(bytes, chosen && [chosen]);
  const unreadAt = encoding === 'UTF8' && !chosen ? -1 : text.search(/\uFFFD(?!$)/);
  const faultAt = Math.max(text.search(CONTROL_CODES), unreadAt);
  if (faultAt >= 0) return { cause: 'notText', line: text.slice(0, faultAt).split('\n').length };

  const lines = await readDelimited(text, onProgress);
  return 'cause' in lines ? lines : { sheets: [{ name: '', lines }], encoding };
}
