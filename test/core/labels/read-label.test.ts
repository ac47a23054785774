import fc from 'fast-check';
import { doubtAbout } from '../../../src/core/labels/doubts';
import { labelAndWeight } from '../../../src/core/labels/measure';
import { readLabel } from '../../../src/core/labels/read-label';

const CRISPS = {
  basis: { label: '1袋', grams: 60 },
  kcal: 336,
  figures: { proteinG: 3.1, fatG: 21.6, carbG: 32.3, saltG: 0.5 },
};

test.each(
  Object.entries({
    'row by row':
      '栄養成分表示 1袋(60g)当たり\nエネルギー 336kcal\nたんぱく質 3.1g\n脂質 21.6g\n炭水化物 32.3g\n食塩相当量 0.5g',
    'with each cell on a line':
      '栄養成分表示\n1袋60gあたり\n熱量\n336\nkcal\nたんぱく質\n3.1 g\n脂質\n21.6 g\n炭水化物\n32.3 g\n食塩相当量\n0.5 g',
    'column by column':
      '栄養成分表示（1袋60g当り）\nエネルギー\nたんぱく質\n脂質\n－飽和脂肪酸\n炭水化物\n食塩相当量\n336kcal\n3.1g\n21.6g\n7.2g\n32.3g\n0.5g',
    'in two blocks':
      '1袋(60g)当たり\nエネルギー たんぱく質 脂質\n336kcal 3.1g 21.6g\n炭水化物 食塩相当量\n32.3g 0.5g',
    'with its figures a line late':
      '1袋(60g)当たり\n熱量\nたんぱく質\n336kcal\n脂質\n3.1g\n炭水化物\n21.6g\n食塩相当量\n32.3g\n0.5g',
    'as a sentence that breaks anywhere':
      '【栄養成分表示】１袋（標準６０ｇ）当たり：熱量３３６ｋｃａｌ、たんぱ\nく質３．１ｇ、脂質２１．６ｇ、炭水\n化物３２．３ｇ、食塩相当量０．５ｇ（推定値）',
    'with the units in its headings':
      '栄養成分表示 1袋(60g)\nエネルギー(kcal) たんぱく質(g) 脂質(g) 炭水化物(g) 食塩相当量(g)\n336 3.1 21.6 32.3 0.5',
    misread:
      '栄養成分表示 1袋(6Og)当たり\n工ネルギ一 336kcaI\nたんばく質 3. 1g\n脂 質 21,6g\n炭 水 化 物 32・3g\n食塩相当量 O.5g',
    'among the rest of the packet':
      '名称 ポテトチップス\n原材料名 じゃがいも、植物油、食塩/ビタミンC\n内容量 60g\n賞味期限 2027.05\n栄養成分表示 1袋当たり\nエネルギー 336kcal\nたんぱく質 3.1g\n脂質 21.6g\n炭水化物 32.3g\n食塩相当量 0.5g\nお客様相談室 0120-00-0000\n4901234567894',
    'beside 100 g, by rows':
      '100g当たり 1袋(60g)当たり\nエネルギー 560kcal 336kcal\nたんぱく質 5.2g 3.1g\n脂質 36g 21.6g\n炭水化物 53.8g 32.3g\n食塩相当量 0.8g 0.5g',
    'beside 100 g, by columns':
      'エネルギー\nたんぱく質\n脂質\n炭水化物\n食塩相当量\n100g当たり\n560kcal\n5.2g\n36g\n53.8g\n0.8g\n1袋(60g)当たり\n336kcal\n3.1g\n21.6g\n32.3g\n0.5g',
    'above its basis':
      'エネルギー 336kcal たんぱく質 3.1g 脂質 21.6g\n炭水化物 32.3g 食塩相当量 0.5g\n※1袋当たり(60g)',
  }),
)('a label is read %s', (_, text) => {
  expect(readLabel(text)).toEqual({ ...CRISPS, name: '', workings: [] });
});

