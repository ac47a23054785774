import { deleteBodyEntry, readWeightsAround, saveBodyEntry } from '../core/body/body-store';
import type { DateKey } from '../core/time/dates';
import { useRead, useWrite } from './live/diary';

export const useWeightsAround = (date: DateKey) =>
  useRead({
    key: ['weightsAround', date],
    tables: ['bodyEntries', 'profile'],
    read: (diary) => readWeightsAround(diary, date),
  });

export const useSaveBodyEntry = () => useWrite(saveBodyEntry);
export const useDeleteBodyEntry = () => useWrite(deleteBodyEntry);
