import sql from 'sql-template-tag';
import type { Draft } from '../../domain/draft';
import { bareHelping } from '../../domain/food-entry';
import type { FoodSet } from '../../domain/food-set';
import type { Database, Statements } from '../database';
import { jsonRows } from '../json-rows';
import { HELPING_FIELDS, spreadPortion } from './portion-columns';
import { deleteRow, saveRow, type Undo } from './rows';

/** The latest comes first. */
export function readFoodSets(db: Statements): Promise<FoodSet[]> {
  const helpings = sql`
    SELECT json_group_array(json_object('foodId', foodId, ${HELPING_FIELDS}) ORDER BY id)
    FROM foodSetHelpings WHERE setId = foodSets.id`;

  const sets = sql`
    SELECT json_object(
      'id', id, 'name', name, 'servings', servings, 'cookedGrams', cookedGrams,
      'helpings', json((${helpings}))
    ) AS json
    FROM foodSets ORDER BY id DESC`;

  return jsonRows(db, sets);
}

export const saveFoodSet = (db: Database, { helpings, ...set }: Draft<FoodSet>) =>
  db.transaction(async (tx) => {
    const setId = await saveRow(tx, 'foodSets', set);

    await tx.run(sql`DELETE FROM foodSetHelpings WHERE setId = ${setId}`);
    for (const helping of helpings) {
      await saveRow(tx, 'foodSetHelpings', { setId, ...spreadPortion(bareHelping(helping)) });
    }
    return setId;
  });

export async function deleteFoodSet(db: Database, id: number): Promise<Undo> {
  const set = (await readFoodSets(db)).find((each) => each.id === id);
  await deleteRow(db, 'foodSets', id);

  return async () => {
    if (set) await saveFoodSet(db, set);
  };
}
