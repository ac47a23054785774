import { roundTo } from '../numbers/numbers';
import { valueOf } from './words/numerals';

/** A label with one count, and perhaps what one holds in brackets. 6枚切り is a size. */
const JAPANESE = /^((?:\d+枚切り)?[^\d（(]*)(\d+(?:\/\d)?)((?![a-z ]|枚切|種)[^\d（(]*)(（.*）)?$/i;
const ENGLISH = /^()(\d+(?:\/\d)?)( (?!g\b|ml|oz |fl oz |calorie)[a-z ]+)(,.*| \(.*)?$/i;

/** Words that have no plural, or stand for a noun that is left out. */
const UNCHANGING =
  /\b(?:tbsp|tsp|oz|go|cm|fish|shrimp|squid|small|medium|large|regular|mini|whole|thin|thick|size|naan|cooked) ?$/;

function inflect(words: string, wasPlural: boolean, isPlural: boolean): string {
  if (wasPlural === isPlural || UNCHANGING.test(words)) return words;

  return isPlural
    ? `${words
        .replace(/(?<=[al])f$/, 've')
        .replace(/(?<=[^aeou])y$/, 'ie')
        .replace(/(?<=[sx]|[cs]h|ato)$/, 'e')}s`
    : words
        .replace(/(?<=[al])ves$/, 'f')
        .replace(/(?<=rr|tt)ies$/, 'y')
        .replace(/(?<=ss|x|[cs]h|ato)es$|s$/, '');
}

function numberText(value: number): string {
  const denominator = [2, 3, 4, 6, 8].find((each) => Number.isInteger(roundTo(value * each, 2)));
  return value < 0.99 && denominator
    ? `${roundTo(value * denominator, 0)}/${denominator}`
    : String(roundTo(value, 2));
}

/** The label of so many portions: `2個` for half of `4個`, and `3 slices`. `null` if it has no count. */
export function countedLabel(label: string, quantity: number): string | null {
  const english = ENGLISH.exec(label);
  const [, before = '', number, unit = '', note = ''] = english ?? JAPANESE.exec(label) ?? [];
  if (number === undefined || unit.includes(' of ')) return null;

  const each = valueOf(number);
  const count = each * quantity;
  // What one holds is not what they all do.
  const keptNote = /\d(?! per)/.test(note) ? '' : note;
  const units = english ? inflect(unit, each > 1, roundTo(count, 2) > 1) : unit;
  return before + numberText(count) + units + keptNote;
}
