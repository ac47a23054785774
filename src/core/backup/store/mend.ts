// Damage outside the records, as in the index of the past, costs the user nothing. The records move
// to a new file, since nothing is written to a damaged one, and are indexed again there.
import type { Database } from '../../db/database';
import { migrate, MIGRATIONS, readFormat } from '../../db/migrate';
import { DiaryError, isDamage } from '../../failures/failure';
import { readIsOnboarded } from '../../goals/dieter-store';
import { takeCopy } from '../../safety/store/copies';
import {
  checkSoundness,
  DIARY_FILE,
  ifPossible,
  INCOMING_FILE,
  withFile,
  type Storage,
} from '../../safety/store/storage';
import { replaceDamagedFile } from './restore';
import { listPagesOf, listTables, PHONE_TABLES, replaceRows } from './tables';

const FIRST_FORMAT_WITH_INDEX = 4;

async function moveRecords(damaged: Database, mended: Database, storage: Storage) {
  const format = await readFormat(damaged);
  if (format < FIRST_FORMAT_WITH_INDEX || format > MIGRATIONS.length) {
    throw new DiaryError('damaged');
  }
  // The damage may have stopped an update, which the next launch then makes.
  await migrate(mended, MIGRATIONS.slice(0, format));

  // The new file names the tables, because the damaged one may have lost some.
  const pages = [];
  for (const table of [...(await listTables(mended)), ...PHONE_TABLES]) {
    await checkSoundness(damaged, table);
    pages.push(...(await listPagesOf(damaged, table)));
  }
  await replaceRows(mended, pages, () => Promise.resolve());

  // If the app is killed as the files change places, this is the copy that it offers.
  if (await readIsOnboarded(mended)) await takeCopy(mended, storage, 'daily');
}

/** Tells whether every record was sound, and so the diary is mended. It must be closed. */
export async function mendDiary(storage: Storage): Promise<boolean> {
  const { diaryFiles } = storage;
  await diaryFiles.remove(INCOMING_FILE);

  try {
    await withFile(diaryFiles, DIARY_FILE, (damaged) =>
      withFile(diaryFiles, INCOMING_FILE, (mended) => moveRecords(damaged, mended, storage)),
    );
  } catch (error) {
    await ifPossible(diaryFiles.remove(INCOMING_FILE));
    if (isDamage(error)) return false;
    throw error;
  }

  await replaceDamagedFile(storage);
  return true;
}
