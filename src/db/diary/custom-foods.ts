import sql from 'sql-template-tag';
import type { CustomFood } from '../../domain/custom-food';
import type { Draft } from '../../domain/draft';
import type { Statements } from '../database';
import { jsonRows } from '../json-rows';
import { PORTION_FIELD, spreadPortion } from './portion-columns';
import { deleteRow, saveRow } from './rows';

export function readCustomFoods(db: Statements): Promise<CustomFood[]> {
  const foods = sql`
    SELECT json_object('id', id, 'name', name, 'reading', reading, ${PORTION_FIELD}) AS json
    FROM customFoods ORDER BY id DESC`;

  return jsonRows(db, foods);
}

export const saveCustomFood = (db: Statements, food: Draft<CustomFood>) =>
  saveRow(db, 'customFoods', spreadPortion(food));

export const deleteCustomFood = (db: Statements, id: number) => deleteRow(db, 'customFoods', id);
