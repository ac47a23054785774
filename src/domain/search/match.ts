import { fitOfName, type Fit } from './fit';
import { isCompound, isTelling, soundOf } from './fold';
import { piecesOf } from './pieces';
import type { Phrase } from './query';
import { headOf, namesIn, spacedWords, type SearchText } from './search-text';

const COST = {
  otherSpelling: 2,
  division: 2,
  unaskedBrand: 5,
  soundAlike: -6,
  briefSoundAlike: 14,
};

const better = (a: Fit | null, b: Fit | null) => (a && (!b || a.cost <= b.cost) ? a : b);
const plus = (fit: Fit | null, cost: number) =>
  fit && { isExact: fit.isExact, cost: fit.cost + cost };

function fitOfWords(words: readonly string[], text: SearchText): Fit | null {
  const pieces = piecesOf(words, spacedWords(text));
  if (!pieces) return null;

  const bestOf = (list: string) =>
    namesIn(list).reduce<Fit | null>((best, name) => better(best, fitOfName(pieces, name)), null);

  const fit = better(bestOf(text.names), plus(bestOf(text.spellings), COST.otherSpelling));
  return plus(fit, (pieces.length - words.length) * COST.division);
}

/** The words that are left once a name of the brand is taken out, or `null` if they have none. */
function withoutBrand(words: readonly string[], brand: string): string[] | null {
  const typed = ` ${words.join(' ')} `;

  for (const name of namesIn(brand)) {
    if (!typed.includes(name)) continue;

    const places = isCompound(name) ? [` ${name} `, ` ${name}`, `${name} `] : [` ${name} `];
    const place = places.find((each) => typed.includes(each));
    if (place) return typed.replace(`${place}の`, place).replace(place, ' ').match(/\S+/g) ?? [];
  }
  return null;
}

function fitOfPhrase({ words, cost }: Phrase, text: SearchText): Fit | null {
  // 鮭 is read さけ and so is 酒, so a brief reading counts only where a name is written in it.
  const isBrief = cost > 0 && !isTelling(words.join(''));
  if (isBrief && !namesIn(text.names)[0]?.includes(words.join(''))) return null;

  const fit = plus(fitOfWords(words, text), cost);
  if (text.brand === '') return fit;

  const others = withoutBrand(words, text.brand);
  if (!others) return plus(fit, COST.unaskedBrand);
  if (others.length === 0) return better(fit, { cost, isExact: false });
  return better(fit, plus(fitOfWords(others, text), cost));
}

/** Makes the test of how well a food answers the phrase that suits it best, if it answers any. */
export function matcherOf(phrases: readonly Phrase[]): (text: SearchText) => Fit | null {
  const sounds = phrases
    .map(({ words, cost }) => ({ text: words.join(''), cost }))
    .filter(({ text }) => isTelling(text))
    .map((phrase) => ({ ...phrase, sound: soundOf(phrase.text) }));

  function fitOfSound({ names, spellings, brand }: SearchText): Fit | null {
    const heads = [names, spellings].flatMap(namesIn).map(headOf);
    const alike = sounds.find(({ text, sound }) =>
      heads.some((head) => Math.abs(head.length - text.length) <= 2 && soundOf(head) === sound),
    );
    if (!alike) return null;

    const isExact = alike.sound.length > 3;
    const cost = alike.cost + (isExact ? COST.soundAlike : COST.briefSoundAlike);
    return { isExact, cost: brand === '' ? cost : cost + COST.unaskedBrand };
  }

  return (text) =>
    phrases.reduce<Fit | null>((best, phrase) => better(best, fitOfPhrase(phrase, text)), null) ??
    fitOfSound(text);
}
