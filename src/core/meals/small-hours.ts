import type { Period } from '../periods/period';
import { DAWN_MIN } from '../time/diary-time';
import type { When } from './when';

/**
 * What words mean between the day's end and dawn. At 00:30, "today" and "for dinner" speak of the day
 * that has just ended, and not of a dinner that is still to come.
 * @param isDayChosen The user has picked another day, which a bare "for dinner" then keeps to.
 */
export function saidInSmallHours(when: When, periods: readonly Period[], isDayChosen: boolean) {
  const { daysAgo, meal } = when;
  const isOfToday = daysAgo === 0 || (daysAgo === null && meal !== null && !isDayChosen);
  const isNightShift =
    meal !== null && periods.some((period) => period.meal === meal && period.startMin < DAWN_MIN);

  return isOfToday && !isNightShift ? { meal, daysAgo: 1 } : when;
}
