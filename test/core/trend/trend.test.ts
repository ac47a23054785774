import fc from 'fast-check';
import { estimateTrend } from '../../../src/core/trend/trend';

const FORMULA_KCAL = 1800;

const wobble = (day, pace) => Math.sin(day * pace);

/** Someone who eats 360 kcal less than they burn, and burns less as they get lighter. */
const trueKg = (day) => 70 - 0.05 * day;
const trueKcal = (day) => 2200 - day;
const dieting = (length) =>
  Array.from({ length }, (_, day) => ({
    weightKg: trueKg(day) + 0.5 * wobble(day, 1.1),
    intakeKcal: trueKcal(day) - 360 + 250 * wobble(day, 2.3),
  }));

const changing = (days, change) => days.map((day, index) => ({ ...day, ...change(index, day) }));

function expectTheTruth(days) {
  const { trendKg, expenditureKcal } = estimateTrend(days, FORMULA_KCAL).at(-1);

  expect(Math.abs(trendKg - trueKg(days.length - 1))).toBeLessThan(0.25);
  expect(Math.abs(expenditureKcal - trueKcal(days.length - 1))).toBeLessThan(90);
}

test.each([
  ['a full diary', () => ({})],
  ['two weigh-ins a week', (day) => day % 7 !== 0 && day % 7 !== 3 && { weightKg: null }],
  ['unlogged weekends', (day) => day % 7 > 4 && { intakeKcal: null }],
  ['every fourth day half logged', (day) => day % 4 === 1 && { intakeKcal: 600 }],
  ['a first day with one snack', (day) => day === 0 && { intakeKcal: 150 }],
  ['an intake with a zero too many', (day) => day === 80 && { intakeKcal: 17_400 }],
  ['a mistyped first weight', (day) => day === 0 && { weightKg: 170 }],
  ['a mistyped weight', (day) => day === 80 && { weightKg: 56 }],
  ['a mistyped latest weight', (day) => day === 89 && { weightKg: 95.5 }],
  [
    'an old scale that read 4 kg more',
    (day, { weightKg }) => day < 50 && { weightKg: weightKg + 4 },
  ],
])('finds the true weight and expenditure from %s', (_, change) => {
  expectTheTruth(changing(dieting(90), change));
});

test('logged exercise is left out of the expenditure', () => {
  expectTheTruth(
    changing(dieting(90), (_, { intakeKcal }) => ({
      intakeKcal: intakeKcal + 300,
      exerciseKcal: 300,
    })),
  );
});

test('says nothing deep in a long break, and takes the first weight after it as it is', () => {
  const away = Array(400).fill({ weightKg: null, intakeKcal: null });
  const trend = estimateTrend(
    [...dieting(60), ...away, { weightKg: 78, intakeKcal: null }],
    FORMULA_KCAL,
  );

  expect(trend.at(-2)).toMatchObject({ trendKg: null, expenditureKcal: null });
  expect(trend.at(-1).trendKg).toBeCloseTo(78, 0);
});

test('says nothing without a weigh-in', () => {
  const trend = estimateTrend(
    changing(dieting(60), () => ({ weightKg: null })),
    FORMULA_KCAL,
  );

  expect(trend.at(-1)).toMatchObject({ trendKg: null, expenditureKcal: null });
});

test('whatever is logged, each day gets finite figures or none', () => {
  const anyDay = fc.record({
    weightKg: fc.option(fc.integer({ min: 20, max: 300 })),
    intakeKcal: fc.option(fc.integer({ min: 0, max: 30_000 })),
  });

  fc.assert(
    fc.property(fc.array(anyDay, { size: 'medium' }), (days) => {
      const trend = estimateTrend(days, FORMULA_KCAL);
      const figures = trend.flatMap((day) => [day.trendKg ?? 0, day.expenditureSpreadKcal]);

      expect(trend).toHaveLength(days.length);
      expect(figures.every(Number.isFinite)).toBe(true);
    }),
  );
});

describe('a cycle’s water', () => {
  /** Gathers over five days up to each period, and has gone five days into it. */
  const withCycles = (length) =>
    changing(dieting(length), (day, { weightKg }) => {
      const cycleDay = (day + 20) % 30;
      const heldKg = 1.4 * Math.max(0, 1 - Math.min(cycleDay, 30 - cycleDay) / 5);
      return { weightKg: weightKg + heldKg, isMenstruating: cycleDay < 5 };
    });

  test.each([
    ['two days before a period is due', 99, 0.84],
    ['on its first day', 101, 1.4],
    ['a week after it', 112, 0],
  ])('is learnt, and left out %s', (_, length, heldKg) => {
    const { cycleWaterKg } = estimateTrend(withCycles(length), FORMULA_KCAL).at(-1);

    expectTheTruth(withCycles(length));
    expect(Math.abs(cycleWaterKg - heldKg)).toBeLessThan(0.35);
  });
});

describe('evening weigh-ins', () => {
  const inTheEvening = (isEvening) =>
    changing(
      dieting(90),
      (day, { weightKg }) => isEvening(day) && { weightKg: weightKg + 1, isEveningWeight: true },
    );

  test.each([
    ['every other day', (day) => day % 2 === 1],
    ['on most days', (day) => day % 7 > 1],
    ['for the last ten days', (day) => day >= 80],
  ])('%s leave the trend true', (_, isEvening) => {
    expectTheTruth(inTheEvening(isEvening));
  });

  test('on every day give a trend through them, and the true expenditure', () => {
    const evenings = estimateTrend(
      inTheEvening(() => true),
      FORMULA_KCAL,
    ).at(-1);
    const mornings = estimateTrend(dieting(90), FORMULA_KCAL).at(-1);

    expect(evenings.trendKg).toBeCloseTo(mornings.trendKg + 1, 2);
    expect(evenings.expenditureKcal).toBeCloseTo(mornings.expenditureKcal, 0);
  });
});
