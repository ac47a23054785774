import { roundTo, sum } from '../numbers/numbers';
import type { DateKey } from '../time/dates';
import type { DaySummary } from './day';

export const isFullyLogged = ({ status }: DaySummary) =>
  status !== 'unlogged' && status !== 'incomplete';

export const isOnTarget = ({ status }: DaySummary) => status === 'within' || status === 'reached';

/** The days that enter averages: those that are over and fully logged. */
export const countedAmong = <Day extends DaySummary>(days: readonly Day[], today: DateKey) =>
  days.filter((day) => day.date < today && isFullyLogged(day));

export function summarizeRange(days: readonly DaySummary[], today: DateKey) {
  const counted = countedAmong(days, today);
  const totalKcal = sum(counted.map((day) => day.intakeKcal));

  const [firstKg, ...laterKg] = days.flatMap((day) => day.weightKg ?? []);
  const lastKg = laterKg.at(-1);

  return {
    /** Only these days enter the next two figures. */
    countedDays: counted.length,
    daysWithinTarget: counted.filter(isOnTarget).length,
    averageIntakeKcal: counted.length > 0 ? roundTo(totalKcal / counted.length, 0) : null,
    /** Some of them had a target to reach, which "within" would not describe. */
    hasGain: counted.some((day) => day.isGaining),
    /** From the first weigh-in of the range to the last. */
    weightChangeKg: firstKg && lastKg ? roundTo(lastKg - firstKg, 3) : null,
  };
}

export type RangeSummary = ReturnType<typeof summarizeRange>;
