import { useQueryClient } from '@tanstack/react-query';
import { candidatesById } from '../core/catalogue/store/candidates';
import type { Statements } from '../core/db/database';
import { PAST_TABLES, readPastIndex, searchPast } from '../core/past/past-store';
import type { PastQuery } from '../core/past/results';
import { useLanguage, useMessages } from '../i18n/language-context';
import { useGetCatalogue } from './food/catalogue';
import { useLongRead } from './live/covered-screens';
import { readOptions, useDiary } from './live/diary';

/** Even a blank query reads the index, so that it is ready for the first keystroke. */
export function usePastSearch(query: PastQuery) {
  const t = useMessages();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const getCatalogue = useGetCatalogue();

  const readIndex = (diary: Statements) =>
    readPastIndex(diary, {
      // Without the catalogue, foods are still found by the names in the diary.
      ofFoods: (ids) =>
        getCatalogue().then(
          (catalogue) => candidatesById(catalogue, ids),
          () => new Map(),
        ),
      iconNames: t.memo.iconNames,
    });

  const indexOptions = readOptions(useDiary(), {
    key: ['pastIndex', language],
    tables: PAST_TABLES,
    read: readIndex,
  });

  return useLongRead({
    key: ['past', language, query],
    tables: PAST_TABLES,
    read: async (diary) => {
      const index = await queryClient.query({ ...indexOptions, gcTime: Infinity });
      return { query, results: await searchPast(diary, index, query) };
    },
  });
}
