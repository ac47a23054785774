import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { findLatestSoundCopy } from '../../core/safety/store/copies';
import { countChanges, renewDailyCopy } from '../../core/safety/store/daily-copy';
import { listCopies } from '../../core/safety/store/set-aside';
import { ifPossible, type Storage } from '../../core/safety/store/storage';
import { useAppStateChange } from '../device/app-state';
import { useServices } from '../device/services-context';
import { COPIES_KEY, useFileWork } from '../live/connection';
import { DIARY_KEY, useDiary } from '../live/diary';

/** Newest first. */
export function useSafetyCopies() {
  const { diaryFiles } = useServices();
  return useQuery({ queryKey: COPIES_KEY, queryFn: () => listCopies(diaryFiles) });
}

export function useLatestSoundCopy() {
  const { diaryFiles } = useServices();

  return useQuery({
    queryKey: [DIARY_KEY, 'latestSoundCopy'],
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
  const copiedChanges = useRef<number | null>(null);

  async function renewIfChanged(storage: Storage) {
    const changes = await countChanges(diary);
    if (changes === copiedChanges.current) return;

    await renewDailyCopy(diary, storage);
    copiedChanges.current = changes;
  }

  useAppStateChange((state) => state !== 'active' && ifPossible(work(renewIfChanged)));
}
