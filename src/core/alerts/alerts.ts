import { set } from 'date-fns/set';
import type { DayPeriod, Mealtime } from '../periods/mealtime';
import {
  findPeriod,
  includesTime,
  isAfterMidnight,
  wrapsMidnight,
  type Period,
  type TimeRange,
} from '../periods/period';
import {
  addDays,
  dateKeyOf,
  datesIn,
  toLocalDate,
  type DateKey,
  type DateRange,
} from '../time/dates';
import { DAWN_MIN, diaryTimeOf, wallDateOf } from '../time/diary-time';
import { MINUTES_PER_DAY, splitTime } from '../time/time-of-day';

/** iOS keeps this many pending notifications, and drops the rest without a word. */
const MAX_ALERTS = 64;

/** `date` is the diary's day for the run of the period that the alert is about. */
interface PlannedAlert extends DayPeriod {
  at: Date;
}

type Entry = Mealtime & { id: number };

/** The days whose entries can silence an alert that is planned today. */
export const alertRange = (today: DateKey): DateRange => ({
  from: addDays(today, -1),
  to: addDays(today, MAX_ALERTS),
});

/** The diary's day for the nearest run of a period. Soon after a late one, that is yesterday. */
function dateOfRun(range: TimeRange, wallDate: DateKey, timeMin: number, dayEndMin: number) {
  const { startMin, endMin } = range;
  const lastEndMin = endMin < startMin ? endMin : endMin - MINUTES_PER_DAY;
  const startDate = timeMin - lastEndMin < startMin - timeMin ? addDays(wallDate, -1) : wallDate;

  return isAfterMidnight(range, dayEndMin) ? addDays(startDate, -1) : startDate;
}

const keyOf = ({ periodId, date }: DayPeriod) => `${periodId} ${date}`;

/** A day can have small hours at both ends. What was logged after its daytime is at the far one. */
const followsDaytime = ({ id, date }: Entry, entries: readonly Entry[]) =>
  entries.some((other) => other.date === date && other.timeMin >= DAWN_MIN && other.id < id);

/** Keys of the periods that have food. More food in them changes no key, so nothing is replanned. */
export function loggedPeriods(
  periods: readonly Period[],
  entries: readonly Entry[],
  dayEndMin: number,
): string[] {
  const keys = entries.flatMap((entry) => {
    const period = findPeriod(periods, entry.periodId);
    if (!period) return [];
    if (!includesTime(period, entry.timeMin)) return keyOf(entry);

    const isLastNight = wrapsMidnight(period) && followsDaytime(entry, entries);
    const wallDate = wallDateOf(entry, isLastNight ? DAWN_MIN : dayEndMin);
    return keyOf({ ...entry, date: dateOfRun(period, wallDate, entry.timeMin, dayEndMin) });
  });
  return [...new Set(keys)];
}

/** The next alerts, soonest first. No app code runs when one fires, so each is decided now. */
export function planAlerts(
  periods: readonly Period[],
  logged: readonly string[],
  now: Date,
  dayEndMin: number,
): PlannedAlert[] {
  function alertsOf(period: Period): PlannedAlert[] {
    const { id: periodId, alertMin } = period;
    if (alertMin === null) return [];

    const { hour: hours, minute: minutes } = splitTime(alertMin);
    return datesIn(alertRange(dateKeyOf(now))).map((wallDate) => ({
      periodId,
      date: dateOfRun(period, wallDate, alertMin, dayEndMin),
      at: set(toLocalDate(wallDate), { hours, minutes }),
    }));
  }

  return periods
    .flatMap(alertsOf)
    .filter((alert) => alert.at > now && !logged.includes(keyOf(alert)))
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_ALERTS);
}

/** The day to log on for a tapped alert: today while its period lasts, and afterwards its own. */
export function dateToLog(period: Period, { date }: DayPeriod, now: Date, dayEndMin: number) {
  const { date: today, timeMin } = diaryTimeOf(now, dayEndMin);
  const isSameRun = dateOfRun(period, dateKeyOf(now), timeMin, dayEndMin) === date;

  return includesTime(period, timeMin) && isSameRun ? today : date;
}
