import sql from 'sql-template-tag';
import type { CustomFood } from '../../domain/custom-food';
import type { Draft } from '../../domain/draft';
import type { Statements } from '../database';
import { gatherPortion, spreadPortion, type WithPortionColumns } from './portion-columns';
import { deleteRow, saveRow } from './rows';

export async function readCustomFoods(db: Statements): Promise<CustomFood[]> {
  const rows = await db.all<WithPortionColumns<CustomFood>>(
    sql`SELECT * FROM customFoods ORDER BY id DESC`,
  );
  return rows.map(gatherPortion);
}

export const saveCustomFood = (db: Statements, food: Draft<CustomFood>) =>
  saveRow(db, 'customFoods', spreadPortion(food));

export const deleteCustomFood = (db: Statements, id: number) => deleteRow(db, 'customFoods', id);
