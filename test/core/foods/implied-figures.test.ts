import { kcalHelping } from '../../../src/core/entries/bare-kcal';
import { amountIn } from '../../../src/core/entries/nutrient-total';
import { portionOfSet } from '../../../src/core/own-foods/food-set';
import { eatenOf } from '../../support/nutrition';

const pfc = (proteinG, fatG, carbG) => ({ proteinG, fatG, carbG });

test.each([
  ['alcoholG', 'ハンバーガー', 0, 259, pfc(13, 9.5, 30.3)],
  ['alcoholG', 'ハンバーグステーキ', 0, 594, {}],
  ['alcoholG', 'あさりの酒蒸し', 0, 60, pfc(6, 3, 2)],
  ['alcoholG', 'ノンアルコールビール', 0, 0, {}],
  ['alcoholG', 'ブレンドコーヒー', 0, 8, pfc(0.3, 0, 1.1)],
  ['alcoholG', '生ビール 中', null, 160, {}],
  ['alcoholG', 'House red wine', null, 125, {}],
  ['alcoholG', 'よなよな', null, 175, pfc(1.8, 0, 14)],
  ['vegetablesG', 'コカ・コーラ', 0, 140, pfc(0, 0, 35)],
  ['vegetablesG', 'カフェラテ', 0, 120, pfc(6, 6, 10)],
  ['vegetablesG', '野菜ジュース', null, 70, pfc(0, 0, 16)],
  ['vegetablesG', 'チョコレギサラダ', null, 90, pfc(2, 6, 7)],
  ['vegetablesG', 'ハンバーガー', null, 259, pfc(13, 9.5, 30.3)],
  ['saltG', '芋焼酎', 0, 146, {}],
  ['saltG', '南の山の天然水 550ml', 0, 0, {}],
  ['saltG', 'Whisky (double)', 0, 130, {}],
  ['saltG', '経口補水液', null, 10, {}],
  ['saltG', 'ラムチョップ', null, 200, {}],
  ['netCarbG', 'パン', 26.5, 160, { carbG: 30, fibreG: 3.5 }],
  ['fibreG', 'パン', 3.5, 160, { carbG: 30, netCarbG: 26.5 }],
  ['netCarbG', 'パン', null, 160, { carbG: 30 }],
  ['fibreG', 'サラダチキン', 0, 114, { carbG: 0 }],
  ['calciumMg', 'サラダチキン', null, 114, { carbG: 0 }],
])('%s, which %s does not give, is %p', (key, name, expected, kcal, figures) => {
  expect(amountIn(eatenOf(kcal, figures, { name }), key)).toBe(expected);
});

test.each([
  '獺祭',
  '黒霧島',
  'よなよな',
  '芋ロック',
  '黒牛',
  '知多ソーダ',
  'カルーアミルク',
  'Guinness',
  'Pinot Noir',
  'Long Island iced tea',
])('the alcohol of %s, which gives only its kcal, is unknown', (name) => {
  expect(amountIn(eatenOf(180, {}, { name }), 'alcoholG')).toBeNull();
});

test.each([
  '母のカレー',
  '炙りしめさば',
  '甘えび',
  'ばなな',
  'カフェラテ',
  'コーラ',
  'Ham sandwich',
])('%s, which gives only its kcal, has no alcohol', (name) => {
  expect(amountIn(eatenOf(180, {}, { name }), 'alcoholG')).toBe(0);
});

test('bare kcal may have been drink, whatever they are called', () => {
  expect(amountIn(kcalHelping(1200, '忘年会', ''), 'alcoholG')).toBeNull();
});

test("a home dish loses its sake's alcohol and keeps its fibre, and a cocktail keeps its alcohol", () => {
  const dishOf = (...helpings) => portionOfSet({ servings: 2, helpings }, '');
  const sake = eatenOf(32, { alcoholG: 3.6 }, { name: '日本酒' });

  expect(dishOf(eatenOf(500, { fibreG: 8 }), sake)).toMatchObject({ alcoholG: 0, fibreG: 4 });
  expect(dishOf(eatenOf(20, pfc(0, 0, 5)), sake).alcoholG).toBe(1.8);
});
