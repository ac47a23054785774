import { withOwnTarget } from '../../../src/core/goals/course';
import { goalOn } from '../../../src/core/goals/goal';
import { maintenanceGoal, planGoal } from '../../../src/core/goals/goal-plan';
import { addDays, daysBetween } from '../../../src/core/time/dates';
import { adjust, offerAdjustment } from '../../../src/core/trend/adjustment';
import { trendKgByDate, trendOf, withRunUp } from '../../../src/core/trend/diary-trend';
import { outlookOf } from '../../../src/core/trend/outlook';
import { GOAL, lossOf, PROFILE, TODAY } from '../../support/examples';

const ago = (days) => addDays(TODAY, -days);

/** Days up to today, on which the weight falls by 50 g a day to 60 kg. */
const diary = (length, change = () => ({})) =>
  Array.from({ length }, (_, index) => length - 1 - index).map((daysAgo) => ({
    date: ago(daysAgo),
    status: 'within',
    intakeKcal: 1700,
    exerciseKcal: 0,
    weightKg: 60 + 0.05 * daysAgo,
    ...change(daysAgo),
  }));

const waterKg = (day) => 0.2 * Math.sin(day * 0.8) + 0.25 * Math.sin(day * day);

const goalOf = (weightKg, wish) => planGoal({ ...PROFILE, weightKg }, wish, null, TODAY).goal;

const dieterAfter = (days, goal) => ({
  profile: { ...PROFILE, weightKg: days.flatMap((day) => day.weightKg ?? []).at(-1) },
  goals: [goal],
  weighedOn: TODAY,
});

function outlookFrom(days, { goal = GOAL, cycles = [] } = {}) {
  const dieter = dieterAfter(days, goal);
  const today = days.at(-1).date;

  return outlookOf(trendOf(days, dieter.profile, today, cycles), dieter, today);
}

const expectNear = (value, expected, margin) =>
  expect(Math.abs(value - expected)).toBeLessThan(margin);

