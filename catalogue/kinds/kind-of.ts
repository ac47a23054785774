import { partition } from 'es-toolkit';
import type { MenuCategory } from '../../src/core/catalogue/menu-category';
import type { CatalogueFood } from '../catalogue-food';
import { anyWordOf } from '../names/any-word';
import { isJapanese } from '../names/tidy-text';
import { KINDS, UNKNOWN_KIND, type Kind } from './kinds';

const KIND_BY_WORD = new Map(KINDS.flatMap((kind) => kind.words.map((word) => [word, kind])));

const [JAPANESE, ENGLISH] = partition([...KIND_BY_WORD.keys()], isJapanese);
const ENGLISH_WORD = String.raw`\b${anyWordOf(ENGLISH)}(?=(?:e?s)?\b)`;

/** A shorter word is inside others by chance, as ルー is in フルーツ, unless it ends the name. */
const MIN_LENGTH_INSIDE = 4;
const LONG_WORD = anyWordOf(JAPANESE.filter((word) => word.length >= MIN_LENGTH_INSIDE));

const SURE_WORD = new RegExp(
  `${LONG_WORD}(?![風味用]|シート)|${anyWordOf(JAPANESE)}(?![ぁ-龥])|${ENGLISH_WORD}`,
  'g',
);
const ANY_WORD = new RegExp(`${anyWordOf(JAPANESE)}|${ENGLISH_WORD}`, 'g');

/** What is in brackets, a flavour, a side or a size does not say what the food is. */
const ASIDES =
  /[(（].*?[)）]|[〜~].*[〜~]$| \S+(味|仕立て|入り|付き?)(?= |$)| with .*|[中大激]辛|[甘辛]口|大盛り?|無糖|スライス|フルーツ|ミニ|ビッグ|ゼロ|セット/g;

/** The kind that each word of a name ends with, since a compound names the food last. */
const kindsIn = (text: string, pattern: RegExp) =>
  text.split(' ').flatMap((word) => KIND_BY_WORD.get(word.match(pattern)?.at(-1) ?? '') ?? []);

const sureKindsIn = (name: string) => kindsIn(name.toLowerCase().replace(ASIDES, ' '), SURE_WORD);

/** What kind of food a pack holds, where its name leaves little doubt. */
export function kindOf(name: string): Kind {
  const kinds = sureKindsIn(name);
  const leading = isJapanese(name) ? kinds.find((kind) => kind.leadsName) : undefined;
  return leading ?? kinds.at(-1) ?? UNKNOWN_KIND;
}

const SUSHI_CHAIN = /寿司|スシ|魚べい/;

/** On a menu these mostly end the name of another food: 豚しゃぶ ゆずポン酢, バゲット ハム&チーズ. */
const isFlavour = ({ category, isDrunk, leadsName }: Kind) =>
  category === 'seasonings' || (category === 'dairy' && !isDrunk && !leadsName);

/** The part of its brand's menu in which a food is listed. A wrong guess costs little here. */
export function categoryOf({ name, brand, category }: CatalogueFood): MenuCategory {
  if (category && category !== 'other') return category;

  const text = name.ja ?? name.en ?? '';
  const sure = brand?.kind === 'chain' ? (sureKindsIn(text).at(-1) ?? UNKNOWN_KIND) : kindOf(text);
  const isUnsure = sure === UNKNOWN_KIND || isFlavour(sure);

  // There a fish's name alone is a plate of sushi.
  const mayBeTopping =
    (isUnsure || sure.category === 'dishes') && !/揚|フライ|ポテト|天ぷら|蒸し$/.test(text);
  if (mayBeTopping && SUSHI_CHAIN.test(brand?.name.ja ?? '')) return 'sushi';
  if (!isUnsure) return sure.category;

  const words =
    text
      .toLowerCase()
      .replace(/スライス|フルーツ/g, ' ')
      .match(ANY_WORD) ?? [];
  const mentioned = words.flatMap((word) => KIND_BY_WORD.get(word) ?? []);
  return (mentioned.findLast((kind) => !isFlavour(kind)) ?? sure).category;
}
