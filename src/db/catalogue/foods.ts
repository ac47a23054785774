import sql from 'sql-template-tag';
import { foodOfCustom, type CustomFood } from '../../domain/custom-food';
import type { Food } from '../../domain/food';
import type { Language } from '../../domain/language';
import { findCustomHits } from '../../domain/search/custom-foods';
import { MAX_RESULTS, rank, TIER } from '../../domain/search/rank';
import type { Statements } from '../database';
import { findCatalogueHits } from './hits';
import { selectFoods } from './select-foods';

/** A food of the catalogue, by its id, or one of the user's own. */
type FoodReference = string | CustomFood;

async function loadFoods(
  catalogue: Statements,
  references: readonly FoodReference[],
  language: Language,
): Promise<Food[]> {
  const ids = references.filter((reference) => typeof reference === 'string');
  const isWanted = sql`id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;
  const foods = await selectFoods(catalogue, isWanted, language);
  const byId = new Map(foods.map((food) => [food.id, food]));

  return references.flatMap((reference) =>
    typeof reference === 'string' ? (byId.get(reference) ?? []) : foodOfCustom(reference),
  );
}

/** The best matches among the catalogue's foods and the user's own, exact ones first. */
export async function searchFoods(
  catalogue: Statements,
  query: string,
  { language, customFoods }: { language: Language; customFoods: readonly CustomFood[] },
): Promise<Food[]> {
  const ranked = rank<FoodReference>([
    ...findCustomHits(customFoods, query),
    ...(await findCatalogueHits(catalogue, query)),
  ]);
  return loadFoods(catalogue, ranked.slice(0, MAX_RESULTS), language);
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
