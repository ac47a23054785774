import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { findLatestSoundCopy } from '../core/safety/store/copies';
import { countChanges, renewDailyCopy } from '../core/safety/store/daily-copy';
import { listCopies } from '../core/safety/store/set-aside';
import { ifPossible, type Storage } from '../core/safety/store/storage';
import { useServices } from './device/services-context';
import { useAppStateChange } from './device/use-app-state-change';
import { useFileWork } from './live/connection';
import { diaryKey, useDiary, useDiaryQuery } from './live/diary';

const COPIES_KEY = ['safetyCopies'];

/** Newest first. */
export function useSafetyCopies() {
  const { diaryFiles } = useServices();
  return useDiaryQuery(COPIES_KEY, () => listCopies(diaryFiles));
}

export function useLatestSoundCopy() {
  const { diaryFiles } = useServices();

  return useQuery({
    queryKey: diaryKey(['latestSoundCopy']),
    queryFn: () => findLatestSoundCopy(diaryFiles),
  });
}

/**
 * Copies a changed diary whenever the app is left, which is when no tap has to wait for it. That
 * includes the app switcher on iOS, because an app that is swiped away there gets no more time.
 */
export function useKeepSafetyCopies() {
  const diary = useDiary();
  const work = useFileWork();
  const queryClient = useQueryClient();
  const copiedChanges = useRef<number | null>(null);

  async function renewIfChanged(storage: Storage) {
    const changes = await countChanges(diary);
    if (changes === copiedChanges.current) return;

    await renewDailyCopy(diary, storage);
    copiedChanges.current = changes;
    await queryClient.invalidateQueries({ queryKey: diaryKey(COPIES_KEY) });
  }

  useAppStateChange((state) => state !== 'active' && ifPossible(work(renewIfChanged)));
}
