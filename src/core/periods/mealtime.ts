import type { DateKey } from '../time/dates';
import type { DiaryTime } from '../time/diary-time';
import {
  findPeriod,
  minutesOutside,
  nearestPeriod,
  periodAt,
  type Period,
  type TimeRange,
} from './period';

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

/** How long before or after its period a meal is still that meal. */
export const LATE_MEAL_MIN = 120;

export const isNear = (range: TimeRange, timeMin: number) =>
  minutesOutside(range, timeMin) <= LATE_MEAL_MIN;

/** A chosen period wins over the clock. A clock that is far from it gives way to its start. */
export const mealtimeIn = (period: Period | null, { date, timeMin }: DiaryTime): Mealtime => ({
  date,
  timeMin: period && !isNear(period, timeMin) ? period.startMin : timeMin,
  periodId: period?.id ?? null,
});

/** An entry's mealtime after the user has set some of it. What they set is always kept. */
export function editedMealtime(
  entry: Mealtime,
  { date = entry.date, timeMin, periodId }: Partial<Mealtime>,
  periods: readonly Period[],
): Mealtime {
  if (timeMin === undefined) {
    const time = { date, timeMin: entry.timeMin };

    return periodId === undefined || periodId === entry.periodId
      ? { ...time, periodId: entry.periodId }
      : mealtimeIn(findPeriod(periods, periodId), time);
  }
  if (periodId !== undefined) return { date, timeMin, periodId };

  const own = findPeriod(periods, entry.periodId);
  const staysIn = own && (isNear(own, timeMin) || own === nearestPeriod(timeMin, periods));

  return staysIn ? { date, timeMin, periodId: own.id } : mealtimeAt({ date, timeMin }, periods);
}
