import type { SqlConnection } from '../../../platform/sqlite/sqlite';
import type { Diary } from '../../db/changes';
import type { Statements } from '../../db/database';
import { keepLogIndexInMemory, mayLackLogIndex } from '../../db/log';
import { MIGRATIONS, readFormat } from '../../db/migrate';
import { openDiary } from '../../db/open';
import { DiaryError, isDamage } from '../../failures/failure';
import { takeCopy } from './copies';
import { eraseIfMarked } from './erase';
import { listSetAside } from './set-aside';
import { DIARY_FILE, ifPossible, INCOMING_FILE, type Storage } from './storage';

async function prepareToMigrate(diary: Statements, storage: Storage) {
  const format = await readFormat(diary);

  if (format === 0) {
    // With something set aside this is no first launch: the diary's file has been lost.
    if ((await listSetAside(storage.diaryFiles)).length > 0) throw new DiaryError('damaged');
  } else if (format < MIGRATIONS.length) {
    await takeCopy(diary, storage, 'update');
  }
}

const watchForDamage = (connection: SqlConnection, onDamage: () => void): SqlConnection => ({
  close: () => connection.close(),
  execute: (sql, values) =>
    connection.execute(sql, values).catch((error: unknown) => {
      if (isDamage(error)) onDamage();
      throw error;
    }),
});

async function openEvenIfFull(storage: Storage, onDamage: () => void) {
  const connect = async () => watchForDamage(await storage.diaryFiles.open(DIARY_FILE), onDamage);
  const prepare = (diary: Statements) => prepareToMigrate(diary, storage);

  try {
    return await openDiary(await connect(), prepare);
  } catch (error) {
    if (!mayLackLogIndex(error)) throw error;

    const connection = await connect();
    await keepLogIndexInMemory(connection);
    return openDiary(connection, prepare);
  }
}

/** Removes what a backup, a restore or an export has left behind. */
export async function clearLeftovers({ diaryFiles, files }: Storage) {
  await diaryFiles.remove(INCOMING_FILE);
  await files.clearTemporary();
}

/**
 * Opens the diary for the app, or gives `null` if it is damaged.
 * @param onDamage Called when a later statement comes upon damage.
 */
export async function launchDiary(storage: Storage, onDamage: () => void): Promise<Diary | null> {
  await eraseIfMarked(storage);
  const clearing = ifPossible(clearLeftovers(storage));

  try {
    return await openEvenIfFull(storage, onDamage);
  } catch (error) {
    if (isDamage(error)) return null;
    throw error;
  } finally {
    await clearing;
  }
}
