import type { Activity } from './activity';
import { interpret } from './search/query';
import { findHits, rank, TIER } from './search/rank';
import { searchTextOf } from './search/search-text';

export function searchActivities(activities: readonly Activity[], query: string): Activity[] {
  const candidates = activities.map((item) => ({
    item,
    tier: TIER.everyday,
    ...searchTextOf({ names: [item.name], spellings: [], keywords: item.keywords }),
  }));
  for (const phrases of interpret(query)) {
    const hits = findHits(candidates, phrases);
    if (hits.length > 0) return rank(hits);
  }
  return [];
}
