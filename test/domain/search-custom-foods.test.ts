import { searchCustomFoods } from '../../src/domain/search/custom-foods';

const foods = [
  { name: 'バナナケーキ', reading: '' },
  { name: '祖母の煮豆', reading: 'そぼのにまめ' },
  { name: '特製牛丼', reading: '' },
  { name: 'Protein Bar', reading: '' },
  { name: 'バナナ', reading: '' },
].map((food, id) => ({ id, ...food }));

const namesFor = (query) => searchCustomFoods(foods, query).map((food) => food.name);

test('a blank query keeps every food in its place', () => {
  expect(searchCustomFoods(foods, ' 　')).toEqual(foods);
});

test.each([
  ['ﾊﾞﾅﾅ', ['バナナ', 'バナナケーキ']],
  ['ケーキバナナ', ['バナナケーキ']],
  ['ソボ', ['祖母の煮豆']],
  ['ぎゅうどん', ['特製牛丼']],
  ['bar prot', ['Protein Bar']],
  ['proteinbar', ['Protein Bar']],
  ['tein', []],
  ['"', []],
])('%s finds %j', (query, names) => {
  expect(namesFor(query)).toEqual(names);
});
