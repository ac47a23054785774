// One day of six foods. Their figures are cited from 日本食品標準成分表（八訂）増補2023年, as it prints them.
import { weighedPortion } from '../../catalogue/catalogue-food';
import { asCounted } from '../../catalogue/sources/mext/as-counted';
import { parseFigure } from '../../catalogue/sources/mext/figure';
import { knownFigures, NUTRIENT_KEYS } from '../../src/core/nutrients/nutrients';
import { foodEntryOf, TODAY } from './examples';

const PRINTED = NUTRIENT_KEYS.filter((key) => key !== 'netCarbG' && key !== 'vegetablesG');

/** Grams eaten, food number and name, and then per 100 g the kcal and the `PRINTED` nutrients. */
const ROWS = {
  Rice: '300 01088 精白米 156 2.5 0.3 37.1 0 - 1.5 3 0.1 29 7 0.6 3 (0) (0) Tr 0.02 0.01 0.02 (0) (0)',
  Salmon:
    '100 10136 しろさけ 160 29.1 5.1 0.1 0.2 - (0) 19 0.6 440 35 0.7 24 14 39.0 1.4 0.17 0.26 0.57 6.0 1',
  Spinach:
    '100 06268 ほうれんそう 23 2.6 0.5 4.0 0 - 3.6 69 0.9 490 40 0.7 110 450 (0) 2.6 0.05 0.11 0.08 (0) 19',
  Milk: '200 13003 普通牛乳 61 3.3 3.8 4.8 0.1 - (0) 110 0.02 150 10 0.4 5 38 0.3 0.1 0.04 0.15 0.03 0.3 1',
  'Soy sauce':
    '10 17007 こいくちしょうゆ 76 7.7 0 7.9 14.5 2.1 (Tr) 29 1.7 390 65 0.9 33 0 (0) 0 0.05 0.17 0.17 0.1 0',
  Beer: '500 16006 <アルコール飲料類>ビール 39 0.3 0 3.1 0 3.7 0 3 Tr 34 7 Tr 7 0 0 0 0 0.02 0.05 0.1 0',
};

export const mextDayEntries = (date = TODAY) =>
  Object.entries(ROWS).map(([name, row]) => {
    const [grams, foodNumber, path, kcal, ...cells] = row.split(' ');
    const figures = knownFigures((key) => parseFigure(cells[PRINTED.indexOf(key)] ?? '-'));
    const per100g = asCounted(foodNumber, path, { kcal: Number(kcal), ...figures });
    const portion = { ...weighedPortion({}, 100, per100g), id: '100 g', label: '100 g' };

    return foodEntryOf(0, { date, name, portion, unit: 'gram', quantity: Number(grams) });
  });

/** 468 + 160 + 23 + 122 + 8 + 195 */
export const MEXT_DAY_KCAL = 976;

/** Worked out from the rows above without the app's code, and rounded as the app shows them. */
export const MEXT_DAY_TOTALS = {
  proteinG: 48.1, // 7.5 + 29.1 + 2.6 + 6.6 + 0.77 + 1.5
  fatG: 14.1, // 0.9 + 5.1 + 0.5 + 7.6
  carbG: 141.3, // 111.3 + 0.1 + 4 + 9.6 + 0.79 + 15.5
  saltG: 1.9, // 0.2 + 0.2 + 1.45
  alcoholG: 18.5, // The beer's, and not the soy sauce's
  fibreG: 8.1, // 4.5 + 3.6
  netCarbG: 133.2, // 141.29 − 8.1
  vegetablesG: 100, // The spinach
  calciumMg: 335, // 9 + 19 + 69 + 220 + 2.9 + 15
  ironMg: 2, // 0.3 + 0.6 + 0.9 + 0.04 + 0.17
  potassiumMg: 1526, // 87 + 440 + 490 + 300 + 39 + 170
  magnesiumMg: 158, // 21 + 35 + 40 + 20 + 6.5 + 35
  zincMg: 4.1, // 1.8 + 0.7 + 0.7 + 0.8 + 0.09
  folateUg: 191, // 9 + 24 + 110 + 10 + 3.3 + 35
  vitaminAUg: 540, // 14 + 450 + 76
  vitaminDUg: 39.6, // 39 + 0.6
  vitaminEMg: 4.2, // 1.4 + 2.6 + 0.2
  vitaminB1Mg: 0.37, // 0.06 + 0.17 + 0.05 + 0.08 + 0.005
  vitaminB2Mg: 0.82, // 0.03 + 0.26 + 0.11 + 0.3 + 0.017 + 0.1
  vitaminB6Mg: 1.04, // 0.06 + 0.57 + 0.08 + 0.06 + 0.017 + 0.25
  vitaminB12Ug: 7.1, // 6 + 0.6 + 0.01 + 0.5
  vitaminCMg: 22, // 1 + 19 + 2
};
