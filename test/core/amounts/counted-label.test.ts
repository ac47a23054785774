import { withPortion } from '../../../src/core/amounts/change-portion';
import { countedLabel } from '../../../src/core/amounts/counted-label';
import { portionOf } from '../../support/examples';

test.each([
  ['4個', 0.5, '2個'],
  ['1/2個', 4, '2個'],
  ['1本', 0.333, '1/3本'],
  ['茶碗1杯', 1.5, '茶碗1.5杯'],
  ['6枚切り1枚', 2, '6枚切り2枚'],
  ['大さじ1', 2, '大さじ2'],
  ['コップ1杯（200ml）', 2, 'コップ2杯'],
  ['1食（ご飯半分）', 2, '2食（ご飯半分）'],
  ['1 bowl', 2, '2 bowls'],
  ['1 glass (200 ml)', 3, '3 glasses'],
  ['1 leaf', 2, '2 leaves'],
  ['1 medium', 2, '2 medium'],
  ['3 cookies', 0.333, '1 cookie'],
  ['並盛', 2, null],
  ['350ml缶', 2, null],
  ['350 ml can', 2, null],
  ['100 ml', 6.3, '630 ml'],
  ['1缶（500 ml）', 0.7, '350 ml'],
  ['15 crisps', 0.667, '10 crisps'],
  ['1皿（ご飯300g）', 2, '2皿（ご飯300g）'],
])('%s × %d reads %s', (label, quantity, text) => {
  expect(countedLabel(label, quantity)).toBe(text);
});

test.each([
  [['1/2個', 95], 4, ['1個', 190], 2],
  [['1個', 190], 2, ['1/2個', 95], 4],
  [['M1個', 50], 2, ['L1個', 60], 2],
  [['茶碗1杯', 150], 2, ['大盛り', 200], 2],
  [['大さじ1', 18], 2, ['小さじ1', 6], 6],
  [['4個', 120], 1, ['1個', 30], 1],
])('%j × %d, changed to %j, is × %d', (from, quantity, to, expected) => {
  const [portion, chosen] = [from, to].map(([label, grams]) => portionOf(100, { label, grams }));

  expect(withPortion({ portion, unit: 'portion', quantity }, chosen)).toEqual({
    portion: chosen,
    unit: 'portion',
    quantity: expected,
  });
});

test('an amount that is too many of the chosen portion is kept in grams', () => {
  const [portion, chosen] = [190, 15].map((grams) => portionOf(10, { label: `${grams}`, grams }));

  expect(withPortion({ portion, unit: 'portion', quantity: 2 }, chosen)).toEqual({
    portion: chosen,
    unit: 'gram',
    quantity: 380,
  });
});
