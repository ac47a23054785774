const STORED_LENGTH = 13;

/** GS1's rule: from the right, the digits weigh 1 and 3 in turn, and add up to a multiple of ten. */
const hasCheckDigit = (digits: string) =>
  Array.from(digits)
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3), 0) %
    10 ===
  0;

/** UPC-E leaves out a run of zeros, and its seventh digit says where. */
const expandUpcE = (digits: string) =>
  digits
    .replace(/^([01]..)(...)([012])(.)$/, '$1$30000$2$4')
    .replace(/^([01]...)(..)3(.)$/, '$100000$2$3')
    .replace(/^([01]....)(.)4(.)$/, '$100000$2$3')
    .replace(/^([01].....)(..)$/, '$10000$2');

/**
 * An EAN-13, EAN-8, UPC-A or UPC-E code as 13 digits, so that one product has one code however it
 * was printed. `null` if it is none of those or its check digit is wrong.
 */
export function parseBarcode(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12}|0?\d{13})$/.test(digits)) return null;

  const code = [expandUpcE(digits), digits].find(hasCheckDigit);
  return code?.padStart(STORED_LENGTH, '0').slice(-STORED_LENGTH) ?? null;
}
