import type { Database } from '../db/database';
import { deleteDay, readDays, setDayIncomplete } from '../db/diary/days';
import { readStreakDays } from '../db/diary/food-entries';
import { addMonths, monthOf, rangeOfMonth, type DateKey, type MonthKey } from '../domain/dates';
import type { DayLog } from '../domain/day';
import { useWrite } from './diary';
import { usePhotoWrite } from './photos';
import { useReadAhead, useScreenQuery } from './screen-queries';

interface MonthLog {
  month: MonthKey;
  logs: readonly DayLog[];
}

const readMonth = async (diary: Database, month: MonthKey): Promise<MonthLog> => ({
  month,
  logs: await readDays(diary, rangeOfMonth(month)),
});

export function useMonth(month: MonthKey) {
  const query = useScreenQuery(['month', month], (diary) => readMonth(diary, month));
  useReadAhead(query, 'month', [addMonths(month, -1), addMonths(month, 1)], readMonth);
  return query;
}

/** While another month is being read, the nearest day of the last one stands in. */
const nearestDay = ({ logs }: MonthLog, date: DateKey) =>
  logs.reduce((nearest, log) => (log.date <= date ? log : nearest));

/** A day is taken from its month, so the calendar and every day in it share one read. */
export const useDay = (date: DateKey) =>
  useScreenQuery(['month', monthOf(date)], (diary) => readMonth(diary, monthOf(date)), {
    select: (month) => nearestDay(month, date),
  });

export const useStreakDays = (today: DateKey) =>
  useScreenQuery(['streak', today], (diary) => readStreakDays(diary, today));

export const useSetDayIncomplete = () => useWrite(setDayIncomplete);
export const useDeleteDay = () => usePhotoWrite(deleteDay);
