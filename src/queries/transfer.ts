import type { Entries, Subject } from '../core/export/subjects';
import type { Answers, Question, Refusal } from '../core/import/outcomes';
import type { ImportPlan } from '../core/import/plan/plan';
import { previewImport, type Destination } from '../core/import/preview';
import { openSheet } from '../core/import/sheet/open-sheet';
import type { Sheet } from '../core/import/sheet/tables';
import { countEntries, readDiaryState, readEntries } from '../core/import/store/read';
import { saveImport } from '../core/import/store/save-import';
import { pace, stretch, type OnProgress } from '../core/tasks/progress';
import type { DateRange } from '../core/time/dates';
import { csvHeader, csvRows } from '../i18n/export-tables';
import { importWords } from '../i18n/import-text';
import { useMessages } from '../i18n/language-context';
import { useToday } from './device/clock';
import { useServices } from './device/services-context';
import { useDiary, useDiaryQuery, useWrite } from './live/diary';
import { useSetup } from './setup';

export const useEntryCounts = (range: DateRange) =>
  useDiaryQuery(['entryCounts', range], (diary) => countEntries(diary, range));

export function useShareCsv() {
  const t = useMessages();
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
        await append(utf8.encode(csvHeader(subject, t)));
        await inBatches(entries, (batch) =>
          append(utf8.encode(csvRows(subject, batch, { periods, groups, t }))),
        );
      },
    });
  };
}

/** A file whose table was found, and what the answers so far make of it. */
export interface OpenedFile {
  name: string;
  sheet: Sheet;
  answers: Answers;
  outcome: ImportPlan | Question;
}

export type ChosenFile = OpenedFile | { refusal: Refusal };

/** Neither changes the diary. */
export function usePreviewImport() {
  const t = useMessages();
  const diary = useDiary();
  const today = useToday();
  const { files } = useServices();

  async function withAnswers(
    { name, sheet }: Pick<OpenedFile, 'name' | 'sheet'>,
    answers: Answers,
    onProgress: OnProgress,
  ): Promise<OpenedFile> {
    const destination: Destination = {
      readDiary: (found) => readDiaryState(diary, found),
      today,
      words: importWords(t),
    };
    const outcome = await previewImport(sheet, answers, destination, onProgress);
    return { name, sheet, answers, outcome };
  }

  /** `null` if the user picks none. */
  async function ofPickedFile(onProgress: OnProgress): Promise<ChosenFile | null> {
    const file = await files.pick();
    if (!file) return null;

    const sheet = await openSheet(file, stretch(onProgress, 0, 0.25));
    if ('cause' in sheet) return { refusal: sheet };

    return withAnswers({ name: file.name, sheet }, {}, stretch(onProgress, 0.25, 1));
  }

  return { ofPickedFile, withAnswers };
}

export const useSaveImport = () => useWrite(saveImport);
