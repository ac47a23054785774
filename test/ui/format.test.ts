import { formatNumber, formatTenths } from '../../src/i18n/format';

test.each([
  [-0.4, 0, '0'],
  [999, 0, '999'],
  [999.5, 0, '1,000'],
  [-420, 0, '−420'],
  [-123456, 0, '−123,456'],
  [1234567.89, 1, '1,234,567.9'],
  [1.5, 2, '1.5'],
  [0.1234, 4, '0.1234'],
])('%p to %p decimals is written %p', (value, decimals, text) => {
  expect(formatNumber(value, decimals)).toBe(text);
});

test.each([
  [25, '25.0'],
  [-0.04, '0.0'],
  [59.55, '59.6'],
  [999.96, '1,000.0'],
])('%p in tenths is written %p', (value, text) => {
  expect(formatTenths(value)).toBe(text);
});
