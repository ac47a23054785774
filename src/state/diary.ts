import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryFilters,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database } from '../db/database';
import type { Undo } from '../db/diary/rows';
import { createRequiredContext } from './required-context';

export const [DiaryContext, useDiary] = createRequiredContext<Database>('The diary');

/** Every read that depends on the diary has a key under this one. */
const DIARY_KEY = ['diary'];

export const diaryKey = (key: readonly unknown[]) => [...DIARY_KEY, ...key];

/** When the key changes, the last result stays for the frame or two that the next one takes. */
export function useDiaryQuery<Read, Data = Read>(
  key: readonly unknown[],
  read: (diary: Database) => Promise<Read>,
  options?: Pick<UseQueryOptions<Read, Error, Data>, 'select' | 'subscribed'>,
): UseQueryResult<Data> {
  const diary = useDiary();

  return useQuery({
    ...options,
    queryKey: diaryKey(key),
    queryFn: () => read(diary),
    placeholderData: keepPreviousData,
  });
}

/** Names reads by the first word of their keys. */
export type ReadNames = readonly unknown[];

/** Reads everything on screen again. */
export function useRefresh(except?: ReadNames) {
  const queryClient = useQueryClient();
  const reads: QueryFilters = {
    queryKey: DIARY_KEY,
    predicate: ({ queryKey: [, name] }) => !except?.includes(name),
  };

  return async () => {
    // What is not on screen is dropped, or it would show its old figures when it came back.
    queryClient.removeQueries({ ...reads, type: 'inactive' });
    await queryClient.invalidateQueries(reads);
  };
}

export type Write<Args extends unknown[], Result> = (
  diary: Database,
  ...args: Args
) => Promise<Result>;

/** It resolves once everything on screen has been read again. */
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
