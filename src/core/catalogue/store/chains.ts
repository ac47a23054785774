import sql, { raw, type Sql } from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { jsonRows } from '../../db/json-rows';
import type { Food } from '../../foods/food';
import { TIER, type Tier } from '../../search/ranking/rank';
import { search } from '../../search/search';
import { namesIn } from '../../search/words/search-text';
import type { Language } from '../../text/language';
import type { Chain } from '../chain';
import { MENU_CATEGORIES } from '../menu-category';
import { lookUpCandidates } from './candidates';
import { foodOfRow, foodRowJson, nameIn, type FoodRow } from './food-row';
import { foodsById } from './foods';
import { hasIdIn, isOnMenuOf, selectJson } from './select-foods';

async function selectChains(catalogue: Statements, language: Language): Promise<Chain[]> {
  const chains = sql`
    SELECT json_object(
      'id', id, 'name', ${raw(nameIn('brands', language))}, 'names', names,
      'kind', kind, 'market', market, 'foodCount', food_count
    ) AS json
    FROM brands WHERE has_menu ORDER BY fame NULLS LAST, food_count DESC`;

  const rows = await jsonRows<Omit<Chain, 'names'> & { names: string }>(catalogue, chains);
  return rows.map((row) => ({ ...row, names: namesIn(row.names) }));
}

/** A catalogue never changes, and search keeps its folded text for as long as the objects last. */
const listed = { ja: new WeakMap<Statements, Chain[]>(), en: new WeakMap<Statements, Chain[]>() };

/** The best known come first. */
export async function listChains(catalogue: Statements, language: Language): Promise<Chain[]> {
  const chains = listed[language].get(catalogue) ?? (await selectChains(catalogue, language));
  listed[language].set(catalogue, chains);
  return chains;
}

/** By a food's id, that of its brand. */
export async function chainIdsOf(catalogue: Statements, foodIds: readonly string[]) {
  const pair = sql`json_array(foods.id, brands.id)`;
  return new Map(await selectJson<[string, string | null]>(catalogue, pair, hasIdIn(foodIds)));
}

/** The whole menu: its best-known items, then the rest in the chain's order. */
export const readMenu = (catalogue: Statements, { id }: Chain, language: Language) =>
  selectMenuItems(catalogue, isOnMenuOf(id), language);

export async function selectMenuItems(catalogue: Statements, condition: Sql, language: Language) {
  const rows = await selectJson<[category: number, tier: Tier, food: FoodRow]>(
    catalogue,
    sql`'[' || category || ',' || tier || ',' || ${foodRowJson(language)} || ']'`,
    condition,
    sql`menu_position`,
  );

  return rows.map(([category, tier, row]) => ({
    food: foodOfRow(row, language),
    category: MENU_CATEGORIES[category] ?? 'other',
    isBestKnown: tier <= TIER.everyday,
  }));
}

export async function searchMenu(
  catalogue: Statements,
  { id, market }: Chain,
  query: string,
  language: Language,
): Promise<Food[]> {
  const ranked = await search(query, {
    language,
    home: market,
    lookUp: (lookups) => lookUpCandidates(catalogue, lookups, id),
  });
  return foodsById(catalogue, ranked, language);
}
