import { daysBetween, DIARY_RANGE, isWithin, type DateKey } from './dates';

/** A flight across the date line and a later end of the day can each take one back. */
const MAX_DAYS_BACK = 2;
const MAX_DAYS_AWAY = 120;

/** Whether the phone's date is too far from the diary's own to be taken on trust. */
export function isClockDoubtful(today: DateKey, lastOpenedOn: DateKey): boolean {
  const days = daysBetween(lastOpenedOn, today);

  return days < -MAX_DAYS_BACK || days > MAX_DAYS_AWAY || !isWithin(today, DIARY_RANGE);
}
