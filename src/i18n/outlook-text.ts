import type { Outlook } from '../core/trend/outlook';
import type { Messages } from './translations';
import type { UnitText } from './unit-text';

/** A bubble is narrow, and would part a figure from its unit. */
const unbroken = (weight: string) => weight.replaceAll(' ', '\u00a0');

function paceText(weeklyChangeKg: number, { trend }: Messages, u: UnitText): string {
  if (weeklyChangeKg === 0) return trend.steady;

  return trend[weeklyChangeKg < 0 ? 'falling' : 'rising'](unbroken(u.difference(weeklyChangeKg)));
}

/** What the character says of the trend, a sentence to a line. */
export function outlookText(outlook: Outlook, goalKg: number, t: Messages, u: UnitText): string {
  const { weeklyChangeKg, forecast, cycleWaterKg } = outlook;
  const lines = [paceText(weeklyChangeKg, t, u)];

  if (forecast?.kind === 'likely') {
    lines.push(t.trend.likely(unbroken(u.weight(goalKg)), t.dates.dayWithYear(forecast.date)));
  } else if (forecast) {
    lines.push(forecast.kind === 'reached' ? t.goal.reviews.reached : t.trend.near);
  }
  if (cycleWaterKg !== null) lines.push(t.trend.cycleWater(unbroken(u.difference(cycleWaterKg))));

  return lines.join('\n');
}
