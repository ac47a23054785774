import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';
import type { DiaryContents } from '../backup';

export async function readContents(db: Statements): Promise<DiaryContents> {
  const contents = await db.first<DiaryContents>(sql`
    SELECT min(date) AS firstDate, max(date) AS lastDate,
      (SELECT count(*) FROM foodEntries) AS foods,
      (SELECT count(*) FROM exerciseEntries) AS exercises,
      (SELECT count(*) FROM bodyEntries) AS weighIns,
      (SELECT count(*) FROM memos) AS memos,
      (SELECT count(*) FROM memoPhotos) AS photos
    FROM (
      SELECT date FROM foodEntries UNION ALL SELECT date FROM exerciseEntries
      UNION ALL SELECT date FROM bodyEntries UNION ALL SELECT date FROM memos
      UNION ALL SELECT date FROM memoPhotos
    )`);
  if (!contents) throw new Error('The diary could not be counted');

  return contents;
}
