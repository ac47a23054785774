import type { Phrase } from '../meanings/query';
import { BRAND_COST, MATCH_COST, PRODUCT_COST } from '../weights';
import { isCompound, isTelling } from '../words/fold';
import { piecesOf } from '../words/pieces';
import { namesIn, spacedWords, type SearchText } from '../words/search-text';
import { fitOfName, fitOfSound, partialFit, type Fit } from './fit-name';

const better = <Each extends Fit>(a: Each | null, b: Each | null) =>
  a && (!b || a.cost <= b.cost) ? a : b;

const plus = (fit: Fit | null, cost: number): Fit | null =>
  fit && { spells: fit.spells, cost: fit.cost + cost };

/** A `SearchText` taken apart, once for all the phrases. */
const wordlistsOf = (text: SearchText) => ({
  allWords: spacedWords(text),
  names: namesIn(text.names),
  spellings: namesIn(text.spellings),
  keywords: text.keywords,
  brandNames: namesIn(text.brand),
});

type Wordlists = ReturnType<typeof wordlistsOf>;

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
    better(
      fitOfNames(pieces, names),
      plus(fitOfNames(pieces, spellings), MATCH_COST.otherSpelling),
    ) ?? fitOfName(pieces, names[0] ?? '');

  // ハイチュウ is not チューハイ, although it can be divided so.
  const divisions = pieces.length - words.length;
  const isWeak = divisions > 0 && !pieces.every(isTelling);
  const divided = plus(fit, divisions * (isWeak ? MATCH_COST.weakDivision : MATCH_COST.division));

  const isKeyword = keywords !== '' && ` ${keywords} `.includes(` ${words.join('')} `);
  return isKeyword ? better(divided, partialFit(MATCH_COST.keyword)) : divided;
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
  if (rest === '') return better(fit, partialFit(BRAND_COST.alone));

  const isBegun = phrase.isTelling && brandNames.some((name) => name.startsWith(phrase.text));
  if (isBegun) return plus(better(fit, partialFit(BRAND_COST.begun)), BRAND_COST.unasked);
  if (rest === null) return plus(fit, BRAND_COST.unasked);

  const words = rest.split(/ +/);
  const named = fitOfNames(words, names);
  if (named && named.spells !== 'part') return plus(named, BRAND_COST.withName);

  // スタバ ラテ names スターバックス ラテ.
  const bareNames = names.flatMap((name) => withoutBrand(name, brandNames) ?? []);
  return better(fit, fitOfWords(words, { ...food, spellings: spellings.concat(bareNames) }));
}

/** A shorter product name is inside other words by chance, as ピノ is in ピノノワール. */
const MIN_LENGTH_INSIDE = 4;

function isMentioned(product: string, { text }: Phrase): boolean {
  const mayBeInside = isCompound(product) && product.length >= MIN_LENGTH_INSIDE;
  return ` ${text} `.includes(mayBeInside ? product : ` ${product} `);
}

/** How well a phrase fits a plain food that stands in for this product. */
function fitOfProduct(phrase: Phrase, product: string): Fit | null {
  const letters = product.replaceAll(' ', '');
  if (letters === phrase.letters) return partialFit(PRODUCT_COST.named);
  if (letters.startsWith(phrase.letters)) {
    return phrase.isTelling ? partialFit(PRODUCT_COST.begun) : null;
  }
  const isInPhrase = isMentioned(product, phrase) || isMentioned(letters, phrase);
  return isInPhrase ? partialFit(PRODUCT_COST.mentioned) : null;
}

/** 鮭 is read さけ and so is 酒, so a brief reading counts only where a name is written in it. */
const mayMean = (phrase: Phrase, { names }: Wordlists) =>
  phrase.cost === 0 || phrase.isTelling || names[0]?.includes(phrase.letters);

export interface PhraseFit extends Fit {
  phrase: Phrase;
  /** The phrase names a product, for which the food only stands in. */
  isStandIn: boolean;
}

/** How well a food answers the phrase that suits it best, or `null` if it answers none. */
export function fitOfFood(phrases: readonly Phrase[], text: SearchText): PhraseFit | null {
  const food = wordlistsOf(text);
  const products = namesIn(text.products);

  let best: PhraseFit | null = null;
  for (const phrase of phrases) {
    if (!mayMean(phrase, food)) continue;

    const ownFit = fitOfPhrase(phrase, food);
    let fit = ownFit;
    for (const product of products) fit = better(fit, fitOfProduct(phrase, product));
    if (!fit) continue;

    const cost = fit.cost + phrase.cost;
    best = better(best, { spells: fit.spells, cost, phrase, isStandIn: fit !== ownFit });
  }
  return best;
}
