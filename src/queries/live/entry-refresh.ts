import { useQueryClient } from '@tanstack/react-query';
import type { DayLog, EntryKind } from '../../core/days/day';
import { readDayPart } from '../../core/days/day-store';
import { monthOf, type DateKey } from '../../core/time/dates';
import { MONTH_READ, type MonthLog } from '../days';
import { diaryKey, useDiary, useRefresh } from './diary';

/** Long enough for the day to be drawn. */
const HEAD_START_MS = 100;

/** A new entry has no id, and a deleted one no date. */
interface Written {
  id?: number;
  date?: DateKey;
}

/** The days that the entries are on, and those among `logs` that they were on. */
function datesOf(entries: readonly Written[], kind: EntryKind, logs: readonly DayLog[]) {
  const ids = entries.flatMap(({ id }) => id ?? []);
  const earlier = logs.filter((log) => [log[kind] ?? []].flat().some(({ id }) => ids.includes(id)));

  return [...new Set([...entries, ...earlier].flatMap(({ date }) => date ?? []))];
}

/**
 * Gives the refresh for a write of entries. It resolves once their days have been read again, and the
 * other reads follow.
 * @param unaffected The first words of the keys of reads that such a write cannot change.
 */
export function useEntryRefresh(kind: EntryKind, unaffected: readonly unknown[] = []) {
  const diary = useDiary();
  const queryClient = useQueryClient();
  const refresh = useRefresh();

  async function refreshDay(date: DateKey) {
    const part = await readDayPart(diary, date, kind);
    const renewed = (log: DayLog) => (log.date === date ? { ...log, ...part } : log);

    queryClient.setQueryData<MonthLog>(
      diaryKey([MONTH_READ, monthOf(date)]),
      (month) => month && { ...month, logs: month.logs.map(renewed) },
    );
  }

  return async (...entries: readonly Written[]) => {
    const logs = queryClient
      .getQueriesData<MonthLog>({ queryKey: diaryKey([MONTH_READ]) })
      .flatMap(([, month]) => month?.logs ?? []);
    const dates = datesOf(entries, kind, logs);

    const refreshRest = () =>
      refresh(([name, month]) =>
        name === MONTH_READ
          ? dates.every((date) => monthOf(date) !== month)
          : unaffected.includes(name),
      );

    // The entries are saved even if a read fails. Their month's then shows the failure.
    await Promise.allSettled(dates.map(refreshDay));
    setTimeout(() => void refreshRest(), HEAD_START_MS);
  };
}
