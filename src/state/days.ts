import { useQueryClient } from '@tanstack/react-query';
import type { Database } from '../db/database';
import { deleteDay, readDay, readDays, setDayIncomplete } from '../db/diary/days';
import { readStreakDays } from '../db/diary/food-entries';
import { monthOf, rangeOfMonth, type DateKey, type MonthKey } from '../domain/dates';
import { diaryQuery, useDiary, useDiaryQuery, useWrite } from './diary';

const monthKey = (month: MonthKey) => ['month', month];

const readMonth = async (diary: Database, month: MonthKey) => ({
  month,
  logs: await readDays(diary, rangeOfMonth(month)),
});

export const useMonth = (month: MonthKey) =>
  useDiaryQuery(monthKey(month), (diary) => readMonth(diary, month));

/** A day opened from the calendar is drawn at once, from the month that is on screen. */
export function useDay(date: DateKey) {
  const diary = useDiary();
  const queryClient = useQueryClient();

  function fromMonth() {
    const month = monthOf(date);
    const { queryKey } = diaryQuery(monthKey(month), () => readMonth(diary, month));
    const state = queryClient.getQueryState(queryKey);

    return state?.isInvalidated ? undefined : state?.data?.logs.find((log) => log.date === date);
  }

  return useDiaryQuery(['day', date], () => readDay(diary, date), fromMonth);
}

export const useStreakDays = (today: DateKey) =>
  useDiaryQuery(['streak', today], (diary) => readStreakDays(diary, today));

export const useSetDayIncomplete = () => useWrite(setDayIncomplete);
export const useDeleteDay = () => useWrite(deleteDay);
