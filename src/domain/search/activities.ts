import type { Activity } from '../activity';
import { rank, TIER } from './rank';
import { shortListSearch } from './short-list';

const findActivityHits = shortListSearch<Activity>(TIER.everyday, ({ name, keywords }) => ({
  names: [name],
  // As spellings they count as exact, so 歩く leads to Walking rather than to a longer name with it.
  spellings: keywords,
  keywords: [],
}));

export const searchActivities = (activities: readonly Activity[], query: string) =>
  rank(findActivityHits(activities, query));
