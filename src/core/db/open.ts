import sql from 'sql-template-tag';
import type { SqlConnection } from '../../platform/sqlite/sqlite';
import { watchChanges, type Diary } from './changes';
import { createDatabase, type Statements } from './database';
import { startLog } from './log';
import { migrate, MIGRATIONS, readFormat } from './migrate';

/** @param prepareToMigrate Comes first for a diary of any other format, and can refuse it. */
export async function openDiary(
  connection: SqlConnection,
  prepareToMigrate?: (diary: Statements) => Promise<void>,
): Promise<Diary> {
  const diary = createDatabase(connection);

  try {
    if ((await readFormat(diary)) !== MIGRATIONS.length) {
      await prepareToMigrate?.(diary);
      await migrate(diary, MIGRATIONS);
    }
    // Only now, so that a migration can rebuild a table without setting off ON DELETE, and a
    // newer release's diary is not written to.
    await Promise.all([
      diary.run(sql`PRAGMA foreign_keys = ON`),
      // What is deleted would otherwise stay readable in the file's free space.
      diary.run(sql`PRAGMA secure_delete = ON`),
      startLog(diary),
    ]);
    return watchChanges(diary);
  } catch (error) {
    await diary.close();
    throw error;
  }
}
