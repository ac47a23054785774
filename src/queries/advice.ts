import { DAY_TABLES, readDays } from '../core/days/day-store';
import type { DateRange } from '../core/time/dates';
import { useRead } from './live/diary';

export const useWeekLogs = (week: DateRange) =>
  useRead({
    key: ['week', week],
    tables: DAY_TABLES,
    onlyDates: week,
    read: (diary) => readDays(diary, week),
  });
