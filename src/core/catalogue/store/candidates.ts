import sql, { empty, join, type Sql } from 'sql-template-tag';
import type { Statements } from '../../db/database';
import type { Market } from '../../foods/market';
import type { Lookup, Term } from '../../search/full-text';
import type { Candidate, Tier } from '../../search/ranking/rank';
import { hasIdIn, isOnMenuOf, selectJson } from './select-foods';

export type CandidateRow = [
  id: string,
  tier: Tier,
  doubt: number,
  market: Market | null,
  names: string,
  spellings: string,
  keywords: string,
  products: string,
  lines: string,
  brand: string | null,
];

/** Makes a `CandidateRow` from `FOODS_WITH_BRANDS`. */
export const CANDIDATE_JSON = sql`json_array(
  foods.id, tier, doubt, foods.market, foods.names, spellings, keywords, products, lines, brands.names
)`;

export function candidateOfRow(row: CandidateRow): Candidate<string> {
  const [id, tier, doubt, market, names, spellings, keywords, products, lines, brand] = row;
  return {
    names,
    spellings,
    keywords,
    products,
    lines,
    brand: brand ?? '',
    item: id,
    tier,
    doubt,
    market,
  };
}

const selectCandidates = async (catalogue: Statements, condition: Sql) =>
  (await selectJson<CandidateRow>(catalogue, CANDIDATE_JSON, condition)).map(candidateOfRow);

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

export async function candidatesById(catalogue: Statements, ids: readonly string[]) {
  const candidates = await selectCandidates(catalogue, hasIdIn(ids));
  return new Map(candidates.map((candidate) => [candidate.item, candidate]));
}
