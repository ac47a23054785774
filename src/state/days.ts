import { deleteDay, readDay, readDays, setDayIncomplete } from '../db/diary/days';
import { readStreakDays } from '../db/diary/food-entries';
import { rangeOfMonth, type DateKey, type MonthKey } from '../domain/dates';
import { useDiaryQuery, useWrite } from './diary';

export const useDay = (date: DateKey) =>
  useDiaryQuery(['day', date], (diary) => readDay(diary, date));

export const useMonth = (month: MonthKey) =>
  useDiaryQuery(['month', month], async (diary) => ({
    month,
    logs: await readDays(diary, rangeOfMonth(month)),
  }));

export const useStreakDays = (today: DateKey) =>
  useDiaryQuery(['streak', today], (diary) => readStreakDays(diary, today));

export const useSetDayIncomplete = () => useWrite(setDayIncomplete);
export const useDeleteDay = () => useWrite(deleteDay);
