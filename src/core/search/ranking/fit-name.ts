import { hasKanji, isCompound, isTelling } from '../words/fold';
import { indexOfWord } from '../words/pieces';
import { headOf, QUALIFIER_MARK } from '../words/search-text';
import type { Fit } from './fit';

const SPELLING_COST: Record<Fit['spells'], number> = { name: -12, head: -9, part: 0 };

/** For a typed piece, by where it is in the name. The start of a word is free. */
const PLACE_COST = {
  unfinishedLatin: 3,
  /** A word that another follows was meant as it stands: "coco curry" is no coconut curry. */
  cutShortLatin: 9,
  laterKanji: 1,
  /** Kana may be half of a word, so きゅう leads to きゅうり rather than to もろきゅう. */
  laterKana: 3.5,
  outsideName: 10,
  /** One or two kana are mostly there by chance. */
  briefAtEnd: 7,
  briefInside: 24,
};

const UNTYPED_COST = {
  japaneseLetter: 1,
  latinInitial: 1.8,
  latinLetter: 0.25,
  qualifierLetter: 0.15,
  /** チーズ牛丼 is a 牛丼 and 牛丼の具 is not: both languages name the thing itself last. */
  ending: 3,
  wholeHead: 3,
};

/** Menus pad their names with praise, so past this each further letter counts for a quarter. */
const LONG_HEAD_COST = 8;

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
  const head = headOf(rest);
  let cost = 0;
  for (let at = 1; at < head.length; at++) {
    const code = head.charCodeAt(at);
    if (code > LAST_LATIN_CODE) cost += UNTYPED_COST.japaneseLetter;
    else if (code < FIRST_LATIN_CODE) continue;
    else cost += head[at - 1] === ' ' ? UNTYPED_COST.latinInitial : UNTYPED_COST.latinLetter;
  }

  if (cost > LONG_HEAD_COST) cost = LONG_HEAD_COST + (cost - LONG_HEAD_COST) / 4;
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
