import sql from 'sql-template-tag';
import type { Database, Statements } from '../../db/database';
import type { Draft } from '../../db/draft';
import { jsonRows } from '../../db/json-rows';
import { deleteRow, saveRow, type Undo } from '../../db/rows';
import { bareHelping } from '../../entries/food-entry';
import { HELPING_FIELDS, spreadPortion } from '../../foods/portion-store';
import type { FoodSet } from '../food-set';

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
