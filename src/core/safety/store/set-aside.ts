// Copies and damaged diaries lie beside the diary, and their names are the only record of them.
import type { DiaryFiles } from '../../../platform/sqlite/sqlite';
import { COPY_REASONS, type CopyReason, type SafetyCopy } from '../safety-copy';
import type { Storage } from './storage';

/** The serial number gives the order, because a clock can be set back. */
const SHELVED_NAME = /^diary-(\d+)-([a-z]+)-(\d+)\.db$/;

/** Newest first. */
export async function listShelf(files: DiaryFiles) {
  return (await files.list())
    .flatMap((name) => {
      const [, serial, label, timeMs] = SHELVED_NAME.exec(name) ?? [];
      return label
        ? { name, label, serial: Number(serial), takenAt: new Date(Number(timeMs)) }
        : [];
    })
    .sort((one, other) => other.serial - one.serial);
}

/** Newest first. */
export async function listCopies(files: DiaryFiles): Promise<SafetyCopy[]> {
  return (await listShelf(files)).flatMap(({ name, label, takenAt }) => {
    const reason = COPY_REASONS.find((each) => each === label);
    return reason ? { name, reason, takenAt } : [];
  });
}

/** Moves a file, and its journal if it has one, onto the shelf. Returns its name there. */
export async function shelve(
  { diaryFiles, clock }: Storage,
  name: string,
  label: CopyReason | 'damaged',
) {
  const [newest] = await listShelf(diaryFiles);
  const shelved = `diary-${(newest?.serial ?? 0) + 1}-${label}-${clock.now().getTime()}.db`;

  for (const part of await diaryFiles.list()) {
    if (part.startsWith(name)) await diaryFiles.rename(part, part.replace(name, shelved));
  }
  return shelved;
}
