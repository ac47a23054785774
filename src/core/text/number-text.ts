import { foldWidthAndCase } from './characters';

const SIGN = /^[+-]/;
const TRAILING_UNIT = /(kg|g|cm|kcal|%|min|mets?|分|キロ|グラム|センチ)$/;

/** Ways of writing a number, each with the mark that groups its thousands. */
const SPELLINGS = [
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupMark: ',' },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+,\d+$/, groupMark: '.' },
  { pattern: /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, groupMark: ' ' },
  { pattern: /^(\d+[.,]?\d*|[.,]\d+)$/, groupMark: '' },
];

/**
 * Reads a number as people type it: `60.5`, `60,5`, `６０．５`, `60。5`, `60.5 kg` and `1,200`.
 * A comma before exactly three digits groups thousands; any other is a decimal point.
 */
export function parseNumber(typed: string): number | null {
  const text = foldWidthAndCase(typed).replaceAll('。', '.').replaceAll('、', ',').trim();
  const digits = text.replace(SIGN, '').replace(TRAILING_UNIT, '').trim();

  const spelling = SPELLINGS.find(({ pattern }) => pattern.test(digits));
  if (!spelling) return null;

  const size = Number(digits.replaceAll(spelling.groupMark, '').replace(',', '.'));
  return text.startsWith('-') ? -size : size;
}
