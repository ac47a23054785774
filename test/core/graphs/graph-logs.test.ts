import { saveBodyEntry } from '../../../src/core/body/body-store';
import { readStreakDays, saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { leadValue } from '../../../src/core/graphs/graph';
import { readGraphLogs } from '../../../src/core/graphs/graph-store';
import { GRAPH_TYPES, hasTrend } from '../../../src/core/graphs/graph-types';
import { sourceOf } from '../../../src/core/graphs/source';
import { rangeEndingOn } from '../../../src/core/graphs/spans';
import { addDays } from '../../../src/core/time/dates';
import { foodEntryOf, TODAY } from '../../support/examples';
import { columnOf, SETTING } from '../../support/graphs';
import { onboardedDiary } from '../../support/sqlite';

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

async function weekOf(id, today = TODAY) {
  const range = rangeEndingOn(today, 'week');
  const logs = await readGraphLogs(diary, { range, span: 'week', hasTrend: hasTrend(id) });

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
