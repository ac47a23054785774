/** @jest-environment ./test/catalogue/environment.js */
import { kcalOf } from '../../../src/core/foods/serving';
import { readMeal } from '../../../src/core/meals/store/read-meal';
import { catalogueFood, catalogueOf } from '../../support/catalogue';
import { pantryOf } from '../../support/pantry';
import { brandOf, product, sized } from '../../support/shopper';
import { onboardedDiary } from '../../support/sqlite';

const plain = (id, name, label, kcal) =>
  catalogueFood(`mext:${id}`, name, { portions: [sized(label, kcal, { grams: 100 })] });

const atDiner = { brand: brandOf('Stardiner', 'chain') };

const catalogue = catalogueOf([
  plain(1, '鶏むね（皮なし）', '1人前', 105),
  plain(2, '鶏むね（皮つき）', '1人前', 133),
  plain(3, 'ごはん', '茶碗1杯', 234),
  plain(4, '五目ごはん', '茶碗1杯', 269),
  plain(5, 'ヨーグルト（無糖）', '1食', 56),
  plain(6, 'ほたるいか（ゆで）', '1食分', 36),
  plain(7, 'もずく', '1食分', 5),
  plain(8, 'カマンベール', '1切れ', 55),
  catalogueFood('mext:9', 'Ginger cookie', {
    portions: [sized('1 medium bar', 190, { grams: 38 }), sized('1 medium', 150, { grams: 30 })],
  }),
  product('off:1', 'Diet Cola', [sized('1 serving', 0)], atDiner),
  product('off:2', 'Cola Original Taste', [sized('1 serving', 200)], atDiner),
  product('off:3', 'Light Lemonade', [sized('1 serving', 10)], atDiner),
  product('off:4', '流星ビール 糖質ゼロ', [sized('1缶', 100)]),
  product('off:5', 'まきば100 チーズ', [sized('1個', 64)]),
  product('off:6', 'まきば100 カマンベール', [sized('1切れ', 50)]),
  product('off:7', '月夜ミルク 脂肪0 ココア', [sized('1本', 70)]),
  product('off:8', 'ホシコス', [sized('1個', 95)], { lines: ['ホシコス'] }),
  product('off:9', 'ホシコス カマンベールヨーグルト', [sized('1個', 87)], { lines: ['ホシコス'] }),
]);

async function shown(text) {
  const pantry = await pantryOf(await onboardedDiary(), catalogue);
  const { items } = await readMeal(pantry, { text, servingLabel: '1食' });
  return items.map(({ matches: [match] }) => kcalOf(match.helping) + (match.doubt ? '?' : ''));
}

test.each([
  ['stardiner cola', '200'],
  ['stardiner diet cola', '0'],
  ['stardiner lemonade', '10?'],
  ['ほし製菓 流星ビール', '100?'],
  ['ほし製菓 流星ビール 糖質ゼロ', '100'],
  ['ヨーグルト', '56'],
  ['ほし製菓 月夜ミルク 脂肪0', '70'],
  ['鶏むね 皮', '133'],
  ['鶏むね 皮なし', '105'],
])('a claim that was not typed is not taken unasked: %s is %s kcal', async (text, kcal) => {
  expect(await shown(text)).toEqual([kcal]);
});

test.each([
  ['ホタルイカ 10杯', '36?'],
  ['ホタルイカ 2杯', '36?'],
  ['もずく 2杯', '10'],
  ['もずく 10杯', '50?'],
  ['2 ginger cookies', '300'],
])('a count is of the thing that was named: %s is %s kcal', async (text, kcal) => {
  expect(await shown(text)).toEqual([kcal]);
});

test.each([
  ['まきば100 カマンベール', ['50']],
  ['まきば100 カマンベール 2切れ', ['100']],
  ['ごはん150 カマンベール', ['351', '55']],
])('a number in a name does not divide the text: %s', async (text, kcals) => {
  expect(await shown(text)).toEqual(kcals);
});

test('three names that start with a line are one of its products, if it has them all', async () => {
  expect(await shown('ホシコス ヨーグルト カマンベール')).toEqual(['87']);
  expect(await shown('ホシコス もずく ごはん')).toEqual(['95', '5', '234']);
});

test('an unknown dish is the longest name that it ends with', async () => {
  expect(await shown('とり五目ごはん')).toEqual(['269']);
});
