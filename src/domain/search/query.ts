import { foldWords, hasKanji, isCompound } from './fold';
import { readText } from './readings';

/** Folded words that a food must all have, in any order. */
export type Phrase = readonly string[];

/** No name is this long, and a pasted page must not hold up the keyboard. */
const MAX_QUERY_LENGTH = 80;
const MAX_PHRASES = 40;

/** Shorter readings are part of too many words: 梨 would find every 皮なし. */
const MIN_TELLING_READING_LENGTH = 3;

/** The consonants that a romaji keyboard shows until their vowel is typed, as in ぎゅうd. */
const PENDING_ROMAJI = /(?<=[^ -~])[b-df-hj-np-tv-z]{1,3}$/i;
const TRAILING_AMOUNT = /(\d.*|[大並小]盛り?)$/;
const LEADING_PARTICLE = /^(の|と|入り)/;

function distinct(phrases: readonly Phrase[]): Phrase[] {
  const byText = new Map(phrases.map((phrase) => [phrase.join(' '), phrase]));
  byText.delete('');
  return [...byText.values()].slice(0, MAX_PHRASES);
}

const readAloud = (phrase: Phrase) => readText(phrase.join(' ')).map(foldWords);

const isTelling = (reading: Phrase) => reading.join('').length >= MIN_TELLING_READING_LENGTH;

const canStandAlone = (part: string) => hasKanji(part) || part.length >= (isCompound(part) ? 2 : 3);

function halvesOf(word: string): Phrase[] {
  return Array.from(word, (_, at) => [word.slice(0, at), word.slice(at)] as const)
    .flatMap(([head, tail]) => [
      [head, tail],
      [head, tail.replace(LEADING_PARTICLE, '')],
    ])
    .filter((halves) => halves.every(canStandAlone));
}

const withOneMoreSpace = (phrase: Phrase) =>
  phrase.flatMap((word, at) =>
    halvesOf(word).map((halves) => [...phrase.slice(0, at), ...halves, ...phrase.slice(at + 1)]),
  );

/**
 * What a query may mean, in rounds from the literal to the loose. A food answers a round by
 * matching any of its phrases, and a search stops at the first round that finds something.
 */
export function* interpret(query: string): Generator<Phrase[]> {
  const text = query.trim().slice(0, MAX_QUERY_LENGTH).normalize('NFKC');
  const typed = foldWords(text);
  const readings = readAloud(typed);
  yield distinct([typed, ...readings.filter(isTelling)]);

  const trimmed = foldWords(text.replace(PENDING_ROMAJI, '').replace(TRAILING_AMOUNT, ''));
  yield distinct([trimmed, ...readAloud(trimmed)]);

  const inTwo = distinct(withOneMoreSpace(trimmed));
  yield distinct([...inTwo, ...inTwo.flatMap(readAloud)]);
  yield distinct(inTwo.flatMap(withOneMoreSpace));
}
