import { parseRestoreCode, restoreCodeOf } from '../../../src/core/purchases/purchase-key';

const KEY = '0123456789abcdef0123456789abcdef';

test('a restore code is the key in groups of four', () => {
  expect(restoreCodeOf(KEY)).toBe('0123-4567-89AB-CDEF-0123-4567-89AB-CDEF');
});

test.each([
  '0123-4567-89AB-CDEF-0123-4567-89AB-CDEF',
  ' 0123 4567 89ab cdef\n0123 4567 89ab cdef\u200b',
  '０１２３ー４５６７－８９ＡＢ　ｃｄｅｆ−0123–4567ｰ89ABCDEF',
  'OI23-4567-89AB-CDEF-ol23-4567-89AB-CDEF',
])('%j is read as the key', (text) => {
  expect(parseRestoreCode(text)).toBe(KEY);
});

test.each(['', KEY.slice(1), `${KEY}0`, KEY.replace('a', 'g')])('%j is no code', (text) => {
  expect(parseRestoreCode(text)).toBeNull();
});
