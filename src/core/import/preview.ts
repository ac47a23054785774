import { stretch, type OnProgress } from '../tasks/progress';
import type { DateKey } from '../time/dates';
import type { Answers, Question } from './outcomes';
import type { DiaryState, ImportWords } from './plan/diary-state';
import { planImport, type ImportPlan } from './plan/plan';
import { readRows, type Findings } from './rows/read-rows';
import type { Sheet } from './sheet/tables';

export interface Destination {
  readDiary(found: Findings): DiaryState | Promise<DiaryState>;
  today: DateKey;
  words: ImportWords;
}

/** What importing a sheet would do, or the next thing that has to be asked about it. */
export async function previewImport(
  sheet: Sheet,
  answers: Answers,
  destination: Destination,
  onProgress: OnProgress,
): Promise<ImportPlan | Question> {
  const found = await readRows(sheet, answers, stretch(onProgress, 0, 0.7));
  if ('about' in found) return found;

  const diary = await destination.readDiary(found);
  return planImport(found, { ...destination, diary }, stretch(onProgress, 0.7, 1));
}
