import fc from 'fast-check';
import { parseBarcode } from '../../../src/core/foods/barcode';

test.each([
  ['EAN-13', '4901234567894', '4901234567894'],
  ['EAN-13 as printed', ' 4 901234-567894 ', '4901234567894'],
  ['EAN-13 in full width', '４９０１２３４５６７８９４', '4901234567894'],
  ['GTIN-14', '04901234567894', '4901234567894'],
  ['EAN-8', '49123456', '0000049123456'],
  ['UPC-A', '012345678905', '0012345678905'],
  ['UPC-E ending in 0 to 2', '04252614', '0042100005264'],
  ['UPC-E ending in 3', '01234531', '0012300000451'],
  ['UPC-E ending in 4', '01234543', '0012340000053'],
  ['UPC-E ending in 5 to 9', '01234565', '0012345000065'],
])('%s is stored as 13 digits', (_, typed, stored) => {
  expect(parseBarcode(typed)).toBe(stored);
});

test.each(['', '4901234', '49012345678', '14901234567891', '490123456789X'])(
  '%p is no barcode',
  (typed) => {
    expect(parseBarcode(typed)).toBeNull();
  },
);

test('any one wrong digit is caught', () => {
  const holds = fc.property(fc.nat(12), fc.integer({ min: 1, max: 9 }), (place, error) => {
    const digits = Array.from('4901234567894', Number);
    digits[place] = (digits[place] + error) % 10;

    expect(parseBarcode(digits.join(''))).toBeNull();
  });
  fc.assert(holds);
});
