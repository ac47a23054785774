import type { DateKey } from '../domain/dates';
import { useRefreshDay } from './days';
import { useDiary, useRefresh, type ReadNames, type Write } from './diary';

/** Long enough for the day to be drawn. */
const HEAD_START_MS = 100;

/**
 * For logging. It resolves once the entry's own day has been read again, and the other reads follow.
 * @param unaffected Reads that this write cannot change.
 */
export function useDayWrite<Args extends unknown[], Result>(
  write: Write<Args, Result>,
  dateOf: (written: Args[0]) => DateKey | undefined,
  unaffected?: ReadNames,
) {
  const diary = useDiary();
  const refreshDay = useRefreshDay();
  const refresh = useRefresh(unaffected);

  return async (...args: Args) => {
    const result = await write(diary, ...args);
    const date = dateOf(args[0]);

    // The entry is saved even if this read fails. The next one then shows the failure.
    if (date) await refreshDay(date).catch(() => undefined);
    setTimeout(() => void refresh(), HEAD_START_MS);
    return result;
  };
}
