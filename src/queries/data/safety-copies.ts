import { noop, queryOptions, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { mendDiary } from '../../core/backup/store/mend';
import { findLatestSoundCopy } from '../../core/safety/store/copies';
import { renewDailyCopy } from '../../core/safety/store/daily-copy';
import { listCopies } from '../../core/safety/store/set-aside';
import { ifPossible, type Storage } from '../../core/safety/store/storage';
import { useAppStateChange } from '../device/app-state';
import { useServices } from '../device/services-context';
import { COPIES_KEY, useFileWork, useReopenDiary } from '../live/connection';
import { currentRevision, DIARY_KEY, useDiary } from '../live/diary';

/** Newest first. */
export function useSafetyCopies() {
  const { diaryFiles } = useServices();
  return useQuery({ queryKey: COPIES_KEY, queryFn: () => listCopies(diaryFiles) });
}

/**
 * Mends a damaged diary whose records are all sound, and opens it again. Failing that, its data is
 * the copy to offer, if there is one.
 */
export function useMendOrFindCopy() {
  const { diaryFiles } = useServices();
  const work = useFileWork();
  const reopen = useReopenDiary();

  // Once for each launch, so that failing storage is not filled with one damaged file after another.
  const mending = queryOptions({
    queryKey: ['mending'],
    gcTime: Infinity,
    async queryFn() {
      const isMended = await work(mendDiary);
      if (isMended) await reopen();
      return isMended;
    },
  });

  return useQuery({
    queryKey: [DIARY_KEY, 'latestSoundCopy'],
    async queryFn({ client }) {
      // However the mending fails, the other ways on must still be offered.
      await client.query(mending).catch(noop);
      return findLatestSoundCopy(diaryFiles);
    },
  });
}

/**
 * Copies a changed diary whenever the app is left, which is when no tap has to wait for it. That
 * includes the app switcher on iOS, because an app that is swiped away there gets no more time.
 */
export function useKeepSafetyCopies() {
  const diary = useDiary();
  const work = useFileWork();
  const copiedRevision = useRef<number | null>(null);

  async function renewIfChanged(storage: Storage) {
    // Waits its turn behind any save that leaving sets off, such as a memo's.
    await diary.transaction(() => Promise.resolve());
    const revision = currentRevision();
    if (revision === copiedRevision.current) return;

    await renewDailyCopy(diary, storage);
    copiedRevision.current = revision;
  }

  useAppStateChange((state) => state !== 'active' && ifPossible(work(renewIfChanged)));
}
