import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import type { Diary } from '../../core/db/changes';
import { isDamage } from '../../core/failures/failure';
import { markErased } from '../../core/safety/store/erase';
import { launchDiary } from '../../core/safety/store/launch';
import { ifPossible, type Storage } from '../../core/safety/store/storage';
import { useServices } from '../device/services-context';
import { DIARY_KEY, refreshReads, useDiary } from './diary';

const CONNECTION_KEY = ['connection', 'diary'];

/** The list of safety copies comes from the diary's folder, so any work on its files refreshes it. */
export const COPIES_KEY = [DIARY_KEY, 'safetyCopies'];

/** Work on the diary's files takes turns, or a sweep could take the photos of a restore under way. */
const inTurn = pLimit(1);

async function closeDiary(queryClient: QueryClient) {
  await queryClient.getQueryData<Diary | null>(CONNECTION_KEY)?.close();
}

/** Nothing more is written to a damaged diary, since that could spread the damage. */
function giveUpDiary(queryClient: QueryClient) {
  // Saves that are under way end first. Mending waits for them, or it would leave them behind.
  const closing = ifPossible(closeDiary(queryClient));
  void inTurn(() => closing);

  queryClient.setQueryData<Diary | null>(CONNECTION_KEY, (diary) => diary && null);
}

/** Its data is `null` once the diary is found damaged, at launch or by any statement after it. */
export function useOpenedDiary() {
  const services = useServices();

  return useQuery({
    queryKey: CONNECTION_KEY,
    gcTime: Infinity,
    async queryFn({ client }) {
      const diary = await launchDiary(services, () => giveUpDiary(client));
      client.removeQueries({ queryKey: [DIARY_KEY] });
      diary?.watch((changes) => refreshReads(client, changes));
      return diary;
    },
  });
}

/** Makes the first save as quick as any other. What fails here is left to that save. */
export function usePrepareToWrite() {
  const diary = useDiary();

  useEffect(() => void ifPossible(diary.prepareToWrite()), [diary]);
}

/** Starts again from the opening of the diary, as a launch does. */
export function useReopenDiary() {
  const queryClient = useQueryClient();

  return async () => {
    await ifPossible(closeDiary(queryClient));
    await queryClient.resetQueries({ queryKey: CONNECTION_KEY });
  };
}

/** The one way to work on the diary's files. */
export function useFileWork() {
  const services = useServices();
  const queryClient = useQueryClient();

  return <Result>(work: (storage: Storage) => Promise<Result>) =>
    inTurn(work, services)
      .catch((error: unknown) => {
        if (isDamage(error)) giveUpDiary(queryClient);
        throw error;
      })
      .finally(() => queryClient.invalidateQueries({ queryKey: COPIES_KEY }));
}

/**
 * Removes all but the purchase key, and returns to onboarding. It asks nothing and needs no open
 * diary. If it rejects, nothing has been removed.
 */
export function useEraseEverything() {
  const work = useFileWork();
  const reopen = useReopenDiary();

  return () => work((storage) => markErased(storage).then(reopen));
}
