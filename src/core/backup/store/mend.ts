// Damage outside the records, as in the index of the past, costs the user nothing. The records move
// to a new file, since nothing is written to a damaged one, and are indexed again there.
import type { Database } from '../../db/database';
import { migrate, MIGRATIONS, readFormat } from '../../db/migrate';
import { TABLES } from '../../db/tables';
import { DiaryError, isDamage } from '../../failures/failure';
import { renewDailyCopy } from '../../safety/store/daily-copy';
import {
  checkSoundness,
  DIARY_FILE,
  INCOMING_FILE,
  withFile,
  type Storage,
} from '../../safety/store/storage';
import { replaceDamagedFile } from './restore';
import { listPages, listPhonePages, replaceRows } from './tables';

async function moveRecords(damaged: Database, storage: Storage) {
  if ((await readFormat(damaged)) !== MIGRATIONS.length) throw new DiaryError('damaged');
  for (const table of TABLES) await checkSoundness(damaged, table);

  const pages = [...(await listPages(damaged)), ...(await listPhonePages(damaged))];

  await storage.diaryFiles.remove(INCOMING_FILE);
  await withFile(storage.diaryFiles, INCOMING_FILE, async (mended) => {
    await migrate(mended, MIGRATIONS);
    await replaceRows(mended, pages, () => Promise.resolve());
    // If the app is killed as the files change places, this is the copy that it offers.
    await renewDailyCopy(mended, storage);
  });
}

/** Tells whether every record was sound, and so the diary is mended. It must be closed. */
export async function mendDiary(storage: Storage): Promise<boolean> {
  try {
    await withFile(storage.diaryFiles, DIARY_FILE, (damaged) => moveRecords(damaged, storage));
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }

  await replaceDamagedFile(storage);
  return true;
}
