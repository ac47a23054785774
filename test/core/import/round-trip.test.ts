import fc from 'fast-check';
import Papa from 'papaparse';
import { saveBodyEntry } from '../../../src/core/body/body-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { saveExerciseEntry } from '../../../src/core/exercise/exercise-store';
import { csvHeader, csvRows } from '../../../src/core/export/csv';
import { readEntries } from '../../../src/core/export/export-store';
import { SUBJECTS } from '../../../src/core/export/subjects';
import { readColorGroups, saveColorGroup } from '../../../src/core/groups/color-group-store';
import { countAdditions } from '../../../src/core/import/plan/plan';
import { MEMO_ICONS } from '../../../src/core/memos/memo';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { knownFigures, mapNutrients } from '../../../src/core/nutrients/nutrients';
import { readPeriods, savePeriod } from '../../../src/core/periods/period-store';
import { guardText } from '../../../src/core/text/text-guard';
import { DIARY_RANGE } from '../../../src/core/time/dates';
import { exportWords } from '../../../src/i18n/export-text';
import { translations } from '../../../src/i18n/translations';
import { tenths } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';
import { importInto, preview, shiftJis } from './files';

const PIECES = [
  ...`=+-@'",;\t a1/`,
  'ごはん',
  '＝',
  'Total',
  '合計',
  'n/a',
  'TRUE',
  '1-2',
  '007',
  'Date',
];
const textOf = (...pieces) =>
  fc
    .string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 3 })
    .map((text) => text.trim() || 'a');

const text = textOf(...PIECES);
const date = fc.constantFrom('2000-01-01', '2026-03-04', '2026-12-31', '2027-01-07');
const nutrient = fc.option(fc.nat(999_000).map((milligrams) => milligrams / 1000));

const foodIn = (unit, quantity, grams) =>
  fc.record({
    date,
    timeMin: fc.nat(1439),
    periodId: fc.constantFrom(null, 1, 2, 3, 4, 5),
    groupId: fc.constantFrom(null, 1),
    foodId: fc.constantFrom(null, unit === 'portion' ? 'kcal' : null),
    name: text,
    brand: fc.option(text),
    unit: fc.constant(unit),
    quantity,
    portion: fc
      .record({
        label: text,
        grams,
        kcal: tenths(0, 9999),
        figures: fc.record(mapNutrients(() => nutrient)),
      })
      .map(({ figures, ...rest }) => ({
        id: rest.label,
        ...rest,
        ...knownFigures((key) => figures[key]),
      })),
  });

const some = (entry) => fc.array(entry, { minLength: 1 });
const daily = (entry) => fc.uniqueArray(entry, { minLength: 1, selector: (each) => each.date });

const anyDiary = fc.record({
  names: fc.tuple(text, text),
  food: some(
    fc.oneof(
      foodIn('portion', tenths(0.1, 20), fc.option(tenths(1, 900))),
      foodIn('gram', tenths(1, 5000), tenths(1, 900)),
    ),
  ),
  exercise: some(
    fc.record({
      date,
      activityId: fc.constant(null),
      name: text,
      met: tenths(1, 25),
      minutes: fc.integer({ min: 1, max: 600 }),
    }),
  ),
  body: daily(fc.record({ date, weightKg: tenths(20, 300), bodyFatPct: fc.option(tenths(3, 70)) })),
  memos: daily(
    fc.record({
      date,
      text: textOf(...PIECES, '\n', 'a\n\nb'),
      icons: fc.shuffledSubarray([...MEMO_ICONS], { maxLength: 5 }),
    }),
  ),
});

async function diaryWith({ names: [period, group], food, exercise, body, memos }) {
  const diary = await onboardedDiary();
  await savePeriod(diary, { meal: null, name: period, color: 'red', startMin: 1380, endMin: 90 });
  await saveColorGroup(diary, { name: group, color: 'red' });

  for (const entry of food) await saveFoodEntry(diary, entry);
  for (const entry of body) await saveBodyEntry(diary, entry);
  for (const entry of exercise) await saveExerciseEntry(diary, entry);
  for (const note of memos) await saveMemoNote(diary, note);
  return diary;
}

async function exported(diary, subject, words) {
  const context = {
    periods: await readPeriods(diary),
    groups: await readColorGroups(diary),
    words,
  };
  return (
    csvHeader(subject, words) +
    csvRows(subject, await readEntries[subject](diary, DIARY_RANGE), context)
  );
}

const entriesOf = async (diary, subject) =>
  (await readEntries[subject](diary, DIARY_RANGE)).map(({ id, ...entry }) => entry);

/** Japanese Excel runs formulas, respells dates, times and numbers, and saves as Shift_JIS. */
function savedByExcel(csv) {
  const respell = (cell) =>
    cell
      .replace(/^[=+\-@].*/s, '#NAME?')
      .replace(/^(\d{4})-0?(\d+)-0?(\d+)$/, '$1/$2/$3')
      .replace(/^(\d+)[-/](\d+)$/, '$1月$2日')
      .replace(/^0+(\d+(:\d\d)?)$/, '$1');

  const { data } = Papa.parse(csv, { delimiter: ',', newline: '\r\n' });
  return shiftJis(Papa.unparse(data.map((row) => row.map(respell))));
}

test.each([
  ['en', 'as it is', String],
  ['ja', 'as it is', String],
  ['en', 'saved again by Excel', savedByExcel],
  ['ja', 'saved again by Excel', savedByExcel],
])(
  'any export in %s, %s, gives a new diary the same entries and its own none',
  (language, _, save) =>
    fc.assert(
      fc.asyncProperty(anyDiary, async (contents) => {
        const [source, copy] = [await diaryWith(contents), await onboardedDiary()];

        for (const subject of SUBJECTS) {
          const file = save(await exported(source, subject, exportWords(translations[language])));

          expect((await importInto(copy, file)).skipped).toEqual([]);
          expect(await entriesOf(copy, subject)).toEqual(await entriesOf(source, subject));
          expect(countAdditions(await importInto(source, file))).toBe(0);
        }
      }),
      { numRuns: 20 },
    ),
);

test.each([
  '=1+1',
  '+81',
  '-ish',
  '@home',
  '＝A1',
  '=a\nb',
  "'quoted",
  '1/2',
  '007',
  '3月1日',
  'TRUE',
  'May 5',
])('a spreadsheet is told that %j is text', (name) => expect(guardText(name)).toBe(`'${name}`));

test.each(['Rice', '100 g', '1人前', 'Mayonnaise', '7-Eleven'])('%j needs no guard', (name) =>
  expect(guardText(name)).toBe(name),
);

test('a total that was changed in the spreadsheet wins over the portion’s figure', async () => {
  const row = '2026-09-05,12:00,Lunch,,Stew,,500,20,,,,2,portion,1 bowl,,300,10,,,,11:00-13:59';
  const { food } = await preview(csvHeader('food', exportWords(translations.en)) + row);

  expect(food).toMatchObject([{ quantity: 2, portion: { kcal: 250, proteinG: 10 } }]);
});
