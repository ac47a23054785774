import type { MeasureLogs } from '../core/graphs/types/measure';
import { entriesOf, type MeasureId } from '../core/measures/measure';
import {
  addOwnMeasure,
  addToTotal,
  deleteMeasureEntry,
  deleteOwnMeasure,
  readMeasureEntries,
  saveMeasure,
  saveMeasureEntry,
} from '../core/measures/measure-store';
import { useRead, useWrite } from './live/diary';
import { useSetup } from './setup';

/** The measure that the calendar's cells show, for as long as it is on. */
export function useCalendarMeasure() {
  const { measures, settings } = useSetup();
  return measures.find(({ id, isOn }) => isOn && id === settings.calendarMeasureId);
}

export const useMeasureLogs = (id: MeasureId, page: Omit<MeasureLogs, 'entries'>) =>
  useRead({
    key: ['measure', id, page],
    tables: ['measureEntries'],
    read: async (diary) => ({
      ...page,
      entries: entriesOf(id, await readMeasureEntries(diary, page.range)),
    }),
  });

export const useSaveMeasure = () => useWrite(saveMeasure);
export const useAddOwnMeasure = () => useWrite(addOwnMeasure);
export const useDeleteOwnMeasure = () => useWrite(deleteOwnMeasure);
export const useSaveMeasureEntry = () => useWrite(saveMeasureEntry);
export const useDeleteMeasureEntry = () => useWrite(deleteMeasureEntry);
export const useAddToTotal = () => useWrite(addToTotal);
