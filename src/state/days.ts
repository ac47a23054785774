import { useQueryClient } from '@tanstack/react-query';
import type { Database } from '../db/database';
import { deleteDay, readDay, readDays, setDayIncomplete } from '../db/diary/days';
import { readStreakDays } from '../db/diary/food-entries';
import { monthOf, rangeOfMonth, type DateKey, type MonthKey } from '../domain/dates';
import type { DayLog } from '../domain/day';
import { diaryKey, useDiaryQuery, useWrite } from './diary';
import { usePhotoWrite } from './photos';

interface MonthLog {
  month: MonthKey;
  logs: readonly DayLog[];
}

const monthKey = (month: MonthKey) => ['month', month];

const readMonth = async (diary: Database, month: MonthKey): Promise<MonthLog> => ({
  month,
  logs: await readDays(diary, rangeOfMonth(month)),
});

export const useMonth = (month: MonthKey) =>
  useDiaryQuery(monthKey(month), (diary) => readMonth(diary, month));

/** A day opened from the calendar is drawn at once, from the month that is on screen. */
export function useDay(date: DateKey) {
  const queryClient = useQueryClient();

  function fromMonth() {
    const state = queryClient.getQueryState<MonthLog>(diaryKey(monthKey(monthOf(date))));

    return state?.isInvalidated ? undefined : state?.data?.logs.find((log) => log.date === date);
  }

  return useDiaryQuery(['day', date], (diary) => readDay(diary, date), fromMonth);
}

export const useStreakDays = (today: DateKey) =>
  useDiaryQuery(['streak', today], (diary) => readStreakDays(diary, today));

export const useSetDayIncomplete = () => useWrite(setDayIncomplete);
export const useDeleteDay = () => usePhotoWrite(deleteDay);
