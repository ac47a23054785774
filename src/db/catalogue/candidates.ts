import sql, { join, type Sql } from 'sql-template-tag';
import type { Lookup, Term } from '../../domain/search/full-text';
import type { Candidate } from '../../domain/search/rank';
import type { Statements } from '../database';
import { FOODS_WITH_BRANDS } from './food-row';
import { hasIdIn } from './select-foods';
import { selectJson } from './select-json';

/** Makes a `Candidate` from `FOODS_WITH_BRANDS`, with the food's id as its item. */
export const CANDIDATE_JSON = sql`json_object(
  'item', foods.id, 'tier', tier, 'names', names, 'spellings', spellings, 'keywords', keywords
)`;

const selectCandidates = (catalogue: Statements, condition: Sql) =>
  selectJson<Candidate<string>[]>(
    catalogue,
    sql`
    SELECT json_group_array(${CANDIDATE_JSON} ORDER BY standing)
    FROM ${FOODS_WITH_BRANDS} WHERE ${condition}`,
  );

const quoted = ({ token, isPrefix }: Term) => `"${token}"${isPrefix ? '*' : ''}`;

function firstMatches({ anyOf, limit }: Lookup): Sql {
  const expression = anyOf.map((terms) => `(${terms.map(quoted).join(' AND ')})`).join(' OR ');

  return sql`SELECT * FROM (
    SELECT rowid FROM food_index WHERE food_index MATCH ${expression} ORDER BY rowid LIMIT ${limit}
  )`;
}

export const lookUpCandidates = (catalogue: Statements, lookups: readonly Lookup[]) =>
  selectCandidates(catalogue, sql`standing IN (${join(lookups.map(firstMatches), ' UNION ALL ')})`);

export const candidatesById = async (catalogue: Statements, ids: readonly string[]) =>
  ids.length === 0 ? [] : selectCandidates(catalogue, hasIdIn(ids));
