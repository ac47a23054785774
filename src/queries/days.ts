import { usePrefetchQuery } from '@tanstack/react-query';
import { isBlank, type DayLog } from '../core/days/day';
import { DAY_TABLES, deleteDay, readDays, setDayIncomplete } from '../core/days/day-store';
import { readStreakDays } from '../core/entries/food-entry-store';
import { dateKeyOf, monthOf, rangeOfMonth, type DateKey, type MonthKey } from '../core/time/dates';
import { useServices } from './device/services-context';
import { useDeferredWhileCovered } from './live/covered-screens';
import { readOptions, useDiary, useRead, useWrite, type Read } from './live/diary';

export interface MonthLog {
  month: MonthKey;
  logs: readonly DayLog[];
}

const monthRead = (month: MonthKey): Read<MonthLog> => ({
  key: ['month', month],
  tables: DAY_TABLES,
  onlyDates: rangeOfMonth(month),
  read: async (diary) => ({ month, logs: await readDays(diary, rangeOfMonth(month)) }),
});

/** Reads it beside the setup, so that the calendar is drawn once and whole at launch. */
export function usePrepareThisMonth() {
  const diary = useDiary();
  const month = monthOf(dateKeyOf(useServices().clock.now()));

  usePrefetchQuery(readOptions(diary, monthRead(month)));
}

export const useMonth = (month: MonthKey, isInView: boolean) =>
  useDeferredWhileCovered(useRead(monthRead(month)), isInView);

export const useIsMonthBlank = (month: MonthKey) =>
  useRead(monthRead(month), { select: ({ logs }) => logs.every(isBlank) }).data ?? false;

/** While another month is being read, the nearest day of the last one stands in. */
const nearestDay = ({ logs }: MonthLog, date: DateKey) =>
  logs.reduce((nearest, log) => (log.date <= date ? log : nearest));

/** A day is taken from its month, so the calendar and every day in it share one read. */
export const useDay = (date: DateKey) =>
  useDeferredWhileCovered(
    useRead(monthRead(monthOf(date)), { select: (month) => nearestDay(month, date) }),
  );

export const useStreakDays = (today: DateKey) =>
  useDeferredWhileCovered(
    useRead({
      key: ['streak', today],
      tables: ['foodEntries'],
      read: (diary) => readStreakDays(diary, today),
    }),
  );

export const useSetDayIncomplete = () => useWrite(setDayIncomplete);
export const useDeleteDay = () => useWrite(deleteDay);
