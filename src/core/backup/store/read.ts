import type { z } from 'zod';
import type { PickedFile } from '../../../platform/files/files';
import { MIGRATIONS } from '../../db/migrate';
import { DiaryError } from '../../failures/failure';
import type { Storage } from '../../safety/store/storage';
import { listEntries, type Entry } from '../archive';
import { BACKUP_VERSION, checksumLine, CHECKSUMS, MANIFEST, manifestSchema } from '../format';

const readText = async (entry: Entry) => new TextDecoder().decode(await entry.read());

export async function readJson<Value>(entry: Entry, schema: z.ZodType<Value>): Promise<Value> {
  const text = await readText(entry);

  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new DiaryError('backupAltered');
  }
}

/** Gives all entries but the checksum file. Reading one fails unless its checksum matches. */
async function withChecksums(entries: readonly Entry[], storage: Storage): Promise<Entry[]> {
  const last = entries.at(-1);
  const lines = last?.name === CHECKSUMS ? (await readText(last)).match(/.*\n/g) : null;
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
export async function openBackup(file: PickedFile, storage: Storage) {
  const unchecked = await listEntries(file);
  if (unchecked[0]?.name !== MANIFEST) throw new DiaryError('notABackup');

  // The version is checked first, since a newer layout may keep its checksums in another way.
  const { version } = await readJson(unchecked[0], manifestSchema.pick({ version: true }));
  if (version > BACKUP_VERSION) throw new DiaryError('backupNewer');

  const [first = unchecked[0], ...entries] = await withChecksums(unchecked, storage);
  const manifest = await readJson(first, manifestSchema);
  if (manifest.diaryFormat > MIGRATIONS.length) throw new DiaryError('backupNewer');

  return { manifest, entries };
}
