import sql from 'sql-template-tag';
import type { SqlConnection } from '../../platform/sqlite/sqlite';
import { watchChanges, type Diary } from './changes';
import { createDatabase } from './database';
import { migrate, MIGRATIONS } from './migrate';

export async function openDiary(connection: SqlConnection): Promise<Diary> {
  const diary = createDatabase(connection);

  try {
    await migrate(diary, MIGRATIONS);
    // Only now, so that a migration can rebuild a table without setting off ON DELETE.
    await diary.run(sql`PRAGMA foreign_keys = ON`);
    return await watchChanges(diary);
  } catch (error) {
    await diary.close();
    throw error;
  }
}
