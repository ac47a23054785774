import { foldWords, hasKanji, isCompound, isTelling } from './fold';
import { readText } from './readings';

/** Folded words that a food must all have, in any order. */
export type Phrase = readonly string[];

/** No name is this long, and a pasted page must not hold up the keyboard. */
const MAX_QUERY_LENGTH = 80;

/** The ways to divide a text multiply with its length, and each costs look-ups in the index. */
const MAX_SPLIT_LENGTH = 24;
const MAX_PHRASES = 40;

/** The consonants that a romaji keyboard shows until their vowel is typed, as in ぎゅうd. */
const PENDING_ROMAJI = /(?<=[^ -~])[b-df-hj-np-tv-z]{1,3}$/;
const TRAILING_AMOUNT = /(\d.*|[大並小]盛り?)$/;
const LEADING_PARTICLE = /^(の|と|入り)/;

function distinct(phrases: readonly Phrase[]): Phrase[] {
  const byText = new Map(phrases.map((phrase) => [phrase.join(' '), phrase]));
  byText.delete('');
  return [...byText.values()].slice(0, MAX_PHRASES);
}

const readAloud = (phrase: Phrase) => readText(phrase.join(' ')).map(foldWords);

const withoutHonorific = (text: string) =>
  text.startsWith('お') && isTelling(text.slice(1)) ? text.slice(1) : text;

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
  const converted = text.replace(PENDING_ROMAJI, '');
  const typed = [text, converted].map(foldWords);
  const readings = typed.flatMap(readAloud).filter((reading) => isTelling(reading.join('')));
  yield distinct([...typed, ...readings]);

  // バナナ1本 and お豆腐 say more than the food's name.
  const bare = converted.replace(TRAILING_AMOUNT, '');
  const trimmed = [bare, withoutHonorific(bare)].map(foldWords);
  yield distinct([...trimmed, ...trimmed.flatMap(readAloud)]);

  // ラーメン味噌 has the words of 味噌ラーメン, but no space to tell them apart.
  if (bare.length > MAX_SPLIT_LENGTH) return;
  const inTwo = distinct(withOneMoreSpace(foldWords(bare)));
  yield distinct([...inTwo, ...inTwo.flatMap(readAloud)]);
  yield distinct(inTwo.flatMap(withOneMoreSpace));
}
