import sql from 'sql-template-tag';
import type { Statements } from '../database';

export async function readIsPremium(db: Statements): Promise<boolean> {
  return (await db.first(sql`SELECT 1 FROM purchases WHERE status = 'completed'`)) !== null;
}
