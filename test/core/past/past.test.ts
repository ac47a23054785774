import fc from 'fast-check';
import { saveFoodEntry } from '../../../src/core/entries/food-entry-store';
import { saveMemoNote } from '../../../src/core/memos/memo-store';
import { saveCustomFood } from '../../../src/core/own-foods/store/custom-foods';
import { addDays } from '../../../src/core/time/dates';
import { foodEntryOf, portionOf, TODAY } from '../../support/examples';
import { foundIn, searchIn } from '../../support/past';
import { onboardedDiary } from '../../support/sqlite';

let diary;

beforeEach(async () => {
  diary = await onboardedDiary();
});

const log = (name, rest?) => saveFoodEntry(diary, foodEntryOf(100, { name, ...rest }));
const note = (text, date = TODAY, icons = []) => saveMemoNote(diary, { date, text, icons });

const search = (text, rest?) => searchIn(diary, text, rest);
const found = (text, rest?) => foundIn(diary, text, rest);

test.each([
  ['らーめん', '味噌ラーメン'],
  ['ﾗｰﾒﾝ', '味噌ラーメン'],
  ['ラーメン みそ', '味噌ラーメン'],
  ['からあげ', '鶏の唐揚げ'],
  ['から揚げ', '鶏の唐揚げ'],
  ['唐揚げ', 'カラアゲ弁当'],
  ['とりのからあげていしょくをたべた', '鶏の唐揚げ定食をたべた'],
  ['みみみみみみみみみみみみ', '実み身みみ実実み身みみ身'],
  ['ぎゅうd', '牛丼'],
  ['EGGS', 'Boiled egg'],
  ['headache', 'Headaches'],
  ['headaches', 'A headache'],
  ['shoe', 'New shoes'],
  ['shoes', 'One shoe'],
  ['movie', 'Two movies'],
  ['movies', 'A movie'],
  ['party', 'Two parties'],
  ['parties', 'A party'],
  ['glasses', 'A glass'],
  ['creme', 'Crème brûlée'],
])('%s finds %s, as a food with no id and in a memo', async (query, text) => {
  await log(text);
  await log('Water');
  await note(`Today: ${text}!`);

  expect(await found(query)).toEqual([`Today: ${text}!`, text]);
});

test('a food is found by the catalogue’s words, its own reading, its brand, or in pieces', async () => {
  const own = { name: '祖母の一皿', reading: 'ソボノヒトサラ', portion: portionOf(100) };
  await log(own.name, { foodId: `custom:${await saveCustomFood(diary, own)}` });
  await log('筑前煮', { foodId: 'list:stew' });
  await log('味噌ラーメン', { brand: 'チェーンA' });

  expect(await found('そぼの')).toEqual(['祖母の一皿']);
  expect(await found('ガメニ')).toEqual(['筑前煮']);
  expect(await found('ちぇーん')).toEqual(['味噌ラーメン']);
  expect(await found('ラーメン味噌')).toEqual(['味噌ラーメン']);
});

test.each([
  ['(', ['牛丼（並）']],
  ['牛丼 (', ['牛丼（並）']],
  ['"', ['6" sub']],
  ['100%', ['100% juice']],
  ['a*', ['Grade A* beef']],
  ['NOT', ['Not cola']],
  ['🍰', ['🍰']],
  ['_', []],
  ['rice', []],
  ['', []],
])('%j is plain text', async (query, expected) => {
  const names = [
    '牛丼（並）',
    '牛丼',
    '6" sub',
    '100% juice',
    '1000 island',
    'Grade A* beef',
    'Apple',
  ];
  for (const name of [...names, 'Not cola', '🍰', 'Half-price bun']) await log(name);

  expect(await found(query)).toEqual(expected);
});

test('whatever was written is found by typing it', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 1 }), async (text) => {
      fc.pre(text.trim() !== '' && !text.includes('\0'));
      await note(text);

      expect(await found(text)).toEqual([text.trim()]);
    }),
  ));

test('results come newest first, are all counted, and can be narrowed to dates', async () => {
  for (const daysAgo of [400, 0, 30])
    await log(`Tea ${daysAgo}`, { date: addDays(TODAY, -daysAgo) });
  await log('Tea at night', { timeMin: 1300 });
  await note('Tea party', addDays(TODAY, -30));
  await note('More tea', addDays(TODAY, -500));
  const all = ['Tea at night', 'Tea 0', 'Tea party', 'Tea 30', 'Tea 400', 'More tea'];

  for (const limit of [1, 3, 50]) {
    expect(await found('tea', { limit })).toEqual(all.slice(0, limit));
    expect((await search('tea', { limit })).groups[0].count).toBe(6);
  }

  const range = { from: addDays(TODAY, -400), to: addDays(TODAY, -30) };
  expect(await found('tea', { range })).toEqual(['Tea party', 'Tea 30', 'Tea 400']);
  expect(await search('night', { range })).toBeNull();
});

test('a plural is not cut down to the start of other words', async () => {
  await note('Went shopping');

  expect(await found('shoes')).toEqual([]);
});

test('what is named comes first, however old, and then what is related', async () => {
  await log('みそ汁', { foodId: 'list:soup' });
  await log('コーヒー', { foodId: 'list:coffee' });
  await log('冷奴', { foodId: 'list:hiyayakko', date: addDays(TODAY, -1) });
  for (const name of ['麻婆豆腐', 'のどあめ']) await log(name, { date: addDays(TODAY, -90) });

  expect(await found('豆腐')).toEqual(['麻婆豆腐', '冷奴', 'みそ汁']);
  expect(await found('豆腐', { limit: 2 })).toEqual(['麻婆豆腐', '冷奴']);
  expect((await search('豆腐')).groups.map(({ closeness }) => closeness)).toEqual([
    'named',
    'related',
    'otherName',
  ]);
  expect(await found('あめ')).toEqual(['のどあめ', 'コーヒー']);
});

test('a match outside the dates hides no looser one inside them', async () => {
  await note('Great ramen', addDays(TODAY, -90));
  await log('ラーメン');

  expect(await found('ramen', { range: { from: TODAY, to: TODAY } })).toEqual(['ラーメン']);
});

test('an icon’s whole name finds only that icon', async () => {
  await note('', TODAY, ['workout']);
  expect(await found('#Work')).toEqual([]);

  await note('', addDays(TODAY, -1), ['work']);
  expect(await found('#Work')).toEqual(['#Work']);
  expect(await found('#wor')).toEqual(['#Workout', '#Work']);
});
