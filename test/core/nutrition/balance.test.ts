import { readDays } from '../../../src/core/days/day-store';
import { intakeKcalOf } from '../../../src/core/entries/food-entry';
import { saveFoodEntries } from '../../../src/core/entries/food-entry-store';
import { mapNutrients } from '../../../src/core/nutrients/nutrients';
import { averageBalance, dayBalance, weekBehind } from '../../../src/core/nutrition/balance';
import { addDays } from '../../../src/core/time/dates';
import { TODAY } from '../../support/examples';
import { MEXT_DAY_KCAL, MEXT_DAY_TOTALS, mextDayEntries } from '../../support/mext-day';
import { eatenDay, eatenOf, eaterOf, YESTERDAY } from '../../support/nutrition';
import { onboardedDiary } from '../../support/sqlite';

const eater = eaterOf();
const yesterday = (key, ...foods) => dayBalance(key, eatenDay(YESTERDAY, foods), eater, TODAY);

test("a day of MEXT's foods comes to the sums of their rows, for every nutrient", async () => {
  const diary = await onboardedDiary();
  await saveFoodEntries(diary, mextDayEntries(YESTERDAY));
  const week = await readDays(diary, weekBehind(TODAY, TODAY));

  expect(intakeKcalOf(week[6].foods)).toBe(MEXT_DAY_KCAL);
  expect(mapNutrients((key) => dayBalance(key, week[6], eater, TODAY).amount)).toEqual(
    MEXT_DAY_TOTALS,
  );
  expect(mapNutrients((key) => averageBalance(key, week, eater, TODAY).amount)).toEqual(
    MEXT_DAY_TOTALS,
  );
});

test.each([
  ['proteinG', 49.9, 'short'],
  ['proteinG', 49.96, 'within'],
  ['proteinG', 71, 'within'],
  ['proteinG', 71.1, 'over'],
  ['saltG', 0, 'within'],
  ['saltG', 6.4, 'within'],
  ['saltG', 6.5, 'over'],
  ['alcoholG', 20, 'within'],
  ['vegetablesG', 900, 'within'],
  ['calciumMg', 10, 'open'],
  ['calciumMg', 700, 'open'],
])('a finished day with %s at %d is %s', (key, amount, verdict) => {
  expect(yesterday(key, eatenOf(1400, { [key]: amount })).verdict).toBe(verdict);
});

describe('where some of the kcal lack a figure', () => {
  test('nothing is short from a fifth on', () => {
    const withUnknown = (kcal) =>
      yesterday('fibreG', eatenOf(1000 - kcal, { fibreG: 5 }), eatenOf(kcal));

    expect(withUnknown(190)).toMatchObject({ verdict: 'short', knownPercent: 81, isPartial: true });
    expect(withUnknown(200)).toMatchObject({ verdict: 'unknown', knownPercent: 80, amount: 5 });
  });

  test('too much and enough are said at once, but not that a limit was kept', () => {
    const verdict = (key, amount) =>
      yesterday(key, eatenOf(300, { [key]: amount }), eatenOf(900)).verdict;

    expect(verdict('saltG', 9)).toBe('over');
    expect(verdict('fibreG', 19)).toBe('within');
    expect(verdict('saltG', 2)).toBe('unknown');
  });

  test('no figure at all is unknown, and not zero', () => {
    expect(yesterday('saltG', eatenOf(900))).toMatchObject({ amount: null, verdict: 'unknown' });
  });
});

test('today, an incomplete day and an empty one are never short', () => {
  const foods = [eatenOf(300, { proteinG: 5 })];
  const days = [
    eatenDay(TODAY, foods),
    eatenDay(YESTERDAY, foods, { isIncomplete: true }),
    eatenDay(YESTERDAY, []),
  ];

  expect(days.map((day) => dayBalance('proteinG', day, eater, TODAY).verdict)).toEqual([
    'open',
    'open',
    'open',
  ]);
});

test('a mineral is judged on the average of four days or more, without today and the gaps', () => {
  const averageOf = (...amounts) => {
    const days = amounts.map((calciumMg, index) =>
      eatenDay(
        addDays(TODAY, index + 1 - amounts.length),
        calciumMg ? [eatenOf(1400, { calciumMg })] : [],
      ),
    );
    return averageBalance('calciumMg', days, eater, TODAY);
  };

  expect(averageOf(100, 200, null, 300, 50)).toMatchObject({
    amount: 200,
    countedDays: 3,
    verdict: 'open',
  });
  expect(averageOf(100, 200, 300, 400, 50)).toMatchObject({ amount: 250, verdict: 'short' });
  expect(averageOf(100, 200, 300, 2000, 50)).toMatchObject({ amount: 650, verdict: 'within' });
  expect(averageOf(50)).toMatchObject({ amount: null, countedDays: 0, verdict: 'open' });
});
