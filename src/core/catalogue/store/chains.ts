import sql, { raw } from 'sql-template-tag';
import type { Statements } from '../../db/database';
import type { Food } from '../../foods/food';
import type { Market } from '../../foods/market';
import { search } from '../../search/search';
import { shortList } from '../../search/short-list';
import { namesIn } from '../../search/words/search-text';
import type { Language } from '../../text/language';
import type { Chain } from '../chain';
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
