import { roundTo } from '../numbers/numbers';
import { valueOf } from './words/numerals';

/** A label with one count, and perhaps what one holds in brackets. 6枚切り is a size. */
const JAPANESE = /^((?:\d+枚切り)?[^\d（(]*)(\d+(?:\/\d)?)((?![a-z ]|枚切|種)[^\d（(]*)(（.*）)?$/i;
const ENGLISH = /^()(\d+(?:\/\d)?)( (?!g\b|ml|oz |fl oz |calorie)[a-z ]+)(,.*| \(.*)?$/i;

/** The amount of a dish's rice, which was chosen and so must stay in view. */
const OF_PART = /(?:[飯麺汁]|rice |noodles |soup )\d/;

/** Words that have no plural, or stand for a noun that is left out. */
const UNCHANGING =
  /\b(?:tbsp|tsp|oz|go|cm|\w*fish|shrimp|squid|small|medium|large|regular|mini|whole|thin|thick|size|naan|cooked) ?$/;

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

/** Of the fraction that people would say it as. A quantity keeps too few decimals to be exactly 1/3. */
const denominatorOf = (value: number) =>
  [1, 2, 3, 4, 6, 8].find((each) => Math.abs(value * each - Math.round(value * each)) < 0.02);

function numberText(value: number): string {
  const denominator = denominatorOf(value);
  if (denominator === 1) return String(Math.round(value));

  return value < 1 && denominator
    ? `${Math.round(value * denominator)}/${denominator}`
    : String(roundTo(value, 2));
}

/** The label of so many portions: `2個` for half of `4個`, and `3 slices`. `null` if it has no count. */
export function countedLabel(label: string, quantity: number): string | null {
  // Nobody drinks 0.7 of a can.
  const [volume, ml] = /([\d.]+) ml[)）]?$/.exec(label) ?? [];
  const isOdd = quantity < 1 ? !denominatorOf(quantity) : !Number.isInteger(quantity * 2);
  if (ml && (isOdd || volume === label)) return `${Math.round(Number(ml) * quantity)} ml`;

  const english = ENGLISH.exec(label);
  const [, before = '', number, unit = '', note = ''] = english ?? JAPANESE.exec(label) ?? [];
  if (number === undefined || unit.includes(' of ')) return null;

  const each = valueOf(number);
  const count = each * quantity;

  // What one holds is not what they all do.
  const keptNote = /\d(?! per)/.test(note) && !OF_PART.test(note) ? '' : note;
  const units = english
    ? inflect(unit, each > 1 || /[^s]s$/.test(unit), roundTo(count, 2) > 1)
    : unit;
  return before + numberText(count) + units + keptNote;
}
