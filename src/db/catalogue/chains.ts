import sql, { raw } from 'sql-template-tag';
import type { Chain } from '../../domain/chain';
import type { Food } from '../../domain/food';
import type { Language } from '../../domain/language';
import { MARKET_OF } from '../../domain/search/market';
import { rank, TIER } from '../../domain/search/rank';
import { shortListSearch } from '../../domain/search/short-list';
import type { Statements } from '../database';
import { nameIn } from './food-row';
import { selectFoods } from './select-foods';

/** The chains and stores that answer a query, or all for a blank one, the user's market first. */
export async function listChains(
  catalogue: Statements,
  query: string,
  language: Language,
): Promise<Chain[]> {
  const chains = await catalogue.all<Chain & { words: string }>(sql`
    SELECT id, ${raw(nameIn('brands', language))} AS name, kind, market, food_count AS foodCount, words
    FROM brands WHERE kind != 'maker'
    ORDER BY market != ${MARKET_OF[language]}, number`);
  if (query.trim() === '') return chains;

  const find = shortListSearch<Chain & { words: string }>(TIER.menu, ({ words }) => ({
    names: words.split('|'),
    spellings: [],
    keywords: [],
  }));
  return rank(find(chains, query));
}

/** A chain's whole menu: its best-known items, then the rest in the order of its own table. */
export function chainMenu(
  catalogue: Statements,
  chainId: string,
  language: Language,
): Promise<Food[]> {
  const isOnMenu = sql`
    brand = (SELECT number FROM brands WHERE id = ${chainId}) AND menu_position IS NOT NULL`;
  return selectFoods(catalogue, isOnMenu, language, sql`menu_position`);
}
