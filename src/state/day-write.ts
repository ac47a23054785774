import type { DateKey } from '../domain/dates';
import { useRefreshDay } from './days';
import { useDiary, useRefresh, type ReadNames, type Write } from './diary';

/** Long enough for the day to be drawn. */
const HEAD_START_MS = 100;

interface DatedDraft {
  id?: number;
  date: DateKey;
}

/**
 * Saves an entry, or one day's entries. For new ones it resolves once their day has been read again,
 * and the other reads follow. A changed one may have left another day, so it waits for them all.
 * @param unaffected Reads that this write cannot change.
 */
export function useDayWrite<
  Args extends [DatedDraft | readonly DatedDraft[], ...unknown[]],
  Result,
>(write: Write<Args, Result>, unaffected?: ReadNames) {
  const diary = useDiary();
  const refreshDay = useRefreshDay();
  const refresh = useRefresh(unaffected);

  return async (...args: Args) => {
    const result = await write(diary, ...args);
    const [entry] = [args[0]].flat();

    if (entry && entry.id === undefined) {
      // The entry is saved even if this read fails. The next one then shows the failure.
      await refreshDay(entry.date).catch(() => undefined);
      setTimeout(() => void refresh(), HEAD_START_MS);
    } else {
      await refresh();
    }
    return result;
  };
}
