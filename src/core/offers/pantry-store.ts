import { foodByBarcode, foodsById, searchFoods } from '../catalogue/store/foods';
import type { Statements } from '../db/database';
import { namedFoods, timesEaten, type Habits } from '../entries/habits';
import { readAttachedFoodId } from '../foods/barcode-store';
import type { Food } from '../foods/food';
import type { Market } from '../foods/market';
import type { OwnFoods } from '../own-foods/store/own-foods';
import type { Language } from '../text/language';

/** Every food that the user can log: the catalogue and their own, with what they tend to eat. */
export interface Pantry {
  diary: Statements;
  /** Opened when needed, so that the user's own foods can be logged without it. */
  catalogue: () => Promise<Statements>;
  language: Language;
  home: Market;
  own: OwnFoods;
  habits: Habits;
}

/** The foods in the order of their ids. One that no longer exists is left out. */
export async function findById(pantry: Pantry, ids: readonly string[]): Promise<Food[]> {
  const { custom, dishes, online } = pantry.own;
  const foods = [
    ...namedFoods(pantry.habits).reverse(),
    ...[...custom, ...dishes, ...online].map(({ food }) => food),
    ...(await foodsById(await pantry.catalogue(), ids, pantry.language)),
  ];
  const byId = new Map(foods.map((food) => [food.id, food]));

  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** The food to which the user attached the code wins over the catalogue's. */
export async function findByBarcode(pantry: Pantry, barcode: string): Promise<Food | null> {
  const attachedId = await readAttachedFoodId(pantry.diary, barcode);
  const [attached] = attachedId === null ? [] : await findById(pantry, [attachedId]);

  return attached ?? foodByBarcode(await pantry.catalogue(), barcode, pantry.language);
}

/** Favourites rank like foods that were eaten. A food found online is included once it is eaten. */
export async function findByQuery(pantry: Pantry, query: string): Promise<Food[]> {
  const { custom, dishes, online, favouriteIds } = pantry.own;
  const eaten = new Map([
    ...favouriteIds.map((id) => [id, 1] as const),
    ...timesEaten(pantry.habits),
  ]);

  return searchFoods(await pantry.catalogue(), query, {
    language: pantry.language,
    home: pantry.home,
    ownFoods: [...custom, ...dishes, ...online.filter(({ food }) => eaten.has(food.id))],
    eaten,
  });
}
