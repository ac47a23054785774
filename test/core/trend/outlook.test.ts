import { goalOn } from '../../../src/core/goals/goal';
import { maintenanceGoal, planGoal } from '../../../src/core/goals/goal-plan';
import { addDays, daysBetween } from '../../../src/core/time/dates';
import { adjust, offerAdjustment } from '../../../src/core/trend/adjustment';
import { trendKgByDate, trendOf } from '../../../src/core/trend/diary-trend';
import { outlookOf } from '../../../src/core/trend/outlook';
import { GOAL, lossOf, PROFILE, TODAY } from '../../support/examples';

/** Days up to today, on which the weight falls by 50 g a day to 60 kg. */
const diary = (length, change = () => ({})) =>
  Array.from({ length }, (_, index) => length - 1 - index).map((daysAgo) => ({
    date: addDays(TODAY, -daysAgo),
    status: 'within',
    intakeKcal: 1700,
    exerciseKcal: 0,
    weightKg: 60 + 0.05 * daysAgo,
    ...change(daysAgo),
  }));

const outlookFrom = (days) => outlookOf(trendOf(days, PROFILE, TODAY), GOAL);

describe('the outlook', () => {
  test('gives the pace, the likely date and the expenditure', () => {
    const { trendKg, weeklyChangeKg, likelyDate, expenditure } = outlookFrom(diary(60));

    expect(trendKg).toBeCloseTo(60, 0);
    expect(Math.abs(weeklyChangeKg + 0.35)).toBeLessThan(0.06);
    expect(Math.abs(daysBetween(TODAY, likelyDate) - 100)).toBeLessThan(10);
    expect(Math.abs(expenditure.kcal - 2060)).toBeLessThan(60);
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
    ['one week of weigh-ins, however long ago', diary(21, (ago) => ago < 14 && { weightKg: null })],
    ['weigh-ins that stopped a month ago', diary(90, (ago) => ago < 30 && { weightKg: null })],
  ])('is not given for %s', (_, days) => {
    expect(outlookFrom(days)).toBeNull();
  });

  test('has no expenditure without meals, and no date without a fall', () => {
    expect(outlookFrom(diary(60, () => ({ status: 'unlogged', weightKg: 60 })))).toMatchObject({
      weeklyChangeKg: 0,
      likelyDate: null,
      expenditure: null,
    });
  });
});

test('the line needs five weigh-ins, and ends with the last', () => {
  const lineOf = (days) => [...trendKgByDate(trendOf(days, PROFILE, TODAY)).keys()];

  expect(lineOf(diary(4))).toEqual([]);
  expect(lineOf(diary(20, (ago) => ago < 3 && { weightKg: null })).at(-1)).toBe('2027-01-04');
});

describe('an adjusted target', () => {
  const dieter = { profile: PROFILE, goals: [GOAL], weighedOn: TODAY };
  const LATER = addDays(TODAY, 40);
  const offerAt = (kcal, spreadKcal = 70, to = dieter) =>
    offerAdjustment(to, { kcal, spreadKcal }, LATER);

  test('keeps the deficit, and applies from its own day', () => {
    const { goal } = offerAt(2060);

    expect(goal).toEqual({ ...GOAL, appliesFrom: LATER, dailyTargetKcal: 1700 });
    expect(goalOn(addDays(LATER, -1), [GOAL, goal]).dailyTargetKcal).toBe(1420);
  });

  test('respects the floor', () => {
    expect(offerAt(1400).goal).toMatchObject({ dailyTargetKcal: 1200, warning: 'tooFast' });
  });

  test.each([
    ['close to the formula', 1850, 30],
    ['unsure', 2060, 180],
    ['too low to be true', 900, 70],
  ])('is not offered for an estimate that is %s', (_, kcal, spreadKcal) => {
    expect(offerAt(kcal, spreadKcal)).toBeNull();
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
