import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Database } from '../db/database';
import type { Undo } from '../db/diary/rows';
import { createRequiredContext } from './required-context';

export const [DiaryContext, useDiary] = createRequiredContext<Database>('The diary');

/** Every read that depends on the diary has a key under this one. */
const DIARY_KEY = ['diary'];

export const diaryKey = (key: readonly unknown[]) => [...DIARY_KEY, ...key];

/** A screen with long reads gives `false` while it is covered, so that no write waits for them. */
export const IsInViewContext = createContext(true);

/**
 * When the key changes, the last result stays for the frame or two that the next one takes.
 * @param known Finds the answer in what is already loaded, which spares the read.
 */
export function useDiaryQuery<Data>(
  key: readonly unknown[],
  read: (diary: Database) => Promise<Data>,
  known?: () => Data | undefined,
): UseQueryResult<Data> {
  const diary = useDiary();

  return useQuery({
    queryKey: diaryKey(key),
    queryFn: () => read(diary),
    initialData: known,
    placeholderData: keepPreviousData,
    subscribed: use(IsInViewContext),
  });
}

/** Reads everything on screen again. */
export function useRefresh() {
  const queryClient = useQueryClient();

  return async () => {
    // What is not on screen is dropped, or it would show its old figures when it came back.
    queryClient.removeQueries({ queryKey: DIARY_KEY, type: 'inactive' });
    await queryClient.invalidateQueries({ queryKey: DIARY_KEY });
  };
}

type Write<Args extends unknown[], Result> = (diary: Database, ...args: Args) => Promise<Result>;

/** The one way to write. It resolves once everything on screen has been read again. */
export function useWrite<Args extends unknown[], Result>(write: Write<Args, Result>) {
  const diary = useDiary();
  const refresh = useRefresh();

  return async (...args: Args) => {
    const result = await write(diary, ...args);
    await refresh();
    return result;
  };
}

/** A deletion that resolves to its own Undo. */
export function useUndoableDelete(remove: Write<[id: number], Undo>) {
  const write = useWrite(remove);
  const restore = useWrite((_, undo: Undo) => undo());

  return async (id: number): Promise<Undo> => {
    const undo = await write(id);
    return () => restore(undo);
  };
}
