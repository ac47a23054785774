import sql, { raw } from 'sql-template-tag';
import type { Services } from '../../../platform/services';
import type { DiaryFiles } from '../../../platform/sqlite/sqlite';
import { createDatabase, type Database, type Statements } from '../../db/database';
import { DiaryError } from '../../failures/failure';

/** The services that backup, restore and erasing need, with every place that holds diary data. */
export type Storage = Pick<
  Services,
  'diaryFiles' | 'photoFiles' | 'files' | 'secrets' | 'clock' | 'sha256'
>;

export const DIARY_FILE = 'diary.db';
/** A checked diary that replaces the one in use once the user confirms. */
export const INCOMING_FILE = 'diary-incoming.db';

/** Ignores a failed clean-up, which must not hide the real outcome and is tried again next time. */
export const ifPossible = (tidying: Promise<void>) => tidying.catch(() => undefined);

export async function withFile<Result>(
  files: DiaryFiles,
  name: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = createDatabase(await files.open(name));

  try {
    return await work(db);
  } finally {
    await ifPossible(db.close());
  }
}

export async function copyInto(db: Statements, files: DiaryFiles, name: string) {
  await files.remove(name);
  await db.run(sql`VACUUM INTO ${files.pathOf(name)}`);
}

/** Checks the whole file, or one table with its indexes. */
export async function checkSoundness(db: Statements, table?: string) {
  const verdict = await db.value<string>(raw(`PRAGMA integrity_check(${table ?? 1})`));
  if (verdict !== 'ok') throw new DiaryError('damaged');
}
