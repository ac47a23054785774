import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useEffect } from 'react';
import type { Database } from '../db/database';
import { deleteDay, readDays, setDayIncomplete } from '../db/diary/days';
import { readStreakDays } from '../db/diary/food-entries';
import { addMonths, monthOf, rangeOfMonth, type DateKey, type MonthKey } from '../domain/dates';
import type { DayLog } from '../domain/day';
import { diaryKey, useDiary, useWrite } from './diary';
import { usePhotoWrite } from './photos';
import { useScreenQuery } from './screen-queries';

interface MonthLog {
  month: MonthKey;
  logs: readonly DayLog[];
}

const monthKey = (month: MonthKey) => ['month', month];

const readMonth = async (diary: Database, month: MonthKey): Promise<MonthLog> => ({
  month,
  logs: await readDays(diary, rangeOfMonth(month)),
});

/** The months on either side are read once this one is drawn, so that a turn needs no read. */
export function useMonth(month: MonthKey) {
  const diary = useDiary();
  const queryClient = useQueryClient();
  const query = useScreenQuery(monthKey(month), () => readMonth(diary, month));
  const inView = useDeferredValue(useIsFocused() ? query.data : undefined);

  useEffect(() => {
    if (!inView) return;

    for (const near of [addMonths(inView.month, -1), addMonths(inView.month, 1)]) {
      void queryClient.prefetchQuery({
        queryKey: diaryKey(monthKey(near)),
        queryFn: () => readMonth(diary, near),
      });
    }
  }, [inView, diary, queryClient]);

  return query;
}

/** While another month is being read, the nearest day of the last one stands in. */
const nearestDay = ({ logs }: MonthLog, date: DateKey) =>
  logs.reduce((nearest, log) => (log.date <= date ? log : nearest));

/** A day is taken from its month, so the calendar and every day in it share one read. */
export const useDay = (date: DateKey) =>
  useScreenQuery(monthKey(monthOf(date)), (diary) => readMonth(diary, monthOf(date)), {
    select: (month) => nearestDay(month, date),
  });

export const useStreakDays = (today: DateKey) =>
  useScreenQuery(['streak', today], (diary) => readStreakDays(diary, today));

export const useSetDayIncomplete = () => useWrite(setDayIncomplete);
export const useDeleteDay = () => usePhotoWrite(deleteDay);
