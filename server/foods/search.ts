import type { Pool, PoolClient } from 'pg';
import type { Lookup } from '../../src/core/search/full-text';
import type { Candidate } from '../../src/core/search/ranking/rank';
import { search } from '../../src/core/search/search';
import type { Language } from '../../src/core/text/language';
import { inOneSnapshot } from '../database';
import { termKey } from './terms';

// Both statements are named, and so prepared once: planning them takes longer than running them.

const CANDIDATES = {
  name: 'candidates',
  text: `
    WITH groups AS (
      SELECT lookup, most, intersection_of(coalesce(standings, '{}')) AS standings
      FROM json_to_recordset($1) AS asked (lookup integer, most integer, "group" integer, term text)
      LEFT JOIN food_terms USING (term)
      GROUP BY lookup, most, "group"
    ), found AS (
      SELECT unnest((union_of(standings[:most]))[:most]) FROM groups GROUP BY lookup, most
    )
    SELECT string_agg(candidate, ',' ORDER BY standing) AS items
    FROM foods WHERE standing = ANY (ARRAY(TABLE found))`,
};

const RECORDS = {
  name: 'records',
  text: `
    SELECT string_agg(CASE $2 WHEN 'ja' THEN record_ja ELSE record_en END, ',' ORDER BY place) AS items
    FROM json_array_elements_text($1) WITH ORDINALITY AS ranked (id, place)
    JOIN foods USING (id)`,
};

async function selectJsonArray(client: PoolClient, statement: typeof RECORDS, ...values: string[]) {
  const { rows } = await client.query<{ items: string | null }>({ ...statement, values });
  return `[${rows[0]?.items ?? ''}]`;
}

/** Guessing at a typo can cut a character such as 𩸽 in half, which PostgreSQL takes for bad JSON. */
const wellFormed = (text: string) => text.replace(/\p{Surrogate}/gu, '\ufffd');

async function lookUp(client: PoolClient, lookups: readonly Lookup[]) {
  const asked = lookups.flatMap(({ anyOf, limit }, lookup) =>
    anyOf.flatMap((terms, group) =>
      terms.map((term) => ({ lookup, most: limit, group, term: wellFormed(termKey(term)) })),
    ),
  );
  const json = await selectJsonArray(client, CANDIDATES, JSON.stringify(asked));
  return JSON.parse(json) as Candidate<string>[];
}

/** The JSON of the foods that a phone with this catalogue would list for the query. */
export function searchRecords(pool: Pool, query: string, language: Language) {
  // A new catalogue may be loaded between two statements, without the foods found so far.
  return inOneSnapshot(pool, async (client) => {
    const ids = await search(query, { language, lookUp: (lookups) => lookUp(client, lookups) });
    return selectJsonArray(client, RECORDS, JSON.stringify(ids), language);
  });
}

export async function hasCatalogue(pool: Pool): Promise<boolean> {
  const { rows } = await pool.query('SELECT 1 FROM foods LIMIT 1');
  return rows.length > 0;
}
