/** @jest-environment ./test/catalogue/environment.js */
import { kcalOf } from '../../../src/core/foods/serving';
import { readIngredients, readMeal } from '../../../src/core/meals/store/read-meal';
import { TIER } from '../../../src/core/search/ranking/rank';
import { catalogueFood, catalogueOf } from '../../support/catalogue';
import { pantryOf } from '../../support/pantry';
import { product, sized } from '../../support/shopper';
import { onboardedDiary } from '../../support/sqlite';

const catalogue = catalogueOf([
  catalogueFood('mext:1', 'カレー', { portions: [sized('1皿', 660, { grams: 490 })] }),
  catalogueFood('mext:2', '酢豚', { portions: [sized('1皿', 470, { grams: 270 })] }),
  product('off:1', 'ほしぞらカレー', [sized('1皿分', 100, { grams: 20 })]),
  product('off:2', '黒酢酢豚', [sized('1食分', 230, { grams: 160 })], { tier: TIER.product }),
  product('off:3', 'ふわふわサンド', [sized('1個', 150), sized('1パック（2個）', 300)]),
  product('off:4', 'ポロン', [sized('1粒（10 ml）', 30), sized('1箱', 180)]),
  product('off:5', '星クッキー', [sized('1枚', 50), sized('1箱', 400)]),
  product('off:6', 'キラキラレモンゼリー', [sized('1袋', 110)]),
]);

async function shown(text, read = readMeal) {
  const pantry = await pantryOf(await onboardedDiary(), catalogue);
  const { items } = await read(pantry, { text, servingLabel: '1食' });
  return items.map(({ matches: [match] }) => kcalOf(match.helping) + (match.doubt ? '?' : ''));
}

test.each([
  ['ふわふわサンド', '300'],
  ['ふわふわサンド 半分', '150'],
  ['ふわふわサンド 1個', '300?'],
  ['ポロン', '180'],
  ['ポロン 1粒', '30'],
  ['ポロン 3個', '90'],
  ['星クッキー', '50'],
])('a pack is the usual amount only if it is eaten at once: %s is %s kcal', async (text, kcal) => {
  expect(await shown(text)).toEqual([kcal]);
});

test.each([
  ['ほしぞらカレー', '660?'],
  ['ほしぞらカレー 1皿', '660?'],
  ['ほしぞらカレー 40g', '200'],
  ['黒酢酢豚', '470'],
  ['キラキラレモン', '110?'],
  ['キラキラレモンゼリー', '110'],
])('a packet is not taken for what it is named after: %s is %s kcal', async (text, kcal) => {
  expect(await shown(text)).toEqual([kcal]);
});

test('a recipe means the roux itself', async () => {
  expect(await shown('ほしぞらカレー', readIngredients)).toEqual(['100']);
});
