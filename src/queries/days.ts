import { noop, usePrefetchQuery, useQueryClient } from '@tanstack/react-query';
import { isBlank, type DayLog } from '../core/days/day';
import { DAY_TABLES, deleteDay, readDays, setDayIncomplete } from '../core/days/day-store';
import { readFoodEntries, readStreakDays } from '../core/entries/food-entry-store';
import { dateKeyOf, monthOf, rangeOfMonth, type DateKey, type MonthKey } from '../core/time/dates';
import { useServices } from './device/services-context';
import { useDeferredWhileCovered } from './live/covered-screens';
import { readOptions, useDiary, useRead, useWrite, type Read } from './live/diary';

export interface MonthLog {
  month: MonthKey;
  logs: readonly DayLog[];
}

/** Without the nutrients, which no calendar shows. */
const monthRead = (month: MonthKey): Read<MonthLog> => ({
  key: ['month', month],
  tables: DAY_TABLES,
  onlyDates: rangeOfMonth(month),
  read: async (diary) => ({ month, logs: await readDays(diary, rangeOfMonth(month), []) }),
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

/** A day out of its month's read. To show its nutrients or to save its foods, use `useWholeDay`. */
export const useDay = (date: DateKey) =>
  useDeferredWhileCovered(
    useRead(monthRead(monthOf(date)), { select: (month) => nearestDay(month, date) }),
  );

const foodsRead = (date: DateKey): Read<Pick<DayLog, 'date' | 'foods'>> => ({
  key: ['foods', date],
  tables: ['foodEntries'],
  onlyDates: { from: date, to: date },
  read: async (diary) => ({ date, foods: await readFoodEntries(diary, { from: date, to: date }) }),
});

/** A day whose foods have all their figures. While another's are being read, the last stands in. */
export function useWholeDay(date: DateKey) {
  const foodsQuery = useDeferredWhileCovered(useRead(foodsRead(date)));
  const shown = foodsQuery.data?.date ?? date;
  const restQuery = useDeferredWhileCovered(
    useRead(monthRead(monthOf(shown)), {
      select: (month) => ({ ...nearestDay(month, shown), foods: [] }),
    }),
  );
  const foods = foodsQuery.data?.foods;
  const { error, refetch } = foodsQuery.error ? foodsQuery : restQuery;

  return { error, refetch, data: foods && restQuery.data && { ...restQuery.data, foods } };
}

/** Gives a way to await a day's foods with all their figures, which `useWholeDay` then has at hand. */
export function useGetFoods() {
  const diary = useDiary();
  const queryClient = useQueryClient();

  return async (date: DateKey) =>
    (await queryClient.query(readOptions(diary, foodsRead(date)))).foods;
}

/** A read that fails is repeated when its day opens, and shows its failure then. */
export function usePrepareDay() {
  const getFoods = useGetFoods();

  return (date: DateKey) => void getFoods(date).catch(noop);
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
