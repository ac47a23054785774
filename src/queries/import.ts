import type { Answers, Question, Refusal } from '../core/import/outcomes';
import type { ImportPlan } from '../core/import/plan/plan';
import { previewImport, type Destination } from '../core/import/preview';
import { openSheet } from '../core/import/sheet/open-sheet';
import type { Sheet } from '../core/import/sheet/tables';
import { readDiaryState } from '../core/import/store/read';
import { saveImport } from '../core/import/store/save-import';
import { stretch, type OnProgress } from '../core/tasks/progress';
import { importWords } from '../i18n/import-text';
import { useMessages } from '../i18n/language-context';
import { useToday } from './device/clock';
import { useServices } from './device/services-context';
import { useDiary, useWrite } from './live/diary';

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
