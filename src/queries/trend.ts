import { DIETER_TABLES } from '../core/goals/dieter-store';
import type { DateKey } from '../core/time/dates';
import type { Outlook } from '../core/trend/outlook';
import { readOutlook, TREND_TABLES } from '../core/trend/trend-store';
import { useLongRead } from './live/covered-screens';
import type { Read } from './live/diary';

export const outlookRead = (today: DateKey): Read<Outlook | null> => ({
  key: ['outlook', today],
  tables: [...TREND_TABLES, ...DIETER_TABLES],
  read: (diary) => readOutlook(diary, today),
});

export const useOutlook = (today: DateKey) => useLongRead(outlookRead(today));

export type OutlookQuery = ReturnType<typeof useOutlook>;
