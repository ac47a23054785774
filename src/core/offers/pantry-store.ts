import {
  foodByBarcode,
  foodsById,
  searchFoods,
  type SearchOptions,
} from '../catalogue/store/foods';
import type { Statements } from '../db/database';
import { namedFoods, timesEaten, type Habits } from '../entries/habits';
import { parseBarcode } from '../foods/barcode';
import type { Food } from '../foods/food';
import type { Market } from '../foods/market';
import { splitStandInId, withStandInId } from '../foods/stand-in';
import { corrected } from '../own-foods/correction';
import type { OwnFoods } from '../own-foods/own-foods';
import { searchOwnFoods, type OwnFood } from '../search/own-foods';
import type { Language } from '../text/language';
import { offerAgain, type FoodOffer } from './offer';

export interface PantrySources {
  diary: Statements;
  /** `null` while it is being copied, or if that failed. The rest works without it. */
  catalogue: Statements | null;
  language: Language;
  home: Market;
  own: OwnFoods;
  habits: Habits;
}

/** Every food that the user can log, with what they tend to eat. Its ids are today's catalogue's. */
export interface Pantry extends PantrySources {
  /** The diary's copies of the foods that it refers to and the catalogue does not supply. */
  copies: readonly OwnFood[];
  /** By a food's id, the ids of foods that were merged into it and that the diary still has. */
  formerIds: ReadonlyMap<string | undefined, string[]>;
}

/** A food from any source, as this user has it. */
export function personalized({ own, formerIds }: Pantry, found: Food): Food {
  const food = formerIds.has(found.id) ? { ...found, formerIds: formerIds.get(found.id) } : found;

  return withStandInId(corrected(food, own.corrections));
}

/** The foods in the order of their ids. One that no longer exists is left out. */
export async function findById(pantry: Pantry, ids: readonly string[]): Promise<Food[]> {
  const { catalogue, language, own, copies, habits } = pantry;
  const plainIds = ids.map((id) => splitStandInId(id).plainId);
  const foods = [
    ...namedFoods(habits).reverse(),
    ...[...own.custom, ...own.dishes, ...own.online, ...copies].map(({ food }) => food),
    ...(catalogue ? await foodsById(catalogue, plainIds, language) : []),
  ];
  const byId = new Map(foods.map((food) => [food.id, food]));

  return ids.flatMap((id) => {
    const { plainId, product } = splitStandInId(id);
    const plain = byId.get(plainId);
    const food = byId.get(id) ?? (plain && { ...plain, standsInFor: product });
    return food ? personalized(pantry, food) : [];
  });
}

/** The food to which the user attached the code wins over the catalogue's. */
export async function findByBarcode(pantry: Pantry, barcode: string): Promise<FoodOffer | null> {
  const { catalogue, language, own, copies, habits } = pantry;
  const habitsOf = ({ id }: Food) => habits.filter(({ foodId }) => foodId === id);

  for (const { foodId, helping } of own.attachments.filter((each) => each.barcode === barcode)) {
    const [food] = await findById(pantry, [foodId]);
    if (food) return { ...offerAgain(food, helping ?? habitsOf(food)[0]), barcode };
  }

  // A product's id is made of its code, which so outlasts the product's leaving the catalogue.
  const isOwnCode = ({ id, listing }: Food) =>
    (listing?.barcodes ?? [parseBarcode(id.slice(id.indexOf(':') + 1))]).includes(barcode);
  const found =
    (catalogue && (await foodByBarcode(catalogue, barcode, language))) ??
    [...copies, ...own.online].map(({ food }) => food).find(isOwnCode);
  if (!found) return null;

  // The code says which package this is, so an amount of another one says nothing.
  const food = personalized(pantry, found);
  const ofPackage = habitsOf(food).find(({ portion }) => portion.id === food.portions[0].id);
  return { ...offerAgain(food, ofPackage), barcode };
}

/** How often each food was eaten lately. A favourite counts as eaten. */
export const familiarity = ({ own, habits }: Pantry) =>
  new Map([...own.favouriteIds.map((id) => [id, 1] as const), ...timesEaten(habits)]);

export async function findByQuery(
  pantry: Pantry,
  query: string,
  options: Pick<SearchOptions, 'limit' | 'onLookUp'> = {},
): Promise<Food[]> {
  const { catalogue, language, home, own, copies } = pantry;
  const ownFoods = [...own.custom, ...own.dishes, ...own.online, ...copies];

  const foods = catalogue
    ? await searchFoods(catalogue, query, {
        language,
        home,
        ownFoods,
        eaten: familiarity(pantry),
        ...options,
      })
    : searchOwnFoods(ownFoods, query).map(({ food }) => food);

  return foods.map((food) => personalized(pantry, food));
}
