import type { Statements } from '../core/db/database';
import { DIETER_TABLES, readDieter } from '../core/goals/dieter-store';
import type { DateKey } from '../core/time/dates';
import { outlookOf } from '../core/trend/outlook';
import { readTrend, TREND_TABLES } from '../core/trend/trend-store';
import { useLongRead } from './live/covered-screens';

async function readOutlook(diary: Statements, today: DateKey) {
  const dieter = await readDieter(diary, today);
  if (!dieter) return null;

  return outlookOf(
    await readTrend(diary, { from: today, to: today }, dieter, today),
    dieter,
    today,
  );
}

export const useOutlook = (today: DateKey) =>
  useLongRead({
    key: ['outlook', today],
    tables: [...TREND_TABLES, ...DIETER_TABLES],
    read: (diary) => readOutlook(diary, today),
  });
