import { atTime, shiftTime, splitTime } from '../time/time-of-day';
import { isNear } from './mealtime';
import { includesTime, nearestPeriod, overlaps, type Period, type TimeRange } from './period';

/** The default time of an alert: the minute after its period ends. */
export const usualAlertMin = ({ endMin }: TimeRange) => shiftTime(endMin, 1);

type AlertedRange = TimeRange & Pick<Period, 'alertMin'>;

/** An alert keeps its distance from the end. One that was inside the range stays inside it. */
function movedAlertMin(from: AlertedRange, to: TimeRange) {
  if (from.alertMin === null) return null;

  const moved = shiftTime(from.alertMin, to.endMin - from.endMin);
  if (!includesTime(from, from.alertMin)) return moved;

  return [from.alertMin, moved].find((timeMin) => includesTime(to, timeMin)) ?? usualAlertMin(to);
}

/** The period with another start or end, which its alert follows. */
export function withRange<Item extends AlertedRange>(
  period: Item,
  change: Partial<TimeRange>,
): Item {
  const changed = { ...period, ...change };
  return { ...changed, alertMin: movedAlertMin(period, changed) };
}

/** The period that a time has just missed, widened to take in that hour or, failing that, minute. */
export function widenedFor(timeMin: number, periods: readonly Period[]): Period | null {
  const period = nearestPeriod(timeMin, periods);
  if (!period || includesTime(period, timeMin) || !isNear(period, timeMin)) return null;

  const { hour } = splitTime(timeMin);
  const isEarly = shiftTime(period.startMin, -timeMin) < shiftTime(timeMin, -period.endMin);
  const changes = isEarly
    ? [{ startMin: atTime(hour, 0) }, { startMin: timeMin }]
    : [{ endMin: atTime(hour, 59) }, { endMin: timeMin }];
  const isFree = (range: TimeRange) =>
    !periods.some((other) => other !== period && overlaps(other, range));

  return changes.map((change) => withRange(period, change)).find(isFree) ?? null;
}
