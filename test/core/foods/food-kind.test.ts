import layout from '../../../assets/food-pictures/sheet.json';
import { foodKindOf } from '../../../src/core/foods/kinds/food-kind';
import words from '../../../src/core/foods/kinds/words.json';

test.each([
  ['ごはん', 'rice'],
  ['豆腐の味噌汁', 'soup'],
  ['カツカレー', 'curry'],
  ['カレーパン', 'bun'],
  ['ﾊﾟﾝｹｰｷ', 'pancake'],
  ['らーめん', 'ramen'],
  ['おにぎり 鮭', 'riceBall'],
  ['ポテトチップス のりしお', 'snack'],
  ['さばの塩焼き', 'fish'],
  ['さばの味噌煮', 'fish'],
  ['スライスチーズ', 'cheese'],
  ['スパイシーチキン', 'chicken'],
  ['すいか', 'melon'],
  ['とんかつソース', 'seasoning'],
  ['プロテイン チーズケーキ味', 'shake'],
  ['ハンバーグ（ライス・みそ汁付き）', 'patty'],
  ['Strawberries', 'berry'],
  ['Chocolate Chip COOKIES', 'cookie'],
  ['Salmon with rice', 'fish'],
  ['Soup, tomato', 'soup'],
  ['Pineapple', 'pineapple'],
  ['Crème brûlée', 'pudding'],
  ['Pizza sauce', 'seasoning'],
  ['Steak', 'meat'],
  ['飲み会', 'plate'],
  ['(', 'plate'],
  ['', 'plate'],
])('“%s” is pictured as %s', (name, kind) => expect(foodKindOf(name)).toBe(kind));

test('a brand tells only where the name does not', () => {
  expect(foodKindOf('つぶ', 'はま寿司')).toBe('sushi');
  expect(foodKindOf('ミルク', 'モスバーガー')).toBe('milk');
});

test('each word leads to the kind that lists it', () => {
  const astray = [words.dishes, words.ingredients]
    .flatMap(Object.entries)
    .flatMap(([kind, list]) => list.split(', ').filter((word) => foodKindOf(word) !== kind));

  expect(astray).toEqual([]);
});

test('the sheet has a picture of each kind, and no other', () => {
  const kinds = Object.keys({ plate: '', ...words.dishes, ...words.ingredients });

  expect(Object.keys(layout.places)).toEqual(kinds.sort());
});
