import { shortList } from '../search/short-list';
import type { Activity } from './activity';

export const { search: searchActivities } = shortList<Activity>(({ name, keywords }) => ({
  names: [name],
  // Keywords count as exact names here, so 歩く finds Walking before a longer name that has 歩く.
  spellings: keywords,
}));
