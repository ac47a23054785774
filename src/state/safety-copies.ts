import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { findLatestSoundCopy } from '../db/safety/copies';
import { ensureDailyCopy, renewDailyCopy } from '../db/safety/routine';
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

/** Long enough for what the app was opened for to have been logged. */
const SETTLING_MS = 30_000;

/** Copies the diary whenever the app is left, and once on a day when that has not happened yet. */
export function useKeepSafetyCopies() {
  const diary = useDiary();
  const work = useFileWork();
  const queryClient = useQueryClient();

  const keep = useEffectEvent(async (copy: typeof renewDailyCopy) => {
    await ifPossible(work((storage) => copy(diary, storage)));
    await queryClient.invalidateQueries({ queryKey: diaryKey(COPIES_KEY) });
  });

  useEffect(() => {
    const timer = setTimeout(() => void keep(ensureDailyCopy), SETTLING_MS);
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') void keep(renewDailyCopy);
    });

    return () => {
      clearTimeout(timer);
      listener.remove();
    };
  }, []);
}
