import { Buffer } from 'buffer';
import Encoding from 'encoding-japanese';
import { burnedKcal } from '../../../src/core/exercise/exercise';
import { kcalOf } from '../../../src/core/foods/serving';
import { previewImport } from '../../../src/core/import/preview';
import { openSheet } from '../../../src/core/import/sheet/open-sheet';
import { readDiaryState } from '../../../src/core/import/store/read';
import { saveImport } from '../../../src/core/import/store/save-import';
import { importWords } from '../../../src/i18n/import-text';
import { translations } from '../../../src/i18n/translations';
import { TODAY } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';
import { pickedFile, unwatched } from '../backup/diaries';

const encoder = (to) => (text) =>
  Buffer.from(Encoding.convert(text, { from: 'UNICODE', to, type: 'array' }));

export const shiftJis = encoder('SJIS');
export const eucJp = encoder('EUCJP');

/** A preview changes nothing, so one new diary serves them all. */
let newDiary;

/** The plan, the question or the refusal for a file's text or bytes. */
export async function preview(content, { diary, name = 'file.csv', ...answers } = {}) {
  const sheet = await openSheet({ ...pickedFile(Buffer.from(content)), name }, unwatched);
  if (sheet.cause) return sheet;

  const readDiary = async (found) =>
    readDiaryState(diary ?? (newDiary ??= await onboardedDiary()), found);
  const words = importWords(translations.en);
  return previewImport(sheet, answers, { readDiary, today: TODAY, words }, unwatched);
}

export async function importInto(diary, content) {
  const plan = await preview(content, { diary });
  await saveImport(diary, plan, unwatched);
  return plan;
}

/** A plan as short lines of text. */
export const digest = ({ body, food, exercise, memos, skipped }) => [
  ...body.map(({ date, weightKg, bodyFatPct }) =>
    [date, `${weightKg} kg`, bodyFatPct && `${bodyFatPct}%`].filter(Boolean).join(' '),
  ),
  ...food.map((entry) => `${entry.date} ${entry.name} ${kcalOf(entry)}`),
  ...exercise.map(
    (entry) => `${entry.date} ${entry.name} ${entry.minutes} min ${burnedKcal(entry)}`,
  ),
  ...memos.map(({ date, text }) => `${date} “${text}”`),
  ...skipped.map(({ line, reason }) => `line ${line} ${reason}`),
];

export const read = async (lines, answers?) => digest(await preview(lines.join('\n'), answers));
