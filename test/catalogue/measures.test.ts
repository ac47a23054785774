import { withChainsRice } from '../../catalogue/measures/chain-rice';
import { withPieces } from '../../catalogue/measures/pieces';

const sold = (kind, name, portion) => ({
  name: { ja: name },
  brand: { kind, name: { ja: 'テスト' } },
  portions: [portion],
});

test.each([
  ['ポッキー', '1袋', ['1袋 150', '1本（目安） 10.5', '1箱（目安） 300']],
  ['ポッキー', '1本', ['1本 150']],
  ['ポッキー アイス', '1袋', ['1袋 150']],
  ['プレッツェル', '1袋', ['1袋 150']],
])('%s, labelled by %s, comes as %j', (name, label, expected) => {
  const { portions } = withPieces(
    sold('maker', name, { label: { ja: label }, grams: 30, kcal: 150 }),
  );

  expect(portions.map((each) => `${each.label.ja} ${each.kcal}`)).toEqual(expected);
});

test.each([
  ['牛丼', 88, 312],
  ['ミニ牛丼', 50, undefined],
  ['うどん定食', 150, undefined],
  ['きつねうどん', 88, undefined],
])('a chain’s %s with %d g of carbohydrate has rice of %s kcal', (name, carbG, kcal) => {
  const [, dish] = withChainsRice([
    sold('chain', 'ライス', { label: {}, grams: null, kcal: 312, carbG: 74.2 }),
    sold('chain', name, { label: {}, grams: null, kcal: 600, carbG }),
  ]);

  expect(dish.parts?.rice.kcal).toBe(kcal);
});
