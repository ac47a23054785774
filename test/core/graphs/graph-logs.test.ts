import fc from 'fast-check';
import sql from 'sql-template-tag';
import { saveBodyEntry } from '../../../src/core/body/body-store';
import { readDays, setDayIncomplete } from '../../../src/core/days/day-store';
import {
  readStreakDays,
  saveFoodEntries,
  saveFoodEntry,
} from '../../../src/core/entries/food-entry-store';
import { leadValue } from '../../../src/core/graphs/graph';
import { readGraphLogs } from '../../../src/core/graphs/graph-store';
import { DETAILS, GRAPH_IDS, GRAPH_TYPES } from '../../../src/core/graphs/graph-types';
import { sourceOf } from '../../../src/core/graphs/source';
import { rangeEndingOn } from '../../../src/core/graphs/spans';
import { saveColorGroup } from '../../../src/core/groups/color-group-store';
import { roundTo } from '../../../src/core/numbers/numbers';
import { averageBalance, dayBalance } from '../../../src/core/nutrition/balance';
import { readTalliedDays } from '../../../src/core/nutrition/nutrient-store';
import { addDays, datesIn } from '../../../src/core/time/dates';
import { foodEntryOf, portionOf, tenths, TODAY } from '../../support/examples';
import { columnOf, graphOf, SETTING } from '../../support/graphs';
import { eaterOf } from '../../support/nutrition';
import { onboardedDiary } from '../../support/sqlite';

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

async function weekOf(id, today = TODAY) {
  const range = rangeEndingOn(today, 'week');
  const logs = await readGraphLogs(diary, { range, span: 'week', today, detail: DETAILS[id] });

  return GRAPH_TYPES[id].build(sourceOf(logs, { ...SETTING, today }));
}

const weighIn = (date, weightKg) => saveBodyEntry(diary, { date, weightKg, bodyFatPct: null });

test('in Berlin, weigh-ins on each side of the clock change span five days', async () => {
  setTimeZone('Europe/Berlin');
  await weighIn('2027-03-27', 60);
  await weighIn('2027-03-31', 59);

  const { rows } = await weekOf('weight', '2027-03-31');
  expect(rows.map(leadValue)).toEqual([null, null, 60, null, null, null, 59]);
});

test('a weigh-in of 2010 is not one week’s change, and stretches no graph', async () => {
  await weighIn('2010-05-01', 80);
  await weighIn(TODAY, 60);

  expect((await weekOf('weight')).rows).toHaveLength(7);
  expect((await weekOf('weightChange')).headline.value).toBeCloseTo(-0.02);

  await weighIn(addDays(TODAY, -7), 60.5);
  expect((await weekOf('weightChange')).headline.value).toBeCloseTo(-0.5, 9);
});

test('the trend grows from the weigh-ins before the range', async () => {
  for (let ago = 20; ago > 6; ago -= 1) await weighIn(addDays(TODAY, -ago), 60);
  await weighIn(addDays(TODAY, -6), 61);

  const [trendKg] = columnOf(await weekOf('weight'), 'trend');
  expect(trendKg).toBeGreaterThan(60);
  expect(trendKg).toBeLessThan(60.7);
});

test('a streak that began before the range is the calendar’s, and today cannot break it', async () => {
  for (let ago = 1; ago <= 10; ago += 1) {
    await saveFoodEntry(diary, foodEntryOf(500, { date: addDays(TODAY, -ago) }));
  }
  const { rows, headline } = await weekOf('streak');

  expect(rows.map(leadValue)).toEqual([5, 6, 7, 8, 9, 10, null]);
  expect(headline.value).toBe(await readStreakDays(diary, TODAY));
});

describe('what SQL adds up is what the entries come to', () => {
  const WEEK = rangeEndingOn(TODAY, 'week');

  /** Sums in another order differ in their last bits. */
  const rounded = (graph) =>
    JSON.parse(
      JSON.stringify(graph, (_, value) => (typeof value === 'number' ? roundTo(value, 4) : value)),
    );

  const forAnyWeek = (check) =>
    fc.assert(
      fc.asyncProperty(fc.array(anyEntry, { maxLength: 25, size: 'max' }), async (entries) => {
        await diary.run(sql`DELETE FROM foodEntries`);
        await saveFoodEntries(diary, entries);
        await check(await readDays(diary, WEEK));
      }),
      { numRuns: 20 },
    );

  const anyFigure = fc.constantFrom(undefined, undefined, 0, 2.5, 31.7);
  const anyEntry = fc
    .record({
      date: fc.constantFrom(...datesIn(WEEK)),
      name: fc.constantFrom('水', 'ビール', 'サラダ', 'Stew'),
      foodId: fc.constantFrom(null, 'kcal'),
      periodId: fc.constantFrom(null, 1, 2),
      groupId: fc.constantFrom(null, 1, 2),
      unit: fc.constantFrom('portion', 'gram'),
      quantity: tenths(1, 20),
      portion: fc
        .record({
          kcal: fc.oneof(fc.constantFrom(0, 5, 45), tenths(0, 700)),
          grams: fc.constantFrom(1, 3, 10),
          proteinG: anyFigure,
          fatG: anyFigure,
          carbG: anyFigure,
          fibreG: anyFigure,
        })
        .map((figures) => portionOf(0, figures)),
    })
    .map((entry) => foodEntryOf(0, entry));

  beforeEach(async () => {
    for (const group of SETTING.groups) await saveColorGroup(diary, group);
    await setDayIncomplete(diary, WEEK.from, true);
  });

  test('in every graph', () =>
    forAnyWeek(async (logs) => {
      for (const id of GRAPH_IDS) {
        expect(rounded(await weekOf(id))).toEqual(rounded(graphOf(id, logs)));
      }
    }));

  test('for a nutrient, also where a figure is only implied', () =>
    forAnyWeek(async (logs) => {
      for (const key of ['fatG', 'netCarbG', 'alcoholG', 'vegetablesG', 'ironMg']) {
        const balancesOf = (days) => [
          averageBalance(key, days, eaterOf(), TODAY),
          ...days.map((day) => dayBalance(key, day, eaterOf(), TODAY)),
        ];
        expect(balancesOf(await readTalliedDays(diary, WEEK, key))).toEqual(balancesOf(logs));
      }
    }));

  test('where floating point falls just short of a half', async () => {
    await saveFoodEntry(diary, foodEntryOf(45, { quantity: 0.7 }));

    expect(45 * 0.7).toBeLessThan(31.5);
    expect((await weekOf('intake')).headline.value).toBe(32);
  });
});
