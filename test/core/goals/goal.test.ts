import fc from 'fast-check';
import { plannedLossKgAWeek, withOwnTarget } from '../../../src/core/goals/course';
import { goalOutcome } from '../../../src/core/goals/dieter';
import { expenditureKcal } from '../../../src/core/goals/expenditure';
import { goalOn } from '../../../src/core/goals/goal';
import { earliestSafeDate, maintenanceGoal, planGoal } from '../../../src/core/goals/goal-plan';
import { birthDateRange } from '../../../src/core/goals/profile';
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
        if (added > 10 - 1e-6) {
          expect(goal).toMatchObject({ dailyTargetKcal: floor, warning: 'tooFast' });
        }
      }),
    );
  });

  test('gets the floor without a warning for maintenance', () => {
    const slight = { birthDate: '1950-01-01', heightCm: 145, weightKg: 42, activity: 'low' };

    expect(plan(null, slight).goal).toMatchObject({ dailyTargetKcal: 1200, warning: null });
    expect(earliestSafeDate({ ...PROFILE, ...slight }, { targetWeightKg: 41 }, TODAY)).toBeNull();
  });
});

test('the offered date is the first that is not too fast', () => {
  fc.assert(
    fc.property(anyPlannedLoss, ({ profile, goal }) => {
      const date = goal.warning && earliestSafeDate(profile, goal, TODAY);
      fc.pre(Boolean(date));
      const warningIn = (days) => plan(lossOf(goal.targetWeightKg, days), profile).goal.warning;

      expect(warningIn(daysBetween(TODAY, date))).toBeNull();
      expect(warningIn(daysBetween(TODAY, date) - 1)).toBe('tooFast');
    }),
  );
});

test('no date is offered for a goal that is already reached', () => {
  expect(earliestSafeDate(PROFILE, { targetWeightKg: 60.2 }, TODAY)).toBeNull();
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

  test('call a loss of over 1% a week too fast, even above the floor', () => {
    const heavy = { ...PROFILE, sex: 'male', heightCm: 180, weightKg: 100, activity: 'high' };
    const { goal } = plan(lossOf(85, 60), heavy);

    expect(goal).toMatchObject({ dailyTargetKcal: 1620, warning: 'tooFast' });
    expect(plannedLossKgAWeek(goal, heavy)).toBe(1.75);
    expect(earliestSafeDate(heavy, { targetWeightKg: 85 }, TODAY)).toBe(addDays(TODAY, 105));
  });

  test('take no birth date of the last five years', () => {
    expect(birthDateRange(TODAY).to).toBe('2022-01-07');
  });
});

describe('a gain', () => {
  const slim = { ...PROFILE, weightKg: 68 };
  const gainOf = (kg, days) => ({ ...lossOf(kg, days), isGain: true });

  test('adds its surplus to the expenditure', () => {
    // (680 + 1,000 − 150 − 161) × 1.375 + 3 × 7,200 ÷ 100 = 2,098.4
    expect(plan(gainOf(71, 100), slim).goal).toMatchObject({
      dailyTargetKcal: 2100,
      warning: null,
    });
  });

  test('goes at up to 0.5 kg a week', () => {
    expect(plan(gainOf(71, 41), slim).problem).toEqual({ kind: 'gainTooFast' });
    expect(plan(gainOf(71, 42), slim).goal.warning).toBeNull();
    expect(earliestSafeDate(slim, gainOf(71, 41), TODAY)).toBe(addDays(TODAY, 42));
  });

  test('may end under BMI 18.5, but not under the present weight', () => {
    expect(plan(gainOf(45, 100), { weightKg: 42 }).problem).toBeUndefined();
    expect(plan(gainOf(67, 100), slim).problem).toEqual({ kind: 'belowCurrentWeight' });
  });

  test.each([
    [68, null],
    [71, 'reached'],
  ])('at %i kg is %s', (weightKg, outcome) => {
    const goals = [plan(gainOf(71, 100), slim).goal];

    expect(goalOutcome({ profile: { weightKg }, goals, weighedOn: TODAY }, TODAY)).toBe(outcome);
  });
});

describe('a target set by hand', () => {
  const own = withOwnTarget(GOAL, 1300, PROFILE, TODAY);
  const saved = (profile, wish) => planGoal({ ...PROFILE, ...profile }, wish, own, TODAY).goal;

  test('outlasts a correction, but not a new goal', () => {
    expect(saved({ heightCm: 165 }, lossOf(55, 100)).dailyTargetKcal).toBe(1300);
    expect(saved({}, null)).toMatchObject({ dailyTargetKcal: 1780, targetSource: 'formula' });
  });

  test('is never under the floor', () => {
    expect(saved({ sex: 'male' }, lossOf(55, 100)).dailyTargetKcal).toBe(1500);
  });

  test('is too fast by the pace that it gives', () => {
    expect(own.warning).toBeNull();
    expect(saved({ activity: 'high' }, lossOf(55, 100)).warning).toBe('tooFast');
  });
});

test.each([
  ['2027-01-06', 1400],
  ['2027-01-07', 1400],
  ['2027-01-31', 1500],
  ['2027-02-01', 1700],
])('%s has the target of %i from the history', (date, kcal) => {
  const history = [
    { appliesFrom: '2027-01-07', dailyTargetKcal: 1600 },
    { appliesFrom: '2027-01-07', dailyTargetKcal: 1400 },
    { appliesFrom: '2027-02-01', dailyTargetKcal: 1700 },
    { appliesFrom: '2027-01-20', dailyTargetKcal: 1500 },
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

test.each([
  [55.021, 'reached'],
  [55.066, null],
])('a goal of 55 kg shows as 121.3 lb, so %f kg leaves it %s', (weightKg, outcome) => {
  const dieter = { profile: { weightKg }, goals: [GOAL], weighedOn: TODAY };

  expect(goalOutcome(dieter, TODAY)).toBe(outcome);
});
