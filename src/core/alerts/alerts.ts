import { set } from 'date-fns/set';
import type { DayPeriod, Mealtime } from '../periods/mealtime';
import { findPeriod, includesTime, type Period, type TimeRange } from '../periods/period';
import { addDays, datesIn, toLocalDate, type DateKey, type DateRange } from '../time/dates';
import { diaryTimeOf } from '../time/diary-time';
import { MINUTES_PER_DAY, shiftTime, splitTime } from '../time/time-of-day';

/** iOS keeps this many pending notifications, and drops the rest without a word. */
const MAX_ALERTS = 64;

/** `date` is the day on which the alert's period starts. */
interface PlannedAlert extends DayPeriod {
  at: Date;
}

/** The default time of an alert: the minute after its period ends. */
export const usualAlertMin = ({ endMin }: TimeRange) => shiftTime(endMin, 1);

/** The days whose entries can silence an alert that is planned today. */
export const alertRange = (today: DateKey): DateRange => ({
  from: addDays(today, -1),
  to: addDays(today, MAX_ALERTS),
});

/** The day on which the nearest run of a period starts. Soon after a late one, that is yesterday. */
function startDateOf({ startMin, endMin }: TimeRange, date: DateKey, timeMin: number): DateKey {
  const lastEndMin = endMin < startMin ? endMin : endMin - MINUTES_PER_DAY;
  return timeMin - lastEndMin < startMin - timeMin ? addDays(date, -1) : date;
}

const keyOf = ({ periodId, date }: DayPeriod) => `${periodId} ${date}`;

/** Keys of the periods that have food. More food in them changes no key, so nothing is replanned. */
export function loggedPeriods(periods: readonly Period[], entries: readonly Mealtime[]): string[] {
  const keys = entries.flatMap(({ periodId, date, timeMin }) => {
    const period = findPeriod(periods, periodId);
    if (!period) return [];

    const isInside = includesTime(period, timeMin);
    return keyOf({
      periodId: period.id,
      date: isInside ? startDateOf(period, date, timeMin) : date,
    });
  });
  return [...new Set(keys)];
}

/** The next alerts, soonest first. No app code runs when one fires, so each is decided now. */
export function planAlerts(
  periods: readonly Period[],
  logged: readonly string[],
  now: Date,
): PlannedAlert[] {
  function alertsOf(period: Period): PlannedAlert[] {
    const { id: periodId, alertMin } = period;
    if (alertMin === null) return [];

    const { hour: hours, minute: minutes } = splitTime(alertMin);
    return datesIn(alertRange(diaryTimeOf(now).date)).map((date) => ({
      periodId,
      date: startDateOf(period, date, alertMin),
      at: set(toLocalDate(date), { hours, minutes }),
    }));
  }

  return periods
    .flatMap(alertsOf)
    .filter((alert) => alert.at > now && !logged.includes(keyOf(alert)))
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_ALERTS);
}

/** The day to log on for a tapped alert: today while its period lasts, and afterwards its own. */
export function dateToLog(period: Period, { date }: DayPeriod, now: Date): DateKey {
  const { date: today, timeMin } = diaryTimeOf(now);

  return includesTime(period, timeMin) && startDateOf(period, today, timeMin) === date
    ? today
    : date;
}
