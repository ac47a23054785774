/** @jest-environment ./test/catalogue/environment.js */
import { countBy, groupBy, uniq } from 'es-toolkit';
import { findInputs } from '../../catalogue/build/inputs';
import { faultOfServing } from '../../catalogue/checks/plausibility';
import { foodsOfList } from '../../catalogue/sources/list/foods-of-list';
import { readList } from '../../catalogue/sources/list/read-list';
import { searchFoods } from '../../src/core/catalogue/store/foods';
import { foldWords } from '../../src/core/search/words/fold';
import { catalogueIn } from '../support/catalogue';
import { scratchDir } from './fixtures';

const { listFiles } = findInputs(scratchDir());

let foods;
beforeAll(async () => {
  foods = foodsOfList(await readList(listFiles));
});

const namesWhere = (isFaulty) => foods.filter(isFaulty).map((food) => food.name.ja);
const isDish = (food) => food.origin.publisher === 'recipe';

test('the list alone is enough for a diary', () => {
  const counts = countBy(foods, (food) => food.origin.publisher);

  expect(counts.mext).toBeGreaterThanOrEqual(800);
  expect(counts.recipe).toBeGreaterThanOrEqual(900);
  expect(counts.brand).toBeGreaterThanOrEqual(200);
});

describe('searching for its name and brand', () => {
  const TIMEOUT_MS = 180_000;

  let catalogue;
  beforeAll(async () => {
    catalogue = catalogueIn(await host.ownListBytes());
  }, TIMEOUT_MS);

  test.each(['ja', 'en'])(
    'puts each food first in %s',
    async (language) => {
      const missed = [];
      for (const { id, name, brand } of foods) {
        const query = `${brand?.name[language] ?? ''} ${name[language]}`;
        const [first] = await searchFoods(catalogue, query, { language });
        if (first?.id !== id) missed.push(`${query} finds ${first?.name}`);
      }

      expect(missed).toEqual([]);
    },
    TIMEOUT_MS,
  );
});

test('no two foods of one seller answer to the same word', () => {
  const claims = foods.flatMap(({ name, readings, spellings, brand }) => {
    const words = [name.ja, name.en, ...readings, ...spellings];
    const folded = uniq(words.map((word) => foldWords(word).join('')));
    return folded.map((word) => ({ word: `${brand?.name.ja} ${word}`, food: name.ja }));
  });
  const rivals = Object.values(groupBy(claims, ({ word }) => word))
    .filter((group) => group.length > 1)
    .map((group) => group.map(({ food }) => food));

  // Both are read かき.
  expect(rivals).toEqual([['柿', '牡蠣']]);
});

test('one food stands in for each product', () => {
  const products = foods.flatMap((food) =>
    uniq(food.products.map((name) => foldWords(name).join(''))),
  );

  expect(products.filter((name, at) => products.indexOf(name) !== at)).toEqual([]);
});

test('every brand is a known one, with an English name', () => {
  expect(namesWhere(({ brand }) => brand && !(brand.name.ja && brand.name.en))).toEqual([]);
});

test('every usual portion is one that a person could eat', () => {
  const isTooLarge = ({ portions: [usual] }) =>
    usual.kcal > 1200 || usual.grams > 900 || usual.saltG > 10;

  expect(namesWhere(isTooLarge)).toEqual([]);
});

test('no dish is richer than nuts or saltier than pickles', () => {
  const isTooDense = ({ kcal, saltG, grams }) => kcal / grams > 6.5 || saltG / grams > 0.04;

  expect(namesWhere((food) => isDish(food) && food.portions.some(isTooDense))).toEqual([]);
});

test("every portion's nutrients explain its energy", () => {
  expect(namesWhere(({ portions }) => portions.some((each) => faultOfServing(each)))).toEqual([]);
});

test("a food's portions have labels of their own, without the weight that the screen adds", () => {
  const isMislabelled = ({ portions }) =>
    ['ja', 'en'].some((language) => {
      const labels = portions.map(({ label }) => label[language]);
      return uniq(labels).length < labels.length || /\d\s*g\b/.test(labels.join());
    });

  expect(namesWhere(isMislabelled)).toEqual([]);
});
