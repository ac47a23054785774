import { CYCLE_TABLES, readCycles } from '../../core/cycles/cycle-store';
import { countRows, writeCsv } from '../../core/export/export-store';
import { fileNameOf, type Selection } from '../../core/export/selection';
import { SUBJECT_TABLES, type CsvFile } from '../../core/export/subjects';
import type { OnProgress } from '../../core/tasks/progress';
import { ALL_DATES } from '../../core/time/dates';
import { exportWords } from '../../i18n/export-text';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../device/clock';
import { useServices } from '../device/services-context';
import { useDiary, useRead } from '../live/diary';
import { useDieter, useSetup } from '../setup';

export const useRowCounts = (selection: Selection) =>
  useRead({
    key: ['csvRowCounts', selection],
    tables: Object.values(SUBJECT_TABLES),
    read: (diary) => countRows(diary, selection),
  });

export const useHasCycles = () =>
  useRead({
    key: ['hasCycles'],
    tables: CYCLE_TABLES,
    read: async (diary) => (await readCycles(diary, ALL_DATES.to)).length > 0,
  }).data;

export function useShareCsv() {
  const diary = useDiary();
  const today = useToday();
  const { files } = useServices();
  const { periods, groups, measures } = useSetup();
  const { goals } = useDieter();
  const context = { periods, groups, measures, goals, words: exportWords(useMessages()) };

  return (file: CsvFile, selection: Selection, onProgress: OnProgress) =>
    files.share({
      name: `${fileNameOf(file, selection.range, today)}.csv`,
      mimeType: 'text/csv',
      write(append) {
        const appendText = (text: string) => append(new TextEncoder().encode(text));
        return writeCsv(diary, { ...selection, file }, context, appendText, onProgress);
      },
    });
}
