import Papa from 'papaparse';
import { saveBodyEntry } from '../../../src/core/body/body-store';
import { markCycleDay } from '../../../src/core/cycles/cycle-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { countRows } from '../../../src/core/export/export-store';
import { fileNameOf } from '../../../src/core/export/selection';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { mapNutrients, NUTRIENTS } from '../../../src/core/nutrients/nutrients';
import { ALL_DATES } from '../../../src/core/time/dates';
import { translations } from '../../../src/i18n/translations';
import { TODAY } from '../../support/examples';
import { MEXT_DAY_KCAL, MEXT_DAY_TOTALS, mextDayEntries } from '../../support/mext-day';
import { eatenOf } from '../../support/nutrition';
import { onboardedDiary } from '../../support/sqlite';
import { exported, preview } from '../import/files';

let diary;
beforeEach(async () => (diary = await onboardedDiary()));

const log = async (...entries) => {
  for (const entry of entries) await saveFoodEntry(diary, { ...entry, id: undefined });
};
const rowsOf = async (file, options?) =>
  Papa.parse(await exported(diary, file, options), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;

test.each(['en', 'ja'])(
  'the daily totals in %s are those worked out from MEXT’s rows',
  async (language) => {
    const { transfer, nutrients } = translations[language];
    await log(...mextDayEntries());
    const [day] = await rowsOf('totals', { language });

    expect(Object.values(day).slice(0, 5)).toEqual([TODAY, MEXT_DAY_KCAL, 0, MEXT_DAY_KCAL, 1420]);
    expect(
      mapNutrients((key) => day[transfer.csv.eaten(nutrients[key].full, NUTRIENTS[key].unit)]),
    ).toEqual(MEXT_DAY_TOTALS);

    const file = await exported(diary, 'totals', { language });
    expect((await preview(file)).food).toMatchObject([
      { portion: { kcal: MEXT_DAY_KCAL, ...MEXT_DAY_TOTALS } },
    ]);
    expect((await preview(file, { diary })).taken).toEqual([]);
  },
);

test('a total says what it lacks, and a day without food is no day of 0 kcal', async () => {
  await saveBodyEntry(diary, {
    date: '2027-01-06',
    slot: 'morning',
    weightKg: 60,
    bodyFatPct: null,
  });
  await log(eatenOf(300, { proteinG: 20 }), eatenOf(100));

  expect(await rowsOf('totals')).toMatchObject([
    { 'Calories eaten (kcal)': null, 'Weight (kg)': 60, 'Protein (g)': null },
    { 'Protein (g)': 20, 'Salt (g)': null, 'Known only in part (share of kcal)': 'Protein 75%' },
  ]);
});

test('any range is kept to, and is in the file’s name', async () => {
  const dates = ['2026-10-14', '2026-10-15', '2026-12-02', '2026-12-03'];
  const range = { from: dates[1], to: dates[2] };
  await log(...dates.map((date) => eatenOf(100, {}, { date })));

  for (const file of ['food', 'totals']) {
    expect((await rowsOf(file, { range })).map((row) => row.Date)).toEqual(dates.slice(1, 3));
  }
  expect(fileNameOf('totals', range, TODAY)).toBe('calorie-diary-totals-2026-10-15-to-2026-12-02');
});

test('periods leave the phone only when chosen, also as a memo’s stamp', async () => {
  await markCycleDay(diary, { date: '2027-01-04', mark: 'first' });
  await saveMemoNote(diary, { date: '2027-01-05', text: '', icons: ['period'] });
  await saveMemoNote(diary, { date: '2027-01-06', text: 'Rain', icons: ['period', 'tired'] });
  const { period, tired } = translations.en.memo.iconNames;

  expect(await countRows(diary, { range: ALL_DATES, withCycles: false })).toMatchObject({
    cycles: 0,
    memos: 1,
  });
  expect(await rowsOf('cycles')).toEqual([]);
  expect(await rowsOf('memos')).toEqual([
    { Date: '2027-01-06', Memo: 'Rain', 'Memo icons': tired },
  ]);

  expect(await rowsOf('cycles', { withCycles: true })).toEqual([
    { Date: '2027-01-04', Menstruation: 'First day' },
  ]);
  expect(await rowsOf('memos', { withCycles: true })).toMatchObject([{ 'Memo icons': period }, {}]);
});
