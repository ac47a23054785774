import { dateKeyOf, type DateKey } from './dates';
import { timeMinOf } from './time-of-day';

/** A day of the diary and a minute on the clock. It is never an instant. */
export interface DiaryTime {
  date: DateKey;
  timeMin: number;
}

/** The one place where an instant is given its day in the diary. */
export const diaryTimeOf = (instant: Date): DiaryTime => ({
  date: dateKeyOf(instant),
  timeMin: timeMinOf(instant),
});
