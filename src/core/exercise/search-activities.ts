import { shortList } from '../search/short-list';
import { foldText, isTelling } from '../search/words/fold';
import { searchTextOf } from '../search/words/search-text';
import { mapInSteps, type OnProgress } from '../tasks/progress';
import { oncePerItem } from '../text/lazy';
import type { Activity } from './activity';
import { splitDuration } from './duration';

// Keywords count as exact names here, so 歩く finds Walking before a longer name that has 歩く.
const { candidateOf, search } = shortList<Activity>(({ name, keywords }) =>
  searchTextOf({ names: [name], spellings: keywords }),
);

const wordsOf = oncePerItem(({ name, keywords }: Activity) =>
  [name, ...keywords].map((word) => ({ word, folded: foldText(word) })),
);

/** The longest name or keyword that stands in the query, as ヨガ does in 朝ヨガ. */
function mentionedIn(query: string, activities: readonly Activity[]) {
  const text = ` ${foldText(query)} `;

  return activities
    .flatMap(wordsOf)
    .filter(({ word, folded }) =>
      /^[a-z]/.test(folded)
        ? text.includes(` ${folded} `)
        : text.includes(folded) && (isTelling(folded) || folded !== word),
    )
    .sort((a, b) => b.word.length - a.word.length)[0]?.word;
}

export function searchActivities(activities: readonly Activity[], query: string): Activity[] {
  const { words } = splitDuration(query);
  const found = search(activities, words);
  const mentioned = found.length === 0 && mentionedIn(words, activities);

  return mentioned ? search(activities, mentioned) : found;
}

/** Does in short steps what the first keystroke would otherwise do at once. */
export async function prepareSearch(activities: readonly Activity[], onProgress: OnProgress) {
  // Any query loads the word lists and patterns by which all are read.
  search([], '歩く');
  await mapInSteps(
    activities,
    (activity) => [candidateOf(activity), wordsOf(activity)],
    onProgress,
  );
}
