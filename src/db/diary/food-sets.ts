import sql from 'sql-template-tag';
import type { Draft } from '../../domain/draft';
import { bareHelping, type Helping } from '../../domain/food-entry';
import type { FoodSet } from '../../domain/food-set';
import type { Database, Statements } from '../database';
import { gatherPortion, spreadPortion, type WithPortionColumns } from './portion-columns';
import { deleteRow, saveRow, type Undo } from './rows';

/** The latest comes first. */
export async function readFoodSets(db: Statements): Promise<FoodSet[]> {
  const [sets, helpings] = await Promise.all([
    db.all<Omit<FoodSet, 'helpings'>>(sql`SELECT * FROM foodSets ORDER BY id DESC`),
    db.all<WithPortionColumns<Helping> & { setId: number }>(
      sql`SELECT * FROM foodSetHelpings ORDER BY id`,
    ),
  ]);

  return sets.map((set) => ({
    ...set,
    helpings: helpings
      .filter(({ setId }) => setId === set.id)
      .map((row) => bareHelping(gatherPortion(row))),
  }));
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
