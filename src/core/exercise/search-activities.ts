import { shortList } from '../search/short-list';
import { foldText, isTelling } from '../search/words/fold';
import { searchTextOf } from '../search/words/search-text';
import type { Activity } from './activity';
import { splitDuration } from './duration';

// Keywords count as exact names here, so 歩く finds Walking before a longer name that has 歩く.
const { search } = shortList<Activity>(({ name, keywords }) =>
  searchTextOf({ names: [name], spellings: keywords }),
);

/** The longest name or keyword that stands in the query, as ヨガ does in 朝ヨガ. */
function mentionedIn(query: string, activities: readonly Activity[]) {
  const text = ` ${foldText(query)} `;
  const isMentioned = (word: string) => {
    const folded = foldText(word);
    if (/^[a-z]/.test(folded)) return text.includes(` ${folded} `);
    return (isTelling(folded) || folded !== word) && text.includes(folded);
  };

  return activities
    .flatMap(({ name, keywords }) => [name, ...keywords])
    .filter(isMentioned)
    .sort((a, b) => b.length - a.length)[0];
}

export function searchActivities(activities: readonly Activity[], query: string): Activity[] {
  const { words } = splitDuration(query);
  const found = search(activities, words);
  const mentioned = found.length === 0 && mentionedIn(words, activities);

  return mentioned ? search(activities, mentioned) : found;
}
