import { set } from 'date-fns/set';
import {
  findPeriod,
  includesTime,
  type Period,
  type Slot,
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
import { MINUTES_PER_DAY, shiftTime, splitTime, timeMinOf } from '../time/time-of-day';

/** iOS keeps this many pending notifications, and drops the rest without a word. */
const MAX_ALERTS = 64;

/** One occurrence of a period, dated by the day on which it starts. */
export interface Sitting {
  periodId: number;
  date: DateKey;
}

export interface PlannedAlert extends Sitting {
  at: Date;
}

/** When the period is just over. */
export const usualAlertMin = ({ endMin }: TimeRange) => shiftTime(endMin, 1);

/** The days whose entries can silence an alert that is planned today. */
export const alertRange = (today: DateKey): DateRange => ({
  from: addDays(today, -1),
  to: addDays(today, MAX_ALERTS),
});

/** The small hours belong to the evening before, for as long as its end is nearer than the next start. */
function sittingDate({ startMin, endMin }: TimeRange, date: DateKey, timeMin: number): DateKey {
  const lastEndMin = endMin < startMin ? endMin : endMin - MINUTES_PER_DAY;
  return timeMin - lastEndMin < startMin - timeMin ? addDays(date, -1) : date;
}

const keyOf = ({ periodId, date }: Sitting) => `${periodId} ${date}`;

/** The sittings that need no alert, in a form that stays equal while more is logged in them. */
export function loggedSittings(
  periods: readonly Period[],
  entries: readonly (Slot & { date: DateKey })[],
): string[] {
  const keys = entries.flatMap(({ periodId, date, timeMin }) => {
    const period = findPeriod(periods, periodId);
    if (!period) return [];

    const isInside = includesTime(period, timeMin);
    return keyOf({
      periodId: period.id,
      date: isInside ? sittingDate(period, date, timeMin) : date,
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
    return datesIn(alertRange(dateKeyOf(now))).map((date) => ({
      periodId,
      date: sittingDate(period, date, alertMin),
      at: set(toLocalDate(date), { hours, minutes }),
    }));
  }

  return periods
    .flatMap(alertsOf)
    .filter((alert) => alert.at > now && !logged.includes(keyOf(alert)))
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_ALERTS);
}

/** The day to log on for a tapped alert: today while its sitting lasts, and afterwards its own. */
export function dateToLog(period: Period, { date }: Sitting, now: Date): DateKey {
  const today = dateKeyOf(now);
  const timeMin = timeMinOf(now);

  return includesTime(period, timeMin) && sittingDate(period, today, timeMin) === date
    ? today
    : date;
}
