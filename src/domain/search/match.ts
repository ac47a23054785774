import { fitOfName, type Fit } from './fit';
import { isCompound, isTelling, soundOf } from './fold';
import { piecesOf } from './pieces';
import type { Phrase } from './query';
import { headOf, namesIn, spacedWords, type SearchText } from './search-text';

const COST = { otherSpelling: 2, division: 2, unaskedBrand: 5, brandAlone: 6 };

/** By the length of the sound, since short words sound alike by chance: カレー and かれい. */
const SOUND_ALIKE_COST = { brief: 14, short: 8, long: -6 };

const better = (a: Fit | null, b: Fit | null) => (a && (!b || a.cost <= b.cost) ? a : b);
const plus = (fit: Fit | null, cost: number) =>
  fit && { spells: fit.spells, cost: fit.cost + cost };

interface Names {
  names: readonly string[];
  spellings: readonly string[];
}

function fitOfWords(words: readonly string[], allWords: string, { names, spellings }: Names) {
  const pieces = piecesOf(words, allWords);
  if (!pieces) return null;

  function bestOf(list: readonly string[]) {
    let best: Fit | null = null;
    for (const name of list) {
      if (pieces?.some((piece) => name.includes(piece)))
        best = better(best, fitOfName(pieces, name));
    }
    return best;
  }

  const fit = better(bestOf(names), plus(bestOf(spellings), COST.otherSpelling));
  return plus(
    fit ?? fitOfName(pieces, names[0] ?? ''),
    (pieces.length - words.length) * COST.division,
  );
}

/** A text without the brand's name that starts or ends one of its words, if there is one. */
function withoutBrand(text: string, brandNames: readonly string[]): string | null {
  const spaced = ` ${text} `;

  for (const name of brandNames) {
    if (!text.includes(name)) continue;

    const places = isCompound(name) ? [` ${name}`, `${name} `] : [` ${name} `];
    const place = places.find((each) => spaced.includes(each));
    if (place) return spaced.replace(place, ' ').trim();
  }
  return null;
}

function fitOfPhrase(words: readonly string[], text: SearchText): Fit | null {
  const allWords = spacedWords(text);
  const names = namesIn(text.names);
  const spellings = namesIn(text.spellings);
  const fit = fitOfWords(words, allWords, { names, spellings });
  if (text.brand === '') return fit;

  const brandNames = namesIn(text.brand);
  const others = withoutBrand(words.join(' '), brandNames);
  if (others === null) return plus(fit, COST.unaskedBrand);
  if (others === '') return better(fit, { cost: COST.brandAlone, spells: 'part' });

  // スタバ ラテ names スターバックス ラテ.
  const bareNames = names.flatMap((name) => withoutBrand(name, brandNames) ?? []);
  return better(
    fit,
    fitOfWords(others.split(/ +/), allWords, { names, spellings: [...spellings, ...bareNames] }),
  );
}

/** 鮭 is read さけ and so is 酒, so a brief reading counts only where a name is written in it. */
function mayMean({ letters, cost }: Phrase, { names }: SearchText): boolean {
  return cost === 0 || isTelling(letters) || (namesIn(names)[0] ?? '').includes(letters);
}

function fitOfSound(
  { letters, sound }: Phrase,
  { names, spellings, brand }: SearchText,
): Fit | null {
  const isAlike = (head: string) =>
    Math.abs(head.length - letters.length) <= 2 && soundOf(head) === sound;
  if (!isTelling(letters) || ![names, spellings].flatMap(namesIn).map(headOf).some(isAlike))
    return null;

  const length = sound.length > 3 ? 'long' : sound.length === 3 ? 'short' : 'brief';
  return {
    spells: length === 'long' ? 'head' : 'part',
    cost: SOUND_ALIKE_COST[length] + (brand === '' ? 0 : COST.unaskedBrand),
  };
}

/** How well a food answers the phrase that suits it best, or `null` if it answers none. */
export function bestFit(phrases: readonly Phrase[], text: SearchText): Fit | null {
  const bestBy = (fitOf: (phrase: Phrase) => Fit | null) =>
    phrases.reduce<Fit | null>(
      (best, phrase) => better(best, plus(fitOf(phrase), phrase.cost)),
      null,
    );

  return (
    bestBy((phrase) => (mayMean(phrase, text) ? fitOfPhrase(phrase.words, text) : null)) ??
    bestBy((phrase) => fitOfSound(phrase, text))
  );
}
