import { foldWidthAndCase } from '../text/characters';
import { COUNT, countOf, DIGITS, SIZE, sizeOf, type Count, type Size } from './amount-words';

const COUNTS = new RegExp(`(?:${COUNT})(?![a-z切])`, 'g');
const LEADING_NUMBER = new RegExp(`^(?:${DIGITS})(?= [a-z])`);

/** The 大 of 大さじ and the 小 of 小鉢 belong to a spoon and a bowl, and are not sizes. */
const SIZES = new RegExp(`(?<![a-z'’])(?:${SIZE})(?![a-zさ鉢房])`, 'g');

/** What a portion's label counts: `1人前（10貫）` is 1 serving, and 10 pieces too. */
export function countsIn(label: string): Count[] {
  const text = foldWidthAndCase(label)
    .replace(/ (small|medium|large)(?= )/, '')
    .replace(/^quarter\b/, '1/4 piece');
  const counts = (text.match(COUNTS) ?? LEADING_NUMBER.exec(text) ?? []).map(countOf);

  // "5 shrimp" and "Half" count the food itself.
  return counts.map(({ quantity, unit }) => ({
    quantity,
    unit: unit === 'any' || unit === 'half' ? 'piece' : unit,
  }));
}

export const hasSize = (label: string, size: Size) =>
  (foldWidthAndCase(label).match(SIZES) ?? []).some((word) => sizeOf(word) === size);
