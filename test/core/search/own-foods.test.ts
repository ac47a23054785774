import { searchOwnFoods } from '../../../src/core/search/own-foods';

const own = (name, reading = '', brand = null) => ({ food: { name, brand }, reading });

const foods = [
  own('バナナケーキ'),
  own('祖母の煮豆', 'そぼのにまめ'),
  own('特製牛丼'),
  own('Protein Bar'),
  own('バナナ'),
  own('アボカドディップ', '', 'ほげ堂'),
];

const namesFor = (query) => searchOwnFoods(foods, query).map(({ food }) => food.name);

test('a blank query keeps every food in its place', () => {
  expect(searchOwnFoods(foods, ' 　')).toEqual(foods);
});

test.each([
  ['ﾊﾞﾅﾅ', ['バナナ', 'バナナケーキ']],
  ['ケーキバナナ', ['バナナケーキ']],
  ['ソボ', ['祖母の煮豆']],
  ['ぎゅうどん', ['特製牛丼']],
  ['gyuudon', ['特製牛丼']],
  ['ほげ堂アボガド', ['アボカドディップ']],
  ['bar prot', ['Protein Bar']],
  ['proteinbar', ['Protein Bar']],
  ['tein', []],
  ['"', []],
])('%s finds %j', (query, names) => {
  expect(namesFor(query)).toEqual(names);
});
