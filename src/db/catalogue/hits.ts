import sql from 'sql-template-tag';
import { allWordsExpression, wholeNameExpression } from '../../domain/search/full-text';
import { interpret, type Phrase } from '../../domain/search/query';
import { findHits, MAX_RESULTS, type Candidate, type Hit } from '../../domain/search/rank';
import type { Statements } from '../database';
import { selectJson } from './select-json';

/** Rows are stored likeliest first, so the first matches are the ones worth ranking. */
const MAX_CANDIDATES = 150;

function candidatesFor(catalogue: Statements, phrases: readonly Phrase[]) {
  const firstMatches = (expression: string, count: number) => sql`
    SELECT rowid FROM food_index WHERE food_index MATCH ${expression} ORDER BY rowid LIMIT ${count}`;

  // Whole names are looked up apart, so that an exact match is found however late its row.
  return selectJson<Candidate<string>[]>(
    catalogue,
    sql`
    SELECT json_group_array(json_object(
      'item', id, 'tier', tier, 'names', names, 'spellings', spellings, 'keywords', keywords
    ) ORDER BY standing)
    FROM foods
    WHERE standing IN (
      SELECT * FROM (${firstMatches(wholeNameExpression(phrases), MAX_RESULTS)})
      UNION ALL
      SELECT * FROM (${firstMatches(allWordsExpression(phrases), MAX_CANDIDATES)})
    )`,
  );
}

/** The ids of the catalogue's foods that answer a query, with how well each does. */
export async function findCatalogueHits(
  catalogue: Statements,
  query: string,
): Promise<Hit<string>[]> {
  for (const phrases of interpret(query)) {
    if (phrases.length === 0) continue;

    const hits = findHits(await candidatesFor(catalogue, phrases), phrases);
    if (hits.length > 0) return hits;
  }
  return [];
}
