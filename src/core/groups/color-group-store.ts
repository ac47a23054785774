import sql from 'sql-template-tag';
import type { Statements } from '../db/database';
import type { Draft } from '../db/draft';
import { deleteRow, saveRow } from '../db/rows';
import type { ColorGroup } from './color-group';

export const readColorGroups = (db: Statements) =>
  db.all<ColorGroup>(sql`SELECT * FROM colorGroups ORDER BY id`);

export const saveColorGroup = (db: Statements, group: Draft<ColorGroup>) =>
  saveRow(db, 'colorGroups', group);

/** The foreign key takes the group off its entries. */
export async function deleteColorGroup(db: Statements, id: number): Promise<void> {
  await deleteRow(db, 'colorGroups', id);
}
