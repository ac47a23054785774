import fc from 'fast-check';
import { chartRows, hasValue, leadValue, tableRows } from '../../../src/core/graphs/graph';
import { GRAPH_IDS, isLocked, whyEmpty } from '../../../src/core/graphs/graph-types';
import { scaleOf } from '../../../src/core/graphs/scale';
import { endOfPage, rangeEndingOn, SPANS } from '../../../src/core/graphs/spans';
import { allowedView } from '../../../src/core/graphs/view';
import { addDays } from '../../../src/core/time/dates';
import { anyDate, exerciseOf, foodEntryOf, GOAL, portionOf, TODAY } from '../../support/examples';
import { columnOf, graphOf, logsEndingWith } from '../../support/graphs';

const ate = (kcal, rest = {}) => ({ foods: [foodEntryOf(kcal)], ...rest });
const weighed = (weightKg) => ({ body: { weightKg } });

test('ten of the twenty graphs are free, and a lost purchase falls back to one of them', () => {
  expect(GRAPH_IDS).toHaveLength(20);
  expect(GRAPH_IDS.filter((id) => !isLocked(id, false)).join(' ')).toBe(
    'intake net remaining weight weightGoal bmi bodyFat periodStack groupStack exerciseKcal',
  );
  expect(allowedView({ id: 'streak' }, true).id).toBe('streak');
  expect(allowedView({ id: 'streak' }, false).id).toBe('intake');
});

test.each(SPANS)('an empty %s has no data in any graph', (span) => {
  expect(GRAPH_IDS.filter((id) => graphOf(id, [], { span }).rows.some(hasValue))).toEqual([]);
});

test('unlogged and incomplete days are gaps, and today is drawn but not averaged', () => {
  const graph = graphOf('intake', [
    ate(1000),
    {},
    ate(200, { isIncomplete: true }),
    ate(2000),
    ate(300),
  ]);

  expect(chartRows(graph).map(leadValue)).toEqual([null, null, 1000, null, null, 2000, 300]);
  expect(tableRows(graph).map(leadValue)).toEqual([300, 2000, 200, 1000]);
  expect(graph.headline).toMatchObject({ label: 'dailyAverage', value: 1500 });
});

test('a year is drawn by the week, and a first day shows in it', () => {
  const yearOf = (days) => graphOf('intake', days, { span: 'year' });

  expect(chartRows(yearOf([ate(1000), {}, ate(2000), ate(300)])).at(-1)).toMatchObject({
    label: { from: '2027-01-01', to: TODAY },
    values: [1500, 0, 1420],
    status: 'over',
  });
  expect(leadValue(chartRows(yearOf([ate(300)])).at(-1))).toBe(300);
  expect(yearOf([ate(300)]).headline).toMatchObject({ label: 'soFarToday', value: 300 });
});

test('the target line follows the goal history, and exercise counts towards it', () => {
  const goals = [
    { ...GOAL, appliesFrom: addDays(TODAY, -2), dailyTargetKcal: 1600 },
    { ...GOAL, dailyTargetKcal: 1400 },
  ];
  const walked = { exercises: [exerciseOf({ weightUsedKg: 60 })] };
  const graph = graphOf('intake', [ate(1700, walked), ate(1500), ate(1500)], { goals });

  expect(columnOf(graph, 'target')).toEqual([1600, 1600, 1600, 1600, 1600, 1600, 1400]);
  expect(tableRows(graph).map((row) => row.status)).toEqual(['over', 'within', 'within']);
});

test('the plan runs evenly from the start of the goal to its date', () => {
  const goals = [{ ...GOAL, startDate: addDays(TODAY, -2), targetDate: addDays(TODAY, 8) }];
  const graph = graphOf('weightGoal', [weighed(59.5)], { goals });

  expect(columnOf(graph, 'plan').slice(-4)).toEqual([null, 60, 59.5, 59]);
  expect(graph.headline).toMatchObject({ label: 'toGoal', value: 4.5 });
});

test('a lone weigh-in has a fitted axis and no trend', () => {
  const { series, rows } = graphOf('weight', [weighed(60)]);

  expect(series.map(({ label }) => label)).toEqual(['weight']);
  expect(scaleOf(series, rows)).toEqual({ min: 59.6, max: 60.4, interval: 0.2 });
});

test('the PFC graphs share out the energy, and say how much of the kcal they know', () => {
  const portion = portionOf(300, { proteinG: 18, fatG: 8, carbG: 36 });
  const days = [{ foods: [foodEntryOf(300, { portion }), foodEntryOf(100)] }];

  expect(columnOf(graphOf('pfcShare', days), 'share')).toEqual([25, 25, 50]);
  expect(graphOf('pfcShare', days).note).toEqual({ knownPercent: 75 });
  expect(graphOf('pfcTotals', days).note).toEqual({ knownPercent: 75 });
  expect(tableRows(graphOf('pfcTotals', [ate(100)]))).toEqual([]);
});

test('the PFC totals lead with one nutrient, and not with the grams of three', () => {
  const portion = portionOf(300, { proteinG: 18, fatG: 8, carbG: 36 });
  const { headline, figures } = graphOf('pfcTotals', [
    { foods: [foodEntryOf(300, { portion })] },
    {},
  ]);

  expect(headline).toMatchObject({
    label: { nutrient: 'proteinG' },
    basis: 'dailyAverage',
    value: 18,
  });
  expect(figures.map(({ value }) => value)).toEqual([8, 36, 1]);
});

test('the weekly change counts the weeks between two weigh-ins', () => {
  const after = (days, weightKg) => [...Array(days - 1).fill({}), weighed(weightKg)];
  const days = [weighed(70), ...after(77, 64.5), ...after(7, 65), ...after(7, 65.5)];
  const graph = graphOf('weightChange', days, { span: 'quarter' });

  expect(graph.headline.value).toBeCloseTo(-0.346);
  expect(graph.figures.map(({ value }) => value.toFixed(1))).toEqual(['-4.5', '91.0']);
  expect(tableRows(graph).map((row) => leadValue(row).toFixed(1))).toEqual([
    '0.5',
    '0.5',
    ...Array(11).fill('-0.5'),
  ]);
});

test('two days’ change is not stretched to a week', () => {
  const { headline } = graphOf('weightChange', [weighed(61), {}, weighed(60)]);

  expect(headline).toMatchObject({ label: 'change', value: -1 });
});

test('a range with only an incomplete day is not called empty', () => {
  const days = logsEndingWith([ate(500, { isIncomplete: true }), {}]);

  expect(['intake', 'pfcShare', 'daysOver', 'weight'].map((id) => whyEmpty(id, days))).toEqual([
    'completeDay',
    'completeDay',
    'completeDay',
    'weight',
  ]);
  expect(whyEmpty('intake', logsEndingWith([]))).toBe('food');
});

test('paging skips no day in either direction', () => {
  fc.assert(
    fc.property(anyDate, fc.constantFrom(...SPANS), (date, span) => {
      const range = rangeEndingOn(date, span);
      const [before, after] = [-1, 1].map((way) =>
        rangeEndingOn(endOfPage(range, span, way), span),
      );

      expect(addDays(before.to, 1)).toBe(range.from);
      expect(after.from <= addDays(date, 1) && after.to > date).toBe(true);
    }),
  );
});
