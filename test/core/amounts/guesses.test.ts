import { splitAmount } from '../../../src/core/amounts/typed-amount';
import { readServing } from '../../../src/core/amounts/typed-serving';
import { kcalOf } from '../../../src/core/foods/serving';
import { portionOf } from '../../support/examples';

const BOWL = portionOf(600, { label: '並盛', grams: null, carbG: 90 });

test.each([
  ['からあげ 3個', 150, portionOf(250, { label: 'レギュラー', grams: null }), 'unit'],
  ['プレッツェル 5本', 50, portionOf(150, { label: '1袋', grams: 30 }), 'unit'],
  ['プレッツェル 20本', 150, portionOf(150, { label: '1袋', grams: 30 }), 'unit'],
  ['6 crisps', 120, portionOf(700, { label: '1 bag', grams: 140 }), 'unit'],
  ['冷やし中華 麺半分', 430, BOWL, 'part'],
  ['ウインナー 2本', 120, portionOf(360, { label: '1パック', grams: 120 }), 'unit'],
  ['ワイン 大2', 20, portionOf(80, { label: '120ml', grams: 120 }), 'unit'],
  ['牛丼 ご飯半分', 430, BOWL, 'part'],
  ['牛丼 大盛', 810, BOWL, 'size'],
  ['ミルクあめ 200ml', 160, portionOf(160, { label: '1袋', grams: 40 }), 'unit'],
  ['牛丼 ご飯なし', 259, BOWL, 'part'],
  ['ラーメン 麺大盛り', 770, BOWL, 'part'],
])(
  'a brand’s %s is asked about, with a guess of %d kcal',
  (query, kcal, portion, expectedDoubt) => {
    const { words, amount } = splitAmount(query);
    const { serving, doubt } = readServing(
      { name: words, brand: 'Shop', portions: [portion] },
      amount,
    );

    expect([kcalOf(serving), doubt]).toEqual([kcal, expectedDoubt]);
  },
);
