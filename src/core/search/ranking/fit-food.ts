import type { Phrase } from '../meanings/query';
import { isCompound, isTelling } from '../words/fold';
import { piecesOf } from '../words/pieces';
import { namesIn, spacedWords, type SearchText } from '../words/search-text';
import { better, plus, type Fit } from './fit';
import { fitOfName } from './fit-name';
import { fitOfProducts } from './fit-product';
import { fitOfSound } from './fit-sound';

const COST = { otherSpelling: 2, division: 2, weakDivision: 12, unaskedBrand: 4, brandAndName: -5 };

const BRAND_ALONE: Fit = { cost: 0, spells: 'part' };
const WHOLE_KEYWORD: Fit = { cost: 12, spells: 'part' };
const BRAND_BEGUN: Fit = { cost: 8, spells: 'part' };

/** A `SearchText` taken apart, once for all the phrases. */
interface Wordlists {
  allWords: string;
  names: string[];
  spellings: string[];
  keywords: string;
  brandNames: string[];
}

function hasAny(name: string, pieces: readonly string[]): boolean {
  for (const piece of pieces) if (name.includes(piece)) return true;
  return false;
}

function fitOfNames(pieces: readonly string[], names: readonly string[]): Fit | null {
  let best: Fit | null = null;
  for (const name of names) {
    if (hasAny(name, pieces)) best = better(best, fitOfName(pieces, name));
  }
  return best;
}

function fitOfWords(words: readonly string[], { allWords, names, spellings, keywords }: Wordlists) {
  const pieces = piecesOf(words, allWords);
  if (!pieces) return null;

  const fit =
    better(fitOfNames(pieces, names), plus(fitOfNames(pieces, spellings), COST.otherSpelling)) ??
    fitOfName(pieces, names[0] ?? '');

  // ハイチュウ is not チューハイ, although it can be divided so.
  const divisions = pieces.length - words.length;
  const isWeak = divisions > 0 && !pieces.every(isTelling);
  const divided = plus(fit, divisions * (isWeak ? COST.weakDivision : COST.division));

  const isKeyword = keywords !== '' && ` ${keywords} `.includes(` ${words.join('')} `);
  return isKeyword ? better(divided, WHOLE_KEYWORD) : divided;
}

function fitAsWrittenOrHeard(phrase: Phrase, food: Wordlists): Fit | null {
  const written = fitOfWords(phrase.words, food);
  if (!phrase.isTelling || (written && food.allWords.includes(phrase.text))) return written;

  // ちゃはん is チャーハン misspelt, although it can be found in it as two pieces.
  return better(written, fitOfSound(phrase, food.names) ?? fitOfSound(phrase, food.spellings));
}

/** A text without the brand's name that starts or ends one of its words, if there is one. */
function withoutBrand(text: string, brandNames: readonly string[]): string | null {
  for (const name of brandNames) {
    if (!text.includes(name)) continue;

    const spaced = ` ${text} `;
    const places = isCompound(name) ? [` ${name}`, `${name} `] : [` ${name} `];
    const place = places.find((each) => spaced.includes(each));
    if (place) return spaced.replace(place, ' ').trim();
  }
  return null;
}

/** Whether a phrase has a name of the brand, or may be one that is half typed. */
export function asksForBrand({ text }: Phrase, brand: SearchText['brand']): boolean {
  const names = namesIn(brand);
  return names.some((name) => name.startsWith(text)) || withoutBrand(text, names) !== null;
}

function fitOfPhrase(phrase: Phrase, food: Wordlists): Fit | null {
  const { names, spellings, brandNames } = food;
  const fit = fitAsWrittenOrHeard(phrase, food);
  if (brandNames.length === 0) return fit;

  const rest = withoutBrand(phrase.text, brandNames);
  if (rest === '') return better(fit, BRAND_ALONE);

  const isBegun = phrase.isTelling && brandNames.some((name) => name.startsWith(phrase.text));
  if (isBegun) return plus(better(fit, BRAND_BEGUN), COST.unaskedBrand);
  if (rest === null) return plus(fit, COST.unaskedBrand);

  const words = rest.split(/ +/);
  const named = fitOfNames(words, names);
  if (named && named.spells !== 'part') return plus(named, COST.brandAndName);

  // スタバ ラテ names スターバックス ラテ.
  const bareNames = names.flatMap((name) => withoutBrand(name, brandNames) ?? []);
  return better(fit, fitOfWords(words, { ...food, spellings: spellings.concat(bareNames) }));
}

/** 鮭 is read さけ and so is 酒, so a brief reading counts only where a name is written in it. */
const mayMean = (phrase: Phrase, { names }: Wordlists) =>
  phrase.cost === 0 || phrase.isTelling || names[0]?.includes(phrase.letters);

export interface PhraseFit extends Fit {
  phrase: Phrase;
}

/** How well a food answers the phrase that suits it best, or `null` if it answers none. */
export function fitOfFood(phrases: readonly Phrase[], text: SearchText): PhraseFit | null {
  const food = {
    allWords: spacedWords(text),
    names: namesIn(text.names),
    spellings: namesIn(text.spellings),
    keywords: text.keywords,
    brandNames: namesIn(text.brand),
  };
  const products = namesIn(text.products);

  let best: PhraseFit | null = null;
  for (const phrase of phrases) {
    if (!mayMean(phrase, food)) continue;

    let fit = fitOfPhrase(phrase, food);
    if (products.length > 0) fit = better(fit, fitOfProducts(phrase, products));
    if (fit) best = better(best, { spells: fit.spells, cost: fit.cost + phrase.cost, phrase });
  }
  return best;
}
