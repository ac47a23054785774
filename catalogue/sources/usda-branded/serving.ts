import type { Localized } from '../../../src/core/text/language';
import { ONE_SERVING } from '../../catalogue-food';
import { rewrite, type Rewrites } from '../../names/rewrite';
import { plainText } from '../../names/tidy-text';
import type { Amount } from '../../products/product';

const SERVING_SIZE = { min: 0.1, max: 1200 };

const UNITS = new Map<string, Amount['unit']>([
  ['g', 'g'],
  ['gm', 'g'],
  ['grm', 'g'],
  ['ml', 'ml'],
  ['mlt', 'ml'],
]);

/** `null` for a serving that nobody eats, or one in a unit such as IU. */
export function amountOf(size: number | null, unitText: string): Amount | null {
  const unit = UNITS.get(unitText.toLowerCase());
  const isEdible = size !== null && size >= SERVING_SIZE.min && size <= SERVING_SIZE.max;

  return unit && isEdible ? { size, unit } : null;
}

const SPELLINGS: Rewrites = [
  [/⁄/g, '/'],
  [/^(about|approx\.?|approximately|per|~) ?/, ''],
  [/ ?([(|,;=]|\/(?!\d)|\b(per|about|makes)\b).*$/, ''],
  [/^\./, '0.'],
  [/(?<=\d)(?=[a-z])|\.(?!\d) ?/g, ' '],
  [/\b(oza|f[li] ?oz|fluid ounces?)\b/, 'fl oz'],
  [/\b(onz|ounces?|z)\b/, 'oz'],
  [/\b(tablespoons?|tbs|tbl)\b/, 'tbsp'],
  [/\bteaspoons?\b/, 'tsp'],
  [/\bpc(s?)\b/, 'piece$1'],
  [/\bpkg\b/, 'package'],
  [/(?<=\d) of (an? |the )?/, ' '],
  [/\b(ea|each)\b/, 'piece'],
  [/(?<=oz) serving| [a-z] ?$/, ''],
  [/^((?:[2-9](?!\/)|1[. ]\d)[\d./ ]*cup)\b/, '$1s'],
];

/** A count and a few words, where the words are not just the metric amount again. */
const HOUSEHOLD_MEASURE =
  /^([1-9]\d*(\.\d+)?|0\.[1-9]\d*|(\d )?[1-9]\/\d\d?) (?!(g|gr|grm|grams?|ml|mlt)\b)[a-z][a-z -]{1,24}$/;

const DENOMINATORS = [2, 3, 4, 5, 6, 8, 9, 10, 12, 16];

/** The register turned a label's 1/3 cup into 0.33 cup. */
function asFraction(decimal: string): string {
  const partsOf = (denominator: number) => Math.round(Number(decimal) * denominator);
  const denominator = DENOMINATORS.find(
    (each) => Math.abs(partsOf(each) / each - Number(decimal)) < 0.007,
  );
  return denominator ? `${partsOf(denominator)}/${denominator}` : decimal;
}

export function servingLabelOf(text: string): Partial<Localized> {
  const label = rewrite(plainText(text).toLowerCase(), SPELLINGS).replace(
    /^0\.\d+(?= (?!oz|fl))/,
    asFraction,
  );
  return HOUSEHOLD_MEASURE.test(label) ? { en: label } : ONE_SERVING;
}
