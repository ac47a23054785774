import { bareHelping } from '../../../src/core/entries/food-entry';
import { readFoodEntries, saveFoodEntries } from '../../../src/core/entries/food-entry-store';
import {
  completeHelpings,
  readCompletedEdition,
} from '../../../src/core/nutrition/completion-store';
import { readFoodSets, saveFoodSet } from '../../../src/core/own-foods/store/food-sets';
import { DIARY_RANGE } from '../../../src/core/time/dates';
import { catalogueFood, catalogueOf } from '../../support/catalogue';
import { eatenOf } from '../../support/nutrition';
import { onboardedDiary } from '../../support/sqlite';

const BOWL = { label: { ja: '茶碗1杯' }, grams: 150, kcal: 234, proteinG: 3.75, fibreG: 2.25 };
const catalogue = () => catalogueOf([catalogueFood('mext:01088', 'ごはん', { portions: [BOWL] })]);
const riceOf = (kcal, figures, foodId = 'mext:01088') => eatenOf(kcal, figures, { foodId });

test.each([
  [
    'the same portion under another label',
    riceOf(234, { grams: 150, proteinG: 3.75 }),
    { fibreG: 2.25 },
  ],
  ['a weight that is offered no more', riceOf(312, { grams: 200, proteinG: 5 }), { fibreG: 3 }],
  ['a food whose kcal have changed', riceOf(252, { grams: 150, proteinG: 3.75 }), {}],
  ['a food whose protein has changed', riceOf(234, { grams: 150, proteinG: 4.2 }), {}],
  ['a figure of its own', riceOf(234, { grams: 150, proteinG: 3.75, fibreG: 0.5 }), {}],
  ['a food that is gone', riceOf(234, { grams: 150, proteinG: 3.75 }, 'mext:99999'), {}],
])(
  'an earlier entry of %s keeps its figures, and gains only what is certain',
  async (_, entry, gained) => {
    const diary = await onboardedDiary();
    const [id] = await saveFoodEntries(diary, [entry]);
    await completeHelpings(diary, catalogue(), 'second');

    expect(await readFoodEntries(diary, DIARY_RANGE)).toEqual([
      { ...entry, id, portion: { ...entry.portion, ...gained } },
    ]);
  },
);

test('a home dish gains them through its ingredients, and so do its entries', async () => {
  const diary = await onboardedDiary();
  const helpings = [bareHelping(riceOf(234, { grams: 150, proteinG: 3.75 }))];
  const setId = await saveFoodSet(diary, { name: 'Porridge', servings: 3, helpings });
  await saveFoodEntries(diary, [riceOf(78, { proteinG: 1.25 }, `set:${setId}`)]);
  expect(await readCompletedEdition(diary)).toBeNull();

  await completeHelpings(diary, catalogue(), 'second');

  expect((await readFoodSets(diary))[0].helpings[0].portion.fibreG).toBe(2.25);
  expect((await readFoodEntries(diary, DIARY_RANGE))[0].portion.fibreG).toBe(0.75);
  expect(await readCompletedEdition(diary)).toBe('second');
});