describe('the outlook', () => {
  test('gives the pace, the likely date and the expenditure', () => {
    const { trendKg, weeklyChangeKg, forecast, expenditure } = outlookFrom(diary(60));

    expectNear(trendKg, 60, 0.1);
    expectNear(weeklyChangeKg, -0.35, 0.06);
    expectNear(daysBetween(TODAY, forecast.date), 100, 10);
    expectNear(expenditure.kcal, 2060, 60);
  });

  test.each([7, 14])('gives all three from a weigh-in every %i days', (step) => {
    const { weeklyChangeKg, forecast, expenditure } = outlookFrom(
      diary(71, (day) => ({ weightKg: day % step === 0 ? 66.5 + 0.05 * day : null })),
      { goal: goalOf(70, lossOf(65, 100)) },
    );

    expectNear(weeklyChangeKg, -0.35, 0.06);
    expectNear(daysBetween(TODAY, forecast.date), 30, 4);
    expectNear(expenditure.kcal, 2060, 70);
  });

  test('gives a gain its date', () => {
    const { weeklyChangeKg, forecast } = outlookFrom(
      diary(60, (day) => ({ weightKg: 69.5 - 0.03 * day, intakeKcal: 2150 })),
      { goal: goalOf(68, { ...lossOf(71, 100), isGain: true }) },
    );

    expectNear(weeklyChangeKg, 0.21, 0.04);
    expectNear(daysBetween(TODAY, forecast.date), 50, 7);
  });

  test('ignores today’s meals, and days marked incomplete', () => {
    const withMeals = (status) => (daysAgo) =>
      daysAgo % 5 === 0 && {
        intakeKcal: 1300,
        status: daysAgo === 0 && status !== 'unlogged' ? 'within' : status,
      };

    expect(outlookFrom(diary(60, withMeals('incomplete')))).toEqual(
      outlookFrom(diary(60, withMeals('unlogged'))),
    );
  });

  test.each([
    ['ten days', diary(10)],
    ['one week of weigh-ins, however long ago', diary(21, (day) => day < 14 && { weightKg: null })],
    ['weigh-ins that stopped a month ago', diary(90, (day) => day < 30 && { weightKg: null })],
    [
      'one weigh-in after a long break',
      diary(150, (day) => day > 0 && day < 90 && { weightKg: null }),
    ],
  ])('is not given for %s', (_, days) => {
    expect(outlookFrom(days)).toBeNull();
  });

  test('has no expenditure without meals, and no date without a fall', () => {
    expect(outlookFrom(diary(60, () => ({ status: 'unlogged', weightKg: 60 })))).toMatchObject({
      weeklyChangeKg: 0,
      forecast: null,
      expenditure: null,
      isFoodMissing: false,
    });
  });

  describe.each([15, 21, 29, 45])('after %i days at 70 kg', (length) => {
    test.each([71.2, 76])('is steady although the first weight was %d', (firstKg) => {
      for (const wobbleKg of [0, 0.2]) {
        const kgOn = (day) => (day === length - 1 ? firstKg : 70 + wobbleKg * Math.sin(2 * day));

        expect(outlookFrom(diary(length, (day) => ({ weightKg: kgOn(day) })))).toMatchObject({
          weeklyChangeKg: 0,
          forecast: null,
        });
      }
    });

    test('on 600 kcal a day says that food is missing, and offers nothing', () => {
      const days = diary(length, () => ({ weightKg: 70, intakeKcal: 600 }));
      const outlook = outlookFrom(days);

      expect(outlook).toMatchObject({ weeklyChangeKg: 0, expenditure: null, isFoodMissing: true });
      expect(outlook.trendKg).toBeCloseTo(70, 1);
      expect(offerAdjustment(dieterAfter(days, GOAL), outlook, TODAY)).toBeNull();
    });
  });

  test('is not misled by half-logged weeks once whole days follow', () => {
    const days = diary(45, (day) => ({ weightKg: 70, intakeKcal: day < 25 ? 1900 : 600 }));

    expectNear(outlookFrom(days).expenditure.kcal, 1900, 50);
  });

  test('believes very little food where the scale bears it out', () => {
    const days = diary(45, (day) => ({ weightKg: 65 + day / 7.2, intakeKcal: 900 }));

    expectNear(outlookFrom(days).expenditure.kcal, 1900, 120);
  });

  test('says that the goal is reached when the calendar does, though the trend lags', () => {
    const days = diary(60, (day) => ({ weightKg: day === 0 ? 64.9 : 65.4 + 0.05 * day }));
    const { trendKg, forecast } = outlookFrom(days, { goal: goalOf(70, lossOf(65, 100)) });

    expect(trendKg).toBeGreaterThan(65);
    expect(forecast).toEqual({ kind: 'reached' });
  });
});

describe.each([
  ['the last five', { from: ago(4), to: TODAY }],
  ['the first five', { from: ago(5), to: ago(1) }],
])('six days of a period’s water, %s of them stamped,', (_, period) => {
  const before = { from: addDays(period.from, -28), to: addDays(period.to, -28) };
  const withWater = (heldKg, times, length) =>
    diary(length, (day) => ({
      weightKg:
        60 + 0.065 * day + waterKg(day) + ((day < 28 * times && heldKg[5 - (day % 28)]) || 0),
    }));

  test.each([
    [[1, 1, 1, 1, 1, 1], [period]],
    [[1.5, 1.5, 1.5, 1.5, 1.5, 1.5], [period]],
    [[0.6, 1, 1.3, 1.5, 1.2, 0.9], [period]],
    [
      [1.2, 1.2, 1.2, 1.2, 1.2, 1.2],
      [before, period],
    ],
  ])('hardly move the expenditure and the goal date: %j', (heldKg, cycles) => {
    for (const length of [48, 66]) {
      const days = withWater(heldKg, cycles.length, length);
      const dry = outlookFrom(days.slice(0, -6), { cycles: cycles.slice(0, -1) });
      const wet = outlookFrom(days, { cycles });

      expectNear(wet.expenditure.kcal, dry.expenditure.kcal, 50);
      expectNear(daysBetween(dry.forecast.date, wet.forecast.date), 0, 7);
      expectNear(wet.cycleWaterKg, heldKg[5], 0.5);
    }
  });

  test('are not spoken of when the scale is not up', () => {
    expect(outlookFrom(withWater([], 0, 66), { cycles: [period] }).cycleWaterKg).toBeNull();
  });
});

