// What goes into the index, and the phrases that find it there. A phrase matches tokens that follow
// each other, so the index finds exactly what reading every text would, and can count it too.
import type { MemoIconName } from '../memos/memo';
import { foldKeepingPlurals, isCompound } from '../search/words/fold';
import { foldWidthAndCase } from '../text/characters';

export const foldPast = (text: string) => foldKeepingPlurals(text).join(' ');

/** Any part of a Japanese word may be looked for, so each letter is a token. */
export const letterTokens = (compound: string) => Array.from(compound).join(' ');

/** A mark follows each Japanese word, so that no phrase runs on into the next. */
export const wordTokens = (folded: string) =>
  folded
    .split(' ')
    .map((word) => (isCompound(word) ? `${letterTokens(word)} _` : word))
    .join(' ');

/**
 * Every character by its code, signs included, for a query that is taken letter for letter.
 * @param isWhole No Latin letter may follow the last one.
 */
export function literalTokens(text: string, isWhole: boolean) {
  const ended = text.replace(/[a-z]+/g, '$& ');
  const codeOf = (character: string) => `_${character.codePointAt(0)}`;

  return Array.from(isWhole ? ended : ended.trimEnd(), codeOf).join(' ');
}

/** An icon is indexed by its key, since its name depends on the language. */
export const iconToken = (icon: MemoIconName) => `#${icon}`;

export const tokensOf = (text: string, folded = foldPast(text)) =>
  `${wordTokens(folded)} ${literalTokens(foldWidthAndCase(text), true)}`;

export const phraseOf = (tokens: string) => `"${tokens}"`;
export const matchAny = (matches: readonly string[]) => `(${matches.join(' OR ')})`;
export const matchAll = (matches: readonly string[]) => `(${matches.join(' AND ')})`;
