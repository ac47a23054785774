import { shortList } from '../search/short-list';
import type { Activity } from './activity';

export const { search: searchActivities } = shortList<Activity>(({ name, keywords }) => ({
  names: [name],
  // As spellings they count as exact, so 歩く leads to Walking rather than to a longer name with it.
  spellings: keywords,
}));
