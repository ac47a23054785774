import { foldWidth } from '../../text/characters';
import { foldText, foldWords } from './fold';

/** What a food is found by. */
export interface Wording {
  /** The names that the food is shown by, then their readings. */
  names: readonly string[];
  /** Other names for the very same food. */
  spellings?: readonly string[];
  /** Words that lead to the food without naming it, so that they never make an exact match. */
  keywords?: readonly string[];
  /** Packaged products that it stands in for, as a chocolate wafer does for キットカット. */
  products?: readonly string[];
  /** The names and nicknames of the well-known line that it belongs to. */
  lines?: readonly string[];
  /** The names and nicknames of its brand. */
  brand?: readonly string[];
}

/** A wording folded, with each list as one text: the form that the catalogue stores. */
export interface SearchText extends Record<Exclude<keyof Wording, 'products' | 'lines'>, string> {
  /** These are missing from the foods that a server holds until it is loaded again after an upgrade. */
  products?: string;
  lines?: string;
}

const BETWEEN_NAMES = ' | ';

/** Parts a name's head from what only qualifies it, as in さば（生） and "Egg, boiled". */
export const QUALIFIER_MARK = ' ,';

const QUALIFIERS = /[([【〈《<].*?[)\]】〉》>]|, .*/g;
const SPACE_IN_JAPANESE = /(?<=[^ -~]) (?=[^ -~])/g;

/** The の of 鶏の唐揚げ, which is left out as often as it is written. */
const OPTIONAL_PARTICLE = /(?<=.)の(?=[^ぁ-ゖー])/g;

function foldName(written: string): string {
  const name = foldWidth(written.replace(/[®™]/g, ''));
  const head = foldText(name.replace(QUALIFIERS, ' ')).replace(SPACE_IN_JAPANESE, '');
  const qualifiers = foldText(name.match(QUALIFIERS)?.join(' ') ?? '');

  return head && qualifiers ? `${head}${QUALIFIER_MARK} ${qualifiers}` : head || qualifiers;
}

const listed = (texts: readonly string[], separator = BETWEEN_NAMES) =>
  [...new Set(texts)].filter(Boolean).join(separator);

/** The longest name comes first, so that セブンイレブン is recognised before セブン. */
export const foldBrand = (names: readonly string[]) =>
  listed(names.map(foldName).sort((a, b) => b.length - a.length));

export function searchTextOf(wording: Wording): Required<SearchText> {
  const { names, spellings = [], keywords = [], products = [], lines = [], brand = [] } = wording;
  const shown = names.map(foldName);
  const shortened = [...names, ...spellings]
    .filter((name) => name.includes('の'))
    .map((name) => name.replace(OPTIONAL_PARTICLE, ''));
  const others = [...spellings, ...shortened].map(foldName).filter((name) => !shown.includes(name));

  return {
    names: listed(shown),
    spellings: listed(others),
    keywords: listed(keywords.flatMap(foldWords), ' '),
    products: listed(products.map(foldName)),
    lines: foldBrand(lines),
    brand: foldBrand(brand),
  };
}

/** For names that the catalogue has folded already. */
export const foldedSearchText = (names: readonly string[]): SearchText => ({
  names: names.join(BETWEEN_NAMES),
  spellings: '',
  keywords: '',
  brand: '',
});

/** Faster than `split`, and every list of every candidate passes through it. */
export function namesIn(list = ''): string[] {
  const names = [];
  for (let start = 0; start < list.length;) {
    const next = list.indexOf(BETWEEN_NAMES, start);
    const end = next < 0 ? list.length : next;
    names.push(list.slice(start, end));
    start = end + BETWEEN_NAMES.length;
  }
  return names;
}

export function headOf(name: string): string {
  const end = name.indexOf(QUALIFIER_MARK);
  return end < 0 ? name : name.slice(0, end);
}

/** The head of the name that a food is shown by. */
export function shownHeadOf({ names }: SearchText): string {
  const end = names.indexOf(BETWEEN_NAMES);
  return headOf(end < 0 ? names : names.slice(0, end));
}

/** The words that describe a food, each with a space on either side. */
export const spacedWords = ({ names, spellings, keywords, brand }: SearchText) =>
  ` ${names} ${spellings} ${keywords} ${brand} `;

/** Its products find a food too, but do not describe it: きのこの山 has no きのこ in it. */
export const indexedWords = (text: SearchText) =>
  `${spacedWords(text)}${text.products ?? ''} ${text.lines ?? ''} `;
