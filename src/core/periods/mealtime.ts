import type { DateKey } from '../time/dates';
import type { DiaryTime } from '../time/diary-time';
import { includesTime, periodAt, type Period } from './period';

/** One period of one day. A `periodId` of `null` is Other. */
export interface DayPeriod {
  date: DateKey;
  periodId: number | null;
}

/** When something is eaten: its day, its minute and its period. */
export type Mealtime = DayPeriod & DiaryTime;

/** The mealtime in whichever period includes that time. */
export const mealtimeAt = ({ date, timeMin }: DiaryTime, periods: readonly Period[]): Mealtime => ({
  date,
  timeMin,
  periodId: periodAt(timeMin, periods)?.id ?? null,
});

/** A chosen period wins over the clock: a time outside it becomes the period's start. */
export const mealtimeIn = (period: Period | null, { date, timeMin }: DiaryTime): Mealtime => ({
  date,
  timeMin: period && !includesTime(period, timeMin) ? period.startMin : timeMin,
  periodId: period?.id ?? null,
});
