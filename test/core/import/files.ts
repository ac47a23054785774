import { Buffer } from 'buffer';
import Encoding from 'encoding-japanese';
import { burnedKcal } from '../../../src/core/exercise/exercise';
import { writeCsv } from '../../../src/core/export/export-store';
import { SUBJECTS } from '../../../src/core/export/subjects';
import { kcalOf } from '../../../src/core/foods/serving';
import { readColorGroups } from '../../../src/core/groups/color-group-store';
import { entriesIn, isGrave } from '../../../src/core/import/plan/plan';
import { previewImport } from '../../../src/core/import/preview';
import { openFile } from '../../../src/core/import/sheet/open-file';
import { readDiary } from '../../../src/core/import/store/read';
import { saveImport } from '../../../src/core/import/store/save-import';
import { readMeasures } from '../../../src/core/measures/measure-store';
import { roundTo } from '../../../src/core/numbers/numbers';
import { readPeriods } from '../../../src/core/periods/period-store';
import { decoderFor, encodingOf, evenLines } from '../../../src/core/text/decode-text';
import { ALL_DATES } from '../../../src/core/time/dates';
import { exportWords } from '../../../src/i18n/export-text';
import { importWords } from '../../../src/i18n/import-text';
import { translations } from '../../../src/i18n/translations';
import { GOAL, TODAY } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';
import { pickedFile, unwatched } from '../backup/diaries';

const encoder = (to) => (text) =>
  Buffer.from(Encoding.convert(text, { from: 'UNICODE', to, type: 'array' }));

export const shiftJis = encoder('SJIS');
export const eucJp = encoder('EUCJP');

export const decodeText = (bytes, encoding = encodingOf(bytes)) =>
  evenLines(decoderFor(bytes, encoding).decode(bytes));

const isTaken = ({ doubt }) => !isGrave(doubt);

/** A preview changes nothing, so one new diary serves them all. */
let newDiary;
const words = importWords(translations.en);

/**
 * For a file's text or bytes: the refusal, the question, or the plan with what it takes by subject.
 * `meanings` corrects columns by their positions, as on the screen.
 */
export async function preview(
  content,
  { diary, name = 'file.csv', dayEndMin = 0, meanings = undefined, ...answers } = {},
) {
  const sheets = await openFile({ ...pickedFile(Buffer.from(content)), name }, unwatched);
  if (sheets.cause) return sheets;

  newDiary ??= await readDiary(await onboardedDiary());
  const compared = diary ? await readDiary(diary) : newDiary;
  const destination = { diary: compared, today: TODAY, dayEndMin, words, onProgress: unwatched };

  const { plan, question, reading, cause } = await previewImport(sheets, answers, destination);
  if (cause) return { cause };
  if (meanings) {
    const [{ header, columns }] = reading.tables;
    const corrected = columns.map((column, at) => ({
      ...column,
      meaning: meanings[at] ?? column.meaning,
    }));
    return preview(content, { ...answers, tables: [{ header, columns: corrected }] });
  }
  if (question) return { ...question, choices: question.choices.map(({ value }) => value) };

  const taken = plan.additions.filter(isTaken);
  const entries = SUBJECTS.map((subject) => [subject, entriesIn(taken, subject)]);
  const skipped = [...plan.skipped]
    .flatMap(([reason, lines]) => [...lines].map(({ line, text }) => ({ line, reason, text })))
    .sort((a, b) => a.line - b.line);
  return { ...plan, plan, taken, skipped, reading, ...Object.fromEntries(entries) };
}

/** @param isTicked Which additions the user takes, if not those that the app proposes. */
export async function importInto(diary, content, isTicked = isTaken) {
  const previewed = await preview(content, { diary });
  const plan = { ...previewed.plan, additions: previewed.additions.filter(isTicked) };
  const source = { fileName: 'file.csv', importedAt: `${TODAY}T03:00:00.000Z` };
  return { ...previewed, id: await saveImport(diary, plan, source, unwatched) };
}

const spaced = (...parts) => parts.filter(Boolean).join(' ');
const late = (slot) => slot === 'evening' && slot;

/** A plan as short lines of text. */
export const digest = ({ body, food, exercise, measures, cycles, memos, ...plan }) => {
  if (!body) return plan;
  const leftOut = plan.additions.filter((addition) => !isTaken(addition));

  return [
    ...[...body]
      .sort((a, b) => a.date.localeCompare(b.date) || b.slot.localeCompare(a.slot))
      .map(({ date, weightKg, bodyFatPct, slot }) =>
        spaced(date, `${roundTo(weightKg, 1)} kg`, bodyFatPct && `${bodyFatPct}%`, late(slot)),
      ),
    ...food.map((entry) => `${entry.date} ${entry.name} ${kcalOf(entry)}`),
    ...exercise.map(
      (entry) => `${entry.date} ${entry.name} ${entry.minutes} min ${burnedKcal(entry)}`,
    ),
    ...measures.map(({ date, measureId, value, secondValue, slot }) =>
      spaced(date, measureId, secondValue ? `${value}/${secondValue}` : `${value}`, late(slot)),
    ),
    ...cycles.map(({ date, mark }) => `${date} period ${mark}`),
    ...memos.map(({ date, text }) => `${date} “${text}”`),
    ...[...plan.skipped, ...leftOut].map(
      ({ line, reason, doubt }) => `line ${line} ${reason ?? doubt}`,
    ),
  ];
};

export const read = async (lines, answers?) =>
  digest(await preview(`${lines.join('\n')}\n`, answers));

export async function exported(
  diary,
  file,
  { language = 'en', range = ALL_DATES, withCycles = false } = {},
) {
  const context = {
    goals: [GOAL],
    periods: await readPeriods(diary),
    groups: await readColorGroups(diary),
    measures: await readMeasures(diary),
    words: exportWords(translations[language]),
  };
  let csv = '';
  await writeCsv(
    diary,
    { file, range, withCycles },
    context,
    async (text) => (csv += text),
    unwatched,
  );
  return csv;
}
