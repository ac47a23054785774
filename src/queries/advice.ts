import { DAY_TABLES, readDays } from '../core/days/day-store';
import type { DayLog } from '../core/days/day';
import { weekBehind } from '../core/nutrition/balance';
import { addDays, type DateKey, type DateRange } from '../core/time/dates';
import { useToday } from './device/clock';
import { useLongRead } from './live/covered-screens';
import { useRead, useReadAhead, type Read } from './live/diary';
import { outlookRead } from './trend';

const logsRead = (week: DateRange): Read<DayLog[]> => ({
  key: ['week', week],
  tables: DAY_TABLES,
  onlyDates: week,
  read: (diary) => readDays(diary, week),
});

/** The trend as of the morning after the week, which for the latest week is today's. */
const outlookReadAfter = (week: DateRange) => outlookRead(addDays(week.to, 1));

export const useWeekLogs = (week: DateRange) => useRead(logsRead(week));
export const useWeekOutlook = (week: DateRange) => useLongRead(outlookReadAfter(week));

export function usePrepareReview() {
  const readAhead = useReadAhead();
  const today = useToday();

  return (date: DateKey) => {
    const week = weekBehind(date, today);
    void readAhead(logsRead(week));
    void readAhead(outlookReadAfter(week));
  };
}
