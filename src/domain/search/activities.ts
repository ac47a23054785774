import type { Activity } from '../activity';
import { rank, TIER } from './rank';
import { shortListSearch } from './short-list';

const findActivityHits = shortListSearch<Activity>(TIER.everyday, ({ name, keywords }) => ({
  names: [name],
  spellings: [],
  keywords,
}));

export const searchActivities = (activities: readonly Activity[], query: string) =>
  rank(findActivityHits(activities, query));
