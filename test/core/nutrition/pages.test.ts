import { readDay } from '../../../src/core/days/day-store';
import { saveFoodEntries } from '../../../src/core/entries/food-entry-store';
import { roundTo, sum } from '../../../src/core/numbers/numbers';
import { NUTRIENT_KEYS, NUTRIENTS } from '../../../src/core/nutrients/nutrients';
import { dayBalance } from '../../../src/core/nutrition/balance';
import { contributionsTo } from '../../../src/core/nutrition/contributions';
import { nutrientGraph } from '../../../src/core/nutrition/nutrient-graph';
import { readTalliedDays } from '../../../src/core/nutrition/nutrient-store';
import { leftText } from '../../../src/i18n/nutrient-text';
import { translations } from '../../../src/i18n/translations';
import { TODAY } from '../../support/examples';
import { MEXT_DAY_TOTALS, mextDayEntries } from '../../support/mext-day';
import { eatenDay, eatenOf, eaterOf, YESTERDAY } from '../../support/nutrition';
import { onboardedDiary } from '../../support/sqlite';

test("each nutrient's foods and chart agree with the sums of MEXT's rows", async () => {
  const diary = await onboardedDiary();
  await saveFoodEntries(diary, mextDayEntries(YESTERDAY));

  for (const key of NUTRIENT_KEYS) {
    const days = await readTalliedDays(diary, { from: YESTERDAY, to: TODAY }, key);
    const { rows, headline } = nutrientGraph(key, { days, span: 'week' }, eaterOf(), TODAY);
    const { foods } = contributionsTo(key, [await readDay(diary, YESTERDAY)]);
    const ofFoods = roundTo(sum(foods.map(({ amount }) => amount)), NUTRIENTS[key].decimals);
    const total = MEXT_DAY_TOTALS[key];

    expect([key, ofFoods, headline.value]).toEqual([key, total, total]);
    expect(rows.map(({ values }) => values[0])).toEqual([total, null]);
  }
});

test('a food eaten twice is one source, and one without the figure is named apart', () => {
  const soup = eatenOf(40, { saltG: 1.5 }, { name: 'Soup' });
  const eaten = [eatenOf(9, { saltG: 1 }, { name: 'Pickles' }), soup, eatenOf(500), soup];

  expect(contributionsTo('saltG', [eatenDay(TODAY, eaten)])).toMatchObject({
    foods: [
      { helping: { name: 'Soup' }, times: 2, amount: 3, percent: 75 },
      { helping: { name: 'Pickles' }, times: 1, amount: 1, percent: 25 },
    ],
    unknownNames: ['Stew'],
  });
});

test.each([
  ['proteinG', '50 g to go', []],
  ['proteinG', '7.5 g to go', [eatenOf(500, { proteinG: 42.5 })]],
  ['proteinG', 'Reached', [eatenOf(500, { proteinG: 55 }), eatenOf(500)]],
  ['fatG', '27 g left', [eatenOf(500, { fatG: 20 })]],
  ['saltG', 'At the limit', [eatenOf(500, { saltG: 6.5 })]],
  ['saltG', '1.5 g over', [eatenOf(500, { saltG: 8 }), eatenOf(500)]],
  ['saltG', '–', [eatenOf(500, { saltG: 2 }), eatenOf(500)]],
])('what is left of %s reads "%s"', (key, expected, foods) => {
  const balance = dayBalance(key, eatenDay(TODAY, foods), eaterOf(), TODAY);

  expect(leftText(balance, translations.en).replace(/\s/g, ' ')).toBe(expected);
});
