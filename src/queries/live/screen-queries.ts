// Ways to read that keep the screen in front from waiting. Covered screens stay mounted.
import { useIsFocused } from '@react-navigation/native';
import { noop, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useEffectEvent, useMemo } from 'react';
import type { Database } from '../../core/db/database';
import { diaryKey, useDiary, useDiaryQuery } from './diary';

/**
 * While its screen is covered, a new result is drawn once nothing more urgent is waiting.
 * @param isInView `false` for a page that lies beside the screen's own.
 */
export function useUnhurried<Data>(
  { data, error, refetch }: UseQueryResult<Data>,
  isInView = true,
) {
  const isFocused = useIsFocused();
  const latest = useMemo(() => ({ data, error, refetch }), [data, error, refetch]);
  const unhurried = useDeferredValue(latest);

  return isFocused && isInView ? latest : unhurried;
}

/** Too long for a write to wait for. A covered screen makes it again when it comes back. */
export const useLongQuery: typeof useDiaryQuery = (key, read, options) =>
  useDiaryQuery(key, read, { ...options, subscribed: useIsFocused() });

/**
 * Once `shown` is drawn and in front, reads the pages that the user may turn to from it.
 * @param name With a page, it makes the key by which that page will be asked for.
 */
export function useReadAhead<Page>(
  shown: UseQueryResult,
  name: string,
  pages: readonly Page[],
  read: (diary: Database, page: Page) => Promise<unknown>,
) {
  const diary = useDiary();
  const queryClient = useQueryClient();
  const drawn = useDeferredValue(useIsFocused() && shown.data);

  const readAll = useEffectEvent(() => {
    for (const page of pages) {
      const queryKey = diaryKey([name, page]);
      // A page that failed is read again when it is asked for, and shows its failure then.
      queryClient.query({ queryKey, queryFn: () => read(diary, page) }).catch(noop);
    }
  });

  useEffect(() => {
    if (drawn) readAll();
  }, [drawn]);
}
