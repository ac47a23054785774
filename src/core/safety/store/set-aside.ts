// Copies and damaged diaries are files beside the diary. All that is known of them is in their names.
import type { DiaryFiles } from '../../../platform/sqlite/sqlite';
import { COPY_REASONS, type CopyReason, type SafetyCopy } from '../safety-copy';
import type { Storage } from './storage';

/** The serial number gives the order, because a clock can be set back. */
const SET_ASIDE_NAME = /^diary-(\d+)-([a-z]+)-(\d+)\.db$/;

/** Newest first. */
export async function listSetAside(files: DiaryFiles) {
  return (await files.list())
    .flatMap((name) => {
      const [, serial, label, timeMs] = SET_ASIDE_NAME.exec(name) ?? [];
      return label
        ? { name, label, serial: Number(serial), takenAt: new Date(Number(timeMs)) }
        : [];
    })
    .sort((one, other) => other.serial - one.serial);
}

/** Newest first. */
export async function listCopies(files: DiaryFiles): Promise<SafetyCopy[]> {
  return (await listSetAside(files)).flatMap(({ name, label, takenAt }) => {
    const reason = COPY_REASONS.find((each) => each === label);
    return reason ? { name, reason, takenAt } : [];
  });
}

/** Renames a file, and its journal or log if it has one. Returns the new name. */
export async function setAside(
  { diaryFiles, clock }: Storage,
  name: string,
  label: CopyReason | 'damaged',
) {
  const [newest] = await listSetAside(diaryFiles);
  const newName = `diary-${(newest?.serial ?? 0) + 1}-${label}-${clock.now().getTime()}.db`;

  // The file itself goes first. Left without its log, it could open as a sound but older diary.
  const parts = (await diaryFiles.list()).filter((part) => part.startsWith(name)).sort();

  for (const part of parts) await diaryFiles.rename(part, part.replace(name, newName));
  return newName;
}
