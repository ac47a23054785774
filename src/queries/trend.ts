import { CYCLE_TABLES, readCycles } from '../core/cycles/cycle-store';
import { summarizeDay } from '../core/days/day';
import { DAY_TABLES, readDays } from '../core/days/day-store';
import type { Statements } from '../core/db/database';
import { DIETER_TABLES, readDieter } from '../core/goals/dieter-store';
import type { DateKey } from '../core/time/dates';
import { trendOf, withRunUp } from '../core/trend/diary-trend';
import { outlookOf } from '../core/trend/outlook';
import { useLongRead } from './live/covered-screens';

async function readOutlook(diary: Statements, today: DateKey) {
  const [dieter, logs, cycles] = await Promise.all([
    readDieter(diary, today),
    readDays(diary, withRunUp({ from: today, to: today }), []),
    readCycles(diary, today),
  ]);
  if (!dieter) return null;

  const days = logs.map((log) => summarizeDay(log, dieter.goals));
  return outlookOf(trendOf(days, dieter.profile, today, cycles), dieter, today);
}

export const useOutlook = (today: DateKey) =>
  useLongRead({
    key: ['outlook', today],
    tables: [...DAY_TABLES, ...DIETER_TABLES, ...CYCLE_TABLES],
    read: (diary) => readOutlook(diary, today),
  });
