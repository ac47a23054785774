import {
  hashKey,
  keepPreviousData,
  noop,
  queryOptions,
  useQuery,
  useQueryClient,
  type Query,
  type QueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Change, Diary } from '../../core/db/changes';
import type { Database, Statements } from '../../core/db/database';
import { createReader, type Reader } from '../../core/db/reader';
import type { Table } from '../../core/db/tables';
import { groupBy } from '../../core/numbers/group-by';
import { isWithin, type DateRange } from '../../core/time/dates';
import { createRequiredContext } from './required-context';

export const [DiaryContext, useDiary] = createRequiredContext<Diary>('The diary');

export interface Read<Data> {
  /** A name, and then every value that `read` depends on. */
  key: readonly unknown[];
  /** A change to one of these refreshes the read. Using any other table makes it fail. */
  tables: readonly Table[];
  /** For a read that uses no row dated outside this range. Changes to other days then pass it by. */
  onlyDates?: DateRange;
  read: (db: Statements) => Promise<Data>;
}

/** What is cached under this key is dropped when another diary is opened. */
export const DIARY_KEY = 'diary';

/** A reader and its rows last as long as its query stays in the cache. */
const readers = new WeakMap<object, Reader>();

/** For reading ahead, or from inside another read. A screen uses `useRead`. */
export const readOptions = <Data>(diary: Diary, { key, tables, onlyDates, read }: Read<Data>) =>
  queryOptions<Data>({
    queryKey: [DIARY_KEY, ...key],
    meta: { tables, onlyDates },

    queryFn({ client, queryKey }) {
      const query = client.getQueryCache().get(hashKey(queryKey)) ?? {};
      const reader = readers.get(query) ?? createReader(diary, tables);
      readers.set(query, reader);
      return read(reader);
    },
  });

/** When the key changes, the last result stays for the frame or two that the next one takes. */
export function useRead<Data, Selected = Data>(
  read: Read<Data>,
  options?: Pick<UseQueryOptions<Data, Error, Selected>, 'select' | 'subscribed'>,
): UseQueryResult<Selected> {
  const { queryKey, queryFn, meta } = readOptions(useDiary(), read);

  return useQuery({ ...options, queryKey, queryFn, meta, placeholderData: keepPreviousData });
}

/** Reads for a screen that is about to open. That screen repeats a failed read, and says why. */
export function useReadAhead() {
  const diary = useDiary();
  const client = useQueryClient();

  return <Data>(read: Read<Data>) => client.query(readOptions(diary, read)).then(noop, noop);
}

/** Like any write to the diary, it resolves once the reads that it changed have been refreshed. */
export function useWrite<Args extends unknown[], Result>(
  write: (diary: Database, ...args: Args) => Promise<Result>,
) {
  const diary = useDiary();

  return (...args: Args) => write(diary, ...args);
}

function changedTablesOf({ meta }: Query, changes: ReadonlyMap<Table, Change[]>) {
  const { tables = [], onlyDates }: Partial<Read<unknown>> = meta ?? {};
  const isInRange = ({ date }: Change) => !date || !onlyDates || isWithin(date, onlyDates);

  return tables.filter((table) => changes.get(table)?.some(isInRange));
}

let writeCount = 0;

/** Differs after each write. In a key, it names the diary as it was at some moment. */
export const currentRevision = () => writeCount;

export async function refreshReads(client: QueryClient, changes: readonly Change[]) {
  // A restore changes tens of thousands of days, too many to go through for every read.
  const byTable = groupBy(changes, ({ table }) => table);
  const outdated = new Set<Query>();
  writeCount += 1;

  for (const query of client.getQueryCache().getAll()) {
    const tables = changedTablesOf(query, byTable);
    if (tables.length === 0) continue;

    readers.get(query)?.forget(tables);
    outdated.add(query);
  }
  const predicate = (query: Query) => outdated.has(query);

  // What no screen is using is dropped, or it would show its old figures when it came back.
  client.removeQueries({ predicate, type: 'inactive' });
  // Invalidating restarts any read but a first one, which may also have begun before the write.
  void client.cancelQueries({
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await client.invalidateQueries({ predicate });
}
