import sql, { raw } from 'sql-template-tag';
import type { Chain } from '../../domain/chain';
import type { Food } from '../../domain/food';
import type { Language } from '../../domain/language';
import type { Market } from '../../domain/search/market';
import { search } from '../../domain/search/search';
import { namesIn } from '../../domain/search/search-text';
import { shortList } from '../../domain/search/short-list';
import type { Statements } from '../database';
import { lookUpCandidates } from './candidates';
import { nameIn } from './food-row';
import { foodsById } from './foods';
import { isOnMenuOf, selectFoods } from './select-foods';

type ChainRow = Chain & { names: string };

const { search: searchChains } = shortList<ChainRow>(({ names }) => ({ names: namesIn(names) }));

/** The chains and stores that answer a query, or all for a blank one, the user's market first. */
export async function listChains(
  catalogue: Statements,
  query: string,
  { language, home }: { language: Language; home: Market },
): Promise<Chain[]> {
  const chains = await catalogue.all<ChainRow>(sql`
    SELECT id, ${raw(nameIn('brands', language))} AS name, kind, market, food_count AS foodCount, names
    FROM brands WHERE kind != 'maker'
    ORDER BY market != ${home}, number`);

  return searchChains(chains, query);
}

/** A blank query gives the whole menu: its best-known items, then the rest in the chain's order. */
export async function searchMenu(
  catalogue: Statements,
  { id, market }: Chain,
  query: string,
  language: Language,
): Promise<Food[]> {
  if (query === '') return selectFoods(catalogue, isOnMenuOf(id), language, sql`menu_position`);

  const ranked = await search(query, {
    language,
    home: market,
    lookUp: (lookups) => lookUpCandidates(catalogue, lookups, id),
  });
  return foodsById(catalogue, ranked, language);
}
