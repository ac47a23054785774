import fc from 'fast-check';
import Papa from 'papaparse';
import { saveBodyEntry } from '../../../src/core/body/body-store';
import { markCycleDay } from '../../../src/core/cycles/cycle-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { saveExerciseEntry } from '../../../src/core/exercise/exercise-store';
import { csvHeader } from '../../../src/core/export/csv';
import { readEntries } from '../../../src/core/export/export-store';
import { SUBJECTS } from '../../../src/core/export/subjects';
import { saveColorGroup } from '../../../src/core/groups/color-group-store';
import { addOwnMeasure, saveMeasureEntry } from '../../../src/core/measures/measure-store';
import { MEMO_ICONS } from '../../../src/core/memos/memo';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { knownFigures, mapNutrients } from '../../../src/core/nutrients/nutrients';
import { savePeriod } from '../../../src/core/periods/period-store';
import { guardText } from '../../../src/core/text/text-guard';
import { DIARY_RANGE } from '../../../src/core/time/dates';
import { exportWords } from '../../../src/i18n/export-text';
import { translations } from '../../../src/i18n/translations';
import { foodEntryOf, tenths } from '../../support/examples';
import { onboardedDiary } from '../../support/sqlite';
import { exported, importInto, preview, shiftJis } from './files';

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
const daily = (entry) =>
  fc.uniqueArray(entry, {
    minLength: 1,
    selector: (each) => `${each.date}${each.slot}${each.measureId}`,
  });
const slot = fc.constantFrom('morning', 'evening');
const measured = (
  id,
  value,
  rest = { slot: fc.constant('allDay'), secondValue: fc.constant(null) },
) => fc.record({ date, measureId: fc.constant(id), value, ...rest });

const anyDiary = fc.record({
  names: fc.tuple(text, text, text),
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
  body: daily(
    fc.record({
      date,
      slot,
      weightKg: fc.integer({ min: 20_000, max: 300_000 }).map((grams) => grams / 1000),
      bodyFatPct: fc.option(tenths(3, 70)),
    }),
  ),
  measures: daily(
    fc.oneof(
      measured('waist', tenths(40, 200)),
      measured('muscleMass', tenths(10, 120)),
      measured('visceralFat', tenths(0.5, 59)),
      measured('water', fc.integer({ min: 1, max: 10_000 })),
      measured('steps', fc.nat(100_000)),
      measured('own:1', tenths(0, 9999)),
      measured('bloodPressure', fc.integer({ min: 100, max: 260 }), {
        slot,
        secondValue: fc.integer({ min: 30, max: 99 }),
      }),
    ),
  ),
  cycles: daily(fc.record({ date, mark: fc.constantFrom('first', 'during', 'last') })),
  memos: daily(
    fc.record({
      date,
      text: textOf(...PIECES, '\n', 'a\n\nb'),
      icons: fc.shuffledSubarray([...MEMO_ICONS], { maxLength: 5 }),
    }),
  ),
});

async function diaryWith({
  names: [period, group, measure],
  food,
  exercise,
  body,
  measures,
  cycles,
  memos,
}) {
  const diary = await onboardedDiary();
  await savePeriod(diary, { meal: null, name: period, color: 'red', startMin: 1380, endMin: 90 });
  await saveColorGroup(diary, { name: group, color: 'red' });
  await addOwnMeasure(diary, { name: measure, unit: 'mg/dL' });

  for (const entry of food) await saveFoodEntry(diary, entry);
  for (const entry of body) await saveBodyEntry(diary, entry);
  for (const entry of exercise) await saveExerciseEntry(diary, entry);
  for (const entry of measures) await saveMeasureEntry(diary, entry);
  for (const mark of cycles) await markCycleDay(diary, mark);
  for (const note of memos) await saveMemoNote(diary, note);
  return diary;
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
          const file = save(await exported(source, subject, { language, withCycles: true }));

          expect((await importInto(copy, file)).skipped).toEqual([]);
          expect(await entriesOf(copy, subject)).toEqual(await entriesOf(source, subject));
          expect((await importInto(source, file)).additions).toEqual([]);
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
  const row = '2026-09-05,12:00,Lunch,,Stew,,500,20,,,,2,portion,1 bowl,,300,10,,,,11:00-13:59\n';
  const { food } = await preview(csvHeader('food', exportWords(translations.en)) + row);

  expect(food).toMatchObject([{ quantity: 1, portion: { kcal: 500, proteinG: 20 } }]);
});

test('a name of 28 family emoji comes back, though it takes over 300 code units', async () => {
  const [source, name] = [await onboardedDiary(), '👨‍👩‍👧‍👦'.repeat(28)];
  await saveFoodEntry(source, foodEntryOf(300, { name }));

  expect((await preview(await exported(source, 'food'))).food).toMatchObject([{ name }]);
});
