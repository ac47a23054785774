import { usePrefetchQuery } from '@tanstack/react-query';
import { isBlank, type DayLog, type DayOutline } from '../core/days/day';
import {
  DAY_TABLES,
  deleteDay,
  readDay,
  readDayOutlines,
  setDayIncomplete,
} from '../core/days/day-store';
import { readStreakDays } from '../core/entries/food-entry-store';
import { dateKeyOf, monthOf, rangeOfMonth, type DateKey, type MonthKey } from '../core/time/dates';
import { useServices } from './device/services-context';
import { useDeferredWhileCovered } from './live/covered-screens';
import { readOptions, useDiary, useRead, useReadAhead, useWrite, type Read } from './live/diary';

export interface MonthLog {
  month: MonthKey;
  logs: readonly DayOutline[];
}

const monthRead = (month: MonthKey): Read<MonthLog> => ({
  key: ['month', month],
  tables: DAY_TABLES,
  onlyDates: rangeOfMonth(month),
  read: async (diary) => ({ month, logs: await readDayOutlines(diary, rangeOfMonth(month)) }),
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

/** A day out of its month's read, which the calendar has most often made already. */
export const useDayOutline = (date: DateKey) =>
  useDeferredWhileCovered(
    useRead(monthRead(monthOf(date)), { select: (month) => nearestDay(month, date) }),
  );

const dayRead = (date: DateKey): Read<DayLog> => ({
  key: ['day', date],
  tables: DAY_TABLES,
  onlyDates: { from: date, to: date },
  read: (diary) => readDay(diary, date),
});

/** While another day is being read, the last one stands in. */
export const useDay = (date: DateKey) => useDeferredWhileCovered(useRead(dayRead(date)));

export function usePrepareDay() {
  const readAhead = useReadAhead();

  return (date: DateKey) => readAhead(dayRead(date));
}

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
