import { fitOfName, type Fit } from './fit';
import { isCompound, isTelling, soundOf } from './fold';
import { piecesOf } from './pieces';
import type { Phrase } from './query';
import { headOf, namesIn, spacedWords, type SearchText } from './search-text';

const COST = { otherSpelling: 2, division: 2, unaskedBrand: 4, brandAndName: -5 };

const BRAND_ALONE = {
  whole: { cost: 0, spells: 'part' },
  begun: { cost: 12, spells: 'part' },
} as const;

/** Short words sound alike by chance, as コーンフ, on the way to コーンフレーク, does to 昆布. */
const SOUND_ALIKE = {
  short: { cost: 9, spells: 'part' },
  long: { cost: -6, spells: 'head' },
} as const;

const better = (a: Fit | null, b: Fit | null) => (a && (!b || a.cost <= b.cost) ? a : b);
const plus = (fit: Fit | null, cost: number) =>
  fit && { spells: fit.spells, cost: fit.cost + cost };

function bestOf<Each>(options: readonly Each[], fitOf: (option: Each) => Fit | null): Fit | null {
  let best: Fit | null = null;
  for (const option of options) best = better(best, fitOf(option));
  return best;
}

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

  for (const name of brandNames) {
    if (!text.includes(name)) continue;

    const places = isCompound(name) ? [` ${name}`, `${name} `] : [` ${name} `];
    const place = places.find((each) => spaced.includes(each));
    if (place) return spaced.replace(place, ' ').trim();
  }
  return null;
}

function fitOfPhrase(words: readonly string[], text: SearchText): Fit | null {
  const fit = fitOfWords(words, text);
  if (text.brand === '') return fit;

  const brandNames = namesIn(text.brand);
  const typed = words.join(' ');
  const others = withoutBrand(typed, brandNames);
  const startsBrand = isTelling(typed) && brandNames.some((name) => name.startsWith(typed));

  if (others === '') return better(fit, BRAND_ALONE.whole);
  if (startsBrand) return better(plus(fit, COST.unaskedBrand), BRAND_ALONE.begun);
  if (others === null) return plus(fit, COST.unaskedBrand);

  // スタバ ラテ names スターバックス ラテ.
  const bareNames = namesIn(text.names).flatMap((name) => withoutBrand(name, brandNames) ?? []);
  const named = fitOfNames(others.split(/ +/), namesIn(text.names));
  if (named && named.spells !== 'part') return plus(named, COST.brandAndName);
  return better(fit, fitOfWords(others.split(/ +/), text, bareNames));
}

/** 鮭 is read さけ and so is 酒, so a brief reading counts only where a name is written in it. */
function mayMean({ letters, cost }: Phrase, { names }: SearchText): boolean {
  return cost === 0 || isTelling(letters) || (namesIn(names)[0] ?? '').includes(letters);
}

function soundsLike({ letters, sound }: Phrase, name: string): boolean {
  const head = headOf(name);
  return Math.abs(head.length - letters.length) <= 2 && soundOf(head) === sound;
}

function fitOfSound(phrase: Phrase, { names, spellings, brand }: SearchText): Fit | null {
  if (!isTelling(phrase.letters)) return null;
  if (
    !namesIn(names)
      .concat(namesIn(spellings))
      .some((name) => soundsLike(phrase, name))
  )
    return null;

  const fit = SOUND_ALIKE[phrase.sound.length > 3 ? 'long' : 'short'];
  return plus(fit, phrase.cost + (brand === '' ? 0 : COST.unaskedBrand));
}

/** How well a food answers the phrase that suits it best, or `null` if it answers none. */
export const bestFit = (phrases: readonly Phrase[], text: SearchText) =>
  bestOf(phrases, (phrase) =>
    mayMean(phrase, text) ? plus(fitOfPhrase(phrase.words, text), phrase.cost) : null,
  ) ?? bestOf(phrases, (phrase) => fitOfSound(phrase, text));
