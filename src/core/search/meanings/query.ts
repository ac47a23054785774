import { toHiragana } from 'wanakana';
import { productNameIn, splitAmount } from '../../amounts/typed-amount';
import { foldWidth } from '../../text/characters';
import { PHRASE_COST } from '../weights';
import { foldWords, hasKanji, isCompound, isTelling, soundOf } from '../words/fold';
import { readText } from '../words/readings';
import { paraphrases, plainerForms, withoutAsides, withSynonyms } from './rewordings';

/** One thing that a query may mean. */
export interface Phrase {
  /** Folded words that a food must all have, in any order. */
  words: readonly string[];
  /** The words with spaces between them. */
  text: string;
  /** The words run together, and how that sounds. */
  letters: string;
  sound: string;
  isTelling: boolean;
  /** How far it is from what was typed. */
  cost: number;
}

export function phraseOf(words: readonly string[], cost: number): Phrase {
  const letters = words.join('');
  return {
    words,
    text: words.join(' '),
    letters,
    sound: soundOf(letters),
    isTelling: isTelling(letters),
    cost,
  };
}

/** No name is this long, and a pasted page must not hold up the keyboard. */
export const MAX_QUERY_LENGTH = 80;
const MAX_PHRASES = 8;

/** The consonants that a romaji keyboard shows until their vowel is typed, as in ぎゅうd. */
const PENDING_ROMAJI = /(?<=[^ -~])[b-df-hj-np-tv-z]{1,3}$/;

/** Rules out most English, which takes long to convert. */
const UNSOUNDED_CONSONANT = /([^aeioumn -])(?![aeiouyhsw]|ch|\1)/i;

function fromRomaji(text: string): string[] {
  if (!/^[a-z -]{4,}$/i.test(text) || UNSOUNDED_CONSONANT.test(text)) return [];

  const kana = toHiragana(text.replace(/m(?=[bp])/gi, 'n'));
  return foldWords(kana).every(isCompound) ? [kana] : [];
}

export const isNew = ({ letters }: Phrase, at: number, phrases: readonly Phrase[]) =>
  letters !== '' && phrases.findIndex((phrase) => phrase.letters === letters) === at;

/** What a query may mean, the likeliest first. A blank query means nothing. */
export function interpret(query: string): Phrase[] {
  const typed = foldWidth(query.trim().slice(0, MAX_QUERY_LENGTH));
  const settled = typed.replace(PENDING_ROMAJI, '');
  const bare = splitAmount(settled).words;
  const words = foldWords(bare);
  const folded = words.join(' ');

  const variants: [texts: string[], cost: number][] = [
    // An amount may belong to the name, as in "7 up", or a part of it may: ヤクルト1000 2本.
    [[typed, productNameIn(settled)], PHRASE_COST.typed],
    [plainerForms(bare), PHRASE_COST.plainer],
    [hasKanji(bare) ? readText(bare) : [], PHRASE_COST.reading],
    [words.some(isCompound) ? [] : paraphrases(words), PHRASE_COST.paraphrase],
    [[withoutAsides(bare)], PHRASE_COST.withoutAsides],
    [withSynonyms(folded), PHRASE_COST.synonym],
    [fromRomaji(bare), PHRASE_COST.romaji],
  ];
  const others = variants.flatMap(([texts, cost]) =>
    texts
      .filter((text) => text !== bare && text !== folded)
      .map((text) => phraseOf(foldWords(text), cost)),
  );
  return [phraseOf(words, PHRASE_COST.typed), ...others].filter(isNew).slice(0, MAX_PHRASES);
}
