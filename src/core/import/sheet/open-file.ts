import type { PickedFile } from '../../../platform/files/files';
import type { OnProgress } from '../../tasks/progress';
import type { TextEncoding } from '../../text/decode-text';
import { MAX_FILE_MB } from './sheet';

/** The readers of workbooks and encodings are too large to load at start-up. */
export async function openFile(file: PickedFile, onProgress: OnProgress, encoding?: TextEncoding) {
  // Files that get chosen by mistake are known by their first bytes.
  const start = String.fromCharCode(...(await file.read(0, 512)));
  if (start.startsWith('PK') && /\.zip$/i.test(file.name)) return { cause: 'zip' } as const;
  if (start.startsWith('\xD0\xCF\x11\xE0')) return { cause: 'otherWorkbook' } as const;
  if (start.startsWith('%PDF')) return { cause: 'pdf' } as const;
  if (start.startsWith('ustar\0', 257)) return { cause: 'backup' } as const;
  if (file.sizeBytes > MAX_FILE_MB * 1e6) return { cause: 'tooLarge' } as const;

  const bytes = await file.read(0, file.sizeBytes);
  return start.startsWith('PK\x03\x04')
    ? (await import('./workbook')).readWorkbook(bytes, onProgress)
    : (await import('./delimited')).readDelimited(bytes, onProgress, encoding);
}
