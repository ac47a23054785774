import { bestOf, better, plus, type Fit } from './fit';
import { fitOfName } from './fit-name';
import { fitOfSound } from './fit-sound';
import { isCompound, isTelling } from './fold';
import { piecesOf } from './pieces';
import type { Phrase } from './query';
import { namesIn, spacedWords, type SearchText } from './search-text';

const COST = { otherSpelling: 2, division: 2, unaskedBrand: 4, brandAndName: -5 };

const BRAND_ALONE: Fit = { cost: 0, spells: 'part' };
const BRAND_BEGUN: Fit = { cost: 8, spells: 'part' };

const fitOfNames = (pieces: readonly string[], names: readonly string[]) =>
  bestOf(names, (name) =>
    pieces.some((piece) => name.includes(piece)) ? fitOfName(pieces, name) : null,
  );

function fitOfWords(words: readonly string[], text: SearchText, moreSpellings: string[] = []) {
  const pieces = piecesOf(words, spacedWords(text));
  if (!pieces) return null;

  const names = namesIn(text.names);
  const spellings = namesIn(text.spellings).concat(moreSpellings);
  const fit =
    better(fitOfNames(pieces, names), plus(fitOfNames(pieces, spellings), COST.otherSpelling)) ??
    fitOfName(pieces, names[0] ?? '');
  return plus(fit, (pieces.length - words.length) * COST.division);
}

/** A text without the brand's name that starts or ends one of its words, if there is one. */
function withoutBrand(text: string, brandNames: readonly string[]): string | null {
  const spaced = ` ${text} `;

  for (const name of brandNames.filter((each) => text.includes(each))) {
    const places = isCompound(name) ? [` ${name}`, `${name} `] : [` ${name} `];
    const place = places.find((each) => spaced.includes(each));
    if (place) return spaced.replace(place, ' ').trim();
  }
  return null;
}

function fitOfPhrase(phrase: Phrase, text: SearchText): Fit | null {
  const fit = fitOfWords(phrase.words, text) ?? fitOfSound(phrase, text);
  if (text.brand === '') return fit;

  const brandNames = namesIn(text.brand);
  const typed = phrase.words.join(' ');
  const rest = withoutBrand(typed, brandNames);
  if (rest === '') return better(fit, BRAND_ALONE);

  const isBegun = isTelling(typed) && brandNames.some((name) => name.startsWith(typed));
  if (isBegun) return plus(better(fit, BRAND_BEGUN), COST.unaskedBrand);
  if (rest === null) return plus(fit, COST.unaskedBrand);

  const words = rest.split(/ +/);
  const names = namesIn(text.names);
  const named = fitOfNames(words, names);
  if (named && named.spells !== 'part') return plus(named, COST.brandAndName);

  // スタバ ラテ names スターバックス ラテ.
  const bareNames = names.flatMap((name) => withoutBrand(name, brandNames) ?? []);
  return better(fit, fitOfWords(words, text, bareNames));
}

/** 鮭 is read さけ and so is 酒, so a brief reading counts only where a name is written in it. */
const mayMean = ({ letters, cost }: Phrase, { names }: SearchText) =>
  cost === 0 || isTelling(letters) || namesIn(names)[0]?.includes(letters);

/** How well a food answers the phrase that suits it best, or `null` if it answers none. */
export const fitOfFood = (phrases: readonly Phrase[], text: SearchText) =>
  bestOf(phrases, (phrase) =>
    mayMean(phrase, text) ? plus(fitOfPhrase(phrase, text), phrase.cost) : null,
  );