test.each([
  ['100g当たり 熱量 1,020kJ', { basis: { label: '100 g', grams: 100 }, kcal: 243.8 }],
  ['(100mlあたり) エネルギー 45kcal', { basis: { label: '100 ml', grams: null }, kcal: 45 }],
  ['コップ1杯(200ml)当たり 137kcal', { basis: { label: 'コップ1杯（200 ml）', grams: null } }],
  ['大さじ1杯(15g)当たり 100kcal', { basis: { label: '大さじ1杯', grams: 15 } }],
  ['栄養成分表示 1包装・65g（1本）あたり 99kcal', { basis: { label: '1包装', grams: 65 } }],
  ['栄養成分表示\n製品（180g）あたり\n熱量 99kcal', { basis: { label: '180 g', grams: 180 } }],
  ['1食(77g)(めん65g)当たり 熱量 351kcal', { basis: { label: '1食', grams: 77 } }],
  ['内容量 120g(20g×6袋)\n1袋当たり 99kcal', { basis: { label: '1袋', grams: null } }],
  ['内容量 120g\n1枚当たり 40kcal', { basis: { label: '1枚', grams: null } }],
  [
    '1袋当たり 330kcal\n100g当たり 熱量 550kcal たんぱく質 5g',
    { basis: { label: '100 g' }, kcal: 550, figures: { proteinG: 5 } },
  ],
  [
    '熱量 40〜50kcal 脂質 0g~0.4g 食塩相当量 0-0.02g',
    { kcal: 45, figures: { fatG: 0.2, saltG: 0.01 }, workings: ['range'] },
  ],
  [
    '糖質 9.5g 食物繊維 4.2g',
    { figures: { carbG: 13.7, netCarbG: 9.5, fibreG: 4.2 }, workings: ['carbParts'] },
  ],
  [
    '炭水化物 20g\nー糖質 17g\nー糖類 9g\nー食物繊維 3g',
    { figures: { carbG: 20, netCarbG: 17, fibreG: 3 }, workings: [] },
  ],
  ['ナトリウム 480mg', { figures: { saltG: 1.22 }, workings: ['sodium'] }],
  [
    '熱量 45kcal、たんぱく質・脂質 0g、炭水化物 11g',
    { kcal: 45, figures: { proteinG: 0, fatG: 0, carbG: 11 } },
  ],
  [
    'エネルギー、たんぱく質、脂質 0、食塩相当量 0.01g',
    { kcal: 0, figures: { proteinG: 0, fatG: 0, saltG: 0.01 } },
  ],
  ['ナトリウム 2.0g', { figures: { saltG: 5.08 } }],
  ['ナトリウム 480mg (食塩相当量 1.2g)', { figures: { saltG: 1.2 }, workings: [] }],
  [
    '食塩相当量 4.9g (めん・かやく 2.4g スープ 2.5g) ビタミンB1 0.19mg ビタミンB12 0.8µg カルシウム 105mg',
    { figures: { saltG: 4.9, vitaminB1Mg: 0.19, vitaminB12Ug: 0.8, calciumMg: 105 } },
  ],
  [
    'Typical values per 100g per bar (40g)\nEnergy 1674kJ/400kcal 670kJ/160kcal\nFat 10g 4g\nof which saturates 5g 2g\nSalt 1g 0.4g',
    { basis: { label: '1 bar', grams: 40 }, kcal: 160, figures: { fatG: 4, saltG: 0.4 } },
  ],
])('%j', (text, reading) => {
  expect(readLabel(text)).toMatchObject(reading);
});

const US_LINES = `% Daily Value*
Total Fat 8g 10%
Saturated Fat 1g 5%
Trans Fat Og
Cholesterol Omg 0%
Sodium 160mg 7%
Total Carbohydrate 37g 13%
Dietary Fiber 4g 14%
Total Sugars 12g
Includes 10g Added Sugars 20%
Protein 3g
Vitamin A 10%
Vitamin D 2mcg 10%
Iron 8mg 45%
* The % Daily Value tells you how much a nutrient contributes to a daily diet. 2,000 calories a day is used for general nutrition advice.`;

