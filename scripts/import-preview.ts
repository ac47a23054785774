// Prints, as JSON, what the app's preview would hold for a file imported into a new diary.
import { openAsBlob, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { wasmConnection } from '../dev/sqlite/wasm-connection';
import { openDiary } from '../src/core/db/open';
import { burnedKcal } from '../src/core/exercise/exercise';
import { messageOf } from '../src/core/failures/failure';
import { kcalOf } from '../src/core/foods/serving';
import { saveProfileAndGoal } from '../src/core/goals/dieter-store';
import { planGoal } from '../src/core/goals/goal-plan';
import { DATE_ORDERS } from '../src/core/import/cells/day-text';
import {
  entriesIn,
  isGrave,
  type Destination,
  type ImportPlan,
} from '../src/core/import/plan/plan';
import { previewImport } from '../src/core/import/preview';
import { WEIGHT_UNITS, type Answers, type Question } from '../src/core/import/reading/reading';
import { openFile } from '../src/core/import/sheet/open-file';
import { excerptOf } from '../src/core/import/sheet/sheet';
import { readDiary } from '../src/core/import/store/read';
import { roundTo } from '../src/core/numbers/numbers';
import { DIARY_RANGE } from '../src/core/time/dates';
import { diaryTimeOf, MIDNIGHT } from '../src/core/time/diary-time';
import { choiceText, describeRefusal, importWords } from '../src/i18n/import-text';
import { translations } from '../src/i18n/translations';
import type { PickedFile } from '../src/platform/files/files';

const FLAGS: Partial<Record<Question['about'], string>> = {
  unit: '--unit kg|lb|st|g',
  order: '--order dmy|mdy|ymd',
  year: '--year YYYY',
};
const USAGE = `Usage: npm run -s import:preview -- FILE [${Object.values(FLAGS).join('] [')}] [--choice N]...`;

const optionsSchema = z
  .object({
    unit: z.enum(WEIGHT_UNITS),
    order: z.enum(DATE_ORDERS),
    year: z.coerce.number().int(),
    choice: z.array(z.coerce.number().int().positive()),
  })
  .partial();

const PROFILE = {
  sex: 'female',
  birthDate: '1970-01-01',
  heightCm: 160,
  weightKg: 60,
  activity: 'light',
} as const;

const t = translations.en;
const unwatched = () => Promise.resolve();

/** An empty diary in memory, of someone who weighs 60 kg. */
async function newDiary(): Promise<Destination> {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  const db = await openDiary(wasmConnection(new (await loadSqlite()).oo1.DB()));
  const keep = { targetWeightKg: PROFILE.weightKg, targetDate: DIARY_RANGE.to };
  const { goal } = planGoal(PROFILE, keep, null, DIARY_RANGE.from);
  if (goal) await saveProfileAndGoal(db, PROFILE, goal);

  const today = diaryTimeOf(new Date(), MIDNIGHT).date;
  const [diary, words] = [await readDiary(db), importWords(t)];
  return { diary, today, dayEndMin: MIDNIGHT, words, onProgress: unwatched };
}

async function pickedFile(path: string): Promise<PickedFile> {
  if (!statSync(path).isFile()) throw new Error(`${path} is not a file`);
  const blob = await openAsBlob(path);

  return {
    name: path,
    sizeBytes: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

function asListed({ additions, skipped }: ImportPlan) {
  const taken = additions.filter(({ doubt }) => !isGrave(doubt));
  const doubted = additions.flatMap(({ line, doubt, entry }) =>
    doubt ? { line, reason: doubt, text: entry.date } : [],
  );
  const unread = [...skipped].flatMap(([reason, lines]) =>
    [...lines].map((source) => ({ line: source.line, reason, text: excerptOf(source) })),
  );
  const worded = (rows: { line: number; reason: keyof typeof t.import.reasons }[]) =>
    rows
      .map((row) => ({ ...row, reason: t.import.reasons[row.reason] }))
      .sort((a, b) => a.line - b.line);

  const weighIns = entriesIn(taken, 'body');
  const mornings = new Set(weighIns.flatMap(({ date, slot }) => (slot === 'morning' ? date : [])));
  const weighed = (areLater: boolean) =>
    weighIns
      .filter(({ date, slot }) => (slot === 'evening' && mornings.has(date)) === areLater)
      .map(({ date, weightKg, bodyFatPct }) => ({
        date,
        weightKg: roundTo(weightKg, 1),
        bodyFatPct,
      }));

  return {
    body: weighed(false),
    laterBody: weighed(true),
    food: entriesIn(taken, 'food').map((entry) => ({
      date: entry.date,
      name: entry.name,
      kcal: kcalOf(entry),
    })),
    exercise: entriesIn(taken, 'exercise').map(({ date, name, ...effort }) => ({
      date,
      name,
      minutes: effort.minutes,
      kcal: burnedKcal(effort),
    })),
    measures: entriesIn(taken, 'measures'),
    cycles: entriesIn(taken, 'cycles'),
    memos: entriesIn(taken, 'memos'),
    doubtful: worded(doubted.filter(({ reason }) => !isGrave(reason))),
    skipped: worded([...unread, ...doubted.filter(({ reason }) => isGrave(reason))]),
  };
}

function asAsked(question: Question) {
  const { about, example, choices } = question;
  const listed = choices.map(
    ({ value }, index) => `${index + 1}: ${choiceText(question, value, t)}`,
  );
  return `${t.import.questions[about](example)} (${FLAGS[about] ?? `--choice ${listed.join(', ')}`})`;
}

async function preview() {
  const text = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { unit: text, order: text, year: text, choice: { ...text, multiple: true } },
  });
  const [path, ...others] = positionals;
  const options = optionsSchema.safeParse(values).data;
  if (!path || others.length > 0 || !options) throw new Error(USAGE);

  const sheets = await openFile(await pickedFile(path), unwatched);
  if ('cause' in sheets) throw new Error(describeRefusal(sheets, t));

  const { choice: numbers = [], ...given } = options;
  const answers: Answers = given;
  const destination = await newDiary();

  for (;;) {
    const outcome = await previewImport(sheets, answers, destination);
    if ('cause' in outcome) throw new Error(describeRefusal(outcome, t));
    if (outcome.plan) return asListed(outcome.plan);

    const chosen = outcome.question.choices[(numbers.shift() ?? 0) - 1];
    if (!chosen) return { question: asAsked(outcome.question) };
    Object.assign(answers, chosen.answer);
  }
}

preview().then(
  (result) => console.log(JSON.stringify(result, null, process.stdout.isTTY ? 2 : 0)),
  (error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  },
);
