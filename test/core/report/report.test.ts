import { saveBodyEntry } from '../../../src/core/body/body-store';
import { markCycleDay } from '../../../src/core/cycles/cycle-store';
import { setDayIncomplete } from '../../../src/core/days/day-store';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import {
  addOwnMeasure,
  readMeasures,
  saveMeasureEntry,
} from '../../../src/core/measures/measure-store';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { NUTRIENT_KEYS } from '../../../src/core/nutrients/nutrients';
import { DAILY_NUTRIENTS } from '../../../src/core/nutrition/choices';
import { readPeriods } from '../../../src/core/periods/period-store';
import { readReport } from '../../../src/core/report/report-store';
import { METRIC } from '../../../src/core/units/units';
import { reportDocument } from '../../../src/features/report/pages/document';
import { translations } from '../../../src/i18n/translations';
import { TODAY } from '../../support/examples';
import { MEXT_DAY_KCAL, MEXT_DAY_TOTALS, mextDayEntries } from '../../support/mext-day';
import { eatenOf, eaterOf, YESTERDAY } from '../../support/nutrition';
import { onboardedDiary } from '../../support/sqlite';

let diary;
beforeEach(async () => (diary = await onboardedDiary()));

async function log(...entries) {
  for (const entry of entries) await saveFoodEntry(diary, { ...entry, id: undefined });
}

const onProgress = async () => undefined;

async function printed({ language = 'en', units = METRIC, ...choices } = {}) {
  const periods = await readPeriods(diary);
  const setting = { eater: eaterOf(), today: TODAY, measures: await readMeasures(diary) };
  const range = { from: '2026-12-25', to: TODAY };
  const report = await readReport(
    diary,
    setting,
    {
      range,
      withMemos: false,
      withCycles: false,
      ...choices,
    },
    onProgress,
  );
  return (await reportDocument(report, { language, units, periods }, onProgress)).html;
}

/** The texts of the first row that has that name. */
const rowIn = (html, name) =>
  html
    .split('<tr>')
    .map((row) => [...row.matchAll(/<t[hd]\b[^>]*>(.*?)<\/t[hd]>/g)])
    .map((cells) => cells.map(([, cell]) => cell.replace(/<.*?>/g, '').replace(/\s+/g, ' ').trim()))
    .find(([first]) => first === name)
    ?.slice(1);

const figure = (text) => parseFloat(text.replace(',', ''));

test.each(['en', 'ja'])(
  'in %s, a day’s figures are those worked out from MEXT’s rows',
  async (language) => {
    const t = translations[language];
    await log(...mextDayEntries(YESTERDAY));
    const html = await printed({ language });

    expect(figure(rowIn(html, t.report.energy)[0])).toBe(MEXT_DAY_KCAL);
    for (const key of NUTRIENT_KEYS) {
      expect([key, figure(rowIn(html, t.nutrients[key].full)[0])]).toEqual([
        key,
        MEXT_DAY_TOTALS[key],
      ]);
    }
    expect(rowIn(html, t.dates.day(YESTERDAY)).map(figure)).toEqual([
      MEXT_DAY_KCAL,
      0,
      1420,
      ...DAILY_NUTRIENTS.map((key) => MEXT_DAY_TOTALS[key]),
    ]);
  },
);

test('averages leave out today, gaps and incomplete days, and call nothing short that is unknown', async () => {
  await log(
    eatenOf(1000, { saltG: 16, fibreG: 2 }, { date: '2027-01-02' }),
    eatenOf(2000, {}, { date: '2027-01-04' }),
    eatenOf(300, {}, { date: '2027-01-05' }),
    eatenOf(200),
  );
  await setDayIncomplete(diary, '2027-01-05', true);
  const html = await printed();

  expect(rowIn(html, 'Energy eaten')).toEqual([
    '1,500 kcal',
    '1,420 kcal',
    'On target 1 of 2 days',
    '',
  ]);
  expect(rowIn(html, 'Salt').slice(0, 3)).toEqual([
    '8.0+ g',
    'under 6.5 g',
    translations.en.nutrition.verdicts.over,
  ]);
  expect(rowIn(html, translations.en.nutrients.fibreG.full).slice(2)).toEqual([
    '',
    'Known for 33% of the kcal',
  ]);
  expect(rowIn(html, 'Tue, Jan 5 *')[0]).toBe('300');
});

test('both weigh-ins and each measure are there, in the chosen units', async () => {
  const date = YESTERDAY;
  await saveBodyEntry(diary, { date, slot: 'morning', weightKg: 60, bodyFatPct: 28 });
  await saveBodyEntry(diary, { date, slot: 'evening', weightKg: 61, bodyFatPct: null });
  await saveMeasureEntry(diary, {
    date,
    measureId: 'bloodPressure',
    slot: 'evening',
    value: 124,
    secondValue: 81,
  });
  const html = await printed({ units: { weight: 'lb', length: 'ft' } });

  expect(rowIn(html, 'Wed, Jan 6')).toEqual(['132.3 lb', '134.5 lb', '28.0', '124/81']);
  const dots = html.match(/M[\d. ]+m-[\d.]+ 0a/g);
  expect(dots).toHaveLength(2);
});

test('memos and periods are left out unless chosen, and a stamp needs both', async () => {
  await saveBodyEntry(diary, { date: YESTERDAY, slot: 'morning', weightKg: 60, bodyFatPct: null });
  await markCycleDay(diary, { date: '2027-01-02', mark: 'first' });
  await saveMemoNote(diary, { date: '2027-01-03', text: '', icons: ['period'] });
  await saveMemoNote(diary, { date: '2027-01-04', text: 'A quarrel', icons: ['period'] });

  expect(await printed()).not.toMatch(/quarrel|period|<rect|Jan [2-5]/i);
  expect(await printed({ withMemos: true })).toContain('A quarrel');
  expect(await printed({ withMemos: true })).not.toMatch(/period|<rect|Jan [235]/i);
  expect(await printed({ withCycles: true })).not.toContain('quarrel');
  expect(rowIn(await printed({ withCycles: true }), 'Sat, Jan 2')).toContain('●');
});

test('what the user wrote stays text', async () => {
  const text = '<i>&"</td>';
  await log(eatenOf(100, {}, { name: text, brand: text }));
  await saveMemoNote(diary, { date: TODAY, text, icons: [] });
  const measureId = await addOwnMeasure(diary, { name: text, unit: '<i>' });
  await saveMeasureEntry(diary, {
    date: TODAY,
    measureId,
    slot: 'allDay',
    value: 1,
    secondValue: null,
  });
  const html = await printed({ withMemos: true });

  expect(html).not.toContain('<i>');
  expect(html.match(/&#60;i&#62;&#38;&#34;&#60;\/td&#62;/g)).toHaveLength(5);
});

test('an empty range says so, and one of years keeps its totals without the meals', async () => {
  expect(await printed()).toContain(translations.en.report.noAverages);

  await log(eatenOf(500, {}, { date: '2025-03-01', name: 'Udon' }));
  const html = await printed({ range: { from: '2025-01-01', to: TODAY } });
  expect(rowIn(html, 'Mar 1, 2025')[0]).toBe('500');
  expect(html).not.toContain('Udon');
});
