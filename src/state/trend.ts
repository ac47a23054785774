import type { Database } from '../db/database';
import { readDays } from '../db/diary/days';
import { readDieter } from '../db/diary/profile';
import type { DateKey } from '../domain/dates';
import { summarizeDay } from '../domain/day';
import { goalOn } from '../domain/goal';
import { trendOf, withRunUp } from '../domain/trend/diary-trend';
import { outlookOf } from '../domain/trend/outlook';
import { useLongQuery } from './screen-queries';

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
