import { usePrefetchQuery } from '@tanstack/react-query';
import { isBlank, type DayLog } from '../core/days/day';
import { deleteDay, readDays, setDayIncomplete } from '../core/days/day-store';
import type { Database } from '../core/db/database';
import { readStreakDays } from '../core/entries/food-entry-store';
import { monthOf, rangeOfMonth, type DateKey, type MonthKey } from '../core/time/dates';
import { useToday } from './device/clock';
import { diaryKey, useDiary, useDiaryQuery, useWrite } from './live/diary';
import { useUnhurried } from './live/screen-queries';

export interface MonthLog {
  month: MonthKey;
  logs: readonly DayLog[];
}

/** The first word of a month's key. The month itself is the second. */
export const MONTH_READ = 'month';

const keyOf = (month: MonthKey) => [MONTH_READ, month];

const readMonth = async (diary: Database, month: MonthKey): Promise<MonthLog> => ({
  month,
  logs: await readDays(diary, rangeOfMonth(month)),
});

const useMonthQuery = <Data = MonthLog>(month: MonthKey, select?: (log: MonthLog) => Data) =>
  useDiaryQuery(keyOf(month), (diary) => readMonth(diary, month), { select });

/** Reads it beside the setup, so that the calendar is drawn once and whole at launch. */
export function usePrepareThisMonth() {
  const diary = useDiary();
  const month = monthOf(useToday());

  usePrefetchQuery({ queryKey: diaryKey(keyOf(month)), queryFn: () => readMonth(diary, month) });
}

export const useMonth = (month: MonthKey, isInView: boolean) =>
  useUnhurried(useMonthQuery(month), isInView);

export const useIsMonthBlank = (month: MonthKey) =>
  useMonthQuery(month, ({ logs }) => logs.every(isBlank)).data ?? false;

/** While another month is being read, the nearest day of the last one stands in. */
const nearestDay = ({ logs }: MonthLog, date: DateKey) =>
  logs.reduce((nearest, log) => (log.date <= date ? log : nearest));

/** A day is taken from its month, so the calendar and every day in it share one read. */
export const useDay = (date: DateKey) =>
  useUnhurried(useMonthQuery(monthOf(date), (month) => nearestDay(month, date)));

export const useStreakDays = (today: DateKey) =>
  useUnhurried(useDiaryQuery(['streak', today], (diary) => readStreakDays(diary, today)));

export const useSetDayIncomplete = () => useWrite(setDayIncomplete);
export const useDeleteDay = () => useWrite(deleteDay);
