import fc from 'fast-check';
import { summarizeDay } from '../../../src/core/days/day';
import { summarizeRange } from '../../../src/core/days/range-summary';
import { intakeKcalOf } from '../../../src/core/entries/food-entry';
import { totalNutrient } from '../../../src/core/entries/nutrient-total';
import { chartRows, hasValue } from '../../../src/core/graphs/graph';
import { GRAPH_IDS } from '../../../src/core/graphs/graph-types';
import { scaleOf } from '../../../src/core/graphs/scale';
import { inMonths, SPANS } from '../../../src/core/graphs/spans';
import { roundTo, sum } from '../../../src/core/numbers/numbers';
import { exerciseOf, foodEntryOf, GOAL, portionOf, tenths, TODAY } from '../../support/examples';
import { columnOf, graphOf, logsEndingWith } from '../../support/graphs';

const anyGrams = fc.option(tenths(0, 90), { nil: undefined });

const anyFood = fc
  .record({
    periodId: fc.option(fc.integer({ min: 1, max: 4 })),
    groupId: fc.constantFrom(null, 1, 2),
    quantity: tenths(0.1, 3),
    portion: fc
      .record({ kcal: tenths(0, 700), proteinG: anyGrams, fatG: anyGrams, carbG: anyGrams })
      .map((figures) => portionOf(0, figures)),
  })
  .map((entry) => foodEntryOf(0, entry));

const anyDay = fc.record({
  foods: fc.array(anyFood, { maxLength: 5 }),
  exercises: fc.array(
    fc
      .record({ minutes: fc.integer({ min: 1, max: 200 }), weightUsedKg: tenths(45, 90) })
      .map(exerciseOf),
    { maxLength: 2 },
  ),
  body: fc.option(fc.record({ weightKg: tenths(45, 90), bodyFatPct: fc.option(tenths(10, 40)) })),
  isIncomplete: fc.constantFrom(false, false, false, true),
});

function forAnyDiary(check) {
  const anyDays = fc.array(anyDay, { maxLength: 45, size: 'max' });

  fc.assert(
    fc.property(anyDays, fc.constantFrom(...SPANS), (latest, span) => {
      const days = logsEndingWith(latest, span).map((log) => ({
        ...log,
        ...summarizeDay(log, [GOAL]),
      }));
      check((id) => graphOf(id, latest, { span }), days);
    }),
    { numRuns: 40 },
  );
}

const whereLogged = (days, of) => days.map((day) => (day.foods.length > 0 ? of(day) : null));

test.each(['intake', 'net', 'remaining'])('each day’s %s is that of Day Detail', (id) => {
  forAnyDiary((graph, days) => {
    expect(columnOf(graph(id), id)).toEqual(whereLogged(days, (day) => day[`${id}Kcal`]));
  });
});

test.each(['period', 'group'])(
  'each %s holds its own entries, and they add up to the day',
  (part) => {
    forAnyDiary((graph, days) => {
      const stack = graph(`${part}Stack`);

      for (const { label } of stack.series.slice(1)) {
        const isOwn = (entry) => entry[`${part}Id`] === (label[part]?.id ?? null);
        expect(columnOf(stack, label)).toEqual(
          whereLogged(days, ({ foods }) => intakeKcalOf(foods.filter(isOwn))),
        );
      }
      expect(columnOf(stack, 'total')).toEqual(whereLogged(days, (day) => day.intakeKcal));

      for (const {
        values: [total, ...parts],
      } of [...stack.rows, ...chartRows(stack)].filter(hasValue)) {
        expect(sum(parts)).toBeCloseTo(total);
      }
    });
  },
);

test.each(['periodShare', 'groupShare'])('the slices of %s add up to the days', (id) => {
  forAnyDiary((graph, days) => {
    const kcal = sum(days.filter((day) => !day.isIncomplete).map((day) => day.intakeKcal));

    expect(sum(columnOf(graph(id), 'total'))).toBe(kcal);
    expect(sum(columnOf(graph(id), 'share'))).toBe(kcal > 0 ? 100 : 0);
  });
});

test.each(['periodShare', 'groupShare', 'pfcShare'])('%s shows whole shares of 100', (id) => {
  forAnyDiary((graph) => {
    const shares = columnOf(graph(id), 'share').filter((share) => share !== null);

    expect(shares.every(Number.isInteger)).toBe(true);
    expect(sum(shares)).toBe(shares.length > 0 ? 100 : 0);
  });
});

test.each(['exerciseKcal', 'exerciseMinutes'])('the key figures of %s agree', (id) => {
  forAnyDiary((graph) => {
    const { headline, figures } = graph(id);

    expect(figures[0].value * figures[1].value).toBeCloseTo(headline.value ?? 0);
  });
});

test('nutrients and exercise are those of Day Detail', () => {
  forAnyDiary((graph, days) => {
    const pfc = graph('pfcTotals');

    for (const { label } of pfc.series.slice(1, 4)) {
      expect(columnOf(pfc, label)).toEqual(
        days.map(({ foods }) => totalNutrient(foods, label.nutrient).amount),
      );
    }
    const burnedKcal = chartRows(graph('exerciseKcal')).map(({ values }) => values[0] ?? 0);
    expect(sum(burnedKcal)).toBe(sum(days.map((day) => day.exerciseKcal)));
  });
});

test('monthly averages and days over target are those of the calendar', () => {
  forAnyDiary((graph, days) => {
    const { countedDays, daysWithinTarget } = summarizeRange(days, TODAY);

    expect(
      columnOf(graph('monthlyAverage'), 'intake').map((kcal) => kcal && roundTo(kcal, 0)),
    ).toEqual(inMonths(days).map((month) => summarizeRange(month, TODAY).averageIntakeKcal));
    expect(sum(columnOf(graph('daysOver'), 'daysOver'))).toBe(countedDays - daysWithinTarget);
    expect(sum(columnOf(graph('weekdayAverage'), 'daysCounted'))).toBe(countedDays);
  });
});

test('every graph has a figure or a gap in each cell, and an axis that holds what it draws', () => {
  forAnyDiary((graph) => {
    for (const each of GRAPH_IDS.map(graph)) {
      const rows = chartRows(each).filter(hasValue);
      const { min, max } = scaleOf(each.series, rows);
      const fits = (value, column) =>
        value === null ||
        (each.series[column].mark ? min <= value && value <= max : Number.isFinite(value));

      expect(
        rows.filter(({ values }) => values.length !== each.series.length || !values.every(fits)),
      ).toEqual([]);
    }
  });
});
