import type { MenuCategory } from '../../src/core/catalogue/menu-category';
import type { CatalogueFood } from '../catalogue-food';
import { anyWordOf } from '../names/any-word';
import { isJapanese } from '../names/tidy-text';
import { KINDS, UNKNOWN_KIND, type Kind } from './kinds';

const KIND_BY_WORD = new Map(KINDS.flatMap((kind) => kind.words.map((word) => [word, kind])));
const WORDS = [...KIND_BY_WORD.keys()];

const KIND_WORD = new RegExp(
  String.raw`${anyWordOf(WORDS.filter(isJapanese))}|\b${anyWordOf(WORDS.filter((word) => !isJapanese(word)))}(?=(?:e?s)?\b)`,
  'g',
);

/** What is in brackets, a flavour or a side does not say what the food is. */
const ASIDES = /[(（].*?[)）]|[〜~].*[〜~]$| \S+(味|仕立て|入り|付き?)(?= |$)| with .*/g;

/** The kind that each word of a name ends with, since a compound names the food last. */
const kindsIn = (text: string) =>
  text.split(' ').flatMap((word) => KIND_BY_WORD.get(word.match(KIND_WORD)?.at(-1) ?? '') ?? []);

function namedKinds(name: string): Kind[] {
  const text = name.toLowerCase();
  const kinds = kindsIn(text.replace(ASIDES, ' '));
  return kinds.length > 0 ? kinds : kindsIn(text);
}

/** What kind of food a pack holds, by its name. */
export function kindOf(name: string): Kind {
  const kinds = namedKinds(name);
  const leading = isJapanese(name) ? kinds.find((kind) => kind.leadsName) : undefined;
  return leading ?? kinds.at(-1) ?? UNKNOWN_KIND;
}

const SUSHI_CHAIN = /寿司|スシ|魚べい/;

/** The part of its brand's menu in which a food is listed. */
export function categoryOf({ name, brand, category }: CatalogueFood): MenuCategory {
  const text = name.ja ?? name.en ?? '';
  if (brand?.kind !== 'chain') return category ?? kindOf(text).category;

  const named = (namedKinds(text).at(-1) ?? UNKNOWN_KIND).category;
  // There a fish's name alone is a plate of sushi.
  const isTopping =
    named === 'other' || (named === 'dishes' && !/揚|フライ|ポテト|天ぷら/.test(text));
  return isTopping && SUSHI_CHAIN.test(brand.name.ja ?? '') ? 'sushi' : named;
}
