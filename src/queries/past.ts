import { noop, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { candidatesById } from '../core/catalogue/store/candidates';
import { catchUpIndex, PAST_TABLES } from '../core/past/store/catch-up';
import { searchPast } from '../core/past/store/search';
import type { PastQuery } from '../core/past/results';
import { useLanguage, useMessages } from '../i18n/language-context';
import { useAppStateChange } from './device/app-state';
import { whenIdle } from './device/idle';
import { useServices } from './device/services-context';
import { useGetCatalogue } from './food/catalogue';
import { useLongRead } from './live/covered-screens';
import { currentRevision, DIARY_KEY, readOptions, useDiary, useReadAhead } from './live/diary';

const PROGRESS_KEY = [DIARY_KEY, 'pastIndexProgress'];

/** Gives a function that brings the index up to date, and resolves to the diary's revision then. */
function useCatchUp() {
  const diary = useDiary();
  const queryClient = useQueryClient();
  const getCatalogue = useGetCatalogue();
  const { edition } = useServices().catalogueFile;

  const showProgress = (share: number | null) =>
    Promise.resolve(void queryClient.setQueryData(PROGRESS_KEY, share));

  async function catchUp() {
    // Without the catalogue, foods are still found by the names in the diary.
    const catalogue = await getCatalogue().catch(() => null);
    const ofFoods = catalogue && ((ids: readonly string[]) => candidatesById(catalogue, ids));

    await catchUpIndex(diary, { edition, ofFoods }, showProgress).finally(() => showProgress(null));
    return currentRevision();
  }

  return () =>
    queryClient.query(
      readOptions(diary, { key: ['pastIndex'], tables: PAST_TABLES, read: catchUp }),
    );
}

/** More days and tables than any write changes, but for an import, a restore or the Undo of one. */
const MANY_CHANGES = 20;

/**
 * Catches up as the app is left, and once it is idle after a launch or a large write. Search then
 * has only one visit's logging to wait for, even after an update.
 */
export function useKeepPastIndexed() {
  const diary = useDiary();
  const catchUp = useCatchUp();

  // What fails is tried again when Search opens, and shows its failure then.
  const tryToCatchUp = () => catchUp().catch(noop);
  const catchUpWhenIdle = useEffectEvent(() => whenIdle(tryToCatchUp));

  useAppStateChange((state) => state === 'background' && tryToCatchUp());

  useEffect(() => {
    catchUpWhenIdle();

    return diary.watch((changes) => {
      if (changes.length > MANY_CHANGES) catchUpWhenIdle();
    });
  }, [diary]);
}

/** The share that is done while the index has much to catch up on, and otherwise `null`. */
export const useIndexProgress = () =>
  useQuery<number | null>({ queryKey: PROGRESS_KEY, queryFn: skipToken }).data ?? null;

/** A blank query waits for nothing, but has the index catch up for the first keystroke. */
export function usePastSearch(query: PastQuery) {
  const diary = useDiary();
  const { iconNames } = useMessages().memo;
  const catchUp = useCatchUp();

  const read = {
    key: ['past', useLanguage(), query],
    tables: PAST_TABLES,
    // Not through the reader, which would keep rows of the index after it has changed.
    async read() {
      const revision = await catchUp();
      return { query, revision, results: await searchPast(diary, query, iconNames) };
    },
  };
  const search = useLongRead(read);

  // A covered search is repeated unseen, so that its results are at hand on return.
  const readAhead = useReadAhead();
  const onWrite = useEffectEvent(() => {
    if (query.text !== '') whenIdle(() => readAhead(read));
  });
  useEffect(() => diary.watch(() => onWrite()), [diary]);

  return query.text === ''
    ? { ...search, data: { query, revision: 0, results: null }, outdatedData: undefined }
    : search;
}
