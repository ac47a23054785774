import { summarizeDay } from '../../../src/core/days/day';
import { summarizeRange } from '../../../src/core/days/range-summary';
import { burnedKcal } from '../../../src/core/exercise/exercise';
import { exerciseOf, foodEntryOf, GAIN_GOAL, GOAL, TODAY } from '../../support/examples';

const WALK = exerciseOf({ weightUsedKg: 60 });

const dayOf = (kcals, rest = {}, goal = GOAL) =>
  summarizeDay(
    {
      date: TODAY,
      foods: kcals.map((kcal) => foodEntryOf(kcal)),
      exercises: [],
      body: null,
      isIncomplete: false,
      ...rest,
    },
    [goal],
  );

test('30 minutes at 4 MET and 60 kg burn 126 kcal', () => {
  expect(burnedKcal(WALK)).toBe(126);
});

test('net is intake less exercise, and remaining is target less net', () => {
  expect(dayOf([1000, 500], { exercises: [WALK] })).toMatchObject({
    intakeKcal: 1500,
    netKcal: 1374,
    remainingKcal: 46,
    status: 'within',
  });
});

test.each([
  [[], 'unlogged'],
  [[0], 'within'],
  [[1420], 'within'],
  [[1421], 'over'],
])('a day of %j kcal against 1,420 is %s', (kcals, status) => {
  expect(dayOf(kcals).status).toBe(status);
});

test.each([
  [1989, 'short'],
  [1990, 'reached'],
  [2600, 'reached'],
])('a day of %i kcal against 1,990 is %s for someone who is gaining', (kcal, status) => {
  expect(dayOf([kcal], {}, GAIN_GOAL)).toMatchObject({ status, isExcess: false });
});

test('a total is the sum of the whole kcal that its rows show', () => {
  expect(dayOf([10.4, 10.4, 10.4]).intakeKcal).toBe(30);
});

test('averages leave out unlogged and incomplete days, today and days to come', () => {
  const days = [
    dayOf([1000], { date: '2027-01-03', body: { weightKg: 60.1 } }),
    dayOf([], { date: '2027-01-04', exercises: [WALK] }),
    dayOf([300], { date: '2027-01-05', isIncomplete: true }),
    dayOf([2000], { date: '2027-01-06' }),
    dayOf([100], { date: TODAY, body: { weightKg: 59.8 } }),
    dayOf([100], { date: '2027-01-08' }),
  ];

  expect(summarizeRange(days, TODAY)).toEqual({
    countedDays: 2,
    daysWithinTarget: 1,
    averageIntakeKcal: 1500,
    hasGain: false,
    weightChangeKg: -0.3,
  });
  expect(summarizeRange(days.slice(4), TODAY)).toMatchObject({
    averageIntakeKcal: null,
    weightChangeKg: null,
  });
});
