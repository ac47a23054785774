import { markCycleDay, readCycles } from '../../../src/core/cycles/cycle-store';
import { isBlank, summarizeDay } from '../../../src/core/days/day';
import { deleteDay, readDay } from '../../../src/core/days/day-store';
import { measureGraph } from '../../../src/core/graphs/types/measure';
import { shownUnitOf } from '../../../src/core/measures/measure';
import {
  addOwnMeasure,
  addToTotal,
  deleteOwnMeasure,
  readMeasureEntries,
  readMeasures,
  saveMeasure,
  saveMeasureEntry,
} from '../../../src/core/measures/measure-store';
import { addDays } from '../../../src/core/time/dates';
import { METRIC } from '../../../src/core/units/units';
import { GOAL, TODAY } from '../../support/examples';
import { columnOf } from '../../support/graphs';
import { onboardedDiary } from '../../support/sqlite';

let diary;
beforeEach(async () => {
  diary = await onboardedDiary();
});

const measureOf = async (id) => (await readMeasures(diary)).find((each) => each.id === id);
const valuesToday = async () => (await readDay(diary, TODAY)).measures.map(({ value }) => value);

const log = (measureId, value, { daysAgo = 0, slot = 'allDay', secondValue = null } = {}) =>
  saveMeasureEntry(diary, { measureId, date: addDays(TODAY, -daysAgo), slot, value, secondValue });

async function graphOf(id, units = METRIC) {
  const measure = await measureOf(id);
  const range = { from: addDays(TODAY, -2), to: TODAY };
  const logs = { span: 'week', range, entries: await readMeasureEntries(diary, range) };

  return measureGraph(measure, logs, shownUnitOf(measure, units), TODAY);
}

test('every measure is off until it is chosen or logged', async () => {
  expect((await readMeasures(diary)).filter(({ isOn }) => isOn)).toEqual([]);

  await log('steps', 8000);
  expect(await measureOf('steps')).toMatchObject({ isOn: true });
});

test('turning a measure off keeps its goal and its records', async () => {
  await saveMeasure(diary, { id: 'waist', goal: 70 });
  await log('waist', 74.5);
  await saveMeasure(diary, { id: 'waist', isOn: false });

  expect(await measureOf('waist')).toMatchObject({ isOn: false, goal: 70 });
  expect(await valuesToday()).toEqual([74.5]);
});

test('steps need no weight, and add no kcal', async () => {
  await log('steps', 8000);
  const day = await readDay(diary, TODAY);

  expect(isBlank(day)).toBe(false);
  expect(summarizeDay(day, [GOAL])).toMatchObject({
    exerciseKcal: 0,
    remainingKcal: 1420,
    weightKg: null,
  });
});

test('an evening blood pressure stands beside the morning’s, and a correction replaces its own', async () => {
  await log('bloodPressure', 118, { slot: 'evening', secondValue: 76 });
  await log('bloodPressure', 182, { slot: 'morning', secondValue: 84 });
  await log('bloodPressure', 128, { slot: 'morning', secondValue: 84 });
  const graph = await graphOf('bloodPressure');

  expect(graph.rows.at(-1).values).toEqual([128, 84, 118, 76]);
  expect(graph.headline).toMatchObject({ value: 118, secondValue: 76 });
  expect(graph.figures[0]).toMatchObject({ label: 'average', value: 123, secondValue: 80 });
});

test('an evening blood pressure stays off the mornings’ line on a day without a morning', async () => {
  await log('bloodPressure', 118, { slot: 'evening', secondValue: 76 });
  expect((await graphOf('bloodPressure')).rows.at(-1).values).toEqual([118, 76]);

  await log('bloodPressure', 138, { daysAgo: 1, slot: 'morning', secondValue: 88 });
  expect((await graphOf('bloodPressure')).rows.slice(-2).map(({ values }) => values)).toEqual([
    [138, 88, null, null],
    [null, null, 118, 76],
  ]);
});

test('each of several quick glasses counts, within the limits of a day', async () => {
  const water = await measureOf('water');
  const add = (ml) => addToTotal(diary, water, TODAY, ml);

  await Promise.all([add(200), add(200), add(200)]);
  expect(await valuesToday()).toEqual([600]);

  await add(9999);
  expect(await valuesToday()).toEqual([10_000]);

  await log('water', 150);
  await Promise.all([add(-200), add(-200)]);
  expect(await valuesToday()).toEqual([]);
});

test('a measure of the user’s own keeps its name and unit as text, and goes with its records', async () => {
  const thigh = await addOwnMeasure(diary, { name: "太もも'); --", unit: 'cm' });
  const sleep = await addOwnMeasure(diary, { name: 'Sleep', unit: 'h', goal: 7.5 });
  await log(thigh, 52);

  expect(await measureOf(thigh)).toMatchObject({ name: "太もも'); --", isOn: true });
  expect((await graphOf(thigh, { weight: 'lb', length: 'ft' })).headline).toMatchObject({
    value: 52,
    unit: { symbol: 'cm', decimals: 0 },
  });

  await log(sleep, 6.25);
  await deleteOwnMeasure(diary, thigh);
  expect(await measureOf(thigh)).toBeUndefined();
  expect(await valuesToday()).toEqual([6.25]);
});

test('deleting a day takes its measures and its period mark, and no other day’s', async () => {
  await log('waist', 75, { daysAgo: 1 });
  await log('waist', 74.5);
  await markCycleDay(diary, { date: TODAY, mark: 'first' });
  await deleteDay(diary, TODAY);

  expect((await graphOf('waist')).rows.map(({ values }) => values)).toEqual([[null], [75], [null]]);
  expect(await readCycles(diary, TODAY)).toEqual([]);
});

test('a total is averaged without today, and counts the days that met its goal', async () => {
  await saveMeasure(diary, { id: 'steps', goal: 8000 });
  await log('steps', 9000, { daysAgo: 2 });
  await log('steps', 6000, { daysAgo: 1 });
  await log('steps', 300);
  const graph = await graphOf('steps');

  expect(graph.headline).toMatchObject({ label: 'dailyAverage', value: 7500 });
  expect(graph.figures.map(({ value }) => value)).toEqual([2, 9000, 1]);
  expect(columnOf(graph, 'goal')).toEqual([8000, 8000, 8000]);
});

test('a waist is drawn in inches for someone who chose them, goal and all', async () => {
  await saveMeasure(diary, { id: 'waist', goal: 71.12 });
  await log('waist', 76.2, { daysAgo: 2 });
  await log('waist', 74.93);
  const graph = await graphOf('waist', { weight: 'kg', length: 'ft' });

  expect(graph.rows.at(-1).values).toEqual([29.5, 28]);
  expect(graph.figures[0]).toMatchObject({ label: 'change', value: -0.5, unit: { symbol: 'in' } });
});
