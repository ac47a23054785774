// Gives saved helpings the figures that their foods have gained since they were logged.
import sql, { join, raw } from 'sql-template-tag';
import { currentIds } from '../catalogue/store/former-ids';
import { hasIdIn, selectFoods } from '../catalogue/store/select-foods';
import type { Database, Statements } from '../db/database';
import { jsonRows } from '../db/json-rows';
import type { Food, Portion } from '../foods/food';
import { PORTION_FIELD } from '../foods/portion-store';
import { NUTRIENT_KEYS } from '../nutrients/nutrients';
import { foodOfSet } from '../own-foods/food-set';
import { readFoodSets } from '../own-foods/store/food-sets';
import { gainedFigures } from './gained-figures';

type HelpingTable = 'foodEntries' | 'foodSetHelpings';

/** The rows that hold the same copy of a portion. */
interface Copy {
  foodId: string;
  portion: Portion;
  ids: number[];
}

/** Kept among the settings, so that a backup brings its own and an older one brings none. */
const EDITION_KEY = 'completedByEdition';

/** The edition of the catalogue that the diary was last completed from. */
export const readCompletedEdition = (diary: Statements) =>
  diary.value<string | null>(
    sql`SELECT max(value ->> '$') FROM settings WHERE key = ${EDITION_KEY}`,
  );

const readIncompleteCopies = (diary: Statements, table: HelpingTable) =>
  jsonRows<Copy>(
    diary,
    sql`
      SELECT json_object('foodId', foodId, ${PORTION_FIELD}, 'ids', json_group_array(id)) AS json
      FROM ${raw(table)} WHERE foodId IS NOT NULL AND ${raw(NUTRIENT_KEYS.join(' + '))} IS NULL
      GROUP BY foodId, portionId, portionGrams, kcal, ${raw(NUTRIENT_KEYS.join())}`,
  );

async function completeTable(diary: Database, catalogue: Statements, table: HelpingTable) {
  const copies = await readIncompleteCopies(diary, table);
  if (copies.length === 0) return;

  const foodIds = [...new Set(copies.map(({ foodId }) => foodId))];
  const moved = await currentIds(catalogue, foodIds);
  const foods: Food[] = [
    ...(await selectFoods(catalogue, hasIdIn([...foodIds, ...moved.values()]), 'ja')),
    ...(await readFoodSets(diary)).map((set) => foodOfSet(set, '')),
  ];
  const byId = new Map(foods.map((food) => [food.id, food]));

  const updates = copies.flatMap(({ foodId, portion, ids }) => {
    const food = byId.get(moved.get(foodId) ?? foodId);
    const gained = Object.entries(food ? gainedFigures(portion, food) : {});
    if (gained.length === 0) return [];

    // A row that has been edited since it was read is left alone.
    return sql`
      UPDATE ${raw(table)} SET ${join(gained.map(([key, figure]) => sql`${raw(key)} = ${figure}`))}
      WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))
        AND foodId = ${foodId} AND portionId = ${portion.id}`;
  });
  if (updates.length === 0) return;

  await diary.transaction(async (tx) => {
    for (const update of updates) await tx.run(update);
  });
}

/** Changes no figure that a helping has. The user's dishes come first, since entries copy them. */
export async function completeHelpings(diary: Database, catalogue: Statements, edition: string) {
  await completeTable(diary, catalogue, 'foodSetHelpings');
  await completeTable(diary, catalogue, 'foodEntries');
  await diary.run(
    sql`REPLACE INTO settings (key, value) VALUES (${EDITION_KEY}, json_quote(${edition}))`,
  );
}
