import type { DiaryFiles } from '../../../platform/sqlite/sqlite';
import type { Statements } from '../../db/database';
import { readFormat } from '../../db/migrate';
import { isDamage } from '../../failures/failure';
import { purgeDeletedWords } from '../../past/store/deleted-words';
import { copiesToKeep, type CopyReason, type SafetyCopy } from '../safety-copy';
import { listCopies, setAside } from './set-aside';
import { checkSoundness, copyInto, ifPossible, withFile, type Storage } from './storage';

/** A copy has this name until it is known to be whole and sound. */
const UNFINISHED_FILE = 'diary-unfinished.db';

async function removeOldCopies({ diaryFiles }: Storage) {
  const copies = await listCopies(diaryFiles);
  const kept = copiesToKeep(copies);

  for (const copy of copies) if (!kept.includes(copy)) await diaryFiles.remove(copy.name);
}

/** Returns the copy's name. Older copies go only once it is in place. */
export async function takeCopy(diary: Statements, storage: Storage, reason: CopyReason) {
  // A diary of an older format is copied just as it is.
  if (reason !== 'update') await ifPossible(purgeDeletedWords(diary));

  try {
    await copyInto(diary, storage.diaryFiles, UNFINISHED_FILE);
    await withFile(storage.diaryFiles, UNFINISHED_FILE, checkSoundness);
  } catch (error) {
    await ifPossible(storage.diaryFiles.remove(UNFINISHED_FILE));
    throw error;
  }

  const name = await setAside(storage, UNFINISHED_FILE, reason);
  await ifPossible(removeOldCopies(storage));
  return name;
}

/** `null` if the copy has been damaged since it was taken. */
export async function readCopy<Result>(
  files: DiaryFiles,
  { name }: SafetyCopy,
  read: (copy: Statements) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await withFile(files, name, read);
  } catch (error) {
    if (isDamage(error)) return null;
    throw error;
  }
}

export const isCopySound = (files: DiaryFiles, copy: SafetyCopy) =>
  readCopy(files, copy, async (db) => {
    await checkSoundness(db);
    // An emptied file passes SQLite's own check.
    return (await readFormat(db)) > 0;
  });

export async function findLatestSoundCopy(files: DiaryFiles): Promise<SafetyCopy | null> {
  for (const copy of await listCopies(files)) if (await isCopySound(files, copy)) return copy;
  return null;
}
