import type { Chain } from '../catalogue/chain';
import { readMenu } from '../catalogue/store/chains';
import { foodsById, stapleFoods } from '../catalogue/store/foods';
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

/** With the user's corrections. */
export async function readMenuPlates(catalogue: Statements, pantry: Pantry, chain: Chain) {
  const menu = await readMenu(catalogue, chain, pantry.language);
  return menuPlates(menu.map((item) => ({ ...item, food: personalized(pantry, item.food) })));
}

/** The foods that nearly anyone can buy or cook. */
export async function readEverydayFoods(catalogue: Statements, language: Language) {
  const staples = await stapleFoods(catalogue, language);
  const others = staples.filter(({ id, brand }) => brand === null && !EVERYDAY_IDS.includes(id));

  return [...(await foodsById(catalogue, EVERYDAY_IDS, language)), ...others];
}
