import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';
import type { Draft } from '../../db/draft';
import { jsonRows } from '../../db/json-rows';
import { deleteRow, saveRow } from '../../db/rows';
import { PORTION_FIELD, spreadPortion } from '../../foods/portion-store';
import type { CustomFood } from '../custom-food';

export function readCustomFoods(db: Statements): Promise<CustomFood[]> {
  const foods = sql`
    SELECT json_object('id', id, 'name', name, 'reading', reading, ${PORTION_FIELD}) AS json
    FROM customFoods ORDER BY id DESC`;

  return jsonRows(db, foods);
}

export const saveCustomFood = (db: Statements, food: Draft<CustomFood>) =>
  saveRow(db, 'customFoods', spreadPortion(food));

export const deleteCustomFood = (db: Statements, id: number) => deleteRow(db, 'customFoods', id);
