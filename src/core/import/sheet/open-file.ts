import type { PickedFile } from '../../../platform/files/files';
import type { OnProgress } from '../../tasks/progress';
import { MAX_FILE_MB, type Refusal } from '../outcomes';
import type { Book } from './sheet';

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
  encoding?: Book['encoding'],
): Promise<Book | Refusal> {
  const start = String.fromCharCode(...(await file.read(0, 512)));
  const otherKind = otherKindOf(start, file.name);
  if (otherKind) return { cause: otherKind };
  if (file.sizeBytes > MAX_FILE_MB * 1e6) return { cause: 'tooLarge' };

  const bytes = await file.read(0, file.sizeBytes);
  return start.startsWith('PK\x03\x04')
    ? (await import('./workbook')).readWorkbook(bytes, onProgress)
    : (await import('./delimited')).readDelimited(bytes, onProgress, encoding);
}
