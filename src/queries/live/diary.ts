import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryFilters,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database } from '../../core/db/database';
import type { Undo } from '../../core/db/rows';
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

/** Tells by its key that a write cannot have changed a read. */
type IsUnaffected = (key: readonly unknown[]) => boolean;

/** Gives a way to read everything on screen again. */
export function useRefresh() {
  const queryClient = useQueryClient();

  return async (isUnaffected?: IsUnaffected) => {
    const reads: QueryFilters = {
      queryKey: DIARY_KEY,
      predicate: ({ queryKey }) => !isUnaffected?.(queryKey.slice(DIARY_KEY.length)),
    };

    // What is not on screen is dropped, or it would show its old figures when it came back.
    queryClient.removeQueries({ ...reads, type: 'inactive' });
    await queryClient.invalidateQueries(reads);
  };
}

type Write<Args extends unknown[], Result> = (diary: Database, ...args: Args) => Promise<Result>;

/**
 * It resolves once everything on screen has been read again.
 * @param refresh Does less than that, for a write whose reach is known.
 */
export function useWrite<Args extends unknown[], Result>(
  write: Write<Args, Result>,
  refresh?: (written: Args[0]) => Promise<void>,
) {
  const diary = useDiary();
  const refreshAll = useRefresh();

  return async (...args: Args) => {
    const result = await write(diary, ...args);
    await (refresh ? refresh(args[0]) : refreshAll());
    return result;
  };
}

/** A deletion that resolves to its own Undo. */
export function useUndoableDelete(
  remove: Write<[id: number], Undo>,
  refresh?: (deleted: { id: number }) => Promise<void>,
) {
  const write = useWrite(remove, refresh && ((id) => refresh({ id })));
  const restore = useWrite((_, undo: Undo) => undo());

  return async (id: number): Promise<Undo> => {
    const undo = await write(id);
    return () => restore(undo);
  };
}
