import type { DateKey } from '../time/dates';
import { diaryTimeOf, type DiaryTime } from '../time/diary-time';
import { LATE_MEAL_MIN, mealtimeAt, mealtimeIn, type Mealtime } from './mealtime';
import { findPeriod, type Period } from './period';

/** What the user has said about where food is to go. The clock decides the rest, as it moves on. */
export interface Aim {
  date?: DateKey;
  /** `null` is Other. */
  periodId?: number | null;
  /** For a choice about the present, such as today's Dinner, which must not outlast the night. */
  madeAtMs?: number;
}

export const BY_THE_CLOCK: Aim = {};

export const forThePresent = (aim: Aim, now: Date): Aim => ({ ...aim, madeAtMs: now.getTime() });

/** Another day is a chosen one, and stays. Today means now. */
export function aimAt({ date, periodId }: Aim, now: Date, dayEndMin: number): Aim {
  if (date !== diaryTimeOf(now, dayEndMin).date) return { date, periodId };

  return periodId === undefined ? BY_THE_CLOCK : forThePresent({ date, periodId }, now);
}

/** A choice about the present lasts out its day, and a meal that is under way as that ends. */
export function standingAim(aim: Aim, now: Date, dayEndMin: number): Aim {
  if (aim.madeAtMs === undefined || aim.date === diaryTimeOf(now, dayEndMin).date) return aim;

  return Math.abs(now.getTime() - aim.madeAtMs) <= LATE_MEAL_MIN * 60_000 ? aim : BY_THE_CLOCK;
}

/** Another period of the day that a standing aim leads to. */
export function withPeriod(aim: Aim, periodId: number | null, now: Date, dayEndMin: number): Aim {
  if (aim.date !== undefined && aim.madeAtMs === undefined) return { ...aim, periodId };

  return forThePresent({ date: aim.date ?? diaryTimeOf(now, dayEndMin).date, periodId }, now);
}

/** Where food goes that is logged now, by a standing aim. */
export function mealtimeOf(aim: Aim, now: DiaryTime, periods: readonly Period[]): Mealtime {
  const time = { date: aim.date ?? now.date, timeMin: now.timeMin };

  return aim.periodId === undefined
    ? mealtimeAt(time, periods)
    : mealtimeIn(findPeriod(periods, aim.periodId), time);
}
