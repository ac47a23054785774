import sql from 'sql-template-tag';
import type { Chain } from '../catalogue/chain';
import { selectMenuItems } from '../catalogue/store/chains';
import { foodsById, stapleFoods } from '../catalogue/store/foods';
import { isOnMenuOf } from '../catalogue/store/select-foods';
import type { Statements } from '../db/database';
import { readFoodEntries } from '../entries/food-entry-store';
import { personalized, type Pantry } from '../offers/pantry-store';
import type { Language } from '../text/language';
import type { DateKey } from '../time/dates';
import { EVERYDAY_IDS } from './everyday-foods';
import { everydayPlates, habitRange, habitualPlates, menuPlates } from './plates';

export const readHabitualPlates = async (diary: Statements, date: DateKey) =>
  habitualPlates(await readFoodEntries(diary, habitRange(date)));

export const readEverydayPlates = async (catalogue: Statements, language: Language) =>
  everydayPlates(await foodsById(catalogue, EVERYDAY_IDS, language));

const PART_ITEMS = sql`250`;

/** With the user's corrections. A long menu is read in parts, with a break at each. */
export async function readMenuPlates(catalogue: Statements, pantry: Pantry, chain: Chain) {
  const parts = await catalogue.column<string>(sql`
    SELECT json_group_array(standing) FROM (
      SELECT standing, row_number() OVER (ORDER BY menu_position) / ${PART_ITEMS} AS part
      FROM foods WHERE ${isOnMenuOf(chain.id)} AND NOT is_delisted
    ) GROUP BY part ORDER BY part`);

  async function readPart(part: string) {
    const isInPart = sql`standing IN (SELECT value FROM json_each(${part}))`;
    const items = await selectMenuItems(catalogue, isInPart, pantry.language);
    return items.map(({ food, category }) => ({ food: personalized(pantry, food), category }));
  }

  return menuPlates((await Promise.all(parts.map(readPart))).flat());
}

/** The foods that nearly anyone can buy or cook. */
export async function readEverydayFoods(catalogue: Statements, language: Language) {
  const staples = await stapleFoods(catalogue, language);
  const others = staples.filter(({ id, brand }) => brand === null && !EVERYDAY_IDS.includes(id));

  return [...(await foodsById(catalogue, EVERYDAY_IDS, language)), ...others];
}
