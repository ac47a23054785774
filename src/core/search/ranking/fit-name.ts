import type { Phrase } from '../meanings/query';
import { LONG_NAME, MATCH_COST, PLACE_COST, SPELLING_COST, UNTYPED_COST } from '../weights';
import { hasKanji, isCompound, isTelling, soundOf } from '../words/fold';
import { indexOfWord } from '../words/pieces';
import { headOf, QUALIFIER_MARK } from '../words/search-text';

/** How well words fit a food. */
export interface Fit {
  cost: number;
  /** Whether the words spell a whole name, all of it but its qualifiers, or less. */
  spells: 'name' | 'head' | 'part';
  /** The folded name of a product that the words name, and for which the food only stands in. */
  standsInFor?: string;
  /** The words name the well-known line that the food belongs to. */
  namesLine?: boolean;
  /** The words are a product's whole name, although that may be by chance. */
  namesProduct?: boolean;
}

export const partialFit = (cost: number): Fit => ({ spells: 'part', cost });

/** Takes the place of what was typed, so that no letter of a name is counted twice. */
const TYPED = '*';
const TYPED_ENDING = /\*[a-z]* ?$/;

const MORE_THAN_A_SUFFIX = /^(?!ing)[a-z]{3}/;

const FIRST_LATIN_CODE = '0'.charCodeAt(0);
const LAST_LATIN_CODE = 'z'.charCodeAt(0);

const isBreak = (letter: string) => letter === ' ' || letter === TYPED;

/** The う of ぎゅうどん only lengthens a vowel, so it starts no うどん. */
const splitsVowel = (piece: string, before: string) =>
  (before === 'ゅ' || before === 'ょ') && piece.startsWith('う');

function placeCost(piece: string, before: string, endsWord: boolean): number {
  if (isBreak(before)) return endsWord || isCompound(piece) ? 0 : PLACE_COST.unfinishedLatin;
  if (splitsVowel(piece, before)) return PLACE_COST.briefInside;
  if (isTelling(piece)) return hasKanji(piece) ? PLACE_COST.laterKanji : PLACE_COST.laterKana;
  return endsWord && piece.length > 1 ? PLACE_COST.briefAtEnd : PLACE_COST.briefInside;
}

function untypedCost(rest: string): number {
  const { japaneseLetter, latinInitial, latinLetter } = UNTYPED_COST;
  const head = headOf(rest);
  let cost = 0;
  for (let at = 1; at < head.length; at++) {
    const code = head.charCodeAt(at);
    if (code > LAST_LATIN_CODE) cost += japaneseLetter;
    else if (code < FIRST_LATIN_CODE) continue;
    else cost += head[at - 1] === ' ' ? latinInitial : latinLetter;
  }

  if (cost > LONG_NAME.cost) cost = LONG_NAME.cost + (cost - LONG_NAME.cost) * LONG_NAME.share;
  if (!TYPED_ENDING.test(head)) cost += UNTYPED_COST.ending;
  if (!head.includes(TYPED)) cost += UNTYPED_COST.wholeHead;
  return cost + (rest.length - head.length) * UNTYPED_COST.qualifierLetter;
}

function spellingOf(pieces: readonly string[], name: string): Fit['spells'] {
  let at = 0;
  for (const piece of pieces) {
    for (let typed = 0; typed < piece.length; typed++, at++) {
      while (name[at] === ' ' || name[at] === ',') at++;
      if (name[at] !== piece[typed]) return 'part';
    }
  }
  if (at === name.length) return 'name';
  return name.startsWith(QUALIFIER_MARK, at) ? 'head' : 'part';
}

/** Where a piece is in a spaced name, at the end of a word if it can be, or -1. */
function placeOf(piece: string, name: string): number {
  const first = indexOfWord(name, piece);
  if (first < 0 || name[first + piece.length] === ' ' || !isTelling(piece)) return first;

  return Math.max(first, indexOfWord(name, `${piece} `));
}

/** @param pieces Folded, in the order in which they were typed. */
export function fitOfName(pieces: readonly string[], name: string): Fit {
  const spells = spellingOf(pieces, name);
  if (spells === 'name') return { spells, cost: SPELLING_COST.name };

  let cost = SPELLING_COST[spells];
  let rest = ` ${name} `;

  for (const piece of pieces) {
    const start = placeOf(piece, rest);
    const end = start + piece.length;

    if (start < 0) {
      cost += isTelling(piece) ? PLACE_COST.outsideName : PLACE_COST.briefInside;
    } else {
      cost += placeCost(piece, rest.charAt(start - 1), isBreak(rest.charAt(end)));
      const isCutShort = piece !== pieces.at(-1) && MORE_THAN_A_SUFFIX.test(rest.slice(end));
      if (isCutShort) cost += PLACE_COST.cutShortLatin;
      rest = rest.slice(0, start) + TYPED + rest.slice(end);
    }
  }
  return { spells, cost: cost + untypedCost(rest) };
}

const MAX_SHORT_SOUND_LENGTH = 3;

const isNear = (a: number, b: number) => Math.abs(a - b) <= 3;

function soundsLike({ letters, sound }: Phrase, name: string): boolean {
  // Working out a sound is slow, so most names are ruled out first. は, ば and ぱ are neighbours.
  if (!isNear(name.charCodeAt(0), letters.charCodeAt(0))) return false;

  const head = headOf(name);
  return isNear(head.length, letters.length) && soundOf(head) === sound;
}

/** How well a phrase fits a food of whose whole name it may be another spelling. */
export function fitOfSound(phrase: Phrase, names: readonly string[]): Fit | null {
  if (!names.some((name) => soundsLike(phrase, name))) return null;
  if (phrase.sound.length > MAX_SHORT_SOUND_LENGTH) {
    return { spells: 'head', cost: MATCH_COST.sameSound };
  }

  // A guess that sounds like something by chance means nothing: プリッツ, cut short, is not ぶり.
  return phrase.cost < MATCH_COST.shortSound ? partialFit(MATCH_COST.shortSound) : null;
}
