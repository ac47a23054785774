import type { Append, PickedFile } from '../../platform/files/files';
import { DiaryError } from '../failures/failure';
import type { OnProgress } from '../tasks/progress';
import { checkLimits, MANIFEST } from './format';
import { BLOCK_BYTES, decodeHeader, encodeHeader, END_BYTES, paddingAfter } from './tar-header';

export interface Entry {
  name: string;
  read(): Promise<Uint8Array>;
}

export function createArchiveWriter(append: Append, time: Date) {
  let entries = 0;
  let totalBytes = END_BYTES;

  return {
    async add(name: string, bytes: Uint8Array) {
      const padding = new Uint8Array(paddingAfter(bytes.length));
      entries += 1;
      totalBytes += BLOCK_BYTES + bytes.length + padding.length;
      checkLimits({ entries, entryBytes: bytes.length, totalBytes });

      for (const part of [encodeHeader(name, bytes.length, time), bytes, padding]) {
        if (part.length > 0) await append(part);
      }
    },

    end: () => append(new Uint8Array(END_BYTES)),
  };
}

const isBlank = (bytes: Uint8Array) => bytes.every((byte) => byte === 0);

const leavesFolder = (path: string) =>
  /^([/\\]|[a-z]:)/i.test(path) || path.split(/[/\\]/).includes('..');

async function readExactly(file: PickedFile, offset: number, length: number) {
  if (offset + length > file.sizeBytes) throw new DiaryError('backupCutOff');
  return file.read(offset, length);
}

/** Checks the archive's structure. Each entry's contents are read only when asked for. */
export async function listEntries(file: PickedFile, onProgress: OnProgress): Promise<Entry[]> {
  if (file.sizeBytes === 0) throw new DiaryError('backupEmpty');

  // A file may be cut off even inside the first entry's name.
  const opening = decodeHeader(await file.read(0, BLOCK_BYTES));
  const isOurs = opening.name === MANIFEST.slice(0, file.sizeBytes);
  if (!opening.isTar && !isOurs) throw new DiaryError('notABackup');

  const entries: Entry[] = [];
  let offset = 0;
  let block = await readExactly(file, offset, BLOCK_BYTES);

  while (!isBlank(block)) {
    const { name, sizeBytes, isLink, isSound } = decodeHeader(block);
    if (!isSound) throw new DiaryError('backupAltered');
    if (isLink || leavesFolder(name)) throw new DiaryError('backupUnsafePath');

    const start = offset + BLOCK_BYTES;
    entries.push({ name, read: () => readExactly(file, start, sizeBytes) });
    checkLimits({ entries: entries.length, entryBytes: sizeBytes, totalBytes: file.sizeBytes });

    const padding = paddingAfter(sizeBytes);
    const following = await readExactly(file, start + sizeBytes, padding + BLOCK_BYTES);
    if (!isBlank(following.subarray(0, padding))) throw new DiaryError('backupAltered');

    offset = start + sizeBytes + padding;
    block = following.subarray(padding);
    await onProgress(offset / file.sizeBytes);
  }

  const rest = await file.read(offset, END_BYTES + BLOCK_BYTES);
  if (rest.length < END_BYTES) throw new DiaryError('backupCutOff');
  if (!isBlank(rest)) throw new DiaryError('backupAltered');

  return entries;
}
