import { hasKanji, isCompound, isTelling } from './fold';
import { indexOfWord } from './pieces';
import { headOf } from './search-text';

/** How well words fit a food. */
export interface Fit {
  /** The lower the better. One unit is about one Japanese letter of the name that was not typed. */
  cost: number;
  /** Whether the words spell a whole name, all of it but its qualifiers, or less. */
  spells: 'name' | 'head' | 'part';
}

const COST = {
  name: -12,
  head: -9,
  /** チーズ牛丼 is a 牛丼 and 牛丼の具 is not: both languages name the thing itself last. */
  untypedEnding: 3,
  untypedHead: 3,
  unfinishedWord: 3,
  laterKanji: 1,
  /** Kana may be half of a word, so きゅう leads to きゅうり rather than to もろきゅう. */
  laterKana: 3.5,
  /** For one or two kana, which are mostly there by chance. */
  briefAtEnd: 7,
  briefInside: 24,
  outsideName: 10,
};

const UNTYPED_COST = {
  japaneseLetter: 1,
  latinWord: 1.8,
  latinLetter: 0.25,
  qualifierLetter: 0.15,
};

/** Menus pad their names with praise, so past this each further letter counts for little. */
const LONG_NAME_COST = 8;

/** Takes the place of what was typed, so that no letter of a name is counted twice. */
const TYPED = '*';
const TYPED_ENDING = /\*[a-z]* ?$/;

function placeCost(piece: string, startsWord: boolean, endsWord: boolean): number {
  if (startsWord) return endsWord || isCompound(piece) ? 0 : COST.unfinishedWord;
  if (isTelling(piece)) return hasKanji(piece) ? COST.laterKanji : COST.laterKana;
  return endsWord && piece.length > 1 ? COST.briefAtEnd : COST.briefInside;
}

const lettersOf = (text: string) => text.replace(/[ ,*]/g, '');
const isBreak = (letter: string) => letter <= TYPED;

function untypedCost(head: string): number {
  let cost = 0;
  let previous = '';
  for (const letter of head) {
    if (isCompound(letter)) cost += UNTYPED_COST.japaneseLetter;
    else if (!isBreak(letter))
      cost += previous === ' ' ? UNTYPED_COST.latinWord : UNTYPED_COST.latinLetter;
    previous = letter;
  }
  return cost > LONG_NAME_COST ? LONG_NAME_COST + (cost - LONG_NAME_COST) / 4 : cost;
}

/** @param pieces Folded, in the order in which they were typed. */
export function fitOfName(pieces: readonly string[], name: string): Fit {
  let cost = 0;

  let rest = ` ${name} `;

  for (const piece of pieces) {
    const atEnd = indexOfWord(rest, `${piece} `);
    const start = atEnd >= 0 && piece.length > 2 ? atEnd : indexOfWord(rest, piece);
    const end = start + piece.length;

    if (start < 0) {
      cost += isTelling(piece) ? COST.outsideName : COST.briefInside;
    } else {
      cost += placeCost(piece, isBreak(rest.charAt(start - 1)), isBreak(rest.charAt(end)));
      rest = rest.slice(0, start) + TYPED + rest.slice(end);
    }
  }

  const restOfHead = headOf(rest);
  const untyped = untypedCost(restOfHead);
  cost += untyped + (rest.length - restOfHead.length) * UNTYPED_COST.qualifierLetter;
  if (!TYPED_ENDING.test(restOfHead)) cost += COST.untypedEnding;
  if (!restOfHead.includes(TYPED)) cost += COST.untypedHead;

  const head = headOf(name);
  const isVerbatim =
    untyped === 0 && [head, name].some((each) => lettersOf(each) === pieces.join(''));
  if (!isVerbatim) return { cost, spells: 'part' };

  const spells = lettersOf(rest) === '' ? 'name' : 'head';
  return { cost: cost + COST[spells], spells };
}
