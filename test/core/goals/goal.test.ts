import fc from 'fast-check';
import { goalOutcome } from '../../../src/core/goals/dieter';
import { expenditureKcal } from '../../../src/core/goals/expenditure';
import { goalOn } from '../../../src/core/goals/goal';
import { earliestSafeDate, maintenanceGoal, planGoal } from '../../../src/core/goals/goal-plan';
import { addDays, daysBetween } from '../../../src/core/time/dates';
import { anyAdult, GOAL, lossOf, PROFILE, tenths, TODAY } from '../../support/examples';

const plan = (loss, profile = {}) => planGoal({ ...PROFILE, ...profile }, loss, null, TODAY);

const anyPlannedLoss = fc
  .tuple(anyAdult, tenths(35, 160), fc.integer({ min: 7, max: 700 }))
  .map(([profile, kg, days]) => ({ profile, goal: plan(lossOf(kg, days), profile).goal }))
  .filter(({ goal }) => Boolean(goal?.targetDate));

describe('the daily target', () => {
  test('is 1,420 kcal for a light-living woman of 30 who aims from 60 to 55 kg in 100 days', () => {
    expect(plan(lossOf(55, 100)).goal).toMatchObject({
      dailyDeficitKcal: 360,
      dailyTargetKcal: 1420,
      warning: null,
    });
  });

  test('stays on an exact multiple of ten', () => {
    // (10 × 74.5 + 6.25 × 176 − 5 × 30 + 5) × 1.2 = 2,040
    const man = { sex: 'male', weightKg: 74.5, heightCm: 176, activity: 'low' };

    expect(plan(null, man).goal.dailyTargetKcal).toBe(2040);
  });

  test('is rounded up to ten, or else floored with a warning', () => {
    fc.assert(
      fc.property(anyPlannedLoss, ({ profile, goal }) => {
        const floor = profile.sex === 'male' ? 1500 : 1200;
        const added =
          goal.dailyTargetKcal - (expenditureKcal(profile, TODAY) - goal.dailyDeficitKcal);

        expect(goal.dailyTargetKcal % 10).toBe(0);
        expect(goal.dailyTargetKcal).toBeGreaterThanOrEqual(floor);
        expect(added).toBeGreaterThan(-1e-6);
        expect(goal.warning).toBe(added > 10 - 1e-6 ? 'tooFast' : null);
        if (goal.warning) expect(goal.dailyTargetKcal).toBe(floor);
      }),
    );
  });

  test('gets the floor without a warning for maintenance', () => {
    const slight = { birthDate: '1950-01-01', heightCm: 145, weightKg: 42, activity: 'low' };

    expect(plan(null, slight).goal).toMatchObject({ dailyTargetKcal: 1200, warning: null });
    expect(earliestSafeDate({ ...PROFILE, ...slight }, 41, TODAY)).toBeNull();
  });
});

test('the offered date is the first that needs no floor', () => {
  fc.assert(
    fc.property(anyPlannedLoss, ({ profile, goal }) => {
      const date = goal.warning && earliestSafeDate(profile, goal.targetWeightKg, TODAY);
      fc.pre(Boolean(date));
      const warningIn = (days) => plan(lossOf(goal.targetWeightKg, days), profile).goal.warning;

      expect(warningIn(daysBetween(TODAY, date))).toBeNull();
      expect(warningIn(daysBetween(TODAY, date) - 1)).toBe('tooFast');
    }),
  );
});

test('no date is offered for a goal that is already reached', () => {
  expect(earliestSafeDate(PROFILE, 60.2, TODAY)).toBeNull();
});

describe('the safety rules', () => {
  test.each([
    [lossOf(60.1, 100), { kind: 'aboveCurrentWeight' }],
    [lossOf(47.3, 700), { kind: 'underweight', lowestKg: 47.4 }],
    [lossOf(47.4, 700), undefined],
    [lossOf(59.9, 6), { kind: 'tooSoon' }],
    [lossOf(59.9, 7), undefined],
  ])('judge %j', (loss, problem) => {
    expect(plan(loss).problem).toEqual(problem);
  });

  test('take the current weight as maintenance, even under BMI 18.5', () => {
    expect(plan(lossOf(45, 100), { weightKg: 45 }).goal).toMatchObject({
      targetDate: null,
      dailyDeficitKcal: 0,
    });
  });

  test('allow a deficit from the 18th birthday and not before', () => {
    expect(plan(lossOf(55, 100), { birthDate: '2009-01-08' }).goal.dailyDeficitKcal).toBe(0);
    expect(plan(lossOf(55, 100), { birthDate: '2009-01-07' }).goal.dailyDeficitKcal).toBe(360);
  });

  test('let any correction to a profile through, with the deficit that it had', () => {
    fc.assert(
      fc.property(anyAdult, fc.nat(400), (corrected, daysLater) => {
        const { goal } = planGoal(corrected, lossOf(55, 100), GOAL, addDays(TODAY, daysLater));

        expect(goal).toMatchObject({
          ...lossOf(55, 100),
          dailyDeficitKcal: 360,
          startDate: TODAY,
          startWeightKg: 60,
          appliesFrom: addDays(TODAY, daysLater),
        });
      }),
    );
  });
});

test.each([
  ['2020-01-01', 1600],
  ['2027-01-06', 1600],
  ['2027-01-07', 1400],
  ['2027-01-31', 1400],
  ['2027-02-01', 1700],
])('%s has the target of %i from the history', (date, kcal) => {
  const history = [
    { appliesFrom: '2027-01-07', dailyTargetKcal: 1600 },
    { appliesFrom: '2027-01-07', dailyTargetKcal: 1400 },
    { appliesFrom: '2027-02-01', dailyTargetKcal: 1700 },
  ];

  expect(goalOn(date, history).dailyTargetKcal).toBe(kcal);
});

test.each([
  ['goes on through its last day', GOAL, 55.1, TODAY, '2027-04-17', null],
  ['has expired the day after', GOAL, 55.1, TODAY, '2027-04-18', 'expired'],
  ['is reached at its weight', GOAL, 55, TODAY, TODAY, 'reached'],
  ['is not reached by a weight from before it was set', GOAL, 52, '2010-05-01', TODAY, null],
  ['of maintenance never ends', maintenanceGoal(PROFILE, TODAY), 50, TODAY, '2040-01-01', null],
])('a goal %s', (_, goal, weightKg, weighedOn, today, outcome) => {
  expect(goalOutcome({ profile: { weightKg }, goals: [goal], weighedOn }, today)).toBe(outcome);
});
