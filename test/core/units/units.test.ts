import fc from 'fast-check';
import { saveBodyEntry } from '../../../src/core/body/body-store';
import { readDay } from '../../../src/core/days/day-store';
import { inUnits } from '../../../src/core/graphs/in-units';
import { BUILT_IN_MEASURES, shownUnitOf } from '../../../src/core/measures/measure';
import { METRIC } from '../../../src/core/units/units';
import { translations } from '../../../src/i18n/translations';
import { unitText } from '../../../src/i18n/unit-text';
import {
  figureInput,
  heightInput,
  joinBoxes,
  weightInput,
} from '../../../src/parts/body/figure-input';
import { figureOf } from '../../../src/parts/graphs/graph-text';
import { TODAY } from '../../support/examples';
import { graphOf } from '../../support/graphs';
import { onboardedDiary } from '../../support/sqlite';

const t = translations.en;
const POUNDS = { weight: 'lb', length: 'ft' };
const STONES = { weight: 'st', length: 'ft' };

/** Any text that the field allows. */
function typedInto({ unit: { larger }, range: { min, max, decimals } }) {
  const scale = 10 ** decimals;
  const steps = fc.integer({ min: Math.round(min * scale), max: Math.round(max * scale) });
  if (!larger) return steps.map((count) => String(count / scale));

  const each = larger.holds * scale;
  return steps.map((count) =>
    joinBoxes(String(Math.floor(count / each)), String((count % each) / scale)),
  );
}

describe.each([METRIC, POUNDS, STONES].map((units) => [units.weight, units]))(
  'in %s',
  (_, units) => {
    const inputs = [
      ['weight', weightInput(units)],
      ['height', heightInput(units)],
      ...Object.entries(BUILT_IN_MEASURES).map(([id, each]) => [
        id,
        figureInput(shownUnitOf(each, units), each.range),
      ]),
    ];

    test.each(inputs)('any %s reads back as it was typed', (_, input) => {
      fc.assert(
        fc.property(typedInto(input), (typed) => {
          expect(input.textOf(input.schema(t).parse(typed))).toBe(typed);
        }),
      );
    });

    test('the diary takes the lightest and the heaviest weight that the field allows', async () => {
      const diary = await onboardedDiary();
      const input = weightInput(units);

      for (const [slot, limit] of [
        ['morning', input.range.min],
        ['evening', input.range.max],
      ]) {
        const weightKg = input
          .schema(t)
          .parse(input.unit.larger ? joinBoxes('', String(limit)) : String(limit));
        await saveBodyEntry(diary, { date: TODAY, slot, weightKg, bodyFatPct: null });
      }
      const { body, laterBody } = await readDay(diary, TODAY);
      expect([body, laterBody].map(({ weightKg }) => Math.round(weightKg))).toEqual([20, 300]);
    });
  },
);

test('a figure that is left alone is not rounded to another unit', () => {
  const input = heightInput(POUNDS);

  expect(input.schema(t, 160).parse(input.textOf(160))).toBe(160);
});

test('a lower limit is named as a weight that is not under it', () => {
  expect(unitText(POUNDS).leastWeight(50)).toBe('110.3 lb');
});

test.each([
  [POUNDS, '132.3', 60.01],
  [POUNDS, '１３２．３ lbs', 60.01],
  [POUNDS, '60 kg', 'Enter a number'],
  [POUNDS, '40', 'Enter a number from 44.1 to 661.3'],
  [POUNDS, '', 'Please fill this in'],
  [METRIC, '60,5 kg', 60.5],
  [METRIC, '60キロ', 60],
  [METRIC, '132 lb', 'Enter a number'],
  [STONES, joinBoxes('9', '6.3'), 60.01],
  [STONES, joinBoxes('10', ''), 63.503],
  [STONES, joinBoxes('', '140'), 63.503],
  [STONES, joinBoxes('9.6', ''), 'Enter a whole number for st'],
  [STONES, joinBoxes('9', '63'), 'Enter less than 14 for lb'],
  [STONES, joinBoxes('96', ''), 'Enter a number from 3 st 2.1 lb to 47 st 3.3 lb'],
])('with %j, "%s" gives %s', (units, typed, expected) => {
  const { data, error } = weightInput(units).schema(t).safeParse(typed);

  expect(data ?? error.issues[0].message).toBe(expected);
});

test.each([
  [METRIC, ['63.5 kg', '63.5kg', '−0.5 kg', '0.35 kg', '182.8 cm']],
  [POUNDS, ['140.0 lb', '140.0lb', '−1.1 lb', '0.77 lb', '6 ft 0 in']],
  [STONES, ['10 st 0.0 lb', '10:0.0', '−1.1 lb', '0.77 lb', '6 ft 0 in']],
])('with %j, a figure just under a whole stone or foot rounds up to it', (units, expected) => {
  const { weight, shortWeight, change, difference, height } = unitText(units);

  expect([
    weight(63.49),
    shortWeight(63.49),
    change(-0.5),
    difference(-0.35, 2),
    height(182.8),
  ]).toEqual(expected);
});

test.each([
  ['weight', STONES, ['9 st 4.1 lb', '−2.2 lb', '9 st 4.1 lb', '9 st 6.3 lb']],
  ['weightGoal', STONES, ['8.8 lb', '−2.2 lb', '9 st 4.1 lb', '9 st 6.3 lb']],
  ['weight', POUNDS, ['130.1 lb', '−2.2 lb', '130.1 lb', '132.3 lb']],
])('the %s graph follows %j', (id, units, expected) => {
  const graph = inUnits(
    graphOf(id, [{ body: { weightKg: 60 } }, { body: { weightKg: 59 } }]),
    units,
  );
  const texts = [graph.headline, ...graph.figures].map((each) =>
    Object.values(figureOf(each, each.value, t)).join(' '),
  );

  expect(texts).toEqual(expected);
  expect(graph.rows.at(-1).values[0]).toBeCloseTo(130.07);
});
