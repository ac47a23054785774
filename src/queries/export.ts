import { csvHeader, csvRows } from '../core/export/csv';
import { countEntries, readEntries } from '../core/export/export-store';
import type { Entries, Subject } from '../core/export/subjects';
import { pace, type OnProgress } from '../core/tasks/progress';
import type { DateRange } from '../core/time/dates';
import { exportWords } from '../i18n/export-text';
import { useMessages } from '../i18n/language-context';
import { useToday } from './device/clock';
import { useServices } from './device/services-context';
import { useDiary, useRead } from './live/diary';
import { useSetup } from './setup';

export const useEntryCounts = (range: DateRange) =>
  useRead({
    key: ['entryCounts', range],
    tables: ['foodEntries', 'exerciseEntries', 'bodyEntries', 'memos'],
    read: (diary) => countEntries(diary, range),
  });

export function useShareCsv() {
  const words = exportWords(useMessages());
  const diary = useDiary();
  const today = useToday();
  const { files } = useServices();
  const { periods, groups } = useSetup();

  return async (subject: Subject, range: DateRange, onProgress: OnProgress) => {
    const entries: readonly Entries[Subject][number][] = await readEntries[subject](diary, range);
    const inBatches = pace(entries.length, onProgress);
    const utf8 = new TextEncoder();

    await files.share({
      name: `calorie-diary-${subject}-${today}.csv`,
      mimeType: 'text/csv',
      async write(append) {
        await append(utf8.encode(csvHeader(subject, words)));
        await inBatches(entries, (batch) =>
          append(utf8.encode(csvRows(subject, batch, { periods, groups, words }))),
        );
      },
    });
  };
}
