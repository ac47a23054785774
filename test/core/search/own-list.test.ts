/** @jest-environment ./test/catalogue/environment.js */
import fc from 'fast-check';
import { parse } from 'yaml';
import { foodsById, searchFoods, stapleFoods } from '../../../src/core/catalogue/store/foods';
import { catalogueIn } from '../../support/catalogue';
import { projectText } from '../../support/project-text';

let catalogue;
beforeAll(async () => {
  catalogue = catalogueIn(await host.ownListBytes());
});

const search = (query, options = {}) =>
  searchFoods(catalogue, query, { language: 'ja', ...options });
const namesFor = async (query, options = {}) =>
  (await search(query, options)).map((food) => food.name);

describe('searching the own list', () => {
  test.each([
    ['ja', 'ごはん', '茶碗1杯'],
    ['en', 'Rice', '1 bowl'],
  ])('ゴハン finds a bowl of rice in %s', async (language, name, label) => {
    const [first] = await search('ゴハン', { language });

    expect(first).toMatchObject({
      id: 'mext:01088',
      name,
      source: 'bundled',
      origin: { publisher: 'mext' },
    });
    expect(first.portions[0]).toMatchObject({ label, grams: 150, kcal: 234 });
  });

  test('hiragana, katakana and half-width give the same list', async () => {
    const names = await namesFor('らーめん');

    expect(names).toEqual(expect.arrayContaining(['醤油ラーメン', 'カップラーメン']));
    expect(await namesFor('ラーメン')).toEqual(names);
    expect(await namesFor('ﾗｰﾒﾝ')).toEqual(names);
  });

  test.each([
    ['the plain food', 'ばなな', 'バナナ'],
    ['a reading', 'ぎゅうどん', '牛丼'],
    ['the middle of a compound', 'かけごは', '卵かけごはん'],
    ['words in another order', 'ラーメン 味噌', '味噌ラーメン'],
    ['words run together in another order', 'ラーメン味噌', '味噌ラーメン'],
    ['an added particle', '鮭のおにぎり', '鮭おにぎり'],
    ['a dropped particle', '鶏唐揚げ', '鶏の唐揚げ'],
    ['another mix of kanji and kana', '焼ソバ', '焼きそば'],
    ['a half-typed word', 'はんば', 'ハンバーグ'],
    ['half of a sound', 'すぱげっ', 'スパゲッティ'],
    ['one letter', 'ご', 'ごはん'],
    ['a letter that is not converted yet', 'ごはｎ', 'ごはん'],
    ['an amount', 'バナナ1本', 'バナナ'],
    ['an honorific', 'お豆腐', '絹ごし豆腐'],
    ['English', 'soup miso', 'みそ汁'],
    ['romaji', 'tamagoyaki', '卵焼き'],
    ['a name that sounds alike', 'カルボナラ', 'カルボナーラ'],
    ['a slip', 'brocoli', 'ブロッコリー'],
    ['an unknown word', 'ぬぬぬ バナナ', 'バナナ'],
    ['an unknown beginning', '祖母の肉じゃが', '肉じゃが'],
  ])('finds %s: %s', async (_, query, name) => {
    expect((await namesFor(query))[0].split('（')[0]).toBe(name);
  });

  test("a product's name does not describe the food that stands in for it", async () => {
    expect(await namesFor('きのこの山')).toContain('チョコがけビスケット');
    expect(await namesFor('マーチ')).not.toContain('チョコがけビスケット');
    expect(await namesFor('ピノノワール')).not.toContain('ひとくちチョコアイス');
  });

  test.each([
    ['牛丼 (', '牛丼'],
    ['"', ''],
    ['100%', '100'],
    ['a*', 'a'],
    ['NOT', 'not'],
    ['rice OR egg', 'rice or egg'],
  ])('%s is plain text', async (query, plain) => {
    expect(await search(query)).toEqual(await search(plain));
  });

  test('finds nothing for a blank, an unknown word or a pasted page', async () => {
    for (const query of ['', ' 　', 'ぬぬぬぬ', '今日は鮭の塩焼きを食べた。'.repeat(100_000)]) {
      expect(await search(query)).toEqual([]);
    }
  });

  test('answers any text with up to 50 different foods', async () => {
    const texts = fc.oneof(
      fc.string(),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'のとおんかしー鮭丼 n1_'), maxLength: 5 }),
    );
    const property = fc.asyncProperty(texts, async (query) => {
      const ids = (await search(query)).map((food) => food.id);
      return ids.length <= 50 && new Set(ids).size === ids.length;
    });
    await fc.assert(property, { seed: 20270107, numRuns: 300 });
  });
});

describe('model-labelled queries', () => {
  const labelled = parse(projectText('test/catalogue/queries.yaml'));

  test.each(Object.keys(labelled))('%s: the right food comes first', async (kind) => {
    const language = kind.startsWith('English') ? 'en' : 'ja';
    const misses = {};

    for (const [query, pattern] of Object.entries(labelled[kind])) {
      const [first = ''] = await namesFor(query, { language });
      const isRight = new RegExp(`(${pattern ?? query})($|（| \\()`, 'i').test(first);
      if (!isRight) misses[query] = first;
    }
    expect(misses).toEqual({});
  });
});

test('foods are fetched in the order of their ids, without the unknown ones', async () => {
  const foods = await foodsById(catalogue, ['dish:gyudon', 'gone', 'mext:01088'], 'en');

  expect(foods).toMatchObject([
    { name: 'Beef bowl', origin: { publisher: 'recipe' } },
    { name: 'Rice' },
  ]);
  expect(await foodsById(catalogue, [], 'en')).toEqual([]);
});

test('the staples are a short list that starts with rice', async () => {
  const names = (await stapleFoods(catalogue, 'ja')).map((food) => food.name);

  expect(names[0]).toBe('ごはん');
  expect(names).toContain('みそ汁');
  expect(names.length).toBeLessThanOrEqual(20);
});
