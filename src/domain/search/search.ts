import type { Language } from '../language';
import { lookupsFor, type Lookup } from './full-text';
import { interpret } from './query';
import { findHits, MAX_RESULTS, rank, type Candidate, type Hit } from './rank';

export interface SearchOptions<Item> {
  language: Language;
  /** The foods that any of the lookups asks for, each once, in the catalogue's order. */
  lookUp: (lookups: readonly Lookup[]) => Promise<Candidate<Item>[]>;
  ownHits?: Hit<Item>[];
}

/** The best answers to a query, from whatever store holds the index. */
export async function search<Item>(
  query: string,
  { lookUp, ownHits = [] }: SearchOptions<Item>,
): Promise<Item[]> {
  let hits: Hit<Item>[] = [];
  for (const phrases of interpret(query)) {
    if (phrases.length > 0) hits = findHits(await lookUp(lookupsFor(phrases)), phrases);
    if (hits.length > 0) break;
  }
  return rank([...ownHits, ...hits]).slice(0, MAX_RESULTS);
}
