import sql from 'sql-template-tag';
import type { ColorGroup } from '../../domain/color-group';
import type { Draft } from '../../domain/draft';
import type { Statements } from '../database';
import { deleteRow, saveRow } from './rows';

export const readColorGroups = (db: Statements) =>
  db.all<ColorGroup>(sql`SELECT * FROM colorGroups ORDER BY id`);

export const saveColorGroup = (db: Statements, group: Draft<ColorGroup>) =>
  saveRow(db, 'colorGroups', group);

/** The foreign key takes the group off its entries. */
export async function deleteColorGroup(db: Statements, id: number): Promise<void> {
  await deleteRow(db, 'colorGroups', id);
}
