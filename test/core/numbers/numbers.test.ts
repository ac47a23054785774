import fc from 'fast-check';
import { QUANTITY } from '../../../src/core/foods/serving';
import { roundTo, roundUp, stepFrom } from '../../../src/core/numbers/numbers';
import { parseNumber } from '../../../src/core/text/number-text';
import { formatNumber } from '../../../src/i18n/format';
import { tenths } from '../../support/examples';

test.each([
  ['60.5', 60.5],
  ['60,5', 60.5],
  ['６０．５', 60.5],
  ['60。5', 60.5],
  ['60、5', 60.5],
  ['　60.5 kg ', 60.5],
  ['60.5㎏', 60.5],
  ['1,200', 1200],
  ['１，２００', 1200],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1200KCAL', 1200],
  ['0,250', 0.25],
  ['.25', 0.25],
  ['0.', 0],
  ['30分', 30],
  ['-5', -5],
])('%j reads as %d', (text, value) => {
  expect(parseNumber(text)).toBe(value);
});

test.each(['', '.', 'kg', 'abc', '6 0', '1.2.3', '1,20,0', '1e3', '0x10', 'Infinity', '132 lb'])(
  '%j is not a number',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test('whatever the app writes, it reads back', () => {
  fc.assert(
    fc.property(tenths(0, 99_999), (value) => {
      expect(parseNumber(formatNumber(value, 1))).toBe(value);
    }),
  );
});

test('rounding ignores floating-point noise', () => {
  expect(roundUp(142.00000000000003)).toBe(142);
  expect(roundUp(142.001)).toBe(143);
  expect(roundTo(1.005, 2)).toBe(1.01);
  expect(roundTo(-0.04, 1)).toBe(0);
});

test.each([
  [1, 1, 1.5],
  [1, -1, 0.5],
  [0.5, -1, 0.1],
  [0.1, 1, 0.5],
  [1.3, -1, 1],
  [20, 1, 20],
])('%d portions nudged by %d is %d', (from, direction, to) => {
  expect(stepFrom(from, direction, 0.5, QUANTITY.portion)).toBe(to);
});
