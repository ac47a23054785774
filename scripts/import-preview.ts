// Prints, as JSON, what the app's preview would hold for a file imported into a new diary.
import { openAsBlob, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { burnedKcal } from '../src/core/exercise/exercise';
import { messageOf } from '../src/core/failures/failure';
import { kcalOf } from '../src/core/foods/serving';
import { DATE_ORDERS } from '../src/core/import/cells/day-text';
import { WEIGHT_UNITS } from '../src/core/import/outcomes';
import type { DiaryState } from '../src/core/import/plan/diary-state';
import type { ImportPlan } from '../src/core/import/plan/plan';
import { previewImport } from '../src/core/import/preview';
import { openSheet, type SourceFile } from '../src/core/import/sheet/open-sheet';
import { DEFAULT_PERIODS } from '../src/core/periods/period';
import { diaryTimeOf, MIDNIGHT } from '../src/core/time/diary-time';
import { describeRefusal, importWords } from '../src/i18n/import-text';
import { translations } from '../src/i18n/translations';

const FLAGS = { unit: '--unit kg|lb|st|g', order: '--order dmy|mdy|ymd', year: '--year YYYY' };
const USAGE = `Usage: npm run -s import:preview -- FILE [${Object.values(FLAGS).join('] [')}]`;

const answersSchema = z
  .object({ unit: z.enum(WEIGHT_UNITS), order: z.enum(DATE_ORDERS), year: z.coerce.number().int() })
  .partial();

const NEW_DIARY: DiaryState = {
  food: [],
  exercise: [],
  body: [],
  memos: [],
  periods: DEFAULT_PERIODS.map((period, index) => ({ ...period, id: index + 1 })),
  groups: [],
  activities: { custom: [], hiddenIds: [] },
  firstWeightKg: 60,
};

const t = translations.en;
const unwatched = () => Promise.resolve();

async function sourceFile(path: string): Promise<SourceFile> {
  if (!statSync(path).isFile()) throw new Error(`${path} is not a file`);
  const blob = await openAsBlob(path);

  return {
    name: path,
    sizeBytes: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

const asListed = ({ body, food, exercise, memos, skipped }: ImportPlan) => ({
  body,
  food: food.map((entry) => ({
    date: entry.date,
    name: entry.name,
    kcal: kcalOf(entry),
  })),
  exercise: exercise.map(({ date, name, ...effort }) => ({
    date,
    name,
    minutes: effort.minutes,
    kcal: burnedKcal(effort),
  })),
  memos,
  skipped: skipped.map((skip) => ({ ...skip, reason: t.transfer.reasons[skip.reason] })),
});

async function preview() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' }, order: { type: 'string' }, year: { type: 'string' } },
  });
  const [path, ...others] = positionals;
  const answers = answersSchema.safeParse(values).data;
  if (!path || others.length > 0 || !answers) throw new Error(USAGE);

  const sheet = await openSheet(await sourceFile(path), unwatched);
  if ('cause' in sheet) throw new Error(describeRefusal(sheet, t));

  const today = diaryTimeOf(new Date(), MIDNIGHT).date;
  const destination = { readDiary: () => NEW_DIARY, today, words: importWords(t) };
  const outcome = await previewImport(sheet, answers, destination, unwatched);
  if (!('about' in outcome)) return asListed(outcome);

  const { about, example } = outcome;
  return { question: `${t.transfer.questions[about](example)} (${FLAGS[about]})` };
}

preview().then(
  (result) => console.log(JSON.stringify(result, null, process.stdout.isTTY ? 2 : 0)),
  (error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  },
);
