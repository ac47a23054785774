import { csvHeader, csvRows } from '../../../src/core/export/csv';
import { exportWords } from '../../../src/i18n/export-text';
import { translations } from '../../../src/i18n/translations';
import { foodEntryOf, portionOf } from '../../support/examples';

const RELEASED_COLUMNS = 21;
const released = (line) => line.replace('\r\n', '').split(',').slice(0, RELEASED_COLUMNS).join(',');

test.each([
  [
    'en',
    'Date,Time,Period,Colour group,Food,Brand,Calories (kcal),Protein (g),Fat (g),Carbohydrate (g),Salt (g),Amount,Unit,Portion,Portion weight (g),Calories per portion (kcal),Protein per portion (g),Fat per portion (g),Carbohydrate per portion (g),Salt per portion (g),Period range',
    '2027-01-07,12:00,Lunch,,Stew,,351,5.6,,83.5,0,1.5,portion,1 serving,150,234,3.75,,55.65,0,11:00-13:59',
  ],
  [
    'ja',
    '日付,時刻,時間帯,カラーグループ,食品名,ブランド,カロリー(kcal),たんぱく質(g),脂質(g),炭水化物(g),食塩相当量(g),数量,単位,1食分,1食分の重さ(g),1食分のカロリー(kcal),1食分のたんぱく質(g),1食分の脂質(g),1食分の炭水化物(g),1食分の食塩相当量(g),時間帯の範囲',
    '2027-01-07,12:00,昼食,,Stew,,351,5.6,,83.5,0,1.5,食分,1 serving,150,234,3.75,,55.65,0,11:00-13:59',
  ],
])('the released columns of food keep their places in %s', (language, header, row) => {
  const words = exportWords(translations[language]);
  const periods = [{ id: 2, meal: 'lunch', name: null, startMin: 660, endMin: 839 }];
  const portion = portionOf(234, { grams: 150, proteinG: 3.75, carbG: 55.65, saltG: 0 });
  const entry = foodEntryOf(0, { periodId: 2, portion, quantity: 1.5 });

  expect(released(csvHeader('food', words))).toBe(`\uFEFF${header}`);
  expect(released(csvRows('food', [entry], { periods, groups: [], words }))).toBe(row);
});
