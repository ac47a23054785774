import { summarizeDay } from '../core/days/day';
import { readDays } from '../core/days/day-store';
import type { Database } from '../core/db/database';
import { readDieter } from '../core/goals/dieter-store';
import { goalOn } from '../core/goals/goal';
import type { DateKey } from '../core/time/dates';
import { trendOf, withRunUp } from '../core/trend/diary-trend';
import { outlookOf } from '../core/trend/outlook';
import { useLongQuery } from './live/screen-queries';

async function readOutlook(diary: Database, today: DateKey) {
  const [dieter, logs] = await Promise.all([
    readDieter(diary),
    readDays(diary, withRunUp({ from: today, to: today })),
  ]);
  if (!dieter) return null;

  const days = logs.map((log) => summarizeDay(log, dieter.goals));
  return outlookOf(trendOf(days, dieter.profile, today), goalOn(today, dieter.goals));
}

export const useOutlook = (today: DateKey) =>
  useLongQuery(['outlook', today], (diary) => readOutlook(diary, today));
