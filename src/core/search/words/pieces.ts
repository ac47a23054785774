import { oneOf } from './dictionary';
import { hasKanji, isCompound, isTelling } from './fold';
import vocabulary from './vocabulary.json';

const LEADING_PARTICLE = new RegExp(`^${oneOf(vocabulary.particles)}`);

/** Where a word is in a spaced text, or -1. A word in Latin letters is found only by its start. */
export function indexOfWord(text: string, word: string): number {
  if (isCompound(word)) return text.indexOf(word);

  const space = text.indexOf(` ${word}`);
  return space < 0 ? space : space + 1;
}

export const canStandAlone = (piece: string) => piece.length >= 2 || hasKanji(piece);

/** ラーメン味噌 has the words of 味噌ラーメン, but no space to tell them apart. */
function divide(compound: string, text: string): string[] | null {
  let length = 0;
  while (length < compound.length && text.includes(compound.slice(0, length + 1))) length++;

  const piece = compound.slice(0, length);
  if (!canStandAlone(piece)) {
    return LEADING_PARTICLE.test(compound)
      ? divide(compound.replace(LEADING_PARTICLE, ''), text)
      : null;
  }
  const rest = piece === compound ? [] : divide(compound.slice(length), text);
  if (rest?.every(isTelling)) return [piece, ...rest];

  // The piece may have run into the next word by chance: 春雨スープ in スープ春雨 スパイシー.
  const shorter = [piece.slice(0, -1), compound.slice(length - 1)];
  if (shorter.every((each) => isTelling(each) && canStandAlone(each) && text.includes(each)))
    return shorter;

  return rest && [piece, ...rest];
}

/** The words, divided where a spaced text has them only in pieces, or `null` if it lacks any. */
export function piecesOf(words: readonly string[], text: string): string[] | null {
  const pieces: string[] = [];

  for (const word of words) {
    const found = indexOfWord(text, word) >= 0 ? [word] : isCompound(word) && divide(word, text);
    if (!found) return null;
    pieces.push(...found);
  }
  return pieces;
}
