import { ifPossible, type Storage } from './storage';

/** An empty file. From the moment that it exists, the diary counts as erased. */
const ERASED_MARK = 'diary-erased';

export async function markErased({ diaryFiles }: Storage) {
  const mark = await diaryFiles.open(ERASED_MARK);
  await ifPossible(mark.close());
}

/** Deletes whole files, so no data stays in free pages. If interrupted, the next launch finishes it. */
export async function eraseIfMarked({ diaryFiles, photoFiles, files, secrets }: Storage) {
  const names = await diaryFiles.list();
  if (!names.includes(ERASED_MARK)) return;

  for (const name of names) if (name !== ERASED_MARK) await diaryFiles.remove(name);
  for (const path of await photoFiles.list()) await photoFiles.remove(path);
  await files.clearTemporary();
  await secrets.remove('passcode');

  await diaryFiles.remove(ERASED_MARK);
}
