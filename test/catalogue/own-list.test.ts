/** @jest-environment ./test/catalogue/environment.js */
import { findInputs } from '../../catalogue/inputs';
import { foodsOfList } from '../../catalogue/list/foods-of-list';
import { readList } from '../../catalogue/list/read-list';
import { built, scratchDir } from './fixtures';

const { listFiles } = findInputs(scratchDir());
const ownFoods = async () => foodsOfList(await readList(listFiles));

test.each(['ja', 'en'])('every food is the first result for its name in %s', async (language) => {
  const { namesFor } = await built(listFiles);
  const names = (await ownFoods()).map((food) => food.name[language]);
  const results = await Promise.all(names.map((name) => namesFor(name, { language })));

  expect(results.map(([first]) => first)).toEqual(names);
});

test('every usual portion is one that a person could eat', async () => {
  const isTooLarge = ({ portions: [usual] }) => usual.kcal > 1200 || usual.grams > 900;

  expect((await ownFoods()).filter(isTooLarge)).toEqual([]);
});

test('no label repeats the weight that the screen adds', async () => {
  const portions = (await ownFoods()).flatMap((food) => food.portions);

  expect(portions.filter(({ label }) => /\d\s*g\b/.test(`${label.ja} ${label.en}`))).toEqual([]);
});
