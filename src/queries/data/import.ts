import type { BodyEntry } from '../../core/body/body';
import { readBodyEntries } from '../../core/body/body-store';
import type { ImportPlan } from '../../core/import/plan/plan';
import { previewImport, type Preview } from '../../core/import/preview';
import type { Answers } from '../../core/import/reading/reading';
import { openFile } from '../../core/import/sheet/open-file';
import type { Refusal, Sheet } from '../../core/import/sheet/sheet';
import { readPastImports, undoImport, type PastImport } from '../../core/import/store/ledger';
import { readDiary, rememberReading } from '../../core/import/store/read';
import { saveImport } from '../../core/import/store/save-import';
import { takeCopy } from '../../core/safety/store/copies';
import { stretch, type OnProgress } from '../../core/tasks/progress';
import { DIARY_RANGE } from '../../core/time/dates';
import { importWords } from '../../i18n/import-text';
import { useMessages } from '../../i18n/language-context';
import type { PickedFile } from '../../platform/files/files';
import { useToday } from '../device/clock';
import { useServices } from '../device/services-context';
import { useFileWork } from '../live/connection';
import { useDiary, useRead, useWrite } from '../live/diary';
import { useSetup } from '../setup';

export type { PastImport };

interface Source {
  picked: PickedFile;
  sheets: Sheet[];
  /** The diary's own, to be drawn beside the file's. */
  loggedWeighIns: BodyEntry[];
}

/** A file whose rows were found, and what the answers so far make of them. */
export interface OpenedFile extends Source {
  answers: Answers;
  preview: Preview;
}

export type ChosenFile = OpenedFile | Refusal;

/** None of these changes the diary. */
export function usePreviewImport() {
  const diary = useDiary();
  const { files } = useServices();
  const today = useToday();
  const { dayEndMin } = useSetup().settings;
  const words = importWords(useMessages());

  async function withAnswers(source: Source, answers: Answers, onProgress: OnProgress) {
    const destination = { diary: await readDiary(diary), today, dayEndMin, words, onProgress };
    const preview = await previewImport(source.sheets, answers, destination);
    return 'cause' in preview ? preview : { ...source, answers, preview };
  }

  async function open(picked: PickedFile, onProgress: OnProgress, encoding?: Sheet['encoding']) {
    const sheets = await openFile(picked, stretch(onProgress, 0, 0.25), encoding);
    if ('cause' in sheets) return sheets;

    const loggedWeighIns = await readBodyEntries(diary, DIARY_RANGE);
    return withAnswers({ picked, sheets, loggedWeighIns }, {}, stretch(onProgress, 0.25, 1));
  }

  return { pick: () => files.pick(), open, withAnswers };
}

/** Gives the import's id. */
export function useSaveImport() {
  const work = useFileWork();

  return useWrite((diary, file: OpenedFile, plan: ImportPlan, onProgress: OnProgress) =>
    work(async (storage) => {
      await takeCopy(diary, storage, 'import');
      if (Object.keys(file.answers).length > 0) await rememberReading(diary, file.preview.reading);

      const source = { fileName: file.picked.name, importedAt: storage.clock.now().toISOString() };
      return saveImport(diary, plan, source, onProgress);
    }),
  );
}

export const usePastImports = () =>
  useRead({ key: ['pastImports'], tables: ['imports'], read: readPastImports });

export const useUndoImport = () => useWrite(undoImport);