describe('the line', () => {
  const lineOf = (days) => trendKgByDate(trendOf(days, PROFILE, TODAY, []));

  test('needs five weigh-ins, and ends with the last', () => {
    const line = lineOf(diary(20, (day) => day < 3 && { weightKg: null }));

    expect(lineOf(diary(4)).size).toBe(0);
    expect([...line.keys()].at(-1)).toBe('2027-01-04');
  });

  test.each([6, 30, 91, 365])('ends on the card’s figure in a graph of %i days', (length) => {
    // Water that swung widely until half a year ago, and no weigh-in for three days.
    const kgOn = (day) => 60 + 0.02 * (day - 3) + (day > 190 ? 5 : 1) * waterKg(day - 3);
    const all = diary(500, (day) => ({ weightKg: day < 3 ? null : kgOn(day) }));
    const read = (from) => all.filter(({ date }) => date >= withRunUp({ from, to: TODAY }).from);

    expect([...lineOf(read(ago(length))).values()].at(-1)).toBe(outlookFrom(read(TODAY)).trendKg);
  });
});

describe('an adjusted target', () => {
  const dieter = { profile: PROFILE, goals: [GOAL], weighedOn: TODAY };
  const LATER = addDays(TODAY, 40);
  const offerAt = (kcal, spreadKcal = 70, to = dieter) =>
    offerAdjustment(
      to,
      { trendKg: to.profile.weightKg, expenditure: kcal && { kcal, spreadKcal } },
      LATER,
    );

  test('keeps the deficit, and applies from its own day', () => {
    const { goal } = offerAt(2060);

    expect(goal).toEqual({ ...GOAL, appliesFrom: LATER, basisDate: LATER, dailyTargetKcal: 1700 });
    expect(goalOn(addDays(LATER, -1), [GOAL, goal]).dailyTargetKcal).toBe(1420);
  });

  test('respects the floor', () => {
    expect(offerAt(1400).goal).toMatchObject({ dailyTargetKcal: 1200, warning: 'tooFast' });
  });

  test.each([
    ['a clear estimate', 2050, 70, 1600],
    ['an unsure one', 2000, 150, 1620],
    ['no meals logged', null, 0, 1620],
  ])('follows a fall from 95 to 81 kg, with %s', (_, kcal, spreadKcal, offeredKcal) => {
    const goal = goalOf(95, lossOf(75, 320));
    const lighter = { ...dieter, profile: { ...PROFILE, weightKg: 81 }, goals: [goal] };

    expect(goal.dailyTargetKcal).toBe(1810);
    expect(offerAt(kcal, spreadKcal, lighter).goal.dailyTargetKcal).toBe(offeredKcal);
  });

  test.each([
    ['close to the formula', 1850, 30],
    ['unsure', 2060, 180],
    ['too high to be true', 2600, 70],
  ])('is not offered for an estimate that is %s', (_, kcal, spreadKcal) => {
    expect(offerAt(kcal, spreadKcal)).toBeNull();
  });

  test('is not offered in place of one that was set by hand', () => {
    const goals = [withOwnTarget(GOAL, 1500, PROFILE, TODAY)];

    expect(offerAt(2060, 70, { ...dieter, goals })).toBeNull();
  });

  test.each([{ birthDate: '2011-04-01' }, { weightKg: 45 }])('is never lower for %j', (trait) => {
    const profile = { ...PROFILE, ...trait };

    expect(
      offerAt(1400, 70, { ...dieter, profile, goals: [maintenanceGoal(profile, TODAY)] }),
    ).toBeNull();
  });

  test('once accepted is not offered again, outlasts a correction, and can be taken back', () => {
    const { profile, goal } = offerAt(2060);
    const accepted = { ...dieter, profile, goals: [GOAL, goal] };

    expect(offerAt(2060, 70, accepted)).toBeNull();
    expect(planGoal(profile, lossOf(55, 100), goal, LATER).goal.dailyTargetKcal).toBe(1700);
    expect(adjust(accepted, 0, LATER).goal.dailyTargetKcal).toBe(1420);
  });
});
