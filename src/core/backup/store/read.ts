import type { z } from 'zod';
import type { PickedFile } from '../../../platform/files/files';
import { MIGRATIONS } from '../../db/migrate';
import { DiaryError } from '../../failures/failure';
import type { Storage } from '../../safety/store/storage';
import { mapInSteps, stretch, type OnProgress } from '../../tasks/progress';
import { listEntries, type Entry } from '../archive';
import { BACKUP_VERSION, checksumLine, CHECKSUMS, MANIFEST, manifestSchema } from '../format';

/** A phone decodes text in JavaScript, and a page of long memos is some megabytes. */
const SLICE_BYTES = 16_384;

const unreported: OnProgress = () => Promise.resolve();

async function readText(entry: Entry, onProgress: OnProgress) {
  const bytes = await entry.read();
  const decoder = new TextDecoder();
  const slices = Array.from({ length: Math.ceil(bytes.length / SLICE_BYTES) }, (_, index) =>
    bytes.subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES),
  );

  const texts = await mapInSteps(
    slices,
    (slice) => decoder.decode(slice, { stream: true }),
    onProgress,
  );
  return [...texts, decoder.decode()].join('');
}

export async function readJson<Value>(
  entry: Entry,
  schema: z.ZodType<Value>,
  onProgress = unreported,
): Promise<Value> {
  const text = await readText(entry, onProgress);

  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new DiaryError('backupAltered');
  }
}

/** Gives all entries but the checksum file. Reading one fails unless its checksum matches. */
async function withChecksums(
  entries: readonly Entry[],
  storage: Storage,
  onProgress: OnProgress,
): Promise<Entry[]> {
  const last = entries.at(-1);
  const lines = last?.name === CHECKSUMS ? (await readText(last, onProgress)).match(/.*\n/g) : null;
  if (lines?.length !== entries.length - 1) throw new DiaryError('backupAltered');

  return entries.slice(0, -1).map((entry, index) => ({
    name: entry.name,
    async read() {
      const bytes = await entry.read();
      const line = await checksumLine(storage, entry.name, bytes);
      if (line !== lines[index]) throw new DiaryError('backupAltered');
      return bytes;
    },
  }));
}

/** Gives the manifest and the entries that follow it, if this release can read them. */
export async function openBackup(file: PickedFile, storage: Storage, onProgress: OnProgress) {
  const unchecked = await listEntries(file, stretch(onProgress, 0, 0.9));
  if (unchecked[0]?.name !== MANIFEST) throw new DiaryError('notABackup');

  // The version is checked first, since a newer layout may keep its checksums in another way.
  const { version } = await readJson(unchecked[0], manifestSchema.pick({ version: true }));
  if (version > BACKUP_VERSION) throw new DiaryError('backupNewer');

  const checked = await withChecksums(unchecked, storage, stretch(onProgress, 0.9, 1));
  const [first = unchecked[0], ...entries] = checked;
  const manifest = await readJson(first, manifestSchema);
  if (manifest.diaryFormat > MIGRATIONS.length) throw new DiaryError('backupNewer');

  return { manifest, entries };
}
