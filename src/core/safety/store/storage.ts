import sql from 'sql-template-tag';
import type { Services } from '../../../platform/services';
import type { DiaryFiles } from '../../../platform/sqlite/sqlite';
import { createDatabase, type Database, type Statements } from '../../db/database';
import { DiaryError } from '../../failures/failure';

/** Every place that holds a part of the diary, and what it takes to look after them. */
export type Storage = Pick<
  Services,
  'diaryFiles' | 'photoFiles' | 'files' | 'secrets' | 'clock' | 'sha256'
>;

export const DIARY_FILE = 'diary.db';
/** A diary that has been checked, and waits for the user's word to replace the one in use. */
export const INCOMING_FILE = 'diary-incoming.db';

/** For tidying up, whose failure must not hide the outcome. The next tidying makes up for it. */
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

export async function checkSoundness(db: Statements) {
  const verdict = await db.first<{ integrity_check: string }>(sql`PRAGMA integrity_check(1)`);
  if (verdict?.integrity_check !== 'ok') throw new DiaryError('damaged');
}
