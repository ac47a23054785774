import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { withUsualPortion, type Food } from '../../foods/food';
import type { Market } from '../../foods/market';
import { ownCandidate, type OwnFood } from '../../search/own-foods';
import { TIER, type Candidate } from '../../search/ranking/rank';
import { searchWithStandIns } from '../../search/search';
import type { Language } from '../../text/language';
import { candidatesById, lookUpCandidates } from './candidates';
import { hasIdIn, selectFoods } from './select-foods';

/** A food of the catalogue, by its id, or one of the user's own. */
type FoodReference = string | OwnFood;

const isId = (reference: FoodReference) => typeof reference === 'string';

type ById<Value> = Map<string, Value | undefined>;
type ReadById<Value> = (catalogue: Statements, ids: readonly string[]) => Promise<ById<Value>>;

/**
 * Reads only the ids that the last call did not ask for. A catalogue never changes, and a keystroke
 * mostly needs the foods that the one before it did.
 */
function keepingLast<Value>(read: ReadById<Value>): ReadById<Value> {
  const lastRead = new WeakMap<Statements, ById<Value>>();

  return async (catalogue, ids) => {
    const last = lastRead.get(catalogue);
    const newIds = ids.filter((id) => !last?.has(id));
    const fresh = newIds.length > 0 ? await read(catalogue, newIds) : null;

    const values = new Map(ids.map((id) => [id, last?.get(id) ?? fresh?.get(id)]));
    lastRead.set(catalogue, values);
    return values;
  };
}

const readerIn = (language: Language) =>
  keepingLast(async (catalogue, ids) => {
    // The order of the index, which saves SQLite a sort.
    const foods = await selectFoods(catalogue, hasIdIn(ids), language, sql`foods.id`);
    return new Map(foods.map((food) => [food.id, food]));
  });

const readFoods = { ja: readerIn('ja'), en: readerIn('en') };
const readEaten = keepingLast(candidatesById);

/** The foods in the order given. An id that the catalogue does not have is left out. */
export async function foodsById(
  catalogue: Statements,
  references: readonly FoodReference[],
  language: Language,
): Promise<Food[]> {
  const byId = await readFoods[language](catalogue, references.filter(isId));

  return references
    .map((reference) => (isId(reference) ? byId.get(reference) : reference.food))
    .filter((food) => food !== undefined);
}

export interface SearchOptions {
  language: Language;
  home?: Market;
  ownFoods?: readonly OwnFood[];
  /** How often each food was logged lately, by its id. */
  eaten?: ReadonlyMap<string, number>;
  /** How many of the best to read, where fewer than a list's are needed. */
  limit?: number;
  /** Is told the texts that were ranked, for a caller that would otherwise read them again. */
  onLookUp?: (texts: readonly Candidate<string>[]) => void;
}

/** The best matches among the catalogue's foods and the user's own, exact ones first. */
export async function searchFoods(
  catalogue: Statements,
  query: string,
  { language, home, ownFoods = [], eaten = new Map(), limit, onLookUp }: SearchOptions,
): Promise<Food[]> {
  const eatenFoods = await readEaten(catalogue, [...eaten.keys()]);

  const { items, standIns } = await searchWithStandIns<FoodReference>(query, {
    language,
    home,
    lookUp: async (lookups) => {
      const texts = await lookUpCandidates(catalogue, lookups);
      onLookUp?.(texts);
      return texts;
    },
    familiar: [...ownFoods.map(ownCandidate), ...eatenFoods.values()].filter((food) => !!food),
    timesEaten: (reference) => eaten.get(isId(reference) ? reference : reference.food.id),
  });
  const foods = await foodsById(catalogue, items.slice(0, limit), language);
  return foods.map((food) =>
    standIns.has(food.id) ? { ...food, standsInFor: standIns.get(food.id) } : food,
  );
}

/** The most commonly logged foods, to offer before anything is typed. */
export function stapleFoods(catalogue: Statements, language: Language): Promise<Food[]> {
  return selectFoods(catalogue, sql`tier = ${TIER.staple}`, language);
}

/**
 * The food, with the portion that suits this very pack first.
 * @param barcode In the form that `parseBarcode` gives.
 */
export async function foodByBarcode(
  catalogue: Statements,
  barcode: string,
  language: Language,
): Promise<Food | null> {
  const [pack] = await catalogue.all<{ food: number; portion: number }>(
    sql`SELECT food, portion FROM barcodes WHERE code = ${barcode} ORDER BY food LIMIT 1`,
  );
  if (!pack) return null;

  const [food] = await selectFoods(catalogue, sql`standing = ${pack.food}`, language);
  return food ? withUsualPortion(food, pack.portion) : null;
}
