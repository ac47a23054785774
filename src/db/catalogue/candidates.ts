import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Lookup, Term } from '../../domain/search/full-text';
import type { Candidate } from '../../domain/search/rank';
import type { Statements } from '../database';
import { hasIdIn, isOnMenuOf } from './select-foods';
import { selectJson } from './select-json';

/** Makes a `Candidate` from `FOODS_WITH_BRANDS`, with the food's id as its item. */
export const CANDIDATE_JSON = sql`json_object(
  'item', foods.id, 'tier', tier, 'market', foods.market,
  'names', foods.names, 'spellings', spellings, 'keywords', keywords, 'brand', coalesce(brands.names, '')
)`;

const selectCandidates = (catalogue: Statements, condition: Sql) =>
  selectJson<Candidate<string>>(catalogue, CANDIDATE_JSON, condition);

const quoted = ({ token, isPrefix }: Term) => `"${token}"${isPrefix ? '*' : ''}`;

const expressionOf = ({ anyOf }: Lookup) =>
  anyOf.map((terms) => `(${terms.map(quoted).join(' AND ')})`).join(' OR ');

export function lookUpCandidates(
  catalogue: Statements,
  lookups: readonly Lookup[],
  chainId?: string,
) {
  // The + keeps SQLite from running the match again for each food on the menu.
  const onMenu = chainId
    ? sql`AND +rowid IN (SELECT standing FROM foods WHERE ${isOnMenuOf(chainId)})`
    : empty;

  const firstMatches = lookups.map(
    (lookup) => sql`SELECT * FROM (
      SELECT rowid FROM food_index WHERE food_index MATCH ${expressionOf(lookup)} ${onMenu}
      ORDER BY rowid LIMIT ${lookup.limit}
    )`,
  );
  return selectCandidates(catalogue, sql`standing IN (${join(firstMatches, ' UNION ALL ')})`);
}

export async function candidatesById(
  catalogue: Statements,
  ids: readonly string[],
  chainId?: string,
) {
  if (ids.length === 0) return [];

  const onMenu = chainId ? sql`AND ${isOnMenuOf(chainId)}` : empty;
  return selectCandidates(catalogue, sql`${hasIdIn(ids)} ${onMenu}`);
}
