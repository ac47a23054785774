import sql from 'sql-template-tag';
import { foodOfCustom, type CustomFood } from '../../domain/custom-food';
import type { Food } from '../../domain/food';
import type { Language } from '../../domain/language';
import { findOwnHits, type OwnFood } from '../../domain/search/own-foods';
import { TIER } from '../../domain/search/rank';
import { search } from '../../domain/search/search';
import { spacedWords } from '../../domain/search/search-text';
import type { Statements } from '../database';
import { candidatesById, lookUpCandidates } from './candidates';
import { hasIdIn, selectFoods } from './select-foods';

/** A food of the catalogue, by its id, or one of the user's own. */
type FoodReference = string | OwnFood;

async function loadFoods(
  catalogue: Statements,
  references: readonly FoodReference[],
  language: Language,
): Promise<Food[]> {
  const ids = references.filter((reference) => typeof reference === 'string');
  const foods = await selectFoods(catalogue, hasIdIn(ids), language);
  const byId = new Map(foods.map((food) => [food.id, food]));

  return references.flatMap((reference) =>
    typeof reference === 'string' ? (byId.get(reference) ?? []) : reference.food,
  );
}

interface Searcher {
  language: Language;
  ownFoods?: readonly OwnFood[];
  /** How often each food was logged lately, by its id. */
  eaten?: ReadonlyMap<string, number>;
  customFoods?: readonly CustomFood[];
}

/** The best matches among the catalogue's foods and the user's own, exact ones first. */
export async function searchFoods(
  catalogue: Statements,
  query: string,
  {
    language,
    customFoods = [],
    ownFoods = customFoods.map((custom) => ({
      food: foodOfCustom(custom),
      reading: custom.reading,
    })),
  }: Searcher,
): Promise<Food[]> {
  const ranked = await search<FoodReference>(query, {
    language,
    lookUp: (lookups) => lookUpCandidates(catalogue, lookups),
    ownHits: findOwnHits(ownFoods, query),
  });
  return loadFoods(catalogue, ranked, language);
}

/** The foods in the order of their ids. An id that the catalogue does not have is left out. */
export function foodsById(
  catalogue: Statements,
  ids: readonly string[],
  language: Language,
): Promise<Food[]> {
  return loadFoods(catalogue, ids, language);
}

/** The most commonly logged foods, to offer before anything is typed. */
export function stapleFoods(catalogue: Statements, language: Language): Promise<Food[]> {
  return selectFoods(catalogue, sql`tier = ${TIER.staple}`, language);
}

/** @param barcode In the form that `parseBarcode` gives. */
export async function foodByBarcode(
  catalogue: Statements,
  barcode: string,
  language: Language,
): Promise<Food | null> {
  const hasBarcode = sql`standing = (SELECT food FROM barcodes WHERE code = ${barcode})`;
  const [food] = await selectFoods(catalogue, hasBarcode, language);
  return food ?? null;
}

/** By id, the folded words that each food is found by, with a space on either side of each. */
export async function foodWordsById(
  catalogue: Statements,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const candidates = await candidatesById(catalogue, ids);
  return new Map(candidates.map((candidate) => [candidate.item, spacedWords(candidate)]));
}
