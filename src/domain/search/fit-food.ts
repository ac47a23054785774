import { bestOf, better, plus, type Fit } from './fit';
import { fitOfName } from './fit-name';
import { fitOfSound } from './fit-sound';
import { isCompound, isTelling } from './fold';
import { piecesOf } from './pieces';
import type { Phrase } from './query';
import { namesIn, spacedWords, type SearchText } from './search-text';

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

const fitOfNames = (pieces: readonly string[], names: readonly string[]) =>
  bestOf(names, (name) =>
    pieces.some((piece) => name.includes(piece)) ? fitOfName(pieces, name) : null,
  );

function fitOfWords(words: readonly string[], { allWords, names, spellings, keywords }: Wordlists) {
  const pieces = piecesOf(words, allWords);
  if (!pieces) return null;

  const fit =
    better(fitOfNames(pieces, names), plus(fitOfNames(pieces, spellings), COST.otherSpelling)) ??
    fitOfName(pieces, names[0] ?? '');

  // ハイチュウ is not チューハイ, although it can be divided so.
  const divisionCost = pieces.every(isTelling) ? COST.division : COST.weakDivision;
  const divided = plus(fit, (pieces.length - words.length) * divisionCost);
  return keywords.includes(` ${words.join('')} `) ? better(divided, WHOLE_KEYWORD) : divided;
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

function fitOfPhrase(phrase: Phrase, food: Wordlists): Fit | null {
  const { names, spellings, brandNames } = food;
  const fit = fitOfWords(phrase.words, food) ?? fitOfSound(phrase, names.concat(spellings));
  if (brandNames.length === 0) return fit;

  const typed = phrase.words.join(' ');
  const rest = withoutBrand(typed, brandNames);
  if (rest === '') return better(fit, BRAND_ALONE);

  const isBegun = isTelling(typed) && brandNames.some((name) => name.startsWith(typed));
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
const mayMean = ({ letters, cost }: Phrase, { names }: Wordlists) =>
  cost === 0 || isTelling(letters) || names[0]?.includes(letters);

/** How well a food answers the phrase that suits it best, or `null` if it answers none. */
export function fitOfFood(phrases: readonly Phrase[], text: SearchText): Fit | null {
  const food = {
    allWords: spacedWords(text),
    names: namesIn(text.names),
    spellings: namesIn(text.spellings),
    keywords: ` ${text.keywords} `,
    brandNames: namesIn(text.brand),
  };
  return bestOf(phrases, (phrase) =>
    mayMean(phrase, food) ? plus(fitOfPhrase(phrase, food), phrase.cost) : null,
  );
}
