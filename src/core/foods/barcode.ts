import { sum } from '../numbers/numbers';
import { foldWidth } from '../text/characters';
import type { Food } from './food';
import type { Serving } from './serving';

export type NamedServing = Serving & Pick<Food, 'name' | 'brand'>;

/** A code that the user gave to a food. */
export interface Attachment {
  barcode: string;
  foodId: string;
  /** What was logged with it, if anything was. */
  helping: NamedServing | null;
}

/** The length of EAN-13. Shorter kinds are stored with zeros in front. */
export const BARCODE_LENGTH = 13;

/** EAN-8 or UPC-E; UPC-A; EAN-13, which product databases may give a fourteenth digit of 0. */
const LENGTHS = /^(\d{8}|\d{12}|0?\d{13})$/;

/** UPC-E leaves a run of zeros out of a UPC-A code. Its seventh digit says where. */
const UPC_E_FORMS = [
  { short: /^([01]\d{2})(\d{3})([0-2])(\d)$/, long: '$1 $3 0000 $2 $4' },
  { short: /^([01]\d{3})(\d{2})3(\d)$/, long: '$1 00000 $2 $3' },
  { short: /^([01]\d{4})(\d)4(\d)$/, long: '$1 00000 $2 $3' },
  { short: /^([01]\d{5})([5-9])(\d)$/, long: '$1 0000 $2 $3' },
];

/** A code as it is printed or typed, without its spaces and dashes. */
export const barcodeDigits = (text: string) => foldWidth(text).replace(/[\s\-‐−ー]/g, '');

/** Enough digits for a code, even if one is mistyped, missing or doubled. */
export const looksLikeBarcode = (text: string) => /^\d{8,}$/.test(barcodeDigits(text));

function expandUpcE(digits: string): string {
  const form = UPC_E_FORMS.find(({ short }) => short.test(digits));
  return form ? barcodeDigits(digits.replace(form.short, form.long)) : digits;
}

/** GS1's rule: from the right, the digits weigh 1 and 3 in turn, and add up to a multiple of ten. */
function hasCheckDigit(digits: string): boolean {
  const fromRight = Array.from(digits, Number).reverse();
  return sum(fromRight.map((digit, index) => (index % 2 === 0 ? digit : 3 * digit))) % 10 === 0;
}

/**
 * An EAN-13, EAN-8, UPC-A or UPC-E code as 13 digits, so that one product has one code however it
 * was printed. `null` if it is none of those or its check digit is wrong.
 */
export function parseBarcode(text: string): string | null {
  const digits = barcodeDigits(text);
  if (!LENGTHS.test(digits)) return null;

  // Eight digits that are not a sound UPC-E code may still be EAN-8.
  const code = [expandUpcE(digits), digits].find(hasCheckDigit);
  return code?.padStart(BARCODE_LENGTH, '0').slice(-BARCODE_LENGTH) ?? null;
}
