import { addDays, dateKeyOf, type DateKey } from './dates';
import { atTime, timeMinOf } from './time-of-day';

/** A day of the diary and a minute on the clock. It is never an instant. */
export interface DiaryTime {
  date: DateKey;
  timeMin: number;
}

/** When a day ends unless the user says otherwise. */
export const MIDNIGHT = 0;

/** The small hours last until then, so it is the latest that a day can end. */
export const DAWN_MIN = atTime(5, 0);

/** Whether a new day has begun on the diary, though it may not feel so yet. */
export const isBeforeDawn = (timeMin: number, dayEndMin: number) =>
  dayEndMin <= timeMin && timeMin < DAWN_MIN;

/** The diary's day for a date and a time on the wall. Until the day ends, that is the date before. */
export const diaryDateAt = (wallDate: DateKey, timeMin: number, dayEndMin: number) =>
  timeMin < dayEndMin ? addDays(wallDate, -1) : wallDate;

/** The one place where an instant is given its day in the diary. */
export function diaryTimeOf(instant: Date, dayEndMin: number): DiaryTime {
  const timeMin = timeMinOf(instant);
  return { date: diaryDateAt(dateKeyOf(instant), timeMin, dayEndMin), timeMin };
}

/** The date that a calendar on the wall shows at that time. */
export const wallDateOf = ({ date, timeMin }: DiaryTime, dayEndMin: number) =>
  timeMin < dayEndMin ? addDays(date, 1) : date;
