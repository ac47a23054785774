import sql, { raw } from 'sql-template-tag';
import type { Chain } from '../../domain/chain';
import type { Food } from '../../domain/food';
import type { Language } from '../../domain/language';
import { MARKET_OF } from '../../domain/search/market';
import { namesIn } from '../../domain/search/search-text';
import { shortList } from '../../domain/search/short-list';
import type { Statements } from '../database';
import { nameIn } from './food-row';
import { isOnMenuOf, selectFoods } from './select-foods';

type ChainRow = Chain & { names: string };

const { search: searchChains } = shortList<ChainRow>(({ names }) => ({ names: namesIn(names) }));

/** The chains and stores that answer a query, or all for a blank one, the user's market first. */
export async function listChains(
  catalogue: Statements,
  query: string,
  language: Language,
): Promise<Chain[]> {
  const chains = await catalogue.all<ChainRow>(sql`
    SELECT id, ${raw(nameIn('brands', language))} AS name, kind, market, food_count AS foodCount, names
    FROM brands WHERE kind != 'maker'
    ORDER BY market != ${MARKET_OF[language]}, number`);

  return searchChains(chains, query);
}

/** A chain's whole menu: its best-known items, then the rest in the order of its own table. */
export function chainMenu(
  catalogue: Statements,
  chainId: string,
  language: Language,
): Promise<Food[]> {
  return selectFoods(catalogue, isOnMenuOf(chainId), language, sql`menu_position`);
}
