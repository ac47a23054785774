import { servingText } from '../../src/i18n/names';
import { portionOf } from '../support/examples';

test.each([
  ['茶碗1杯', 150, 1.5, '茶碗1.5杯 · 225\u00a0g'],
  ['カップ1杯（200ml）', 208, 1, 'カップ1杯（200ml）'],
  ['1 bottle (500 ml)', 520, 1, '1 bottle (500 ml)'],
  ['350ml缶', 353, 2, '350ml缶 × 2'],
])(
  '%s of %i g, %p times, gives its weight only if it gives no volume',
  (label, grams, quantity, text) => {
    const portion = portionOf(100, { label, grams });

    expect(servingText({ portion, unit: 'portion', quantity })).toBe(text);
    expect(servingText({ portion, unit: 'gram', quantity: 90 })).toBe('90\u00a0g');
  },
);