test.each([
  'Nutrition Facts\n8 servings per container\nServing size 2/3 cup (55g)\nAmount per serving\nCalories 230',
  'Nutrition Facts\nServing size\nAmount per serving\nCalories\n2/3 cup (55g)\n230',
  'Serving Size 2/3 cup (55g)\nServings Per Container About 8\nCalories 230 Calories from Fat 72',
  'Serving size 2/3 cup (55g)\nAmount per serving\n230\nCalories',
])('a US label is read under %j', (head) => {
  expect(readLabel(`${head}\n${US_LINES}`)).toEqual({
    name: '',
    basis: { label: '2/3 cup', grams: 55 },
    kcal: 230,
    figures: { proteinG: 3, fatG: 8, carbG: 37, saltG: 0.41, fibreG: 4, vitaminDUg: 2, ironMg: 8 },
    workings: ['sodium'],
  });
});

test.each([
  ['200kcal P15 F8 C12', ''],
  ['２００ｋｃａｌ　ｐ１５　ｆ８　ｃ１２', ''],
  ['200kcalP15F8C12', ''],
  ['P:15g F:8g C:12g 200kcal', ''],
  ['200kcal PFC 15/8/12', ''],
  ['200キロカロリー タンパク質15 脂質8 炭水化物12', ''],
  ['Oat Bar 200 calories, 15g protein, 8g fat, 12g carbs', 'Oat Bar'],
  ['Protein bar 200 cal 15p 8f 12c', 'Protein bar'],
  ['コーンスープ 200kcal P15 F8 C12', 'コーンスープ'],
  ['プリン 1個 200kcal P15 F8 C12', 'プリン'],
])('%s is read as typed', (text, name) => {
  const { kcal, figures, ...rest } = readLabel(text);

  expect([rest.name, kcal, figures]).toEqual([name, 200, { proteinG: 15, fatG: 8, carbG: 12 }]);
});

test.each(['', '原材料名 小麦粉、食塩', '2027.05.01', `200kcal${' '.repeat(2000)}.`])(
  'text %# is no label',
  (text) => expect(readLabel(text)).toBeNull(),
);

test('any jumble of a label’s words gives numbers or nothing', () => {
  const words =
    '熱量 脂質 糖質 sodium p per 1袋 当たり 100g 0 1,2 3.5 ~ - ( ) kcal kj g mg % \n'.split(' ');

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words, ' '), { maxLength: 30 }), (parts) => {
      const reading = readLabel(parts.join(''));
      const numbers = [reading?.kcal ?? 0, ...Object.values(reading?.figures ?? {})];
      expect(numbers.filter((number) => !(number >= 0 && number < Infinity))).toEqual([]);
    }),
  );
});

test.each([
  ['100g', '100 g', 100],
  ['１００ グラム', '100 g', 100],
  ['1 bar (40g)', '1 bar', 40],
  ['1袋（約60ｇ）', '1袋', 60],
  ['1個45.5g', '1個', 45.5],
  ['1 oz (28g)', '1 oz', 28],
  ['40g×2袋', '40g×2袋', 80],
  ['2個(1個40g)', '2個(1個40g)', null],
  ['1本（500ml）', '1本（500ml）', null],
  ['1 glass', '1 glass', null],
  ['1 large', '1 large', null],
])('a portion of %s is %s, weighing %s', (wording, label, grams) => {
  expect(labelAndWeight(wording)).toEqual({ label, grams });
});

test.each([
  [{ kcal: 200, proteinG: 15, fatG: 8, carbG: 12, grams: 45 }, null],
  [{ kcal: 900, fatG: 100, grams: 100 }, null],
  [{ kcal: 140, proteinG: 1, fatG: 0, carbG: 11, alcoholG: 14 }, null],
  [{ kcal: 500, grams: 40 }, 'tooDense'],
  [{ kcal: 200, proteinG: 150, fatG: 8, carbG: 12 }, 'energyAtOdds'],
  [{ kcal: 2000, proteinG: 15, fatG: 1, carbG: 12 }, 'energyAtOdds'],
  [{ kcal: 100, carbG: 10, netCarbG: 9, fibreG: 12 }, 'carbParts'],
  [{ kcal: 100, saltG: 480 }, 'tooSalty'],
])('the doubt about %j is %s', (portion, doubt) => {
  expect(doubtAbout({ grams: null, ...portion })).toBe(doubt);
});
