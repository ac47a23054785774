import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { findLatestSoundCopy } from '../db/safety/copies';
import { renewDailyCopy } from '../db/safety/daily-copy';
import { listCopies } from '../db/safety/shelf';
import { ifPossible } from '../db/safety/storage';
import { useFileWork } from './connection';
import { diaryKey, useDiary, useDiaryQuery } from './diary';
import { useServices } from './services-context';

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

/** Copies the diary whenever the app is left, which is when no tap has to wait for it. */
export function useKeepSafetyCopies() {
  const diary = useDiary();
  const work = useFileWork();
  const queryClient = useQueryClient();

  const renew = useEffectEvent(async () => {
    await ifPossible(work((storage) => renewDailyCopy(diary, storage)));
    await queryClient.invalidateQueries({ queryKey: diaryKey(COPIES_KEY) });
  });

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') void renew();
    });
    return () => listener.remove();
  }, []);
}
