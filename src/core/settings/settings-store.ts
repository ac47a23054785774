import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import { settingsSchema, type Settings } from './settings';

export async function readSettings(db: Statements): Promise<Settings> {
  const rows = await db.all<{ key: string; value: string }>(sql`SELECT key, value FROM settings`);

  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  );
}

export const saveSettings = (db: Statements, changes: Partial<Settings>) =>
  db.run(sql`
    REPLACE INTO settings (key, value)
    SELECT key, json -> fullkey FROM json_each(${JSON.stringify(changes)})`);
