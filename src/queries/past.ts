import { useQueryClient } from '@tanstack/react-query';
import { foodWordsById } from '../core/catalogue/store/foods';
import type { Database } from '../core/db/database';
import { readPastIndex, searchPast } from '../core/past/past-store';
import type { PastQuery } from '../core/past/results';
import { useLanguage, useMessages } from '../i18n/language-context';
import { useGetCatalogue } from './catalogue';
import { diaryKey } from './live/diary';
import { useLongQuery } from './live/screen-queries';

/** Even a blank query reads the index, so that it is ready for the first keystroke. */
export function usePastSearch(query: PastQuery) {
  const t = useMessages();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const getCatalogue = useGetCatalogue();

  const readIndex = (diary: Database) =>
    readPastIndex(diary, {
      // Without the catalogue, foods are still found by the names in the diary.
      ofFoods: (ids) =>
        getCatalogue().then(
          (catalogue) => foodWordsById(catalogue, ids),
          () => new Map(),
        ),
      ofNote: ({ text, icons }) =>
        [text, ...icons.map((icon) => `#${t.memo.iconNames[icon]}`)].join(' ').trim(),
    });

  return useLongQuery(['past', language, query], async (diary) => {
    const index = await queryClient.query({
      queryKey: diaryKey(['pastIndex', language]),
      queryFn: () => readIndex(diary),
      gcTime: Infinity,
    });
    return { query, results: await searchPast(diary, index, query) };
  });
}
